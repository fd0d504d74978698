CREATE TYPE "public"."food_origin" AS ENUM('user', 'openFoodFacts');--> statement-breakpoint
CREATE TYPE "public"."plan_end_reason" AS ENUM('paused', 'finished');--> statement-breakpoint
CREATE TYPE "public"."medicine_amount_unit" AS ENUM('mg', 'mcg', 'units', 'tablets', 'patches', 'ml', 'puffs', 'pumps', 'other');--> statement-breakpoint
CREATE TYPE "public"."medicine_frequency" AS ENUM('weekdays', 'interval', 'asNeeded');--> statement-breakpoint
CREATE TYPE "public"."goal_field" AS ENUM('waterGoalMl', 'kcalGoal', 'proteinGoalG', 'fibreGoalG', 'weeklyExerciseMinutes', 'weeklyStrengthSessions');--> statement-breakpoint
CREATE TYPE "public"."distance_unit" AS ENUM('km', 'mi');--> statement-breakpoint
CREATE TYPE "public"."glucose_timing" AS ENUM('fasting', 'beforeMeal', 'afterMeal', 'bedtime', 'other');--> statement-breakpoint
CREATE TYPE "public"."vital_kind" AS ENUM('bloodPressure', 'glucose', 'hba1c');--> statement-breakpoint
CREATE TYPE "public"."symptom_severity" AS ENUM('mild', 'moderate', 'severe');--> statement-breakpoint
ALTER TYPE "public"."import_kind" ADD VALUE 'hips' BEFORE 'workout';--> statement-breakpoint
ALTER TYPE "public"."import_kind" ADD VALUE 'chest' BEFORE 'workout';--> statement-breakpoint
ALTER TYPE "public"."import_kind" ADD VALUE 'arm' BEFORE 'workout';--> statement-breakpoint
ALTER TYPE "public"."import_kind" ADD VALUE 'thigh' BEFORE 'workout';--> statement-breakpoint
ALTER TYPE "public"."import_kind" ADD VALUE 'bloodPressure';--> statement-breakpoint
ALTER TYPE "public"."import_kind" ADD VALUE 'glucose';--> statement-breakpoint
ALTER TYPE "public"."measurement_kind" ADD VALUE 'hips';--> statement-breakpoint
ALTER TYPE "public"."measurement_kind" ADD VALUE 'chest';--> statement-breakpoint
ALTER TYPE "public"."measurement_kind" ADD VALUE 'arm';--> statement-breakpoint
ALTER TYPE "public"."measurement_kind" ADD VALUE 'thigh';--> statement-breakpoint
ALTER TYPE "public"."workout_type" ADD VALUE 'strength';--> statement-breakpoint
ALTER TYPE "public"."workout_type" ADD VALUE 'swim';--> statement-breakpoint
ALTER TYPE "public"."workout_type" ADD VALUE 'class';--> statement-breakpoint
ALTER TYPE "public"."workout_type" ADD VALUE 'yoga';--> statement-breakpoint
ALTER TYPE "public"."workout_type" ADD VALUE 'other';--> statement-breakpoint
ALTER TYPE "public"."tracker" ADD VALUE 'otherMedicines';--> statement-breakpoint
ALTER TYPE "public"."tracker" ADD VALUE 'readings';--> statement-breakpoint
ALTER TYPE "public"."symptom" ADD VALUE 'burping' BEFORE 'other';--> statement-breakpoint
ALTER TYPE "public"."symptom" ADD VALUE 'bloating' BEFORE 'other';--> statement-breakpoint
ALTER TYPE "public"."symptom" ADD VALUE 'stomachPain' BEFORE 'other';--> statement-breakpoint
ALTER TYPE "public"."symptom" ADD VALUE 'dizziness' BEFORE 'other';--> statement-breakpoint
ALTER TYPE "public"."symptom" ADD VALUE 'hairLoss' BEFORE 'other';--> statement-breakpoint
ALTER TYPE "public"."symptom" ADD VALUE 'feelingCold' BEFORE 'other';--> statement-breakpoint
ALTER TYPE "public"."symptom" ADD VALUE 'poorSleep' BEFORE 'other';--> statement-breakpoint
ALTER TYPE "public"."symptom" ADD VALUE 'injectionSiteReaction' BEFORE 'other';--> statement-breakpoint
CREATE TABLE "appointments" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"date" date NOT NULL,
	"time" time,
	"clinician" text,
	"reminder_lead_days" integer,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "appointments_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "reminder_lead_days_non_negative" CHECK ("appointments"."reminder_lead_days" >= 0)
);
--> statement-breakpoint
CREATE TABLE "review_questions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"text" text NOT NULL,
	"appointment_id" uuid,
	"is_asked" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "review_questions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "drink_presets" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"ml" integer NOT NULL,
	"item" json,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "drink_presets_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "ml_positive" CHECK ("drink_presets"."ml" > 0)
);
--> statement-breakpoint
CREATE TABLE "private_recipes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"title" text NOT NULL,
	"ingredients" json NOT NULL,
	"text_ingredients" text[] NOT NULL,
	"steps" text,
	"serving_count" integer,
	"cooked_grams" double precision,
	"shared_recipe_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"byte_count" integer GENERATED ALWAYS AS (octet_length(ingredients::text) + coalesce(octet_length(steps), 0)) STORED,
	CONSTRAINT "private_recipes_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "serving_count_positive" CHECK ("private_recipes"."serving_count" > 0),
	CONSTRAINT "cooked_grams_positive" CHECK ("private_recipes"."cooked_grams" > 0)
);
--> statement-breakpoint
CREATE TABLE "custom_exercises" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"is_retired" boolean NOT NULL,
	CONSTRAINT "custom_exercises_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "daily_steps" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"date" date NOT NULL,
	"step_count" integer NOT NULL,
	CONSTRAINT "daily_steps_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "step_count_non_negative" CHECK ("daily_steps"."step_count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "medicine_doses" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"medicine_id" uuid NOT NULL,
	"name" text NOT NULL,
	"amount" double precision,
	"unit" "medicine_amount_unit" NOT NULL,
	"scheduled_date" date,
	"scheduled_time" time,
	"status" "dose_status" NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"note" text,
	CONSTRAINT "medicine_doses_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "amount_positive" CHECK ("medicine_doses"."amount" > 0)
);
--> statement-breakpoint
CREATE TABLE "medicine_schedules" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"medicine_id" uuid NOT NULL,
	"name" text NOT NULL,
	"amount" double precision,
	"unit" "medicine_amount_unit" NOT NULL,
	"frequency" "medicine_frequency" NOT NULL,
	"times" text[] NOT NULL,
	"weekdays" integer[] NOT NULL,
	"interval_days" integer,
	"anchor_date" date,
	"start_date" date NOT NULL,
	"end_date" date,
	"reminders_on" boolean NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "medicine_schedules_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "amount_positive" CHECK ("medicine_schedules"."amount" > 0),
	CONSTRAINT "interval_days_positive" CHECK ("medicine_schedules"."interval_days" > 0)
);
--> statement-breakpoint
CREATE TABLE "goal_changes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"field" "goal_field" NOT NULL,
	"date" date NOT NULL,
	"previous_value" integer,
	CONSTRAINT "goal_changes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "weekly_notes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"field_stamps" jsonb,
	"date" date NOT NULL,
	"text" text,
	CONSTRAINT "weekly_notes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "vital_readings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"source" text NOT NULL,
	"source_label" text,
	"external_id" text,
	"kind" "vital_kind" NOT NULL,
	"value" double precision NOT NULL,
	"diastolic_mm_hg" double precision,
	"pulse_bpm" double precision,
	"glucose_timing" "glucose_timing",
	"measured_at" timestamp(3) with time zone NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"note" text,
	"original" json,
	CONSTRAINT "vital_readings_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "value_positive" CHECK ("vital_readings"."value" > 0),
	CONSTRAINT "diastolic_mm_hg_positive" CHECK ("vital_readings"."diastolic_mm_hg" > 0),
	CONSTRAINT "pulse_bpm_positive" CHECK ("vital_readings"."pulse_bpm" > 0)
);
--> statement-breakpoint
CREATE TABLE "custom_symptoms" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"name" text NOT NULL,
	"is_retired" boolean NOT NULL,
	CONSTRAINT "custom_symptoms_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "symptom_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"symptom" "symptom" NOT NULL,
	"custom_symptom_id" uuid,
	"severity" "symptom_severity",
	"at" timestamp(3) with time zone NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"has_time" boolean NOT NULL,
	"note" text,
	"source" "entry_source" NOT NULL,
	"import_batch_id" uuid,
	CONSTRAINT "symptom_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "supply_packs" ALTER COLUMN "opened_date" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "wellbeing_checkins" ALTER COLUMN "mood" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "wellbeing_checkins" ALTER COLUMN "energy" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "custom_foods" ADD COLUMN "brand" text;--> statement-breakpoint
