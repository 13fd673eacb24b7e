CREATE TABLE "bank_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"bank_code" text NOT NULL,
	"encrypted_number" text NOT NULL,
	"number_fingerprint" text NOT NULL,
	"masked_number" text NOT NULL,
	"holder_name" text NOT NULL,
	"nickname" text,
	"preferred" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "card_transactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"fingerprint" text,
	"payment_id" uuid,
	"decline_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "card_transactions_answer" CHECK (("card_transactions"."payment_id" is null) <> ("card_transactions"."decline_reason" is null))
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"masked_pan" text NOT NULL,
	"fingerprint" text NOT NULL,
	"active" boolean NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cards_fingerprint_unique" UNIQUE("fingerprint")
);
--> statement-breakpoint
CREATE TABLE "budget_payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"idempotency_key" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "budget_payments_idempotencyKey_unique" UNIQUE("idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "companies_nameKey_unique" UNIQUE("name_key")
);
--> statement-breakpoint
CREATE TABLE "gift_list_rows" (
	"list_id" uuid NOT NULL,
	"row" integer NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"amount" bigint,
	"typed_amount" text NOT NULL,
	"message" text NOT NULL,
	"problem" text,
	"other_row" integer,
	"already_gifted" boolean DEFAULT false NOT NULL,
	"gift_id" uuid NOT NULL,
	CONSTRAINT "gift_list_rows_list_id_row_pk" PRIMARY KEY("list_id","row")
);
--> statement-breakpoint
CREATE TABLE "gift_lists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"occasion" text NOT NULL,
	"occasion_key" text NOT NULL,
	"file_name" text NOT NULL,
	"ignored_columns" jsonb NOT NULL,
	"status" text NOT NULL,
	"gift_count" integer DEFAULT 0 NOT NULL,
	"amount" bigint DEFAULT 0 NOT NULL,
	"sent_through_row" integer DEFAULT 0 NOT NULL,
	"sent_count" integer DEFAULT 0 NOT NULL,
	"sent_amount" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "occasion_gifts" (
	"phone" text NOT NULL,
	"company_id" uuid NOT NULL,
	"occasion_key" text NOT NULL,
	"gift_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "occasion_gifts_phone_company_id_occasion_key_pk" PRIMARY KEY("phone","company_id","occasion_key")
);
--> statement-breakpoint
CREATE TABLE "holds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"rule" text NOT NULL,
	"state" text DEFAULT 'waiting' NOT NULL,
	"decision" text,
	"operator_name" text,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reviewed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "gift_texts" (
	"gift_id" uuid PRIMARY KEY NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "gifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sender_id" uuid,
	"company_id" uuid,
	"sender_name" text NOT NULL,
	"device_id" uuid,
	"recipient_phone" text NOT NULL,
	"recipient_name" text NOT NULL,
	"recipient_user_id" uuid,
	"amount" bigint NOT NULL,
	"message" text NOT NULL,
	"status" text NOT NULL,
	"return_reason" text,
	"dismissed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"claimed_at" timestamp (3) with time zone,
	"returned_at" timestamp (3) with time zone,
	CONSTRAINT "gifts_one_sender" CHECK (("gifts"."sender_id" is null) <> ("gifts"."company_id" is null))
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"record_id" uuid NOT NULL,
	"movement" text NOT NULL,
	"line" smallint NOT NULL,
	"account" text NOT NULL,
	"owner_id" uuid,
	"lot_id" uuid,
	"amount" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "entries_record_id_movement_line_pk" PRIMARY KEY("record_id","movement","line")
);
--> statement-breakpoint
CREATE TABLE "lots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"face" bigint NOT NULL,
	"used" bigint DEFAULT 0 NOT NULL,
	"reserved" bigint DEFAULT 0 NOT NULL,
	"refunded" bigint DEFAULT 0 NOT NULL,
	"open" boolean GENERATED ALWAYS AS (used + refunded < face) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "lots_within_face" CHECK ("lots"."reserved" between 0 and "lots"."used" and "lots"."refunded" >= 0 and "lots"."used" + "lots"."refunded" <= "lots"."face"),
	CONSTRAINT "lots_gifts_stay_vouchers" CHECK ("lots"."kind" = 'topUp' or "lots"."refunded" = 0)
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"balance" bigint DEFAULT 0 NOT NULL,
	"fds_hold" boolean DEFAULT false NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"password_reset_at" timestamp (3) with time zone,
	CONSTRAINT "wallets_not_negative" CHECK ("wallets"."balance" >= 0)
);
--> statement-breakpoint
CREATE TABLE "malls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"key_fingerprint" text NOT NULL,
	"key_issued_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "malls_keyFingerprint_unique" UNIQUE("key_fingerprint")
);
--> statement-breakpoint
CREATE TABLE "payment_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"merchant_id" uuid NOT NULL,
	"order_id" text NOT NULL,
	"title" text NOT NULL,
	"price" bigint NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"closed" boolean DEFAULT false NOT NULL,
	"payment_id" uuid
);
--> statement-breakpoint
CREATE TABLE "employees" (
	"id" uuid PRIMARY KEY NOT NULL,
	"merchant_id" uuid NOT NULL,
	"user_id" uuid,
	"phone" text NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "licences" (
	"merchant_id" uuid PRIMARY KEY NOT NULL,
	"media_type" text NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "merchants" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"merchant_code" text NOT NULL,
	"name" text NOT NULL,
	"biz_reg_no" text NOT NULL,
	"category" text NOT NULL,
	"province" text NOT NULL,
	"district" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"hours" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"online" boolean DEFAULT false NOT NULL,
	"mall_url" text,
	"status" text NOT NULL,
	"reject_reason" text,
	"suspend_reason" text,
	"payout_account_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "merchants_merchantCode_unique" UNIQUE("merchant_code")
);
--> statement-breakpoint
CREATE TABLE "promotions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"merchant_id" uuid NOT NULL,
	"title" text NOT NULL,
	"benefit_type" text NOT NULL,
	"value" integer NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"body_ko" text NOT NULL,
	"body_en" text NOT NULL,
	"last_user_id" uuid NOT NULL,
	"recipients" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"body_ko" text NOT NULL,
	"body_en" text NOT NULL,
	"subject" text,
	"subject_id" uuid,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "promo_consents" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_outbox" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "push_outbox_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"notification_ids" uuid[] NOT NULL,
	"can_wait" boolean NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tickets" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "push_tickets_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"tickets" json NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_actions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid,
	"details" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operators" (
	"id" uuid PRIMARY KEY NOT NULL,
	"username" text NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "operators_username_unique" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"merchant_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"amount" bigint NOT NULL,
	"promo_discount" bigint NOT NULL,
	"from_gifts" bigint NOT NULL,
	"status" text NOT NULL,
	"idempotency_key" uuid NOT NULL,
	"settlement_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"approved_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "payments_amounts" CHECK ("payments"."amount" > 0 and "payments"."promo_discount" >= 0)
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"subject" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"window_ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"fingerprint" text,
	"record_id" uuid,
	"refusal" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"key_check" text NOT NULL,
	"discount_rate_bps" integer DEFAULT 1000 NOT NULL,
	"fee_rate_bps" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "settings_one_row" CHECK ("settings"."only"),
	CONSTRAINT "settings_rates" CHECK ("settings"."discount_rate_bps" between 0 and 9999 and "settings"."fee_rate_bps" between 0 and 9999)
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"merchant_id" uuid NOT NULL,
	"period_start" date NOT NULL,
	"period_end" date NOT NULL,
	"payment_count" integer NOT NULL,
	"gross_sales" bigint NOT NULL,
	"fees" bigint NOT NULL,
	"net_paid" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "settlements_add_up" CHECK ("settlements"."fees" >= 0 and "settlements"."net_paid" > 0 and "settlements"."fees" + "settlements"."net_paid" = "settlements"."gross_sales")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"secret_hash" text,
	"new_until" timestamp (3) with time zone,
	"password_verifier" text,
	"pattern_verifier" text,
	"biometric_verifier" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sms_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"language" text NOT NULL,
	"tries_left" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text NOT NULL,
	"name" text,
	"birth_date" date,
	"language" text NOT NULL,
	"password_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "top_ups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"face_amount" bigint NOT NULL,
	"discount_rate_bps" integer NOT NULL,
	"charged_amount" bigint NOT NULL,
	"status" text NOT NULL,
	"failure_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"source_id" uuid NOT NULL,
	"account_id" uuid,
	"face_amount" bigint NOT NULL,
	"amount" bigint NOT NULL,
	"status" text NOT NULL,
	"refusal" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"direction" text NOT NULL,
	"record_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"status" text NOT NULL,
	"refusal" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bank_accounts" ADD CONSTRAINT "bank_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budget_payments" ADD CONSTRAINT "budget_payments_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_list_rows" ADD CONSTRAINT "gift_list_rows_list_id_gift_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."gift_lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gift_lists" ADD CONSTRAINT "gift_lists_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holds" ADD CONSTRAINT "holds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gifts" ADD CONSTRAINT "gifts_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gifts" ADD CONSTRAINT "gifts_recipient_user_id_users_id_fk" FOREIGN KEY ("recipient_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lots" ADD CONSTRAINT "lots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "malls" ADD CONSTRAINT "malls_id_merchants_id_fk" FOREIGN KEY ("id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "licences" ADD CONSTRAINT "licences_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merchants" ADD CONSTRAINT "merchants_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merchants" ADD CONSTRAINT "merchants_payout_account_id_bank_accounts_id_fk" FOREIGN KEY ("payout_account_id") REFERENCES "public"."bank_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promotions" ADD CONSTRAINT "promotions_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_actions" ADD CONSTRAINT "operator_actions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "operator_sessions" ADD CONSTRAINT "operator_sessions_operator_id_operators_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_merchant_id_merchants_id_fk" FOREIGN KEY ("merchant_id") REFERENCES "public"."merchants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "top_ups" ADD CONSTRAINT "top_ups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "top_ups" ADD CONSTRAINT "top_ups_account_id_bank_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."bank_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_account_id_bank_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."bank_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_account_id_bank_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."bank_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bank_accounts_user_id_created_at_index" ON "bank_accounts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "bank_accounts_user_id_bank_code_number_fingerprint_index" ON "bank_accounts" USING btree ("user_id","bank_code","number_fingerprint") WHERE "bank_accounts"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "cards_user_id_index" ON "cards" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "budget_payments_company_id_created_at_index" ON "budget_payments" USING btree ("company_id","created_at");--> statement-breakpoint
CREATE INDEX "gift_lists_company_id_created_at_id_index" ON "gift_lists" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "gift_lists_status_created_at_index" ON "gift_lists" USING btree ("status","created_at") WHERE "gift_lists"."status" <> 'Sent';--> statement-breakpoint
CREATE INDEX "holds_state_created_at_id_index" ON "holds" USING btree ("state","created_at","id");--> statement-breakpoint
CREATE INDEX "gift_texts_due_at_index" ON "gift_texts" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "gifts_sender_id_created_at_id_index" ON "gifts" USING btree ("sender_id","created_at","id");--> statement-breakpoint
CREATE INDEX "gifts_recipient_user_id_claimed_at_id_index" ON "gifts" USING btree ("recipient_user_id","claimed_at","id");--> statement-breakpoint
CREATE INDEX "gifts_company_id_index" ON "gifts" USING btree ("company_id") WHERE "gifts"."company_id" is not null;--> statement-breakpoint
CREATE INDEX "gifts_recipient_phone_index" ON "gifts" USING btree ("recipient_phone") WHERE "gifts"."status" = 'Sent';--> statement-breakpoint
CREATE INDEX "gifts_expires_at_index" ON "gifts" USING btree ("expires_at") WHERE "gifts"."status" = 'Sent';--> statement-breakpoint
CREATE INDEX "entries_owner_id_index" ON "entries" USING btree ("owner_id") WHERE "entries"."account" = 'company';--> statement-breakpoint
CREATE INDEX "entries_lot_id_index" ON "entries" USING btree ("lot_id") WHERE "entries"."lot_id" is not null;--> statement-breakpoint
CREATE INDEX "lots_user_id_index" ON "lots" USING btree ("user_id") WHERE "lots"."open";--> statement-breakpoint
CREATE INDEX "malls_created_at_id_index" ON "malls" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "payment_requests_merchant_id_order_id_index" ON "payment_requests" USING btree ("merchant_id","order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "employees_merchant_id_phone_index" ON "employees" USING btree ("merchant_id","phone") WHERE "employees"."status" <> 'Removed';--> statement-breakpoint
CREATE INDEX "employees_user_id_index" ON "employees" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "employees_phone_index" ON "employees" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "merchants_owner_id_index" ON "merchants" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "merchants_created_at_id_index" ON "merchants" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "merchants_status_created_at_id_index" ON "merchants" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "merchants_biz_reg_no_search_index" ON "merchants" USING btree ("biz_reg_no");--> statement-breakpoint
CREATE INDEX "merchants_name_prefix_index" ON "merchants" USING btree ("name" text_pattern_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "merchants_biz_reg_no_index" ON "merchants" USING btree ("biz_reg_no") WHERE "merchants"."status" <> 'Rejected';--> statement-breakpoint
CREATE INDEX "merchants_province_district_name_id_index" ON "merchants" USING btree ("province","district","name","id") WHERE "merchants"."status" = 'Approved';--> statement-breakpoint
CREATE INDEX "merchants_position_index" ON "merchants" USING gist (point("lng" * 0.81, "lat")) WHERE "merchants"."status" = 'Approved';--> statement-breakpoint
CREATE INDEX "merchants_produce_position_index" ON "merchants" USING gist (point("lng" * 0.81, "lat")) WHERE "merchants"."status" = 'Approved' and "merchants"."category" = 'produce';--> statement-breakpoint
CREATE INDEX "merchants_meat_position_index" ON "merchants" USING gist (point("lng" * 0.81, "lat")) WHERE "merchants"."status" = 'Approved' and "merchants"."category" = 'meat';--> statement-breakpoint
CREATE INDEX "merchants_seafood_position_index" ON "merchants" USING gist (point("lng" * 0.81, "lat")) WHERE "merchants"."status" = 'Approved' and "merchants"."category" = 'seafood';--> statement-breakpoint
CREATE INDEX "merchants_restaurant_position_index" ON "merchants" USING gist (point("lng" * 0.81, "lat")) WHERE "merchants"."status" = 'Approved' and "merchants"."category" = 'restaurant';--> statement-breakpoint
CREATE INDEX "merchants_cafe_position_index" ON "merchants" USING gist (point("lng" * 0.81, "lat")) WHERE "merchants"."status" = 'Approved' and "merchants"."category" = 'cafe';--> statement-breakpoint
CREATE INDEX "merchants_grocery_position_index" ON "merchants" USING gist (point("lng" * 0.81, "lat")) WHERE "merchants"."status" = 'Approved' and "merchants"."category" = 'grocery';--> statement-breakpoint
CREATE INDEX "merchants_clothing_position_index" ON "merchants" USING gist (point("lng" * 0.81, "lat")) WHERE "merchants"."status" = 'Approved' and "merchants"."category" = 'clothing';--> statement-breakpoint
CREATE INDEX "merchants_household_position_index" ON "merchants" USING gist (point("lng" * 0.81, "lat")) WHERE "merchants"."status" = 'Approved' and "merchants"."category" = 'household';--> statement-breakpoint
CREATE INDEX "merchants_other_position_index" ON "merchants" USING gist (point("lng" * 0.81, "lat")) WHERE "merchants"."status" = 'Approved' and "merchants"."category" = 'other';--> statement-breakpoint
CREATE INDEX "promotions_merchant_id_ends_at_index" ON "promotions" USING btree ("merchant_id","ends_at");--> statement-breakpoint
CREATE INDEX "announcements_created_at_id_index" ON "announcements" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "push_outbox_can_wait_due_at_index" ON "push_outbox" USING btree ("can_wait","due_at");--> statement-breakpoint
CREATE INDEX "push_tickets_due_at_index" ON "push_tickets" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_tokens_session_id_index" ON "push_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "operator_actions_created_at_id_index" ON "operator_actions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "payments_user_id_created_at_id_index" ON "payments" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_merchant_id_approved_at_id_index" ON "payments" USING btree ("merchant_id","approved_at","id");--> statement-breakpoint
CREATE INDEX "payments_settlement_id_merchant_id_index" ON "payments" USING btree ("settlement_id","merchant_id");--> statement-breakpoint
CREATE INDEX "payments_created_at_index" ON "payments" USING btree ("created_at") WHERE "payments"."status" = 'Held';--> statement-breakpoint
CREATE INDEX "attempts_window_ends_at_index" ON "attempts" USING btree ("window_ends_at");--> statement-breakpoint
CREATE INDEX "settlements_merchant_id_created_at_id_index" ON "settlements" USING btree ("merchant_id","created_at","id");--> statement-breakpoint
CREATE INDEX "settlements_created_at_id_index" ON "settlements" USING btree ("created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "devices_user_id_secret_hash_index" ON "devices" USING btree ("user_id","secret_hash");--> statement-breakpoint
CREATE INDEX "sessions_device_id_index" ON "sessions" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_name_search_index" ON "users" USING btree (lower(replace("name", ' ', '')),"created_at","id");--> statement-breakpoint
CREATE INDEX "top_ups_user_id_created_at_id_index" ON "top_ups" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payouts_user_id_created_at_id_index" ON "payouts" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payouts_source_id_index" ON "payouts" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "transfers_record_id_index" ON "transfers" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "transfers_account_id_index" ON "transfers" USING btree ("account_id") WHERE "transfers"."status" = 'Pending';--> statement-breakpoint
CREATE INDEX "transfers_due_at_index" ON "transfers" USING btree ("due_at") WHERE "transfers"."status" = 'Pending';