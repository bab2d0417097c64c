CREATE TABLE "job_runs" (
	"name" text NOT NULL,
	"period" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "job_runs_name_period_pk" PRIMARY KEY("name","period")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_rules" (
	"org_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"lead_days" integer NOT NULL,
	CONSTRAINT "alert_rules_org_id_kind_pk" PRIMARY KEY("org_id","kind")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"equipment_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"due_date" date NOT NULL,
	"state" text NOT NULL,
	"work_order_id" uuid,
	"opened_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "setup_codes" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"code" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"by_administrator" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cost_lines" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"category" text NOT NULL,
	"rate" text,
	"part_id" uuid,
	"label" text,
	"part_request_id" uuid,
	"return_of_id" uuid,
	"uncredited_returns" integer DEFAULT 0 NOT NULL,
	"visit_id" uuid,
	"quantity" numeric NOT NULL,
	"unit_price" numeric(16, 2) NOT NULL,
	"amount" numeric(16, 2) NOT NULL,
	"note" text,
	"receipt_key" uuid,
	"engineer_id" uuid,
	"paid_by_engineer" boolean DEFAULT false NOT NULL,
	"payer" text NOT NULL,
	"payer_reason" text,
	"status" text NOT NULL,
	"rejection_reason" text,
	"revision" integer DEFAULT 1 NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "cost_lines_amount" CHECK ("cost_lines"."amount" = round("cost_lines"."quantity" * "cost_lines"."unit_price", 2))
);
--> statement-breakpoint
CREATE TABLE "cost_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"number" text NOT NULL,
	"issued_by_name" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"category" text NOT NULL,
	"payer" text NOT NULL,
	"amount" numeric(16, 2) NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_cards" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"labour_hour" numeric(16, 2),
	"overtime_hour" numeric(16, 2),
	"travel_hour" numeric(16, 2),
	"kilometre" numeric(16, 2),
	"daily_allowance" numeric(16, 2)
);
--> statement-breakpoint
CREATE TABLE "statements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"number" text NOT NULL,
	"issued_by_name" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"order_number" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"customer_name" text NOT NULL,
	"model" text,
	"serial_no" text,
	"currency" text NOT NULL,
	"total" numeric(16, 2) NOT NULL,
	"customer_pays" numeric(16, 2) NOT NULL,
	"company_bears" numeric(16, 2) NOT NULL,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"contact_name" text,
	"contact_phone" text,
	"address" text,
	"active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"search" text GENERATED ALWAYS AS (lower(normalize(coalesce(name, '') || ' ' || coalesce(contact_name, '') || ' ' || coalesce(contact_phone, ''), NFKC))) STORED
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"title" text NOT NULL,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"file_key" uuid NOT NULL,
	"mime" text NOT NULL,
	"size" integer NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"search" text GENERATED ALWAYS AS (lower(normalize(coalesce(title, '') || ' ' || coalesce(joined_tags(tags), ''), NFKC))) STORED
);
--> statement-breakpoint
CREATE TABLE "equipment" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"model" text NOT NULL,
	"serial_no" text NOT NULL,
	"location" text,
	"install_date" date,
	"warranty_end" date,
	"maintenance_interval_days" integer,
	"last_maintenance_date" date,
	"inspection_interval_days" integer,
	"last_inspection_date" date,
	"qr_token" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"search" text GENERATED ALWAYS AS (lower(normalize(coalesce(serial_no, '') || ' ' || coalesce(model, ''), NFKC))) STORED,
	CONSTRAINT "equipment_qr_token" UNIQUE("qr_token")
);
--> statement-breakpoint
CREATE TABLE "fault_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"model" text,
	"symptom" text NOT NULL,
	"cause" text NOT NULL,
	"fix" text NOT NULL,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"draft" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"search" text GENERATED ALWAYS AS (lower(normalize(coalesce(model, '') || ' ' || coalesce(symptom, '') || ' ' || coalesce(cause, '') || ' ' || coalesce(fix, '') || ' ' || coalesce(joined_tags(tags), ''), NFKC))) STORED
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"mime" text NOT NULL,
	"size" integer NOT NULL,
	"sha256" text NOT NULL,
	"uploaded_by" uuid,
	"audience" text DEFAULT 'uploader' NOT NULL,
	"work_order_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"work_order_id" uuid,
	"part_id" uuid,
	"read_at" timestamp (3) with time zone,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"org_id" uuid NOT NULL,
	"series" text NOT NULL,
	"last" integer NOT NULL,
	CONSTRAINT "counters_org_id_series_pk" PRIMARY KEY("org_id","series")
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"work_order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid,
	"text" text,
	"photo_keys" text[] DEFAULT '{}' NOT NULL,
	"internal" boolean DEFAULT false NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"location_flag" text,
	"remote" boolean DEFAULT false NOT NULL,
	"assignee_id" uuid,
	"planned_date" date,
	"contact_name" text,
	"contact_phone" text,
	"at" timestamp (3) with time zone NOT NULL,
	"device_at" timestamp (3) with time zone,
	"received_at" timestamp (3) with time zone NOT NULL,
	"clock_suspect" boolean DEFAULT false NOT NULL,
	"effective_at" timestamp (3) with time zone NOT NULL,
	"sequence" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "order_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"work_order_id" uuid NOT NULL,
	"timeliness" smallint NOT NULL,
	"quality" smallint NOT NULL,
	"attitude" smallint NOT NULL,
	"comment" text,
	"via" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_once" UNIQUE("work_order_id")
);
--> statement-breakpoint
CREATE TABLE "work_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"number" text NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"source" text NOT NULL,
	"urgency" text NOT NULL,
	"fault_type" text,
	"description" text NOT NULL,
	"contact_name" text,
	"contact_phone" text,
	"equipment_id" uuid,
	"customer_id" uuid NOT NULL,
	"assignee_id" uuid,
	"alert_id" uuid,
	"follow_up_of_id" uuid,
	"due_date" date,
	"planned_date" date,
	"outcome" text,
	"resolution" text,
	"fault_entry_id" uuid,
	"signature_key" uuid,
	"signer_name" text,
	"no_signature_reason" text,
	"tracking_token" text NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"dispatched_at" timestamp (3) with time zone,
	"declined_at" timestamp (3) with time zone,
	"checked_in_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"rated_at" timestamp (3) with time zone,
	"last_step_at" timestamp (3) with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"search" "tsvector" NOT NULL,
	CONSTRAINT "work_orders_tracking_token" UNIQUE("tracking_token")
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"currency" text NOT NULL,
	"service_phone" text,
	"address" text,
	"warranty_months" integer DEFAULT 12 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "part_categories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"parent_id" uuid
);
--> statement-breakpoint
CREATE TABLE "part_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"part_id" uuid NOT NULL,
	"work_order_id" uuid,
	"requester_id" uuid NOT NULL,
	"quantity" integer NOT NULL,
	"returned_quantity" integer DEFAULT 0 NOT NULL,
	"unit_price" numeric(16, 2),
	"note" text,
	"status" text NOT NULL,
	"decided_by" uuid,
	"rejection_reason" text,
	"at" timestamp (3) with time zone NOT NULL,
	"issued_at" timestamp (3) with time zone,
	CONSTRAINT "part_requests_return_limit" CHECK ("part_requests"."returned_quantity" <= "part_requests"."quantity")
);
--> statement-breakpoint
CREATE TABLE "parts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"category_id" uuid,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"unit" text DEFAULT 'pcs' NOT NULL,
	"unit_price" numeric(16, 2) NOT NULL,
	"stock" integer DEFAULT 0 NOT NULL,
	"min_stock" integer DEFAULT 0 NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"low" boolean GENERATED ALWAYS AS (active and stock <= min_stock) STORED NOT NULL,
	"search" text GENERATED ALWAYS AS (lower(normalize(coalesce(code, '') || ' ' || coalesce(name, ''), NFKC))) STORED,
	CONSTRAINT "parts_stock_not_negative" CHECK ("parts"."stock" >= 0)
);
--> statement-breakpoint
CREATE TABLE "stock_moves" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"part_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"stock_after" integer NOT NULL,
	"unit_price" numeric(16, 2) NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"ref_id" uuid,
	"user_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sequence" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "stock_moves_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "record_annexes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"author_id" uuid,
	"author_name" text,
	"shared" jsonb,
	"internal" jsonb,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "record_files" (
	"file_key" uuid PRIMARY KEY NOT NULL,
	"work_order_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"number" text NOT NULL,
	"type" text NOT NULL,
	"outcome" text NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL,
	"customer_id" uuid NOT NULL,
	"customer_name" text NOT NULL,
	"equipment_id" uuid,
	"model" text,
	"serial_no" text,
	"engineer_id" uuid,
	"engineer_name" text,
	"resolution" text NOT NULL,
	"content_hash" text NOT NULL,
	"search" "tsvector" NOT NULL,
	"snapshot" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "repair_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"equipment_id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"qr_token" text NOT NULL,
	"contact_name" text NOT NULL,
	"contact_phone" text NOT NULL,
	"fault_type" text NOT NULL,
	"description" text NOT NULL,
	"urgency" text NOT NULL,
	"photo_keys" text[] NOT NULL,
	"tracking_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "repair_requests_tracking_token" UNIQUE("tracking_token")
);
--> statement-breakpoint
CREATE TABLE "statistic_changes" (
	"transaction_id" bigint NOT NULL,
	"subject_id" uuid NOT NULL,
	CONSTRAINT "statistic_changes_transaction_id_subject_id_pk" PRIMARY KEY("transaction_id","subject_id")
);
--> statement-breakpoint
CREATE TABLE "statistic_shares" (
	"work_order_id" uuid NOT NULL,
	"org_id" uuid NOT NULL,
	"day" integer NOT NULL,
	"measures" text[] NOT NULL,
	"keys" text[] NOT NULL,
	"amounts" numeric[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "statistic_totals" (
	"org_id" uuid NOT NULL,
	"span" smallint NOT NULL,
	"block" integer NOT NULL,
	"measure" text NOT NULL,
	"key" text NOT NULL,
	"count" integer NOT NULL,
	"amount" numeric NOT NULL,
	CONSTRAINT "statistic_totals_org_id_span_block_measure_key_pk" PRIMARY KEY("org_id","span","block","measure","key")
);
--> statement-breakpoint
CREATE TABLE "checklists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"type" text NOT NULL,
	"model" text,
	"version" integer NOT NULL,
	"groups" jsonb NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "task_reports" (
	"work_order_id" uuid PRIMARY KEY NOT NULL,
	"report" jsonb NOT NULL,
	"conclusions" jsonb
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"customer_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"muted_topics" text[] DEFAULT '{}' NOT NULL,
	"email_notices" boolean DEFAULT true NOT NULL,
	"search" text GENERATED ALWAYS AS (lower(normalize(coalesce(name, '') || ' ' || coalesce(email, '') || ' ' || coalesce(phone, ''), NFKC))) STORED,
	CONSTRAINT "users_email_taken" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "alert_rules" ADD CONSTRAINT "alert_rules_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_equipment_id_equipment_id_fk" FOREIGN KEY ("equipment_id") REFERENCES "public"."equipment"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_lines" ADD CONSTRAINT "cost_lines_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_lines" ADD CONSTRAINT "cost_lines_work_order_id_work_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_lines" ADD CONSTRAINT "cost_lines_return_of_id_cost_lines_id_fk" FOREIGN KEY ("return_of_id") REFERENCES "public"."cost_lines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_lines" ADD CONSTRAINT "cost_lines_engineer_id_users_id_fk" FOREIGN KEY ("engineer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_lines" ADD CONSTRAINT "cost_lines_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_lines" ADD CONSTRAINT "cost_lines_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_notes" ADD CONSTRAINT "cost_notes_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cost_notes" ADD CONSTRAINT "cost_notes_work_order_id_work_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rate_cards" ADD CONSTRAINT "rate_cards_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statements" ADD CONSTRAINT "statements_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statements" ADD CONSTRAINT "statements_work_order_id_work_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "statements" ADD CONSTRAINT "statements_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_file_key_media_files_id_fk" FOREIGN KEY ("file_key") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fault_entries" ADD CONSTRAINT "fault_entries_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_work_order_id_work_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_work_order_id_work_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_equipment_id_equipment_id_fk" FOREIGN KEY ("equipment_id") REFERENCES "public"."equipment"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_follow_up_of_id_work_orders_id_fk" FOREIGN KEY ("follow_up_of_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "part_categories" ADD CONSTRAINT "part_categories_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "part_categories" ADD CONSTRAINT "part_categories_parent_id_part_categories_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."part_categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "part_requests" ADD CONSTRAINT "part_requests_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "part_requests" ADD CONSTRAINT "part_requests_part_id_parts_id_fk" FOREIGN KEY ("part_id") REFERENCES "public"."parts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "part_requests" ADD CONSTRAINT "part_requests_work_order_id_work_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "part_requests" ADD CONSTRAINT "part_requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "part_requests" ADD CONSTRAINT "part_requests_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parts" ADD CONSTRAINT "parts_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parts" ADD CONSTRAINT "parts_category_id_part_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."part_categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_part_id_parts_id_fk" FOREIGN KEY ("part_id") REFERENCES "public"."parts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_ref_id_part_requests_id_fk" FOREIGN KEY ("ref_id") REFERENCES "public"."part_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_annexes" ADD CONSTRAINT "record_annexes_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_annexes" ADD CONSTRAINT "record_annexes_work_order_id_records_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."records"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_files" ADD CONSTRAINT "record_files_file_key_media_files_id_fk" FOREIGN KEY ("file_key") REFERENCES "public"."media_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_files" ADD CONSTRAINT "record_files_work_order_id_records_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."records"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_id_work_orders_id_fk" FOREIGN KEY ("id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repair_requests" ADD CONSTRAINT "repair_requests_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repair_requests" ADD CONSTRAINT "repair_requests_equipment_id_equipment_id_fk" FOREIGN KEY ("equipment_id") REFERENCES "public"."equipment"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repair_requests" ADD CONSTRAINT "repair_requests_work_order_id_work_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklists" ADD CONSTRAINT "checklists_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_reports" ADD CONSTRAINT "task_reports_work_order_id_work_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_once" ON "alerts" USING btree ("equipment_id","kind","due_date");--> statement-breakpoint
CREATE INDEX "alerts_by_due_date" ON "alerts" USING btree ("org_id","state","due_date","id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_user" ON "sign_in_codes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "cost_lines_by_order" ON "cost_lines" USING btree ("work_order_id");--> statement-breakpoint
CREATE INDEX "cost_lines_by_age" ON "cost_lines" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "cost_lines_not_approved" ON "cost_lines" USING btree ("org_id","status","created_at","id") WHERE "cost_lines"."status" <> 'approved';--> statement-breakpoint
CREATE INDEX "cost_lines_by_part" ON "cost_lines" USING btree ("part_id") WHERE "cost_lines"."part_id" is not null;--> statement-breakpoint
CREATE INDEX "cost_lines_returns" ON "cost_lines" USING btree ("return_of_id") WHERE "cost_lines"."return_of_id" is not null;--> statement-breakpoint
CREATE INDEX "cost_lines_reimbursed" ON "cost_lines" USING btree ("org_id","decided_at","id") WHERE "cost_lines"."status" = 'approved' and "cost_lines"."paid_by_engineer";--> statement-breakpoint
CREATE INDEX "cost_lines_warranty" ON "cost_lines" USING btree ("org_id","decided_at","id") WHERE "cost_lines"."status" = 'approved' and "cost_lines"."payer" = 'warranty';--> statement-breakpoint
CREATE INDEX "cost_notes_by_order" ON "cost_notes" USING btree ("work_order_id");--> statement-breakpoint
CREATE INDEX "cost_notes_by_age" ON "cost_notes" USING btree ("org_id","issued_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "statements_once" ON "statements" USING btree ("work_order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "statements_number" ON "statements" USING btree ("org_id","number" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "statements_by_age" ON "statements" USING btree ("org_id","issued_at","id");--> statement-breakpoint
CREATE INDEX "statements_by_customer" ON "statements" USING btree ("customer_id","issued_at","id");--> statement-breakpoint
CREATE INDEX "customers_by_name" ON "customers" USING btree ("org_id","name","id");--> statement-breakpoint
CREATE INDEX "customers_search" ON "customers" USING gin ("search" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "documents_by_age" ON "documents" USING btree ("org_id","at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "equipment_serialNo_taken" ON "equipment" USING btree ("org_id",lower("serial_no"));--> statement-breakpoint
CREATE INDEX "equipment_by_serial" ON "equipment" USING btree ("org_id","serial_no","id");--> statement-breakpoint
CREATE INDEX "equipment_by_customer" ON "equipment" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "equipment_search" ON "equipment" USING gin ("search" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "fault_entries_by_age" ON "fault_entries" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "fault_entries_search" ON "fault_entries" USING gin ("search" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "media_files_unused" ON "media_files" USING btree ("at") WHERE "media_files"."audience" = 'uploader';--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "order_events_by_order" ON "order_events" USING btree ("work_order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "work_orders_number" ON "work_orders" USING btree ("org_id","number" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "work_orders_by_age" ON "work_orders" USING btree ("org_id","created_at","id");--> statement-breakpoint
CREATE INDEX "work_orders_by_due_date" ON "work_orders" USING btree ("org_id",coalesce(due_date, 'infinity'),"id");--> statement-breakpoint
CREATE INDEX "work_orders_by_status" ON "work_orders" USING btree ("org_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "work_orders_by_machine" ON "work_orders" USING btree ("equipment_id","created_at","id");--> statement-breakpoint
CREATE INDEX "work_orders_by_customer" ON "work_orders" USING btree ("customer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "work_orders_by_assignee" ON "work_orders" USING btree ("assignee_id","created_at","id");--> statement-breakpoint
CREATE INDEX "work_orders_open" ON "work_orders" USING btree ("org_id","created_at","id") WHERE "work_orders"."status" in ('new', 'dispatched', 'accepted', 'on_site', 'in_progress');--> statement-breakpoint
CREATE INDEX "work_orders_unsettled" ON "work_orders" USING btree ("org_id","completed_at","id") WHERE "work_orders"."status" in ('completed', 'rated');--> statement-breakpoint
CREATE INDEX "work_orders_by_planned_date" ON "work_orders" USING btree ("org_id","planned_date") WHERE "work_orders"."planned_date" is not null;--> statement-breakpoint
CREATE INDEX "work_orders_follow_ups" ON "work_orders" USING btree ("follow_up_of_id") WHERE "work_orders"."follow_up_of_id" is not null;--> statement-breakpoint
CREATE INDEX "work_orders_search" ON "work_orders" USING gin ("search") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE UNIQUE INDEX "part_categories_name_taken" ON "part_categories" USING btree (coalesce("parent_id", "org_id"),lower("name"));--> statement-breakpoint
CREATE INDEX "part_categories_by_parent" ON "part_categories" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "part_requests_by_age" ON "part_requests" USING btree ("org_id","at","id");--> statement-breakpoint
CREATE INDEX "part_requests_by_status" ON "part_requests" USING btree ("org_id","status","at","id");--> statement-breakpoint
CREATE INDEX "part_requests_by_requester" ON "part_requests" USING btree ("requester_id","at","id");--> statement-breakpoint
CREATE INDEX "part_requests_by_part" ON "part_requests" USING btree ("part_id","at","id");--> statement-breakpoint
CREATE INDEX "part_requests_by_order" ON "part_requests" USING btree ("work_order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "parts_code_taken" ON "parts" USING btree ("org_id",lower("code"));--> statement-breakpoint
CREATE INDEX "parts_by_code" ON "parts" USING btree ("org_id","code","id");--> statement-breakpoint
CREATE INDEX "parts_by_category" ON "parts" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "parts_search" ON "parts" USING gin ("search" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "stock_moves_by_part" ON "stock_moves" USING btree ("part_id","sequence","id");--> statement-breakpoint
CREATE INDEX "stock_moves_in_order" ON "stock_moves" USING btree ("org_id","sequence","id");--> statement-breakpoint
CREATE INDEX "stock_moves_by_time" ON "stock_moves" USING btree ("org_id","at");--> statement-breakpoint
CREATE INDEX "passkeys_by_user" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "record_annexes_by_record" ON "record_annexes" USING btree ("work_order_id");--> statement-breakpoint
CREATE INDEX "records_by_date" ON "records" USING btree ("org_id","completed_at","id");--> statement-breakpoint
CREATE INDEX "records_by_type" ON "records" USING btree ("org_id","type","completed_at","id");--> statement-breakpoint
CREATE INDEX "records_by_machine" ON "records" USING btree ("equipment_id","completed_at","id");--> statement-breakpoint
CREATE INDEX "records_by_customer" ON "records" USING btree ("customer_id","completed_at","id");--> statement-breakpoint
CREATE INDEX "records_by_engineer" ON "records" USING btree ("engineer_id","completed_at","id");--> statement-breakpoint
CREATE INDEX "records_by_number" ON "records" USING btree ("org_id","number" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "records_search" ON "records" USING gin ("search");--> statement-breakpoint
CREATE INDEX "repair_requests_by_machine" ON "repair_requests" USING btree ("equipment_id","created_at");--> statement-breakpoint
CREATE INDEX "statistic_shares_by_order" ON "statistic_shares" USING btree ("work_order_id");--> statement-breakpoint
CREATE INDEX "checklists_by_type" ON "checklists" USING btree ("org_id","type");--> statement-breakpoint
CREATE UNIQUE INDEX "checklists_in_force" ON "checklists" USING btree ("org_id","type",lower(coalesce("model", ''))) WHERE "checklists"."withdrawn_at" is null;--> statement-breakpoint
CREATE INDEX "users_by_role" ON "users" USING btree ("org_id","role");--> statement-breakpoint
CREATE INDEX "users_by_customer" ON "users" USING btree ("customer_id");