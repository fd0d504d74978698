ALTER TABLE "profiles" ADD COLUMN "field_stamps" jsonb;--> statement-breakpoint
ALTER TABLE "wellbeing_checkins" ADD COLUMN "field_stamps" jsonb;