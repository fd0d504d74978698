ALTER TABLE "recipes" ADD COLUMN "is_withheld" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "roadmap_items" ADD COLUMN "is_withheld" boolean DEFAULT false NOT NULL;--> statement-breakpoint

-- The rest is not generated: Drizzle cannot express triggers.

CREATE TRIGGER record_edit AFTER UPDATE OF title, steps ON recipes
  FOR EACH ROW WHEN ((OLD.title, OLD.steps) <> (NEW.title, NEW.steps))
  EXECUTE FUNCTION record_erasure('postEdited', 'id');
--> statement-breakpoint
CREATE TRIGGER record_edit AFTER UPDATE OF title, body ON roadmap_items
  FOR EACH ROW WHEN ((OLD.title, OLD.body) <> (NEW.title, NEW.body))
  EXECUTE FUNCTION record_erasure('postEdited', 'id');
--> statement-breakpoint
CREATE FUNCTION republish_post() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.is_withheld := false;
  RETURN NEW;
END $$;
--> statement-breakpoint
-- Every save sets the title, also when it is unchanged.
CREATE TRIGGER republish_post BEFORE UPDATE OF title ON recipes
  FOR EACH ROW EXECUTE FUNCTION republish_post();
--> statement-breakpoint
CREATE TRIGGER republish_post BEFORE UPDATE OF title ON roadmap_items
  FOR EACH ROW EXECUTE FUNCTION republish_post();
