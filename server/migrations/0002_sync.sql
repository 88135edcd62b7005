CREATE TABLE "photos" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"encrypted_content" "bytea" NOT NULL,
	CONSTRAINT "photos_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"user_id" text NOT NULL,
	"type" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"version" jsonb NOT NULL,
	"change_number" bigint NOT NULL,
	"size_bytes" integer NOT NULL,
	"encrypted_payload" "bytea",
	CONSTRAINT "sync_records_user_id_id_type_pk" PRIMARY KEY("user_id","id","type")
);
--> statement-breakpoint
CREATE TABLE "sync_states" (
	"user_id" text PRIMARY KEY NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"last_change_number" bigint DEFAULT 0 NOT NULL,
	"stored_bytes" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_states" ADD CONSTRAINT "sync_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sync_records_change_index" ON "sync_records" USING btree ("user_id","change_number");