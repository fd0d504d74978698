CREATE TYPE "public"."challenge_purpose" AS ENUM('registration', 'passwordReset', 'accountDeletion');--> statement-breakpoint
CREATE TYPE "public"."identity_provider" AS ENUM('email', 'apple', 'google');--> statement-breakpoint
CREATE TYPE "public"."chat_role" AS ENUM('user', 'assistant');--> statement-breakpoint
CREATE TYPE "public"."reply_kind" AS ENUM('urgent', 'crisis', 'dosing', 'medical', 'records', 'replaced', 'model');--> statement-breakpoint
CREATE TYPE "public"."reply_report_reason" AS ENUM('medicalAdvice', 'harmful', 'incorrect', 'other');--> statement-breakpoint
CREATE TYPE "public"."meal" AS ENUM('breakfast', 'lunch', 'dinner', 'snack');--> statement-breakpoint
CREATE TYPE "public"."entry_source" AS ENUM('app', 'watch', 'import');--> statement-breakpoint
CREATE TYPE "public"."import_batch_status" AS ENUM('active', 'undone');--> statement-breakpoint
CREATE TYPE "public"."import_kind" AS ENUM('weight', 'bodyFat', 'muscleMass', 'leanMass', 'waist', 'bmi', 'workout');--> statement-breakpoint
CREATE TYPE "public"."measurement_kind" AS ENUM('weight', 'bodyFat', 'muscleMass', 'leanMass', 'waist', 'bmi');--> statement-breakpoint
CREATE TYPE "public"."dose_status" AS ENUM('taken', 'skipped');--> statement-breakpoint
CREATE TYPE "public"."injection_site" AS ENUM('stomachLeft', 'stomachRight', 'thighLeft', 'thighRight', 'armLeft', 'armRight');--> statement-breakpoint
CREATE TYPE "public"."medicine_form" AS ENUM('injection', 'tablet');--> statement-breakpoint
CREATE TYPE "public"."post_report_reason" AS ENUM('offensive', 'unsafe', 'spam', 'other');--> statement-breakpoint
CREATE TYPE "public"."workout_type" AS ENUM('run', 'walk', 'ride');--> statement-breakpoint
CREATE TYPE "public"."roadmap_status" AS ENUM('suggested', 'planned', 'inProgress', 'shipped', 'declined');--> statement-breakpoint
CREATE TYPE "public"."reminder_kind" AS ENUM('water', 'weighIn', 'checkIn');--> statement-breakpoint
CREATE TYPE "public"."theme" AS ENUM('system', 'light', 'dark', 'highContrast');--> statement-breakpoint
CREATE TYPE "public"."tracker" AS ENUM('medication', 'weight', 'water', 'food', 'movement', 'wellbeing');--> statement-breakpoint
CREATE TYPE "public"."volume_unit" AS ENUM('ml', 'flOz');--> statement-breakpoint
CREATE TYPE "public"."weight_unit" AS ENUM('kg', 'stLb');--> statement-breakpoint
CREATE TYPE "public"."symptom" AS ENUM('nausea', 'constipation', 'fatigue', 'headache', 'vomiting', 'diarrhoea', 'heartburn', 'other');--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"purpose" "challenge_purpose" NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"code_hash" text,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "code_deliveries" (
	"email_hash" text NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "code_deliveries_email_hash_sent_at_pk" PRIMARY KEY("email_hash","sent_at")
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" "identity_provider" NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"password_hash" text,
	"encrypted_refresh_token" text,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"is_revoked" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "used_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"dob" date,
	"consented_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"revision" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "consent_requires_dob" CHECK ("users"."consented_at" is null or "users"."dob" is not null)
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chat_messages_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"role" "chat_role" NOT NULL,
	"text" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"question_id" uuid,
	"reply_kind" "reply_kind" NOT NULL,
	CONSTRAINT "chat_messages_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "reply_has_question" CHECK (("chat_messages"."role" = 'assistant') = ("chat_messages"."question_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "coach_reports" (
	"user_id" uuid NOT NULL,
	"reply_id" uuid NOT NULL,
	"reason" "reply_report_reason" NOT NULL,
	"question_text" text NOT NULL,
	"reply_text" text NOT NULL,
	"reply_kind" "reply_kind" NOT NULL,
	"reported_at" timestamp(3) with time zone NOT NULL,
	"resolved_at" timestamp(3) with time zone,
	CONSTRAINT "coach_reports_user_id_reply_id_pk" PRIMARY KEY("user_id","reply_id")
);
--> statement-breakpoint
CREATE TABLE "custom_foods" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"serving_grams" double precision NOT NULL,
	"kcal_per100g" double precision NOT NULL,
	"protein_per100g" double precision,
	"fibre_per100g" double precision,
	"carbohydrate_per100g" double precision,
	"fat_per100g" double precision,
	CONSTRAINT "custom_foods_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "serving_grams_range" CHECK ("custom_foods"."serving_grams" between 1 and 5000),
	CONSTRAINT "kcal_per100g_non_negative" CHECK ("custom_foods"."kcal_per100g" >= 0),
	CONSTRAINT "protein_per100g_range" CHECK ("custom_foods"."protein_per100g" between 0 and 100),
	CONSTRAINT "fibre_per100g_range" CHECK ("custom_foods"."fibre_per100g" between 0 and 100),
	CONSTRAINT "carbohydrate_per100g_range" CHECK ("custom_foods"."carbohydrate_per100g" between 0 and 100),
	CONSTRAINT "fat_per100g_range" CHECK ("custom_foods"."fat_per100g" between 0 and 100)
);
--> statement-breakpoint
CREATE TABLE "food_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"food_ref" text NOT NULL,
	"name" text NOT NULL,
	"grams" double precision,
	"portion_label" text,
	"kcal" double precision NOT NULL,
	"protein_g" double precision,
	"fibre_g" double precision,
	"carbohydrate_g" double precision,
	"fat_g" double precision,
	"is_estimate" boolean NOT NULL,
	"meal" "meal" NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"via_voice" boolean NOT NULL,
	CONSTRAINT "food_entries_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "grams_range" CHECK ("food_entries"."grams" between 1 and 5000),
	CONSTRAINT "kcal_non_negative" CHECK ("food_entries"."kcal" >= 0),
	CONSTRAINT "protein_g_non_negative" CHECK ("food_entries"."protein_g" >= 0),
	CONSTRAINT "fibre_g_non_negative" CHECK ("food_entries"."fibre_g" >= 0),
	CONSTRAINT "carbohydrate_g_non_negative" CHECK ("food_entries"."carbohydrate_g" >= 0),
	CONSTRAINT "fat_g_non_negative" CHECK ("food_entries"."fat_g" >= 0)
);
--> statement-breakpoint
CREATE TABLE "saved_meals" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"items" json NOT NULL,
	"byte_count" integer GENERATED ALWAYS AS (octet_length(items::text)) STORED,
	CONSTRAINT "saved_meals_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "import_batches" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"file_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"rows_imported" integer NOT NULL,
	"rows_skipped" integer NOT NULL,
	"status" "import_batch_status" NOT NULL,
	CONSTRAINT "import_batches_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "rows_imported_non_negative" CHECK ("import_batches"."rows_imported" >= 0),
	CONSTRAINT "rows_skipped_non_negative" CHECK ("import_batches"."rows_skipped" >= 0)
);
--> statement-breakpoint
CREATE TABLE "source_settings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"source" text NOT NULL,
	"source_label" text,
	"kind" "import_kind" NOT NULL,
	"import_enabled" boolean NOT NULL,
	CONSTRAINT "source_settings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "weight_readings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"source" text NOT NULL,
	"source_label" text,
	"external_id" text,
	"kind" "measurement_kind" NOT NULL,
	"value" double precision NOT NULL,
	"corrected_value" double precision,
	"unit" text NOT NULL,
	"measured_at" timestamp(3) with time zone NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"has_time" boolean NOT NULL,
	"is_estimate" boolean NOT NULL,
	"import_batch_id" uuid,
	CONSTRAINT "weight_readings_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "value_positive" CHECK ("weight_readings"."value" > 0),
	CONSTRAINT "corrected_value_positive" CHECK ("weight_readings"."corrected_value" > 0)
);
--> statement-breakpoint
CREATE TABLE "dose_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"drug_name" text NOT NULL,
	"dose_mg" double precision NOT NULL,
	"plan_id" uuid,
	"taken_at" timestamp(3) with time zone NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"has_time" boolean NOT NULL,
	"status" "dose_status" NOT NULL,
	"skip_reason" text,
	"injection_site" "injection_site",
	"source" "entry_source" NOT NULL,
	"import_batch_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "dose_entries_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "dose_mg_range" CHECK ("dose_entries"."dose_mg" > 0 and "dose_entries"."dose_mg" <= 100)
);
--> statement-breakpoint
CREATE TABLE "medication_plans" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"drug_name" text NOT NULL,
	"dose_mg" double precision NOT NULL,
	"form" "medicine_form" NOT NULL,
	"interval_days" integer NOT NULL,
	"start_date" date NOT NULL,
	"dose_time" time NOT NULL,
	"reminders_on" boolean NOT NULL,
	"active" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "medication_plans_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "dose_mg_range" CHECK ("medication_plans"."dose_mg" > 0 and "medication_plans"."dose_mg" <= 100),
	CONSTRAINT "interval_days_range" CHECK ("medication_plans"."interval_days" between 1 and 90)
);
--> statement-breakpoint
CREATE TABLE "supply_packs" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"drug_name" text NOT NULL,
	"dose_count" integer NOT NULL,
	"opened_date" date NOT NULL,
	"use_by_date" date,
	"reorder_lead_days" integer,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "supply_packs_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "dose_count_positive" CHECK ("supply_packs"."dose_count" > 0),
	CONSTRAINT "reorder_lead_days_non_negative" CHECK ("supply_packs"."reorder_lead_days" >= 0)
);
--> statement-breakpoint
CREATE TABLE "author_blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"author_name" text,
	"post_id" uuid NOT NULL,
	"post_title" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"recipe_id" uuid,
	"roadmap_item_id" uuid,
	"reason" "post_report_reason" NOT NULL,
	"reported_at" timestamp(3) with time zone NOT NULL,
	"resolved_at" timestamp(3) with time zone,
	CONSTRAINT "has_one_post" CHECK (num_nonnulls("post_reports"."recipe_id", "post_reports"."roadmap_item_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "workout_routes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"points" json NOT NULL,
	"byte_count" integer GENERATED ALWAYS AS (octet_length(points::text)) STORED,
	CONSTRAINT "workout_routes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "workouts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"source" text NOT NULL,
	"source_label" text,
	"external_id" text,
	"type" "workout_type" NOT NULL,
	"start" timestamp(3) with time zone NOT NULL,
	"end" timestamp(3) with time zone NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"paused_sec" integer NOT NULL,
	"distance_m" double precision,
	"saved_to_health" boolean NOT NULL,
	CONSTRAINT "workouts_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "end_not_before_start" CHECK ("workouts"."end" >= "workouts"."start"),
	CONSTRAINT "paused_sec_non_negative" CHECK ("workouts"."paused_sec" >= 0),
	CONSTRAINT "distance_m_non_negative" CHECK ("workouts"."distance_m" >= 0)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "recipe_ratings" (
	"user_id" uuid NOT NULL,
	"recipe_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"difficulty" smallint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "recipe_ratings_user_id_recipe_id_pk" PRIMARY KEY("user_id","recipe_id"),
	CONSTRAINT "stars_range" CHECK ("recipe_ratings"."stars" between 1 and 5),
	CONSTRAINT "difficulty_range" CHECK ("recipe_ratings"."difficulty" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "recipes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "recipes_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid,
	"author_name" text,
	"is_official" boolean DEFAULT false NOT NULL,
	"title" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"serving_count" smallint NOT NULL,
	"ingredients" jsonb NOT NULL,
	"steps" text NOT NULL,
	"kcal_per_serving" integer NOT NULL,
	"protein_per_serving" double precision,
	"search_vector" "tsvector" NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"star_total" integer DEFAULT 0 NOT NULL,
	"difficulty_total" integer DEFAULT 0 NOT NULL,
	"rating_sort_key" bigint GENERATED ALWAYS AS (coalesce(round(star_total * 10.0 / nullif(rating_count, 0)) * 1e9 + rating_count, 0)) STORED NOT NULL,
	"ease_sort_key" bigint GENERATED ALWAYS AS (coalesce((50 - round(difficulty_total * 10.0 / nullif(rating_count, 0))) * 1e9 + rating_count, -jsonb_array_length(ingredients))) STORED NOT NULL,
	"protein_sort_key" bigint GENERATED ALWAYS AS (coalesce(round(protein_per_serving * 10), -1)) STORED NOT NULL,
	CONSTRAINT "serving_count_range" CHECK ("recipes"."serving_count" between 1 and 20),
	CONSTRAINT "rating_count_non_negative" CHECK ("recipes"."rating_count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "roadmap_follows" (
	"user_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"seen_status" "roadmap_status" NOT NULL,
	CONSTRAINT "roadmap_follows_user_id_item_id_pk" PRIMARY KEY("user_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "roadmap_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "roadmap_items_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"author_id" uuid,
	"author_name" text,
	"is_official" boolean DEFAULT false NOT NULL,
	"title" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL,
	"body" text NOT NULL,
	"status" "roadmap_status" DEFAULT 'suggested' NOT NULL,
	"vote_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "vote_count_non_negative" CHECK ("roadmap_items"."vote_count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "roadmap_votes" (
	"user_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "roadmap_votes_user_id_item_id_pk" PRIMARY KEY("user_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"display_name" text,
	"height_cm" double precision,
	"goal_weight_kg" double precision,
	"water_goal_ml" integer NOT NULL,
	"kcal_goal" integer,
	"protein_goal_g" integer,
	"fibre_goal_g" integer,
	"weight_unit" "weight_unit" NOT NULL,
	"volume_unit" "volume_unit" NOT NULL,
	"text_size" integer NOT NULL,
	"theme" "theme" NOT NULL,
	"simple_home" boolean NOT NULL,
	"enabled_features" "tracker"[] NOT NULL,
	"show_medicine_in_reminders" boolean NOT NULL,
	"dismissed_milestone_count" integer,
	"coach_consent_at" timestamp(3) with time zone,
	CONSTRAINT "profiles_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "height_cm_range" CHECK ("profiles"."height_cm" between 90 and 250),
	CONSTRAINT "goal_weight_kg_range" CHECK ("profiles"."goal_weight_kg" between 25 and 350),
	CONSTRAINT "water_goal_ml_range" CHECK ("profiles"."water_goal_ml" between 250 and 6000),
	CONSTRAINT "text_size_range" CHECK ("profiles"."text_size" between 1 and 4),
	CONSTRAINT "kcal_goal_positive" CHECK ("profiles"."kcal_goal" > 0),
	CONSTRAINT "protein_goal_g_positive" CHECK ("profiles"."protein_goal_g" > 0),
	CONSTRAINT "fibre_goal_g_positive" CHECK ("profiles"."fibre_goal_g" > 0)
);
--> statement-breakpoint
CREATE TABLE "reminder_settings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"kind" "reminder_kind" NOT NULL,
	"enabled" boolean NOT NULL,
	"times" text[] NOT NULL,
	"weekdays" integer[] NOT NULL,
	CONSTRAINT "reminder_settings_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "weekdays_range" CHECK ("reminder_settings"."weekdays" <@ array[1, 2, 3, 4, 5, 6, 7])
);
--> statement-breakpoint
CREATE TABLE "sync_state" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	CONSTRAINT "single_row" CHECK ("sync_state"."is_singleton")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"entity" text NOT NULL,
	CONSTRAINT "tombstones_user_id_entity_id_pk" PRIMARY KEY("user_id","entity","id")
);
--> statement-breakpoint
CREATE TABLE "water_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"ml" integer NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"source" "entry_source" NOT NULL,
	CONSTRAINT "water_entries_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "ml_range" CHECK ("water_entries"."ml" between 1 and 5000)
);
--> statement-breakpoint
CREATE TABLE "wellbeing_checkins" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"date" date NOT NULL,
	"mood" integer NOT NULL,
	"energy" integer NOT NULL,
	"symptoms" "symptom"[] NOT NULL,
	"note" text,
	CONSTRAINT "wellbeing_checkins_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "mood_range" CHECK ("wellbeing_checkins"."mood" between 1 and 5),
	CONSTRAINT "energy_range" CHECK ("wellbeing_checkins"."energy" between 1 and 5)
);
--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_reports" ADD CONSTRAINT "coach_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_foods" ADD CONSTRAINT "custom_foods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "food_entries" ADD CONSTRAINT "food_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_meals" ADD CONSTRAINT "saved_meals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "source_settings" ADD CONSTRAINT "source_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weight_readings" ADD CONSTRAINT "weight_readings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_entries" ADD CONSTRAINT "dose_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medication_plans" ADD CONSTRAINT "medication_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supply_packs" ADD CONSTRAINT "supply_packs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "author_blocks" ADD CONSTRAINT "author_blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "author_blocks" ADD CONSTRAINT "author_blocks_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_reports" ADD CONSTRAINT "post_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_reports" ADD CONSTRAINT "post_reports_recipe_id_recipes_id_fk" FOREIGN KEY ("recipe_id") REFERENCES "public"."recipes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_reports" ADD CONSTRAINT "post_reports_roadmap_item_id_roadmap_items_id_fk" FOREIGN KEY ("roadmap_item_id") REFERENCES "public"."roadmap_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_routes" ADD CONSTRAINT "workout_routes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workouts" ADD CONSTRAINT "workouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipe_ratings" ADD CONSTRAINT "recipe_ratings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipe_ratings" ADD CONSTRAINT "recipe_ratings_recipe_id_recipes_id_fk" FOREIGN KEY ("recipe_id") REFERENCES "public"."recipes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipes" ADD CONSTRAINT "recipes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roadmap_follows" ADD CONSTRAINT "roadmap_follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roadmap_follows" ADD CONSTRAINT "roadmap_follows_item_id_roadmap_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."roadmap_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roadmap_items" ADD CONSTRAINT "roadmap_items_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roadmap_votes" ADD CONSTRAINT "roadmap_votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roadmap_votes" ADD CONSTRAINT "roadmap_votes_item_id_roadmap_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."roadmap_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_settings" ADD CONSTRAINT "reminder_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "water_entries" ADD CONSTRAINT "water_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wellbeing_checkins" ADD CONSTRAINT "wellbeing_checkins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_deleted_at_index" ON "users" USING btree ("deleted_at") WHERE "users"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "users_created_at_index" ON "users" USING btree ("created_at") WHERE "users"."consented_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_user_id_question_id_index" ON "chat_messages" USING btree ("user_id","question_id");--> statement-breakpoint
CREATE INDEX "chat_messages_user_id_sequence_number_index" ON "chat_messages" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "custom_foods_user_id_revision_index" ON "custom_foods" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "food_entries_user_id_revision_index" ON "food_entries" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "saved_meals_user_id_revision_index" ON "saved_meals" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "import_batches_user_id_revision_index" ON "import_batches" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "source_settings_user_id_revision_index" ON "source_settings" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "weight_readings_user_id_revision_index" ON "weight_readings" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "dose_entries_user_id_revision_index" ON "dose_entries" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "medication_plans_user_id_revision_index" ON "medication_plans" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "supply_packs_user_id_revision_index" ON "supply_packs" USING btree ("user_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "author_blocks_byline_index" ON "author_blocks" USING btree ("user_id","author_id",(author_name is null));--> statement-breakpoint
CREATE INDEX "author_blocks_author_id_index" ON "author_blocks" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "post_reports_recipe_id_user_id_index" ON "post_reports" USING btree ("recipe_id","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "post_reports_roadmap_item_id_user_id_index" ON "post_reports" USING btree ("roadmap_item_id","user_id");--> statement-breakpoint
CREATE INDEX "post_reports_user_id_index" ON "post_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "workout_routes_user_id_revision_index" ON "workout_routes" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "workouts_user_id_revision_index" ON "workouts" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "recipe_ratings_recipe_id_index" ON "recipe_ratings" USING btree ("recipe_id");--> statement-breakpoint
CREATE INDEX "recipes_sequence_number_index" ON "recipes" USING btree ("sequence_number") WHERE not hidden;--> statement-breakpoint
CREATE INDEX "recipes_rating_sort_key_sequence_number_index" ON "recipes" USING btree ("rating_sort_key","sequence_number") WHERE not hidden;--> statement-breakpoint
CREATE INDEX "recipes_ease_sort_key_sequence_number_index" ON "recipes" USING btree ("ease_sort_key","sequence_number") WHERE not hidden;--> statement-breakpoint
CREATE INDEX "recipes_protein_sort_key_sequence_number_index" ON "recipes" USING btree ("protein_sort_key","sequence_number") WHERE not hidden;--> statement-breakpoint
CREATE INDEX "recipes_search_vector_index" ON "recipes" USING gin ("search_vector");--> statement-breakpoint
CREATE INDEX "recipes_author_id_index" ON "recipes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "roadmap_follows_item_id_index" ON "roadmap_follows" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "roadmap_items_sequence_number_index" ON "roadmap_items" USING btree ("sequence_number") WHERE not hidden;--> statement-breakpoint
CREATE INDEX "roadmap_items_vote_count_sequence_number_index" ON "roadmap_items" USING btree ("vote_count","sequence_number") WHERE not hidden;--> statement-breakpoint
CREATE INDEX "roadmap_items_status_sequence_number_index" ON "roadmap_items" USING btree ("status","sequence_number") WHERE not hidden;--> statement-breakpoint
CREATE INDEX "roadmap_items_status_vote_count_sequence_number_index" ON "roadmap_items" USING btree ("status","vote_count","sequence_number") WHERE not hidden;--> statement-breakpoint
CREATE INDEX "roadmap_items_author_id_index" ON "roadmap_items" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "roadmap_votes_item_id_index" ON "roadmap_votes" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "profiles_user_id_revision_index" ON "profiles" USING btree ("user_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_user_id_index" ON "profiles" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reminder_settings_user_id_revision_index" ON "reminder_settings" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "tombstones_user_id_revision_index" ON "tombstones" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "water_entries_user_id_revision_index" ON "water_entries" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "wellbeing_checkins_user_id_revision_index" ON "wellbeing_checkins" USING btree ("user_id","revision");--> statement-breakpoint
CREATE VIEW "public"."open_reports" AS (
  select 'recipe' as kind, post.id as item_id, report.id as report_id, report.reason::text,
    report.reported_at, post.author_name, post.title, post.steps as body
  from post_reports report join recipes post on post.id = report.recipe_id
  where report.resolved_at is null and not post.hidden
  union all
  select 'roadmapItem', post.id, report.id, report.reason::text,
    report.reported_at, post.author_name, post.title, post.body
  from post_reports report join roadmap_items post on post.id = report.roadmap_item_id
  where report.resolved_at is null and not post.hidden
  union all
  select 'coachReply', reply_id, reply_id, reason::text,
    reported_at, null, question_text, reply_text
  from coach_reports
  where resolved_at is null
);