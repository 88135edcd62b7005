CREATE TABLE "reply_reports" (
	"user_id" text NOT NULL,
	"id" uuid NOT NULL,
	"encrypted_text" "bytea" NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reply_reports_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_tokens" (
	"user_id" text PRIMARY KEY NOT NULL,
	"encrypted_refresh_token" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"data_deleted_at" bigint
);
--> statement-breakpoint
CREATE TABLE "key_checks" (
	"id" integer PRIMARY KEY NOT NULL,
	"encrypted_value" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"encrypted_content" "bytea" NOT NULL,
	CONSTRAINT "photos_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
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
CREATE TABLE "voice_leases" (
	"user_id" text NOT NULL,
	"slot_index" smallint NOT NULL,
	"lease_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "voice_leases_user_id_slot_index_pk" PRIMARY KEY("user_id","slot_index")
);
--> statement-breakpoint
ALTER TABLE "reply_reports" ADD CONSTRAINT "reply_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_tokens" ADD CONSTRAINT "provider_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_states" ADD CONSTRAINT "sync_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_leases" ADD CONSTRAINT "voice_leases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "nonces_expires_at_index" ON "nonces" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sync_records_change_index" ON "sync_records" USING btree ("user_id","change_number");