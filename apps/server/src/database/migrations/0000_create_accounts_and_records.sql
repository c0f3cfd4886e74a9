CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"newest_time_us" bigint DEFAULT 0 NOT NULL,
	"live_record_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "media_objects" (
	"account_id" uuid NOT NULL,
	"key" text NOT NULL,
	"byte_count" integer NOT NULL,
	"last_referenced_at" timestamp with time zone NOT NULL,
	CONSTRAINT "media_objects_account_id_key_pk" PRIMARY KEY("account_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "records" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"server_time_us" bigint NOT NULL,
	"entity_type" text NOT NULL,
	"updated_at" text NOT NULL,
	"deleted" boolean NOT NULL,
	"object_key" text,
	"payload" text NOT NULL,
	CONSTRAINT "records_account_id_id_entity_type_pk" PRIMARY KEY("account_id","id","entity_type")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "write_batches" (
	"account_id" uuid NOT NULL,
	"first_time_us" bigint NOT NULL,
	"last_time_us" bigint NOT NULL,
	CONSTRAINT "write_batches_account_id_last_time_us_pk" PRIMARY KEY("account_id","last_time_us")
);
--> statement-breakpoint
ALTER TABLE "media_objects" ADD CONSTRAINT "media_objects_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "write_batches" ADD CONSTRAINT "write_batches_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "records_server_time_index" ON "records" USING btree ("account_id","server_time_us") WHERE "records"."server_time_us" is not null;--> statement-breakpoint
CREATE INDEX "records_object_key_index" ON "records" USING btree ("account_id","object_key") WHERE "records"."object_key" is not null;--> statement-breakpoint
CREATE INDEX "sessions_account_index" ON "sessions" USING btree ("account_id");