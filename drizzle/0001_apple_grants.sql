CREATE TABLE "apple_grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_hash" text NOT NULL,
	"client_id" text NOT NULL,
	"parent_id" uuid,
	"code" text,
	"refresh_token" text,
	"due_at" timestamp with time zone NOT NULL,
	CONSTRAINT "apple_grants_account_client_unique" UNIQUE("account_hash","client_id")
);
--> statement-breakpoint
ALTER TABLE "apple_grants" ADD CONSTRAINT "apple_grants_parent_id_parents_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."parents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_grants_parent_id_index" ON "apple_grants" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "apple_grants_due_at_index" ON "apple_grants" USING btree ("due_at") WHERE code is not null or parent_id is null;