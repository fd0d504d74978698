-- Not generated: Drizzle cannot express triggers.
-- Triggers also fire for cascaded deletes, so totals stay exact when an account is removed.

CREATE FUNCTION update_rating_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE recipes SET
    rating_count = rating_count + num_nonnulls(NEW.stars) - num_nonnulls(OLD.stars),
    star_total = star_total + coalesce(NEW.stars, 0) - coalesce(OLD.stars, 0),
    difficulty_total = difficulty_total + coalesce(NEW.difficulty, 0) - coalesce(OLD.difficulty, 0)
  WHERE id = coalesce(NEW.recipe_id, OLD.recipe_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER update_rating_totals
  AFTER INSERT OR DELETE OR UPDATE OF stars, difficulty ON recipe_ratings
  FOR EACH ROW EXECUTE FUNCTION update_rating_totals();
--> statement-breakpoint
CREATE FUNCTION update_vote_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE roadmap_items SET vote_count = vote_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.item_id, OLD.item_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER update_vote_count AFTER INSERT OR DELETE ON roadmap_votes
  FOR EACH ROW EXECUTE FUNCTION update_vote_count();
--> statement-breakpoint
CREATE FUNCTION clear_author_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.author_name = NULL;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER clear_author_name BEFORE UPDATE OF author_id ON recipes
  FOR EACH ROW WHEN (NEW.author_id IS NULL) EXECUTE FUNCTION clear_author_name();
--> statement-breakpoint
CREATE TRIGGER clear_author_name BEFORE UPDATE OF author_id ON roadmap_items
  FOR EACH ROW WHEN (NEW.author_id IS NULL) EXECUTE FUNCTION clear_author_name();
