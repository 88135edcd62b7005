CREATE TABLE "key_checks" (
	"id" integer PRIMARY KEY NOT NULL,
	"encrypted_value" "bytea" NOT NULL
);
