CREATE TABLE "account_keys" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"account_id" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "accounts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"public_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"cursor" timestamp (3) with time zone NOT NULL,
	"purged_through" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "catches" (
	"account_id" bigint NOT NULL,
	"stored_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"dex_id" smallint NOT NULL,
	"creature_id" smallint NOT NULL,
	"caught_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "catches_account_id_dex_id_creature_id_pk" PRIMARY KEY("account_id","dex_id","creature_id")
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"account_id" bigint NOT NULL,
	"stored_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"creature_id" smallint NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favourites_account_id_creature_id_pk" PRIMARY KEY("account_id","creature_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "team_slots" (
	"account_id" bigint NOT NULL,
	"stored_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"slot" smallint NOT NULL,
	"creature_id" smallint,
	CONSTRAINT "team_slots_account_id_slot_pk" PRIMARY KEY("account_id","slot")
);
--> statement-breakpoint
CREATE TABLE "trophies" (
	"account_id" bigint NOT NULL,
	"stored_at" timestamp (3) with time zone NOT NULL,
	"dex_id" smallint NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trophies_account_id_dex_id_pk" PRIMARY KEY("account_id","dex_id")
);
--> statement-breakpoint
ALTER TABLE "account_keys" ADD CONSTRAINT "account_keys_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catches" ADD CONSTRAINT "catches_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_slots" ADD CONSTRAINT "team_slots_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trophies" ADD CONSTRAINT "trophies_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "account_keys_account_idx" ON "account_keys" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "catches_pull_idx" ON "catches" USING btree ("account_id","stored_at");--> statement-breakpoint
CREATE INDEX "catches_purge_idx" ON "catches" USING btree ("stored_at") WHERE deleted;--> statement-breakpoint
CREATE INDEX "favourites_pull_idx" ON "favourites" USING btree ("account_id","stored_at");--> statement-breakpoint
CREATE INDEX "favourites_purge_idx" ON "favourites" USING btree ("stored_at") WHERE deleted;--> statement-breakpoint
CREATE INDEX "sessions_account_idx" ON "sessions" USING btree ("account_id");