CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"code" text NOT NULL,
	"created_by_member_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "password_reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"shop_id" uuid,
	"member_id" uuid,
	"device_id" uuid,
	"refresh_generation" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"last_synced_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"is_email_verified" boolean DEFAULT false NOT NULL,
	"password_hash" text,
	"apple_subject" text,
	"display_name" text NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_appleSubject_unique" UNIQUE("apple_subject")
);
--> statement-breakpoint
CREATE TABLE "consignor_adjustments" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"consignor_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"item_id" uuid,
	"payout_id" uuid,
	"cash_movement_id" uuid,
	"member_id" uuid NOT NULL,
	"business_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "consignor_adjustments_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "consignor_adjustments_cash_movement_for_payout" CHECK (cash_movement_id is null or payout_id is not null)
);
--> statement-breakpoint
CREATE TABLE "consignors" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"iban" text,
	"address" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "consignors_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "contracts" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"consignor_id" uuid NOT NULL,
	"number" text NOT NULL,
	"commission_pct" numeric(5, 2) NOT NULL,
	"duration_days" integer NOT NULL,
	"unsold_rule" text NOT NULL,
	"item_ids" uuid[] DEFAULT '{}' NOT NULL,
	"items" jsonb,
	"terms" text,
	"parties" jsonb,
	"localization" jsonb,
	"status" text DEFAULT 'draft' NOT NULL,
	"signed_at" timestamp (3) with time zone,
	"end_date" date,
	"decided_item_ids" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "contracts_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "contracts_commission_pct_in_range" CHECK (commission_pct between 0 and 100),
	CONSTRAINT "contracts_signed_with_dates" CHECK (status = 'draft' or (signed_at is not null and end_date is not null))
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"consignor_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"period_from" date NOT NULL,
	"period_to" date NOT NULL,
	"method" text NOT NULL,
	"line_ids" uuid[] DEFAULT '{}' NOT NULL,
	"entries" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"parties" jsonb NOT NULL,
	"localization" jsonb,
	"iban" text,
	"batch_id" uuid,
	"batch" jsonb,
	"cash_movement_id" uuid,
	"duplicate_of_payout_id" uuid,
	"duplicate_dismissed" boolean DEFAULT false NOT NULL,
	"business_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payouts_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "payouts_amount_cents_positive" CHECK (amount_cents > 0),
	CONSTRAINT "payouts_cash_movement_for_cash" CHECK (cash_movement_id is null or method = 'cash')
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"name" text NOT NULL,
	"parent_id" uuid,
	CONSTRAINT "categories_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "containers" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"location_id" uuid NOT NULL,
	"name" text NOT NULL,
	"code" text NOT NULL,
	CONSTRAINT "containers_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "item_events" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"item_id" uuid NOT NULL,
	"field" text NOT NULL,
	"old_value" text,
	"new_value" text,
	"member_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "item_events_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"sku" text NOT NULL,
	"barcode" text,
	"title" text NOT NULL,
	"brand" text,
	"size" text,
	"condition" text DEFAULT 'good' NOT NULL,
	"category_id" uuid,
	"location_id" uuid NOT NULL,
	"container_id" uuid,
	"cost_cents" bigint,
	"price_cents" bigint,
	"consignor_id" uuid,
	"commission_pct" numeric(5, 2),
	"contract_id" uuid,
	"status" text DEFAULT 'in_stock' NOT NULL,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"intake_date" date NOT NULL,
	"removal_reason" text,
	"removed_date" date,
	"sold_by_line_id" uuid,
	"reserved_by_device_id" uuid,
	"reserved_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid NOT NULL,
	CONSTRAINT "items_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "items_amounts_not_negative" CHECK (price_cents >= 0 and cost_cents >= 0),
	CONSTRAINT "items_commission_pct_in_range" CHECK (commission_pct between 0 and 100),
	CONSTRAINT "items_price_cents_set_when_for_sale" CHECK (price_cents is not null or status not in ('in_stock', 'sold')),
	CONSTRAINT "items_sold_by_a_line" CHECK ((status = 'sold') = (sold_by_line_id is not null))
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"item_id" uuid NOT NULL,
	"storage_path" text NOT NULL,
	"removed_at" timestamp (3) with time zone,
	"has_files" boolean DEFAULT true NOT NULL,
	CONSTRAINT "photos_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "backup_runs" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "backup_runs_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"status" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone NOT NULL,
	"size_bytes" bigint,
	"error_message" text
);
--> statement-breakpoint
CREATE TABLE "deleted_shops" (
	"shop_id_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"reset_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cash_movements" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"location_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"member_id" uuid NOT NULL,
	"business_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "cash_movements_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "cash_movements_amount_cents_sign_matches_kind" CHECK (case kind when 'out' then amount_cents <= 0 when 'payout' then true else amount_cents >= 0 end)
);
--> statement-breakpoint
CREATE TABLE "held_carts" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"location_id" uuid NOT NULL,
	"name" text,
	"lines" jsonb NOT NULL,
	"cart_discount" jsonb,
	"member_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "held_carts_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "register_closings" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"location_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"business_date" date NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"opening_cash_cents" bigint NOT NULL,
	"cash_sales_cents" bigint NOT NULL,
	"card_sales_cents" bigint NOT NULL,
	"other_sales_cents" bigint NOT NULL,
	"cash_refunds_cents" bigint NOT NULL,
	"card_refunds_cents" bigint NOT NULL,
	"other_refunds_cents" bigint NOT NULL,
	"cash_payouts_cents" bigint NOT NULL,
	"cash_in_cents" bigint NOT NULL,
	"cash_out_cents" bigint NOT NULL,
	"expected_cash_cents" bigint NOT NULL,
	"counted_cash_cents" bigint NOT NULL,
	"sale_ids" uuid[] DEFAULT '{}' NOT NULL,
	"refund_ids" uuid[] DEFAULT '{}' NOT NULL,
	"cash_movement_ids" uuid[] DEFAULT '{}' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	CONSTRAINT "register_closings_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "register_closings_expected_cash_cents_matches_totals" CHECK (expected_cash_cents = opening_cash_cents + cash_sales_cents - cash_refunds_cents - cash_payouts_cents + cash_in_cents - cash_out_cents)
);
--> statement-breakpoint
CREATE TABLE "refund_lines" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"refund_id" uuid NOT NULL,
	"sale_line_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"cash_cents" bigint NOT NULL,
	"card_cents" bigint NOT NULL,
	"other_cents" bigint NOT NULL,
	"remove_item" boolean DEFAULT false NOT NULL,
	"conflict_status" text,
	CONSTRAINT "refund_lines_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "refund_lines_amounts_not_negative" CHECK (least(cash_cents, card_cents, other_cents) >= 0),
	CONSTRAINT "refund_lines_payment_parts_sum_to_amount_cents" CHECK (cash_cents + card_cents + other_cents = amount_cents)
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"sale_id" uuid NOT NULL,
	"location_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"method" text NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"business_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "refunds_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "refunds_amount_cents_not_negative" CHECK (amount_cents >= 0)
);
--> statement-breakpoint
CREATE TABLE "sale_lines" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"sale_id" uuid NOT NULL,
	"line_index" integer NOT NULL,
	"business_date" date NOT NULL,
	"location_id" uuid NOT NULL,
	"item_id" uuid,
	"sku_snapshot" text,
	"title_snapshot" text NOT NULL,
	"brand_snapshot" text,
	"category_id" uuid,
	"price_cents" bigint NOT NULL,
	"discount_cents" bigint NOT NULL,
	"cost_cents" bigint,
	"consignor_id" uuid,
	"commission_pct" numeric(5, 2),
	"consignor_share_cents" bigint NOT NULL,
	"vat_scheme" text DEFAULT 'none' NOT NULL,
	"vat_rate_pct" numeric(5, 2) DEFAULT 0 NOT NULL,
	"vat_cents" bigint DEFAULT 0 NOT NULL,
	"refunded" boolean DEFAULT false NOT NULL,
	"conflict_status" text,
	CONSTRAINT "sale_lines_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "sale_lines_discount_cents_within_price_cents" CHECK (discount_cents between 0 and price_cents),
	CONSTRAINT "sale_lines_consignor_share_cents_matches_commission_pct" CHECK (case when consignor_id is null then consignor_share_cents = 0 else commission_pct is not null and consignor_share_cents = round((price_cents - discount_cents) * (100 - commission_pct) * 0.01) end),
	CONSTRAINT "sale_lines_vat_cents_within_net_price" CHECK (vat_cents between 0 and price_cents - discount_cents)
);
--> statement-breakpoint
CREATE TABLE "sales" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"location_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"number" text NOT NULL,
	"total_cents" bigint NOT NULL,
	"discount_cents" bigint NOT NULL,
	"method" text NOT NULL,
	"cash_cents" bigint NOT NULL,
	"card_cents" bigint NOT NULL,
	"other_cents" bigint NOT NULL,
	"cash_received_cents" bigint,
	"card_payment_ref" text,
	"status" text DEFAULT 'completed' NOT NULL,
	"business_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sales_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "sales_amounts_not_negative" CHECK (least(discount_cents, cash_cents, card_cents, other_cents) >= 0),
	CONSTRAINT "sales_payment_parts_sum_to_total_cents" CHECK (cash_cents + card_cents + other_cents = total_cents),
	CONSTRAINT "sales_method_matches_payment_parts" CHECK (total_cents = case method when 'cash' then cash_cents when 'card' then card_cents when 'other' then other_cents else total_cents end),
	CONSTRAINT "sales_cash_received_cents_covers_cash_cents" CHECK (cash_received_cents >= cash_cents)
);
--> statement-breakpoint
CREATE TABLE "applied_changes" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"conflict_code" text,
	CONSTRAINT "applied_changes_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"member_id" uuid NOT NULL,
	"register_code" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	CONSTRAINT "devices_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"name" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"latitude" double precision,
	"longitude" double precision,
	CONSTRAINT "locations_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"shop_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"removed_at" timestamp (3) with time zone,
	"is_read_only" boolean DEFAULT false NOT NULL,
	CONSTRAINT "members_shop_id_id_pk" PRIMARY KEY("shop_id","id")
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT 1 NOT NULL,
	"last_version" bigint DEFAULT 1 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"register_count" integer DEFAULT 0 NOT NULL,
	"field_times" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"fraction_digits" integer NOT NULL,
	"time_zone" text NOT NULL,
	"default_commission_pct" numeric(5, 2) NOT NULL,
	"sku_prefix" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"tax_number" text DEFAULT '' NOT NULL,
	"contract_terms" text,
	"iban" text,
	"bic" text,
	"vat_scheme" text DEFAULT 'none' NOT NULL,
	"vat_rate_pct" numeric(5, 2) DEFAULT 0 NOT NULL,
	"plan" text NOT NULL,
	"trial_ends_at" timestamp (3) with time zone NOT NULL,
	"plan_changed_at" timestamp (3) with time zone,
	"network_ended_at" timestamp (3) with time zone,
	"primary_location_id" uuid,
	"deletion_scheduled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shops_percentages_in_range" CHECK (default_commission_pct between 0 and 100 and vat_rate_pct between 0 and 100)
);
--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_codes" ADD CONSTRAINT "password_reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consignor_adjustments" ADD CONSTRAINT "consignor_adjustments_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consignors" ADD CONSTRAINT "consignors_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "containers" ADD CONSTRAINT "containers_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_events" ADD CONSTRAINT "item_events_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_movements" ADD CONSTRAINT "cash_movements_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_carts" ADD CONSTRAINT "held_carts_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "register_closings" ADD CONSTRAINT "register_closings_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refund_lines" ADD CONSTRAINT "refund_lines_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sale_lines" ADD CONSTRAINT "sale_lines_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_changes" ADD CONSTRAINT "applied_changes_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "invites_shop_id_index" ON "invites" USING btree ("shop_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_shop_id_index" ON "sessions" USING btree ("shop_id");--> statement-breakpoint
CREATE INDEX "consignor_adjustments_shop_id_version_index" ON "consignor_adjustments" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "consignor_adjustments_shop_id_consignor_id_index" ON "consignor_adjustments" USING btree ("shop_id","consignor_id");--> statement-breakpoint
CREATE INDEX "consignors_shop_id_version_index" ON "consignors" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "contracts_shop_id_version_index" ON "contracts" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "payouts_shop_id_version_index" ON "payouts" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "payouts_shop_id_consignor_id_index" ON "payouts" USING btree ("shop_id","consignor_id");--> statement-breakpoint
CREATE INDEX "categories_shop_id_version_index" ON "categories" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "containers_shop_id_version_index" ON "containers" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "item_events_shop_id_version_index" ON "item_events" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "items_shop_id_version_index" ON "items" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "items_shop_id_barcode_index" ON "items" USING btree ("shop_id","barcode") WHERE "items"."barcode" is not null;--> statement-breakpoint
CREATE INDEX "items_shop_id_reserved_by_device_id_index" ON "items" USING btree ("shop_id","reserved_by_device_id") WHERE "items"."reserved_by_device_id" is not null;--> statement-breakpoint
CREATE INDEX "photos_shop_id_version_index" ON "photos" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "photos_shop_id_item_id_index" ON "photos" USING btree ("shop_id","item_id");--> statement-breakpoint
CREATE INDEX "cash_movements_shop_id_version_index" ON "cash_movements" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "held_carts_shop_id_version_index" ON "held_carts" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "register_closings_shop_id_version_index" ON "register_closings" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "refund_lines_shop_id_version_index" ON "refund_lines" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "refunds_shop_id_version_index" ON "refunds" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "sale_lines_shop_id_version_index" ON "sale_lines" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "sale_lines_shop_id_sale_id_index" ON "sale_lines" USING btree ("shop_id","sale_id");--> statement-breakpoint
CREATE INDEX "sale_lines_shop_id_consignor_id_index" ON "sale_lines" USING btree ("shop_id","consignor_id") WHERE "sale_lines"."consignor_id" is not null;--> statement-breakpoint
CREATE INDEX "sale_lines_shop_id_conflict_status_index" ON "sale_lines" USING btree ("shop_id","conflict_status") WHERE "sale_lines"."conflict_status" is not null;--> statement-breakpoint
CREATE INDEX "sales_shop_id_version_index" ON "sales" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "devices_shop_id_version_index" ON "devices" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "locations_shop_id_version_index" ON "locations" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "members_shop_id_version_index" ON "members" USING btree ("shop_id","version");--> statement-breakpoint
CREATE INDEX "members_user_id_index" ON "members" USING btree ("user_id");