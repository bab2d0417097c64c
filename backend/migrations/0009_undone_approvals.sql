CREATE TABLE "undone_approvals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"category" text NOT NULL,
	"rate" text,
	"label" text,
	"quantity" numeric NOT NULL,
	"unit_price" numeric(16, 2) NOT NULL,
	"amount" numeric(16, 2) NOT NULL,
	"note" text,
	"paid_by_engineer" boolean DEFAULT false NOT NULL,
	"payer" text NOT NULL,
	"line_id" uuid NOT NULL,
	"return_of_id" uuid,
	"engineer_id" uuid,
	"created_by" uuid NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"undone_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "undone_approvals" ADD CONSTRAINT "undone_approvals_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "undone_approvals" ADD CONSTRAINT "undone_approvals_work_order_id_work_orders_id_fk" FOREIGN KEY ("work_order_id") REFERENCES "public"."work_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "undone_approvals_by_age" ON "undone_approvals" USING btree ("org_id","undone_at","id");