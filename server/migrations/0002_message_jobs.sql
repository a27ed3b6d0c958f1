ALTER TABLE "messages" ADD COLUMN "job_id" uuid;--> statement-breakpoint
UPDATE "messages" SET "job_id" = "records"."job_id"
FROM (
	SELECT "company_id", "id", "job_id" FROM "quotes"
	UNION ALL SELECT "company_id", "id", "job_id" FROM "invoices"
	UNION ALL SELECT "company_id", "id", "job_id" FROM "hire_terms"
	UNION ALL SELECT "company_id", "id", "job_id" FROM "drawings"
	UNION ALL SELECT "company_id", "id", "job_id" FROM "scaffolds"
	UNION ALL SELECT "company_id", "id", "job_id" FROM "handovers"
	UNION ALL SELECT "company_id", "id", "job_id" FROM "inspections"
	UNION ALL SELECT "company_id", "id", "job_id" FROM "safety_docs"
) AS "records"
WHERE "records"."company_id" = "messages"."company_id" AND "records"."id" = "messages"."record_id";--> statement-breakpoint
CREATE INDEX "messages_job_id_index" ON "messages" USING btree ("company_id","job_id");
