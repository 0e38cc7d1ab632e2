CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role_id" uuid NOT NULL,
	"status" text NOT NULL,
	"invited_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_businessId_userId_unique" UNIQUE("business_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "roles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid,
	"name" text NOT NULL,
	"permissions" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"actor_id" uuid,
	"category" text NOT NULL,
	"action" text NOT NULL,
	"summary" text NOT NULL,
	"target_user_id" uuid,
	"subject" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"email_digest" text NOT NULL,
	"purpose" text NOT NULL,
	"code_digest" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "one_time_codes_email_digest_purpose_pk" PRIMARY KEY("email_digest","purpose")
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"handle" text NOT NULL,
	"country" text NOT NULL,
	"base_currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"is_agent" boolean DEFAULT false NOT NULL,
	"kyc_status" text DEFAULT 'pending' NOT NULL,
	"kyc_submitted_at" timestamp (3) with time zone,
	"kyc_rejection_reason" text,
	"legal_name" text,
	"business_type" text,
	"registration_number" text,
	"street_address" text,
	"city" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "businesses_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
CREATE TABLE "handle_claims" (
	"handle" text PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "customer_imports" (
	"business_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"content_hash" text NOT NULL,
	"added_count" integer NOT NULL,
	"duplicate_count" integer NOT NULL,
	"rejected_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "customer_imports_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"country" text NOT NULL,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text DEFAULT 'received' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "deletion_requests_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"business_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text,
	"subject" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_business_id_key_pk" PRIMARY KEY("business_id","key")
);
--> statement-breakpoint
CREATE TABLE "invoice_counters" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"last_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoice_deliveries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"channel" text NOT NULL,
	"recipient" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"status" text NOT NULL,
	"number" text,
	"pay_token" text,
	"customer_name" text NOT NULL,
	"customer_email" text,
	"customer_phone" text,
	"customer_country" text NOT NULL,
	"items" jsonb NOT NULL,
	"tax" jsonb NOT NULL,
	"currency" text NOT NULL,
	"subtotal_minor" bigint NOT NULL,
	"tax_minor" bigint NOT NULL,
	"total_minor" bigint NOT NULL,
	"amount_paid_minor" bigint DEFAULT 0 NOT NULL,
	"allows_part_payments" boolean NOT NULL,
	"due_date" date NOT NULL,
	"note" text,
	"search_text" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"issued_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "invoices_amount_paid" CHECK ("invoices"."amount_paid_minor" between 0 and "invoices"."total_minor")
);
--> statement-breakpoint
CREATE TABLE "item_suggestions" (
	"business_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"search_text" text NOT NULL,
	"description" text NOT NULL,
	"unit_price_minor" bigint NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "item_suggestions_business_id_currency_search_text_pk" PRIMARY KEY("business_id","currency","search_text")
);
--> statement-breakpoint
CREATE TABLE "outside_payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"amount_minor" bigint NOT NULL,
	"method" text NOT NULL,
	"note" text,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "receivable_totals" (
	"business_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"due_date" date NOT NULL,
	"invoice_count" integer NOT NULL,
	"balance_minor" bigint NOT NULL,
	CONSTRAINT "receivable_totals_business_id_currency_due_date_pk" PRIMARY KEY("business_id","currency","due_date")
);
--> statement-breakpoint
CREATE TABLE "reminder_settings" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"days_before" smallint,
	"reminds_on_due_date" boolean NOT NULL,
	"days_after" smallint,
	"next_run_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sent_reminders" (
	"business_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"stage" text NOT NULL,
	CONSTRAINT "sent_reminders_invoice_id_stage_pk" PRIMARY KEY("invoice_id","stage")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"source_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"line_index" smallint NOT NULL,
	"transaction_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"account" text NOT NULL,
	"currency" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"balance_after_minor" bigint,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_posted_once" UNIQUE("source_id","kind","line_index")
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"business_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"available_minor" bigint DEFAULT 0 NOT NULL,
	"pending_minor" bigint DEFAULT 0 NOT NULL,
	"reserved_minor" bigint DEFAULT 0 NOT NULL,
	"settlement_destination" text DEFAULT 'bank_account' NOT NULL,
	"settlement_due_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL,
	CONSTRAINT "wallets_business_id_currency_pk" PRIMARY KEY("business_id","currency"),
	CONSTRAINT "wallets_not_negative" CHECK ("wallets"."available_minor" >= 0 and "wallets"."pending_minor" >= 0 and "wallets"."reserved_minor" >= 0)
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"category" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"subject" jsonb,
	"deduplication_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payment_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"token" text NOT NULL,
	"title" text NOT NULL,
	"amount_minor" bigint,
	"currency" text NOT NULL,
	"location_id" uuid,
	"max_uses" integer,
	"uses" integer DEFAULT 0 NOT NULL,
	"collected_minor" bigint DEFAULT 0 NOT NULL,
	"is_enabled" boolean DEFAULT true NOT NULL,
	"is_active" boolean GENERATED ALWAYS AS (is_enabled and (max_uses is null or uses < max_uses)) STORED NOT NULL,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payment_links_token_unique" UNIQUE("token"),
	CONSTRAINT "payment_links_within_limit" CHECK ("payment_links"."uses" <= "payment_links"."max_uses")
);
--> statement-breakpoint
CREATE TABLE "quick_charges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"token" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"description" text,
	"location_id" uuid,
	"status" text DEFAULT 'open' NOT NULL,
	"payment_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quick_charges_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"payer_email" text,
	"payer_key_hash" text,
	"action" jsonb,
	"provider_ref" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"next_poll_at" timestamp (3) with time zone,
	"receipt_sent_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unsettled_items" (
	"transaction_id" uuid NOT NULL,
	"is_reversal" boolean DEFAULT false NOT NULL,
	"business_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"net_minor" bigint NOT NULL,
	"is_held" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "unsettled_items_transaction_id_is_reversal_pk" PRIMARY KEY("transaction_id","is_reversal")
);
--> statement-breakpoint
CREATE TABLE "rail_operations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"transaction_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"call" jsonb NOT NULL,
	"currency" text NOT NULL,
	"from_available_minor" bigint NOT NULL,
	"from_pending_minor" bigint NOT NULL,
	"fee_minor" bigint NOT NULL,
	"provider_ref" text,
	"failure" jsonb,
	"next_poll_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "repeat_invoice_runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"series_id" uuid NOT NULL,
	"occurrence_date" date NOT NULL,
	"invoice_id" uuid
);
--> statement-breakpoint
CREATE TABLE "repeat_invoices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"status" text NOT NULL,
	"pause_reason" text,
	"customer_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"items" jsonb NOT NULL,
	"tax" jsonb NOT NULL,
	"note" text,
	"allows_part_payments" boolean NOT NULL,
	"payment_term_days" integer NOT NULL,
	"frequency" text NOT NULL,
	"start_date" date NOT NULL,
	"local_time" text NOT NULL,
	"end_date" date,
	"next_run_date" date,
	"next_run_at" timestamp (3) with time zone,
	"last_run_date" date,
	"sender_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settlement_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"country" text NOT NULL,
	"currency" text NOT NULL,
	"bank_code" text NOT NULL,
	"bank_name" text NOT NULL,
	"account_number" text NOT NULL,
	"account_name" text NOT NULL,
	"is_default" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "settlement_items" (
	"settlement_id" uuid NOT NULL,
	"line_number" integer NOT NULL,
	"business_id" uuid NOT NULL,
	"transaction_id" uuid NOT NULL,
	"is_reversal" boolean NOT NULL,
	"net_minor" bigint NOT NULL,
	"is_live" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "settlement_items_settlement_id_line_number_pk" PRIMARY KEY("settlement_id","line_number")
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"destination" text NOT NULL,
	"settlement_account_id" uuid,
	"payment_count" integer NOT NULL,
	"refund_count" integer NOT NULL,
	"payments_minor" bigint NOT NULL,
	"fees_minor" bigint NOT NULL,
	"refunds_minor" bigint NOT NULL,
	"reversals_minor" bigint NOT NULL,
	"payout_minor" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "settlements_totals_match_payout" CHECK ("settlements"."payout_minor" = "settlements"."payments_minor" - "settlements"."fees_minor" - "settlements"."refunds_minor" + "settlements"."reversals_minor")
);
--> statement-breakpoint
CREATE TABLE "open_card_reads" (
	"payment_id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role_id" uuid NOT NULL,
	"invited_by" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "terminal_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"status" text NOT NULL,
	"quantity" integer NOT NULL,
	"delivery_address" text NOT NULL,
	"rejection_reason" text,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"approved_at" timestamp (3) with time zone,
	"rejected_at" timestamp (3) with time zone,
	"shipped_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "terminals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"status" text NOT NULL,
	"serial" text,
	"serial_key" text,
	"activated_at" timestamp (3) with time zone,
	CONSTRAINT "terminals_serialKey_unique" UNIQUE("serial_key")
);
--> statement-breakpoint
CREATE TABLE "top_up_batches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"country" text NOT NULL,
	"retry_batch_id" uuid,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "top_up_items" (
	"batch_id" uuid NOT NULL,
	"item_index" integer NOT NULL,
	"business_id" uuid NOT NULL,
	"operation_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"network_code" text NOT NULL,
	"network_name" text NOT NULL,
	"kind" text NOT NULL,
	"bundle_code" text,
	"product_name" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	CONSTRAINT "top_up_items_batch_id_item_index_pk" PRIMARY KEY("batch_id","item_index")
);
--> statement-breakpoint
CREATE TABLE "customer_totals" (
	"business_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"period" text NOT NULL,
	"start_date" date NOT NULL,
	"customer_id" uuid NOT NULL,
	"transaction_count" integer NOT NULL,
	"amount_minor" bigint NOT NULL,
	CONSTRAINT "customer_totals_key" PRIMARY KEY("business_id","currency","period","start_date","customer_id")
);
--> statement-breakpoint
CREATE TABLE "feed_totals" (
	"business_id" uuid NOT NULL,
	"period" text NOT NULL,
	"start_date" date NOT NULL,
	"currency" text NOT NULL,
	"type" text NOT NULL,
	"source" text,
	"method" text,
	"location_id" uuid,
	"transaction_count" integer NOT NULL,
	"amount_minor" bigint NOT NULL,
	"fee_minor" bigint NOT NULL,
	CONSTRAINT "feed_totals_key" UNIQUE NULLS NOT DISTINCT("business_id","period","start_date","currency","type","source","method","location_id")
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"fee_minor" bigint DEFAULT 0 NOT NULL,
	"currency" text NOT NULL,
	"reference" text NOT NULL,
	"counterparty_name" text NOT NULL,
	"description" text NOT NULL,
	"source" text,
	"method" text,
	"source_id" uuid,
	"location_id" uuid,
	"customer_id" uuid,
	"requires_refund" boolean DEFAULT false NOT NULL,
	"refunded_minor" bigint DEFAULT 0 NOT NULL,
	"failure_code" text,
	"failure_reason" text,
	"search_text" text NOT NULL,
	"filter_key" text GENERATED ALWAYS AS (type || ':' || status || ':' || currency || ':' || coalesce(location_id::text, '')) STORED NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"business_date" date NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "approval_policies" (
	"business_id" uuid PRIMARY KEY NOT NULL,
	"is_required_for_schedules" boolean NOT NULL,
	"thresholds" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "approvals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"subject_type" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"status" text NOT NULL,
	"destination" jsonb NOT NULL,
	"amount_minor" bigint NOT NULL,
	"fee_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"frequency" text,
	"created_by" uuid NOT NULL,
	"requested_by" uuid NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"reviewed_by" uuid,
	"rejection_reason" text,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"recipient_id" uuid,
	"approval_id" uuid,
	"destination" jsonb NOT NULL,
	"amount_minor" bigint NOT NULL,
	"fee_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"fx_rate" text,
	"received_minor" bigint NOT NULL,
	"received_currency" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "recipients" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"type" text NOT NULL,
	"destination_key" text NOT NULL,
	"destination" jsonb NOT NULL,
	"is_saved" boolean DEFAULT false NOT NULL,
	"search_text" text NOT NULL,
	"listed_at" timestamp (3) with time zone,
	CONSTRAINT "recipients_businessId_destinationKey_unique" UNIQUE("business_id","destination_key")
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"status" text NOT NULL,
	"pause_reason" text,
	"recipient_id" uuid NOT NULL,
	"destination" jsonb NOT NULL,
	"amount_minor" bigint NOT NULL,
	"fee_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"note" text,
	"frequency" text NOT NULL,
	"start_date" date NOT NULL,
	"local_time" text NOT NULL,
	"end_date" date,
	"next_run_date" date,
	"next_run_at" timestamp (3) with time zone,
	"last_run_date" date,
	"next_forecast_at" timestamp (3) with time zone,
	"consecutive_failure_count" integer DEFAULT 0 NOT NULL,
	"approval_id" uuid,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"status" text NOT NULL,
	"recipient_id" uuid,
	"destination" jsonb NOT NULL,
	"amount_minor" bigint NOT NULL,
	"fee_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"fx_rate" text,
	"received_minor" bigint NOT NULL,
	"received_currency" text NOT NULL,
	"note" text,
	"failure_reason" text,
	"transaction_id" uuid,
	"approval_id" uuid,
	"schedule_id" uuid,
	"occurrence_date" date,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "transfers_transactionId_unique" UNIQUE("transaction_id"),
	CONSTRAINT "transfers_one_run_per_occurrence" UNIQUE("schedule_id","occurrence_date")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text,
	"phone" text,
	"password_hash" text NOT NULL,
	"pin_hash" text,
	"pin_failure_count" integer DEFAULT 0 NOT NULL,
	"pin_locked_until" timestamp (3) with time zone,
	"muted_email_categories" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_role_id_roles_id_fk" FOREIGN KEY ("role_id") REFERENCES "public"."roles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roles" ADD CONSTRAINT "roles_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_imports" ADD CONSTRAINT "customer_imports_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_counters" ADD CONSTRAINT "invoice_counters_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_deliveries" ADD CONSTRAINT "invoice_deliveries_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outside_payments" ADD CONSTRAINT "outside_payments_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_settings" ADD CONSTRAINT "reminder_settings_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_reminders" ADD CONSTRAINT "sent_reminders_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_links" ADD CONSTRAINT "payment_links_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_links" ADD CONSTRAINT "payment_links_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quick_charges" ADD CONSTRAINT "quick_charges_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quick_charges" ADD CONSTRAINT "quick_charges_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_id_transactions_id_fk" FOREIGN KEY ("id") REFERENCES "public"."transactions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rail_operations" ADD CONSTRAINT "rail_operations_transaction_id_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."transactions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repeat_invoice_runs" ADD CONSTRAINT "repeat_invoice_runs_series_id_repeat_invoices_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."repeat_invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repeat_invoice_runs" ADD CONSTRAINT "repeat_invoice_runs_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repeat_invoices" ADD CONSTRAINT "repeat_invoices_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repeat_invoices" ADD CONSTRAINT "repeat_invoices_customer_id_customers_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."customers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "repeat_invoices" ADD CONSTRAINT "repeat_invoices_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlement_accounts" ADD CONSTRAINT "settlement_accounts_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_id_transactions_id_fk" FOREIGN KEY ("id") REFERENCES "public"."transactions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_settlement_account_id_settlement_accounts_id_fk" FOREIGN KEY ("settlement_account_id") REFERENCES "public"."settlement_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_card_reads" ADD CONSTRAINT "open_card_reads_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_role_id_roles_id_fk" FOREIGN KEY ("role_id") REFERENCES "public"."roles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terminal_requests" ADD CONSTRAINT "terminal_requests_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terminals" ADD CONSTRAINT "terminals_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terminals" ADD CONSTRAINT "terminals_request_id_terminal_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."terminal_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terminals" ADD CONSTRAINT "terminals_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "top_up_batches" ADD CONSTRAINT "top_up_batches_id_transactions_id_fk" FOREIGN KEY ("id") REFERENCES "public"."transactions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "top_up_batches" ADD CONSTRAINT "top_up_batches_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "top_up_items" ADD CONSTRAINT "top_up_items_batch_id_top_up_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."top_up_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "top_up_items" ADD CONSTRAINT "top_up_items_operation_id_rail_operations_id_fk" FOREIGN KEY ("operation_id") REFERENCES "public"."rail_operations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approval_policies" ADD CONSTRAINT "approval_policies_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipients" ADD CONSTRAINT "recipients_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_recipient_id_recipients_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."recipients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_recipient_id_recipients_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."recipients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_transaction_id_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."transactions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_schedule_id_schedules_id_fk" FOREIGN KEY ("schedule_id") REFERENCES "public"."schedules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "roles_business_id_index" ON "roles" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_last_used_at_index" ON "sessions" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "audit_events_business_id_created_at_id_index" ON "audit_events" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_events_business_id_actor_id_created_at_id_index" ON "audit_events" USING btree ("business_id","actor_id","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_events_business_id_category_created_at_id_index" ON "audit_events" USING btree ("business_id","category","created_at","id");--> statement-breakpoint
CREATE INDEX "businesses_kyc_status_id_index" ON "businesses" USING btree ("kyc_status","id");--> statement-breakpoint
CREATE INDEX "customers_name_index" ON "customers" USING btree ("business_id","search_text","id");--> statement-breakpoint
CREATE INDEX "customers_email_index" ON "customers" USING btree ("business_id","email");--> statement-breakpoint
CREATE INDEX "customers_phone_index" ON "customers" USING btree ("business_id","phone");--> statement-breakpoint
CREATE INDEX "customers_lower_name_index" ON "customers" USING btree ("business_id",lower("name"));--> statement-breakpoint
CREATE INDEX "customers_search_index" ON "customers" USING gin ("business_id","search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "deletion_requests_created_at_index" ON "deletion_requests" USING btree ("created_at") WHERE "deletion_requests"."status" = 'received';--> statement-breakpoint
CREATE INDEX "invoice_deliveries_invoice_id_created_at_index" ON "invoice_deliveries" USING btree ("invoice_id","created_at");--> statement-breakpoint
CREATE INDEX "invoices_list_index" ON "invoices" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invoices_status_index" ON "invoices" USING btree ("business_id","status","created_at","id","due_date","currency");--> statement-breakpoint
CREATE INDEX "invoices_currency_index" ON "invoices" USING btree ("business_id","currency","created_at","id");--> statement-breakpoint
CREATE INDEX "invoices_customer_index" ON "invoices" USING btree ("customer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invoices_customer_status_index" ON "invoices" USING btree ("customer_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "invoices_due_date_index" ON "invoices" USING btree ("business_id","due_date","id");--> statement-breakpoint
CREATE INDEX "invoices_status_due_date_index" ON "invoices" USING btree ("business_id","status","due_date","id");--> statement-breakpoint
CREATE INDEX "invoices_search_index" ON "invoices" USING gin ("business_id","search_text" gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_number_index" ON "invoices" USING btree ("business_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_pay_token_index" ON "invoices" USING btree ("pay_token") WHERE "invoices"."pay_token" is not null;--> statement-breakpoint
CREATE INDEX "item_suggestions_recent_index" ON "item_suggestions" USING btree ("business_id","currency","last_used_at");--> statement-breakpoint
CREATE INDEX "item_suggestions_search_index" ON "item_suggestions" USING gin ("business_id","search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "outside_payments_invoice_id_created_at_index" ON "outside_payments" USING btree ("invoice_id","created_at");--> statement-breakpoint
CREATE INDEX "reminder_settings_next_run_at_index" ON "reminder_settings" USING btree ("next_run_at") WHERE "reminder_settings"."next_run_at" is not null;--> statement-breakpoint
CREATE INDEX "ledger_entries_statement_index" ON "ledger_entries" USING btree ("business_id","currency","account","id") WHERE "ledger_entries"."balance_after_minor" is not null;--> statement-breakpoint
CREATE INDEX "ledger_entries_statement_debit_index" ON "ledger_entries" USING btree ("business_id","currency","account","id") WHERE "ledger_entries"."balance_after_minor" is not null and "ledger_entries"."amount_minor" < 0;--> statement-breakpoint
CREATE INDEX "ledger_entries_statement_date_index" ON "ledger_entries" USING btree ("business_id","currency","account","created_at","id") WHERE "ledger_entries"."balance_after_minor" is not null;--> statement-breakpoint
CREATE INDEX "wallets_settlement_due_at_index" ON "wallets" USING btree ("settlement_due_at");--> statement-breakpoint
CREATE INDEX "locations_business_id_index" ON "locations" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "notifications_inbox_index" ON "notifications" USING btree ("user_id","business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id","business_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_user_id_deduplication_key_index" ON "notifications" USING btree ("user_id","deduplication_key") WHERE "notifications"."deduplication_key" is not null;--> statement-breakpoint
CREATE INDEX "payment_links_list_index" ON "payment_links" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payment_links_status_index" ON "payment_links" USING btree ("business_id","is_active","created_at","id");--> statement-breakpoint
CREATE INDEX "payment_links_search_index" ON "payment_links" USING gin ("business_id","search_text" gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "payments_provider_ref_index" ON "payments" USING btree ("provider_ref") WHERE "payments"."provider_ref" is not null;--> statement-breakpoint
CREATE INDEX "payments_next_poll_at_index" ON "payments" USING btree ("next_poll_at") WHERE "payments"."next_poll_at" is not null;--> statement-breakpoint
CREATE INDEX "payments_payer_key_hash_index" ON "payments" USING btree ("payer_key_hash") WHERE "payments"."next_poll_at" is not null;--> statement-breakpoint
CREATE INDEX "unsettled_items_business_id_currency_created_at_index" ON "unsettled_items" USING btree ("business_id","currency","created_at");--> statement-breakpoint
CREATE INDEX "unsettled_items_held_index" ON "unsettled_items" USING btree ("business_id","currency") WHERE "unsettled_items"."is_held";--> statement-breakpoint
CREATE INDEX "rail_operations_transaction_id_index" ON "rail_operations" USING btree ("transaction_id");--> statement-breakpoint
CREATE INDEX "rail_operations_next_poll_at_index" ON "rail_operations" USING btree ("next_poll_at") WHERE "rail_operations"."next_poll_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "repeat_invoice_runs_occurrence_index" ON "repeat_invoice_runs" USING btree ("series_id","occurrence_date");--> statement-breakpoint
CREATE INDEX "repeat_invoices_status_index" ON "repeat_invoices" USING btree ("business_id","status","updated_at","id");--> statement-breakpoint
CREATE INDEX "repeat_invoices_upcoming_index" ON "repeat_invoices" USING btree ("business_id","next_run_at","id") WHERE "repeat_invoices"."status" = 'active';--> statement-breakpoint
CREATE INDEX "repeat_invoices_due_index" ON "repeat_invoices" USING btree ("next_run_at","id") WHERE "repeat_invoices"."status" = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "settlement_accounts_number_index" ON "settlement_accounts" USING btree ("business_id","country","bank_code","account_number") WHERE "settlement_accounts"."deleted_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "settlement_accounts_default_index" ON "settlement_accounts" USING btree ("business_id","currency") WHERE "settlement_accounts"."is_default";--> statement-breakpoint
CREATE UNIQUE INDEX "settlement_items_live_index" ON "settlement_items" USING btree ("transaction_id","is_reversal") WHERE "settlement_items"."is_live";--> statement-breakpoint
CREATE INDEX "settlements_business_id_created_at_id_index" ON "settlements" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "settlements_business_id_currency_created_at_id_index" ON "settlements" USING btree ("business_id","currency","created_at","id");--> statement-breakpoint
CREATE INDEX "open_card_reads_expires_at_index" ON "open_card_reads" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_business_id_email_index" ON "invitations" USING btree ("business_id","email") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "invitations_role_id_index" ON "invitations" USING btree ("role_id");--> statement-breakpoint
CREATE INDEX "terminal_requests_status_requested_at_index" ON "terminal_requests" USING btree ("status","requested_at");--> statement-breakpoint
CREATE INDEX "terminal_requests_business_id_index" ON "terminal_requests" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "terminals_business_id_index" ON "terminals" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "terminals_request_id_index" ON "terminals" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "terminals_location_id_index" ON "terminals" USING btree ("location_id");--> statement-breakpoint
CREATE INDEX "top_up_batches_business_id_created_at_id_index" ON "top_up_batches" USING btree ("business_id","created_at","id");--> statement-breakpoint
CREATE INDEX "customer_totals_customer_index" ON "customer_totals" USING btree ("customer_id","period","start_date");--> statement-breakpoint
CREATE INDEX "customer_totals_ranking_index" ON "customer_totals" USING btree ("business_id","currency","start_date","amount_minor","customer_id") WHERE "customer_totals"."period" = 'year';--> statement-breakpoint
CREATE INDEX "transactions_feed_index" ON "transactions" USING btree ("business_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "transactions_filter_index" ON "transactions" USING btree ("business_id","filter_key","occurred_at","id");--> statement-breakpoint
CREATE INDEX "transactions_amount_index" ON "transactions" USING btree ("business_id","amount_minor","occurred_at","id");--> statement-breakpoint
CREATE INDEX "transactions_reference_index" ON "transactions" USING btree ("business_id","reference" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "transactions_search_index" ON "transactions" USING gin ("business_id","search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "transactions_settlement_index" ON "transactions" USING btree ("business_id","occurred_at","id") WHERE "transactions"."type" = 'settlement';--> statement-breakpoint
CREATE INDEX "transactions_customer_index" ON "transactions" USING btree ("customer_id","occurred_at","id") WHERE "transactions"."customer_id" is not null;--> statement-breakpoint
CREATE INDEX "transactions_source_index" ON "transactions" USING btree ("source_id","occurred_at","id") WHERE "transactions"."source_id" is not null;--> statement-breakpoint
CREATE INDEX "approvals_queue_index" ON "approvals" USING btree ("business_id","expires_at","id") WHERE "approvals"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "approvals_expiry_index" ON "approvals" USING btree ("expires_at") WHERE "approvals"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "quotes_expires_at_index" ON "quotes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "recipients_list_index" ON "recipients" USING btree ("business_id","listed_at","id") WHERE "recipients"."listed_at" is not null;--> statement-breakpoint
CREATE INDEX "recipients_type_index" ON "recipients" USING btree ("business_id","type","listed_at","id") WHERE "recipients"."listed_at" is not null;--> statement-breakpoint
CREATE INDEX "recipients_saved_index" ON "recipients" USING btree ("business_id","is_saved","listed_at","id") WHERE "recipients"."listed_at" is not null;--> statement-breakpoint
CREATE INDEX "recipients_search_index" ON "recipients" USING gin ("business_id","search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "schedules_status_index" ON "schedules" USING btree ("business_id","status");--> statement-breakpoint
CREATE INDEX "schedules_history_index" ON "schedules" USING btree ("business_id","status_changed_at","id");--> statement-breakpoint
CREATE INDEX "schedules_due_index" ON "schedules" USING btree ("next_run_at","id") WHERE "schedules"."status" = 'active';--> statement-breakpoint
CREATE INDEX "schedules_forecast_index" ON "schedules" USING btree ("next_forecast_at") WHERE "schedules"."status" = 'active';--> statement-breakpoint
CREATE INDEX "transfers_runs_index" ON "transfers" USING btree ("schedule_id","created_at","id") WHERE "transfers"."schedule_id" is not null;--> statement-breakpoint
CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'ledger_entries is append-only: % is not allowed', TG_OP;
END
$$;--> statement-breakpoint
CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON "ledger_entries"
	FOR EACH STATEMENT EXECUTE FUNCTION reject_ledger_change();
