ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "record_byte_count" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "id" bigint PRIMARY KEY NOT NULL GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1);--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "requester_hash" text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
-- Payloads hold U+FEFF as a JSON escape.
UPDATE "records" SET "payload" = replace("payload", convert_from('\xefbbbf', 'UTF8'), '\ufeff')
WHERE strpos("payload", convert_from('\xefbbbf', 'UTF8')) > 0;--> statement-breakpoint
UPDATE "accounts" SET "record_byte_count" = "totals"."byte_count"
FROM (
	SELECT "account_id", sum(octet_length("payload") + 1) AS "byte_count" FROM "records" GROUP BY "account_id"
) AS "totals"
WHERE "accounts"."id" = "totals"."account_id";
