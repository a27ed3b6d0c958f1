CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"company_id" uuid,
	"user_id" uuid,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"name" text NOT NULL,
	"legal_name" text DEFAULT '' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"postcode" text,
	"phone" text,
	"email" text,
	"company_number" text DEFAULT '' NOT NULL,
	"registered_in" text DEFAULT 'England and Wales' NOT NULL,
	"registered_office" text DEFAULT '' NOT NULL,
	"logo_key" text,
	"vat_registered" boolean DEFAULT false NOT NULL,
	"vat_number" text,
	"rescue_plan" text DEFAULT '' NOT NULL,
	"default_inspector_id" uuid,
	"part_overrides" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"default_vat_rate" double precision DEFAULT 20 NOT NULL,
	"terms_text" text DEFAULT '' NOT NULL,
	"business_terms_text" text DEFAULT '' NOT NULL,
	"bank_account_name" text DEFAULT '' NOT NULL,
	"bank_sort_code" text,
	"bank_account_number" text,
	"tax_reference" text DEFAULT '' NOT NULL,
	"minimum_charge_pence" bigint DEFAULT 0 NOT NULL,
	"default_included_weeks" bigint DEFAULT 6 NOT NULL,
	"extra_hire_basis" text DEFAULT 'percent' NOT NULL,
	"extra_hire_pence" bigint DEFAULT 0 NOT NULL,
	"extra_hire_percent" double precision DEFAULT 5 NOT NULL,
	"quote_validity_days" bigint DEFAULT 30 NOT NULL,
	"payment_days" bigint DEFAULT 30 NOT NULL,
	"first_quote_number" bigint DEFAULT 1 NOT NULL,
	"first_invoice_number" bigint DEFAULT 1 NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "companies_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"to" text DEFAULT '' NOT NULL,
	"subject" text DEFAULT '' NOT NULL,
	"record_id" uuid,
	"status" text DEFAULT 'queued' NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "messages_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "drawings" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"job_id" uuid NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"type" text NOT NULL,
	"system" text DEFAULT 'tube' NOT NULL,
	"params" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"spares_percent" bigint DEFAULT 0 NOT NULL,
	"extra_lines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"number" bigint,
	"revision" text DEFAULT 'A' NOT NULL,
	"check_results" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"load_list" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"load_ticks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"pdf_key" text,
	"finals" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "drawings_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"is_private" boolean DEFAULT true NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"postcode" text,
	"reverse_charge" boolean DEFAULT false NOT NULL,
	"cis_rate" bigint,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "clients_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"client_id" uuid NOT NULL,
	"site_address" text NOT NULL,
	"postcode" text NOT NULL,
	"town" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"description" text DEFAULT '' NOT NULL,
	"site_contact_name" text DEFAULT '' NOT NULL,
	"site_contact_phone" text,
	"status" text DEFAULT 'enquiry' NOT NULL,
	"inspector_id" uuid,
	"hire_start" date,
	"off_hire_date" date,
	"included_weeks" bigint DEFAULT 0 NOT NULL,
	"weekly_hire_rate" bigint DEFAULT 0 NOT NULL,
	"number" bigint,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "jobs_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "cancelled_invoices" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"number" bigint NOT NULL,
	"content" jsonb NOT NULL,
	"earlier_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "cancelled_invoices_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"job_id" uuid NOT NULL,
	"lines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"vat_rate" double precision DEFAULT 20 NOT NULL,
	"reverse_charge" boolean DEFAULT false NOT NULL,
	"cis_rate" bigint,
	"issue_date" date,
	"due_date" date NOT NULL,
	"supply_date" date,
	"order_number" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"hire_weeks_from" date,
	"hire_weeks_to" date,
	"quote_id" uuid,
	"number" bigint,
	"total_pence" bigint DEFAULT 0 NOT NULL,
	"paid_pence" bigint DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'unpaid' NOT NULL,
	"parties" jsonb,
	"payee" jsonb,
	"sent_at" timestamp with time zone,
	"earlier_versions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"reminders" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "invoices_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "invoices_not_overpaid" CHECK (paid_pence between 0 and total_pence)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"invoice_id" uuid NOT NULL,
	"amount_pence" bigint NOT NULL,
	"cis_pence" bigint DEFAULT 0 NOT NULL,
	"date" date NOT NULL,
	"method" text DEFAULT '' NOT NULL,
	"reference" text DEFAULT '' NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "payments_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "postcode_locations" (
	"postcode" text PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "prices" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"name" text NOT NULL,
	"unit" text DEFAULT 'item' NOT NULL,
	"unit_pence" bigint NOT NULL,
	"layher_unit_pence" bigint,
	"uses" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "prices_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"job_id" uuid NOT NULL,
	"summary" text DEFAULT '' NOT NULL,
	"lines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"vat_rate" double precision DEFAULT 20 NOT NULL,
	"reverse_charge" boolean DEFAULT false NOT NULL,
	"cis_rate" bigint,
	"included_weeks" bigint DEFAULT 0 NOT NULL,
	"weekly_hire_rate" bigint DEFAULT 0 NOT NULL,
	"extra_hire_percent" double precision,
	"valid_until" date,
	"terms_text" text DEFAULT '' NOT NULL,
	"photo_keys" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"photo_captions" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"drawings" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"signed_at" timestamp with time zone,
	"parties" jsonb,
	"pdf_key" text,
	"voided_at" timestamp with time zone,
	"voided_by" uuid,
	"void_reason" text,
	"number" bigint,
	"revision" bigint DEFAULT 1 NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"total_pence" bigint DEFAULT 0 NOT NULL,
	"accept_token" text,
	"accept_url" text,
	"sent_at" timestamp with time zone,
	"sent_to" text,
	"opened_at" timestamp with time zone,
	"accepted_at" timestamp with time zone,
	"acceptance" jsonb,
	"cancel_until" date,
	"order_number" text DEFAULT '' NOT NULL,
	"signed_pdf_key" text,
	"late_signatures" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"invoice_id" uuid,
	"history" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "quotes_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "equipment_items" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"type" text NOT NULL,
	"serial_number" text NOT NULL,
	"model" text DEFAULT '' NOT NULL,
	"safe_working_load_kg" bigint,
	"manufactured_on" date,
	"holder_id" uuid,
	"location" text DEFAULT '' NOT NULL,
	"retired_on" date,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "equipment_items_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "safety_docs" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"kind" text NOT NULL,
	"job_id" uuid,
	"equipment_item_id" uuid,
	"data" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"signed_by" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"signed_at" timestamp with time zone,
	"parties" jsonb,
	"pdf_key" text,
	"voided_at" timestamp with time zone,
	"voided_by" uuid,
	"void_reason" text,
	"number" bigint,
	"signatures" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"follow_up" jsonb,
	"earlier_pdf_keys" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"variant_of_id" uuid,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "safety_docs_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "training_records" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"user_id" uuid NOT NULL,
	"course" text NOT NULL,
	"card_number" text,
	"expires" date,
	"file_key" text,
	"file_type" text DEFAULT 'photo' NOT NULL,
	"show_in_wallet" boolean DEFAULT false NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "training_records_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"job_id" uuid NOT NULL,
	"date" date NOT NULL,
	"arrival_time" text NOT NULL,
	"gang_user_ids" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"type" text NOT NULL,
	"status" text DEFAULT 'planned' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"early_start_consent" boolean DEFAULT false NOT NULL,
	"early_start_method" text,
	"done_at" timestamp with time zone,
	"done_by" uuid,
	"early_start_recorded_at" timestamp with time zone,
	"early_start_recorded_by" uuid,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "bookings_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "alterations" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"scaffold_id" uuid NOT NULL,
	"kind" text DEFAULT 'alteration' NOT NULL,
	"date" timestamp with time zone NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"job_id" uuid,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "alterations_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "due_list_mails" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_date" date NOT NULL,
	CONSTRAINT "due_list_mails_company_id_user_id_pk" PRIMARY KEY("company_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "handovers" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"scaffold_id" uuid NOT NULL,
	"items" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"load_class" bigint NOT NULL,
	"loaded_lift_count" bigint DEFAULT 1 NOT NULL,
	"design_basis" text DEFAULT '' NOT NULL,
	"ties" text DEFAULT '' NOT NULL,
	"allows_sheeting" boolean DEFAULT false NOT NULL,
	"restrictions" text DEFAULT '' NOT NULL,
	"inspector_id" uuid,
	"photo_keys" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"signature" text NOT NULL,
	"client_name" text DEFAULT '' NOT NULL,
	"client_signature" text,
	"tag_fitted" boolean DEFAULT false NOT NULL,
	"signed_at" timestamp with time zone,
	"parties" jsonb,
	"pdf_key" text,
	"voided_at" timestamp with time zone,
	"voided_by" uuid,
	"void_reason" text,
	"job_id" uuid,
	"scaffold" jsonb,
	"signer_name" text DEFAULT '' NOT NULL,
	"signer_position" text DEFAULT '' NOT NULL,
	"inspector_name" text DEFAULT '' NOT NULL,
	"client_signed_at" timestamp with time zone,
	"client_evidence" jsonb,
	"countersign_url" text,
	"original_pdf_key" text,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "handovers_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "inspections" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"scaffold_id" uuid NOT NULL,
	"inspector_id" uuid,
	"inspector_position" text DEFAULT '' NOT NULL,
	"date" timestamp with time zone NOT NULL,
	"reason" text DEFAULT 'weekly' NOT NULL,
	"items" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"photo_keys" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"action_taken" text DEFAULT '' NOT NULL,
	"action_needed" text DEFAULT '' NOT NULL,
	"result" text NOT NULL,
	"safe_explanation" text DEFAULT '' NOT NULL,
	"signature" text NOT NULL,
	"signed_at" timestamp with time zone,
	"parties" jsonb,
	"pdf_key" text,
	"voided_at" timestamp with time zone,
	"voided_by" uuid,
	"void_reason" text,
	"job_id" uuid,
	"scaffold" jsonb,
	"inspector_name" text DEFAULT '' NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "inspections_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"job_id" uuid NOT NULL,
	"file_key" text NOT NULL,
	"caption" text DEFAULT '' NOT NULL,
	"added_at" timestamp with time zone,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "photos_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "reminder_preferences" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"is_email_enabled" boolean DEFAULT true NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "reminder_preferences_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "scaffolds" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"job_id" uuid NOT NULL,
	"tag_code" text DEFAULT '' NOT NULL,
	"description" text NOT NULL,
	"load_class" bigint DEFAULT 3 NOT NULL,
	"drawing_id" uuid,
	"handed_over_at" timestamp with time zone,
	"prior_inspection_date" date,
	"tag_fitted" boolean DEFAULT false NOT NULL,
	"struck_at" timestamp with time zone,
	"status" text DEFAULT 'building' NOT NULL,
	"was_handed_over" boolean DEFAULT false NOT NULL,
	"marked_unsafe_at" timestamp with time zone,
	"planned_alterations" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "scaffolds_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"user_id" uuid NOT NULL,
	"email" text NOT NULL,
	"sent_at" timestamp with time zone,
	"expires_at" timestamp with time zone,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "invites_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"name" text NOT NULL,
	"phone" text,
	"role" text DEFAULT 'lead' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"email" text,
	"joined_at" timestamp with time zone,
	"deactivated_at" timestamp with time zone,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "users_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "hire_terms" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"job_id" uuid NOT NULL,
	"method" text DEFAULT 'online' NOT NULL,
	"template_name" text DEFAULT '' NOT NULL,
	"terms_text" text DEFAULT '' NOT NULL,
	"charges" jsonb,
	"scan_keys" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"scan_pdf_key" text,
	"signed_at" timestamp with time zone,
	"parties" jsonb,
	"pdf_key" text,
	"voided_at" timestamp with time zone,
	"voided_by" uuid,
	"void_reason" text,
	"sign_url" text,
	"sent_at" timestamp with time zone,
	"sent_to" text,
	"evidence" jsonb,
	"cancel_until" date,
	"cancelled" boolean DEFAULT false NOT NULL,
	"cancelled_on" date,
	"cancelled_by" uuid,
	"cancellation_note" text DEFAULT '' NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "hire_terms_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "terms_templates" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"name" text NOT NULL,
	"audience" text DEFAULT 'all' NOT NULL,
	"text" text NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "terms_templates_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "timesheets" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"user_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"days" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"signed_at" timestamp with time zone,
	"parties" jsonb,
	"pdf_key" text,
	"voided_at" timestamp with time zone,
	"voided_by" uuid,
	"void_reason" text,
	"signature_key" text,
	"status" text DEFAULT 'open' NOT NULL,
	"signed_by" uuid,
	"worker_name" text,
	"signer_name" text,
	"job_names" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "timesheets_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "wallet_items" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"issuer" text DEFAULT '' NOT NULL,
	"reference" text DEFAULT '' NOT NULL,
	"expires" date,
	"file_key" text,
	"file_type" text DEFAULT 'photo' NOT NULL,
	"is_shared" boolean DEFAULT true NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "wallet_items_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "wallet_links" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"sync_revision" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"created_by" uuid,
	"share_token" text DEFAULT '' NOT NULL,
	"share_url" text DEFAULT '' NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "wallet_links_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "client_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"path_prefix" text NOT NULL,
	"record_id" uuid NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"closed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "media" (
	"company_id" uuid NOT NULL,
	"key" text NOT NULL,
	"content_type" text NOT NULL,
	"sha256" text NOT NULL,
	"uploaded_by" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "media_company_id_key_pk" PRIMARY KEY("company_id","key")
);
--> statement-breakpoint
CREATE TABLE "media_links" (
	"company_id" uuid NOT NULL,
	"key" text NOT NULL,
	"collection" text NOT NULL,
	"record_id" uuid NOT NULL,
	CONSTRAINT "media_links_pk" PRIMARY KEY("company_id","key","collection","record_id")
);
--> statement-breakpoint
CREATE TABLE "commits" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "commits_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"company_id" uuid NOT NULL,
	"request_hash" text NOT NULL,
	"status_code" integer NOT NULL,
	"response" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_company_id_request_hash_pk" PRIMARY KEY("company_id","request_hash")
);
--> statement-breakpoint
CREATE TABLE "job_access" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"is_current" boolean NOT NULL,
	CONSTRAINT "job_access_company_id_user_id_job_id_pk" PRIMARY KEY("company_id","user_id","job_id")
);
--> statement-breakpoint
CREATE TABLE "number_counters" (
	"company_id" uuid NOT NULL,
	"series" text NOT NULL,
	"last_number" bigint NOT NULL,
	CONSTRAINT "number_counters_company_id_series_pk" PRIMARY KEY("company_id","series")
);
--> statement-breakpoint
CREATE TABLE "revision_counters" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"commit_id" uuid
);
--> statement-breakpoint
ALTER TABLE "drawings" ADD CONSTRAINT "drawings_job_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_client_id_fk" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_inspector_id_fk" FOREIGN KEY ("company_id","inspector_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_job_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_invoice_id_fk" FOREIGN KEY ("company_id","invoice_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_job_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment_items" ADD CONSTRAINT "equipment_items_holder_id_fk" FOREIGN KEY ("company_id","holder_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_docs" ADD CONSTRAINT "safety_docs_job_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_docs" ADD CONSTRAINT "safety_docs_equipment_item_id_fk" FOREIGN KEY ("company_id","equipment_item_id") REFERENCES "public"."equipment_items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "training_records" ADD CONSTRAINT "training_records_user_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_job_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alterations" ADD CONSTRAINT "alterations_scaffold_id_fk" FOREIGN KEY ("company_id","scaffold_id") REFERENCES "public"."scaffolds"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_scaffold_id_fk" FOREIGN KEY ("company_id","scaffold_id") REFERENCES "public"."scaffolds"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inspections" ADD CONSTRAINT "inspections_scaffold_id_fk" FOREIGN KEY ("company_id","scaffold_id") REFERENCES "public"."scaffolds"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_job_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scaffolds" ADD CONSTRAINT "scaffolds_job_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scaffolds" ADD CONSTRAINT "scaffolds_drawing_id_fk" FOREIGN KEY ("company_id","drawing_id") REFERENCES "public"."drawings"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_user_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hire_terms" ADD CONSTRAINT "hire_terms_job_id_fk" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timesheets" ADD CONSTRAINT "timesheets_user_id_fk" FOREIGN KEY ("company_id","user_id") REFERENCES "public"."users"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_links" ADD CONSTRAINT "media_links_media_fk" FOREIGN KEY ("company_id","key") REFERENCES "public"."media"("company_id","key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_email_index" ON "sessions" USING btree ("email");--> statement-breakpoint
CREATE INDEX "companies_sync_index" ON "companies" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "companies_created_index" ON "companies" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_sync_index" ON "messages" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "messages_created_index" ON "messages" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "drawings_sync_index" ON "drawings" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "drawings_created_index" ON "drawings" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "drawings_job_id_index" ON "drawings" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "clients_sync_index" ON "clients" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "clients_created_index" ON "clients" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_sync_index" ON "jobs" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "jobs_created_index" ON "jobs" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_client_id_index" ON "jobs" USING btree ("company_id","client_id");--> statement-breakpoint
CREATE INDEX "jobs_inspector_id_index" ON "jobs" USING btree ("company_id","inspector_id");--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_number_unique" ON "jobs" USING btree ("company_id","number");--> statement-breakpoint
CREATE INDEX "cancelled_invoices_sync_index" ON "cancelled_invoices" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "cancelled_invoices_created_index" ON "cancelled_invoices" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invoices_sync_index" ON "invoices" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "invoices_created_index" ON "invoices" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invoices_job_id_index" ON "invoices" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_number_unique" ON "invoices" USING btree ("company_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_quote_unique" ON "invoices" USING btree ("company_id","quote_id") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "payments_sync_index" ON "payments" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "payments_created_index" ON "payments" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_invoice_id_index" ON "payments" USING btree ("company_id","invoice_id");--> statement-breakpoint
CREATE INDEX "prices_sync_index" ON "prices" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "prices_created_index" ON "prices" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "quotes_sync_index" ON "quotes" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "quotes_created_index" ON "quotes" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "quotes_job_id_index" ON "quotes" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE UNIQUE INDEX "quotes_number_unique" ON "quotes" USING btree ("company_id","number");--> statement-breakpoint
CREATE INDEX "equipment_items_sync_index" ON "equipment_items" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "equipment_items_created_index" ON "equipment_items" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "equipment_items_holder_id_index" ON "equipment_items" USING btree ("company_id","holder_id");--> statement-breakpoint
CREATE INDEX "safety_docs_sync_index" ON "safety_docs" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "safety_docs_created_index" ON "safety_docs" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "safety_docs_job_id_index" ON "safety_docs" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "safety_docs_equipment_item_id_index" ON "safety_docs" USING btree ("company_id","equipment_item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "safety_docs_number_unique" ON "safety_docs" USING btree ("company_id","kind","number");--> statement-breakpoint
CREATE INDEX "training_records_sync_index" ON "training_records" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "training_records_created_index" ON "training_records" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "training_records_user_id_index" ON "training_records" USING btree ("company_id","user_id");--> statement-breakpoint
CREATE INDEX "bookings_sync_index" ON "bookings" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "bookings_created_index" ON "bookings" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "bookings_job_id_index" ON "bookings" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "alterations_sync_index" ON "alterations" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "alterations_created_index" ON "alterations" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "alterations_scaffold_id_index" ON "alterations" USING btree ("company_id","scaffold_id");--> statement-breakpoint
CREATE INDEX "alterations_job_id_index" ON "alterations" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "handovers_sync_index" ON "handovers" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "handovers_created_index" ON "handovers" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "handovers_scaffold_id_index" ON "handovers" USING btree ("company_id","scaffold_id");--> statement-breakpoint
CREATE INDEX "handovers_job_id_index" ON "handovers" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "inspections_sync_index" ON "inspections" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "inspections_created_index" ON "inspections" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "inspections_scaffold_id_index" ON "inspections" USING btree ("company_id","scaffold_id");--> statement-breakpoint
CREATE INDEX "inspections_job_id_index" ON "inspections" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "photos_sync_index" ON "photos" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "photos_created_index" ON "photos" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "photos_job_id_index" ON "photos" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "reminder_preferences_sync_index" ON "reminder_preferences" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "reminder_preferences_created_index" ON "reminder_preferences" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "scaffolds_sync_index" ON "scaffolds" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "scaffolds_created_index" ON "scaffolds" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "scaffolds_job_id_index" ON "scaffolds" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "scaffolds_drawing_id_index" ON "scaffolds" USING btree ("company_id","drawing_id");--> statement-breakpoint
CREATE UNIQUE INDEX "scaffolds_tag_code_unique" ON "scaffolds" USING btree (upper(regexp_replace("tag_code", '[^A-Za-z0-9]', '', 'g')));--> statement-breakpoint
CREATE INDEX "invites_sync_index" ON "invites" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "invites_created_index" ON "invites" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invites_user_id_index" ON "invites" USING btree ("company_id","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_email_unique" ON "invites" USING btree ("email","company_id") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "users_sync_index" ON "users" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "users_created_index" ON "users" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_login_unique" ON "users" USING btree ("email") WHERE active and deleted_at is null;--> statement-breakpoint
CREATE INDEX "hire_terms_sync_index" ON "hire_terms" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "hire_terms_created_index" ON "hire_terms" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "hire_terms_job_id_index" ON "hire_terms" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "terms_templates_sync_index" ON "terms_templates" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "terms_templates_created_index" ON "terms_templates" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "timesheets_sync_index" ON "timesheets" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "timesheets_created_index" ON "timesheets" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "timesheets_user_id_index" ON "timesheets" USING btree ("company_id","user_id");--> statement-breakpoint
CREATE INDEX "timesheets_week_index" ON "timesheets" USING btree ("company_id","week_start");--> statement-breakpoint
CREATE UNIQUE INDEX "timesheets_user_week_unique" ON "timesheets" USING btree ("company_id","user_id","week_start") WHERE deleted_at is null and voided_at is null;--> statement-breakpoint
CREATE INDEX "wallet_items_sync_index" ON "wallet_items" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "wallet_items_created_index" ON "wallet_items" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "wallet_links_sync_index" ON "wallet_links" USING btree ("company_id","sync_revision");--> statement-breakpoint
CREATE INDEX "wallet_links_created_index" ON "wallet_links" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "wallet_links_company_unique" ON "wallet_links" USING btree ("company_id") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "client_links_record_index" ON "client_links" USING btree ("company_id","record_id");--> statement-breakpoint
CREATE INDEX "media_links_record_index" ON "media_links" USING btree ("company_id","record_id");--> statement-breakpoint
CREATE INDEX "job_access_job_index" ON "job_access" USING btree ("company_id","job_id");