ALTER TABLE "custom_foods" ADD COLUMN "barcode" text;--> statement-breakpoint
ALTER TABLE "custom_foods" ADD COLUMN "origin" "food_origin" DEFAULT 'user' NOT NULL;--> statement-breakpoint
ALTER TABLE "custom_foods" ADD COLUMN "is_drink" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "custom_foods" ADD COLUMN "is_alcoholic" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "custom_foods" ADD COLUMN "has_serving" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "custom_foods" ADD COLUMN "pack_grams" double precision;--> statement-breakpoint
ALTER TABLE "food_entries" ADD COLUMN "fluid_ml" integer;--> statement-breakpoint
ALTER TABLE "food_entries" ADD COLUMN "serving_grams" double precision;--> statement-breakpoint
ALTER TABLE "food_entries" ADD COLUMN "created_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "source_settings" ADD COLUMN "disabled_periods" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "source_settings" ADD COLUMN "byte_count" integer GENERATED ALWAYS AS (octet_length(disabled_periods::text)) STORED;--> statement-breakpoint
ALTER TABLE "weight_readings" ADD COLUMN "original_measured_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "dose_entries" ADD COLUMN "planned_date" date;--> statement-breakpoint
ALTER TABLE "dose_entries" ADD COLUMN "pack_id" uuid;--> statement-breakpoint
ALTER TABLE "dose_entries" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "medication_plans" ADD COLUMN "end_date" date;--> statement-breakpoint
ALTER TABLE "medication_plans" ADD COLUMN "end_reason" "plan_end_reason";--> statement-breakpoint
ALTER TABLE "medication_plans" ADD COLUMN "split_from_plan_id" uuid;--> statement-breakpoint
ALTER TABLE "supply_packs" ADD COLUMN "dose_mg" double precision;--> statement-breakpoint
ALTER TABLE "supply_packs" ADD COLUMN "is_finished" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "supply_packs" ADD COLUMN "expiry_date" date;--> statement-breakpoint
ALTER TABLE "supply_packs" ADD COLUMN "purchase_date" date;--> statement-breakpoint
ALTER TABLE "supply_packs" ADD COLUMN "pharmacy" text;--> statement-breakpoint
ALTER TABLE "supply_packs" ADD COLUMN "price_pence" integer;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "activity_name" text;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "is_distance_partial" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "is_separate" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "exercises" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "original" json;--> statement-breakpoint
ALTER TABLE "workouts" ADD COLUMN "byte_count" integer GENERATED ALWAYS AS (octet_length(exercises::text)) STORED;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "maintenance_range" json;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "progress_start_date" date;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "weekly_exercise_minutes" integer;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "weekly_strength_sessions" integer;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "distance_unit" "distance_unit";--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "discreet_mode" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "hide_total_change" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "tracks_period_days" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "reminder_repeat_minutes" integer;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "dismissed_goal_weight_kg" double precision;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "dismissed_review_date" date;--> statement-breakpoint
ALTER TABLE "sync_state" ADD COLUMN "record_schema_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "water_entries" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "water_entries" ADD COLUMN "created_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "wellbeing_checkins" ADD COLUMN "appetite" integer;--> statement-breakpoint
ALTER TABLE "wellbeing_checkins" ADD COLUMN "food_noise" integer;--> statement-breakpoint
ALTER TABLE "wellbeing_checkins" ADD COLUMN "is_period_day" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_questions" ADD CONSTRAINT "review_questions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drink_presets" ADD CONSTRAINT "drink_presets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "private_recipes" ADD CONSTRAINT "private_recipes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_exercises" ADD CONSTRAINT "custom_exercises_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_steps" ADD CONSTRAINT "daily_steps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicine_doses" ADD CONSTRAINT "medicine_doses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicine_schedules" ADD CONSTRAINT "medicine_schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_changes" ADD CONSTRAINT "goal_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weekly_notes" ADD CONSTRAINT "weekly_notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vital_readings" ADD CONSTRAINT "vital_readings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "custom_symptoms" ADD CONSTRAINT "custom_symptoms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "symptom_entries" ADD CONSTRAINT "symptom_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "appointments_user_id_revision_index" ON "appointments" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "review_questions_user_id_revision_index" ON "review_questions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "drink_presets_user_id_revision_index" ON "drink_presets" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "private_recipes_user_id_revision_index" ON "private_recipes" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "custom_exercises_user_id_revision_index" ON "custom_exercises" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "daily_steps_user_id_revision_index" ON "daily_steps" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "medicine_doses_user_id_revision_index" ON "medicine_doses" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "medicine_schedules_user_id_revision_index" ON "medicine_schedules" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "goal_changes_user_id_revision_index" ON "goal_changes" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "weekly_notes_user_id_revision_index" ON "weekly_notes" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "vital_readings_user_id_revision_index" ON "vital_readings" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "custom_symptoms_user_id_revision_index" ON "custom_symptoms" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "symptom_entries_user_id_revision_index" ON "symptom_entries" USING btree ("user_id","revision");--> statement-breakpoint
ALTER TABLE "supply_packs" ADD CONSTRAINT "dose_mg_range" CHECK ("supply_packs"."dose_mg" > 0 and "supply_packs"."dose_mg" <= 100);--> statement-breakpoint
ALTER TABLE "supply_packs" ADD CONSTRAINT "price_pence_non_negative" CHECK ("supply_packs"."price_pence" >= 0);--> statement-breakpoint
ALTER TABLE "wellbeing_checkins" ADD CONSTRAINT "appetite_range" CHECK ("wellbeing_checkins"."appetite" between 1 and 5);--> statement-breakpoint
ALTER TABLE "wellbeing_checkins" ADD CONSTRAINT "food_noise_range" CHECK ("wellbeing_checkins"."food_noise" between 1 and 5);