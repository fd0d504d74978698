CREATE TABLE "erasure_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"subject_hash" text,
	"occurred_at" timestamp(3) with time zone DEFAULT clock_timestamp() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "author_blocks" ALTER COLUMN "author_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "stored_byte_count" bigint;--> statement-breakpoint
ALTER TABLE "author_blocks" ADD COLUMN "formerly_named_post_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "recipe_ratings" ADD COLUMN "is_by_author" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "erasure_events_occurred_at_index" ON "erasure_events" USING btree ("occurred_at") WHERE "erasure_events"."subject_hash" is not null;--> statement-breakpoint

-- The rest is not generated: Drizzle cannot express triggers.

CREATE OR REPLACE FUNCTION update_rating_totals() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  new_weight integer := (NEW.is_by_author IS FALSE)::integer;
  old_weight integer := (OLD.is_by_author IS FALSE)::integer;
BEGIN
  UPDATE recipes SET
    rating_count = rating_count + new_weight - old_weight,
    star_total = star_total
      + coalesce(NEW.stars * new_weight, 0) - coalesce(OLD.stars * old_weight, 0),
    difficulty_total = difficulty_total
      + coalesce(NEW.difficulty * new_weight, 0) - coalesce(OLD.difficulty * old_weight, 0)
  WHERE id = coalesce(NEW.recipe_id, OLD.recipe_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE OR REPLACE TRIGGER update_rating_totals
  AFTER INSERT OR DELETE OR UPDATE OF stars, difficulty, is_by_author ON recipe_ratings
  FOR EACH ROW EXECUTE FUNCTION update_rating_totals();
--> statement-breakpoint
UPDATE recipe_ratings SET is_by_author = true
  FROM recipes WHERE recipes.id = recipe_id AND recipes.author_id = user_id;
--> statement-breakpoint
CREATE FUNCTION keep_post_blocked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE author_blocks SET formerly_named_post_ids = formerly_named_post_ids || OLD.id
  WHERE author_id = OLD.author_id AND author_name IS NOT NULL
    AND OLD.id <> ALL (formerly_named_post_ids);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION hash_subject(VARIADIC key_values text[]) RETURNS text LANGUAGE sql STABLE
  RETURN encode(sha256(convert_to(array_to_string(key_values, '/'), 'UTF8')), 'hex');
--> statement-breakpoint
-- Takes the event type, then the key columns. It runs as its owner, because the moderator role
-- has no access to erasure_events.
CREATE FUNCTION record_erasure() RETURNS trigger LANGUAGE plpgsql
  SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
DECLARE
  row_values jsonb := coalesce(to_jsonb(OLD), to_jsonb(NEW));
BEGIN
  INSERT INTO public.erasure_events (type, subject_hash)
  SELECT TG_ARGV[0], public.hash_subject(
    VARIADIC array_agg(row_values ->> TG_ARGV[argument_index] ORDER BY argument_index))
  FROM generate_series(1, TG_NARGS - 1) AS argument_index;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER record_deletion AFTER UPDATE OF deleted_at ON users
  FOR EACH ROW WHEN (NEW.deleted_at IS NOT NULL)
  EXECUTE FUNCTION record_erasure('accountDeleted', 'id');
--> statement-breakpoint
CREATE TRIGGER record_removal AFTER DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION record_erasure('accountDeleted', 'id');
--> statement-breakpoint
CREATE TRIGGER record_email_change AFTER UPDATE OF email ON users
  FOR EACH ROW WHEN (OLD.email IS DISTINCT FROM NEW.email AND NEW.deleted_at IS NULL)
  EXECUTE FUNCTION record_erasure('emailChanged', 'id');
--> statement-breakpoint
CREATE TRIGGER record_password_change AFTER UPDATE OF password_hash ON identities
  FOR EACH ROW WHEN (OLD.password_hash <> NEW.password_hash)
  EXECUTE FUNCTION record_erasure('passwordChanged', 'user_id');
--> statement-breakpoint
CREATE TRIGGER record_consent_withdrawal AFTER UPDATE OF coach_consent_at ON profiles
  FOR EACH ROW WHEN (OLD.coach_consent_at IS NOT NULL AND NEW.coach_consent_at IS NULL)
  EXECUTE FUNCTION record_erasure('coachConsentWithdrawn', 'user_id');
--> statement-breakpoint
CREATE TRIGGER record_deletion AFTER INSERT ON tombstones
  FOR EACH ROW EXECUTE FUNCTION record_erasure('recordDeleted', 'user_id', 'entity', 'id');
--> statement-breakpoint
-- pg_trigger_depth() is above 0 in a cascade, which the replay of its cause repeats.
CREATE TRIGGER record_deletion AFTER DELETE ON chat_messages
  FOR EACH ROW WHEN (pg_trigger_depth() = 0)
  EXECUTE FUNCTION record_erasure('chatMessageDeleted', 'user_id', 'id');
--> statement-breakpoint
CREATE TRIGGER record_deletion AFTER DELETE ON roadmap_votes
  FOR EACH ROW WHEN (pg_trigger_depth() = 0)
  EXECUTE FUNCTION record_erasure('voteWithdrawn', 'user_id', 'item_id');
--> statement-breakpoint
CREATE TRIGGER record_deletion AFTER DELETE ON roadmap_follows
  FOR EACH ROW WHEN (pg_trigger_depth() = 0)
  EXECUTE FUNCTION record_erasure('followWithdrawn', 'user_id', 'item_id');
--> statement-breakpoint
CREATE TRIGGER record_change AFTER UPDATE OF stars, difficulty ON recipe_ratings
  FOR EACH ROW WHEN ((OLD.stars, OLD.difficulty) <> (NEW.stars, NEW.difficulty))
  EXECUTE FUNCTION record_erasure('ratingChanged', 'user_id', 'recipe_id');
--> statement-breakpoint
DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY['recipes', 'roadmap_items'] LOOP
    EXECUTE format($triggers$
      CREATE TRIGGER keep_post_blocked AFTER UPDATE OF author_id, author_name ON %1$I
        FOR EACH ROW WHEN (OLD.author_name IS NOT NULL AND NEW.author_name IS NULL)
        EXECUTE FUNCTION keep_post_blocked();
      CREATE TRIGGER record_deletion AFTER DELETE ON %1$I
        FOR EACH ROW EXECUTE FUNCTION record_erasure('postDeleted', 'id');
      CREATE TRIGGER record_anonymization AFTER UPDATE OF author_id ON %1$I
        FOR EACH ROW WHEN (OLD.author_id IS NOT NULL AND NEW.author_id IS NULL)
        EXECUTE FUNCTION record_erasure('postAnonymized', 'id');
      CREATE TRIGGER record_name_removal AFTER UPDATE OF author_name ON %1$I
        FOR EACH ROW WHEN (OLD.author_name <> coalesce(NEW.author_name, ''))
        EXECUTE FUNCTION record_erasure('postNameRemoved', 'id');
      CREATE TRIGGER record_hiding AFTER UPDATE OF hidden ON %1$I
        FOR EACH ROW WHEN (NEW.hidden AND NOT OLD.hidden)
        EXECUTE FUNCTION record_erasure('postHidden', 'id');
      CREATE TRIGGER record_unhiding AFTER UPDATE OF hidden ON %1$I
        FOR EACH ROW WHEN (OLD.hidden AND NOT NEW.hidden)
        EXECUTE FUNCTION record_erasure('postUnhidden', 'id');
    $triggers$, table_name);
  END LOOP;
END $$;
