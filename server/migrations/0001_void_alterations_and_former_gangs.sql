CREATE TABLE "former_gangs" (
	"company_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"user_ids" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alterations" ADD COLUMN "voided_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "alterations" ADD COLUMN "voided_by" uuid;--> statement-breakpoint
ALTER TABLE "alterations" ADD COLUMN "void_reason" text;--> statement-breakpoint
CREATE INDEX "former_gangs_week_index" ON "former_gangs" USING btree ("company_id","week_start");--> statement-breakpoint
-- Earlier gangs were not recorded. Cancelled and deleted bookings, and people taken off a job, are all that is known.
INSERT INTO "former_gangs" ("company_id", "week_start", "user_ids")
SELECT "company_id", date_trunc('week', "date"::timestamp)::date, "gang_user_ids"
FROM "bookings"
WHERE "deleted_at" IS NOT NULL OR "status" = 'cancelled'
UNION
SELECT "company_id", date_trunc('week', "date"::timestamp)::date, "gang_user_ids" || to_jsonb("user_id")
FROM "bookings" JOIN "job_access" USING ("company_id", "job_id")
WHERE NOT "is_current";
