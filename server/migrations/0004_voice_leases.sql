CREATE TABLE "voice_leases" (
	"user_id" text NOT NULL,
	"slot_index" smallint NOT NULL,
	"lease_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "voice_leases_user_id_slot_index_pk" PRIMARY KEY("user_id","slot_index")
);
--> statement-breakpoint
ALTER TABLE "voice_leases" ADD CONSTRAINT "voice_leases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;