CREATE TABLE `carts` (
	`sale_id` text PRIMARY KEY NOT NULL,
	`lines` text NOT NULL,
	`discount` text
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`parent_id` text,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `containers` (
	`id` text PRIMARY KEY NOT NULL,
	`location_id` text NOT NULL,
	`name` text NOT NULL,
	`code` text NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE INDEX `containers_code` ON `containers` (`code`);--> statement-breakpoint
CREATE TABLE `locations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address` text NOT NULL,
	`latitude` real,
	`longitude` real,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `consignors` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`email` text,
	`iban` text,
	`address` text,
	`created_at` text NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `contracts` (
	`id` text PRIMARY KEY NOT NULL,
	`consignor_id` text NOT NULL,
	`number` text NOT NULL,
	`commission_pct` real NOT NULL,
	`duration_days` integer NOT NULL,
	`unsold_rule` text NOT NULL,
	`item_ids` text DEFAULT '[]' NOT NULL,
	`items` text,
	`terms` text,
	`parties` text,
	`localization` text,
	`status` text NOT NULL,
	`signed_at` text,
	`end_date` text,
	`decided_item_ids` text DEFAULT '[]' NOT NULL,
	`created_at` text NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE INDEX `contracts_consignor` ON `contracts` (`consignor_id`);--> statement-breakpoint
CREATE INDEX `contracts_created` ON `contracts` (`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `contracts_end` ON `contracts` (`end_date`,`id`,`decided_item_ids`);--> statement-breakpoint
CREATE TABLE `counters` (
	`name` text PRIMARY KEY NOT NULL,
	`value` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_settings` (
	`device_id` text PRIMARY KEY NOT NULL,
	`member_id` text NOT NULL,
	`register_code` text,
	`location_id` text,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL,
	`last_mutation_at` text,
	`last_synced_at` text,
	`synced_role` text NOT NULL,
	`cursor_generation` integer DEFAULT 0 NOT NULL,
	`is_first_sync_complete` integer DEFAULT false NOT NULL,
	`was_database_reset` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `import_jobs` (
	`file_name` text PRIMARY KEY NOT NULL,
	`settings` text NOT NULL,
	`record_count` integer NOT NULL,
	`written_record_count` integer DEFAULT 0 NOT NULL,
	`left_out_row_count` integer NOT NULL,
	`is_complete` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `inventory_count_entries` (
	`id` integer PRIMARY KEY NOT NULL,
	`count_id` text NOT NULL,
	`key` text NOT NULL,
	`is_expected` integer DEFAULT false NOT NULL,
	`scanned_at` text,
	`was_active` integer DEFAULT false NOT NULL,
	`location_id` text,
	`container_id` text,
	`outcome` text,
	`price_cents` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `inventory_count_entries_key` ON `inventory_count_entries` (`count_id`,`key`);--> statement-breakpoint
CREATE INDEX `inventory_count_entries_count` ON `inventory_count_entries` (`count_id`);--> statement-breakpoint
CREATE INDEX `inventory_count_entries_outcome` ON `inventory_count_entries` (`count_id`,`outcome`);--> statement-breakpoint
CREATE INDEX `inventory_count_entries_scanned` ON `inventory_count_entries` (`count_id`,`scanned_at`);--> statement-breakpoint
CREATE TABLE `inventory_counts` (
	`id` text PRIMARY KEY NOT NULL,
	`location_id` text NOT NULL,
	`container_id` text,
	`scope_name` text NOT NULL,
	`created_at` text NOT NULL,
	`completed_at` text,
	`moved_item_count` integer DEFAULT 0 NOT NULL,
	`removed_item_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `item_events` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`field` text NOT NULL,
	`old_value` text,
	`new_value` text,
	`member_id` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `item_events_item` ON `item_events` (`item_id`);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`sku` text NOT NULL,
	`barcode` text,
	`title` text NOT NULL,
	`brand` text,
	`size` text,
	`condition` text NOT NULL,
	`category_id` text,
	`location_id` text NOT NULL,
	`container_id` text,
	`cost_cents` integer,
	`price_cents` integer,
	`consignor_id` text,
	`commission_pct` real,
	`contract_id` text,
	`status` text NOT NULL,
	`photo_ids` text DEFAULT '[]' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`intake_date` text NOT NULL,
	`removal_reason` text,
	`removed_date` text,
	`sold_by_line_id` text,
	`reserved_by_device_id` text,
	`reserved_until` text,
	`created_at` text NOT NULL,
	`created_by` text NOT NULL,
	`updated_at` text NOT NULL,
	`updated_by` text NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE INDEX `items_sku` ON `items` (`sku`);--> statement-breakpoint
CREATE INDEX `items_barcode` ON `items` (`barcode`);--> statement-breakpoint
CREATE INDEX `items_consignor` ON `items` (`consignor_id`);--> statement-breakpoint
CREATE INDEX `items_category` ON `items` (`category_id`);--> statement-breakpoint
CREATE INDEX `items_location` ON `items` (`location_id`);--> statement-breakpoint
CREATE INDEX `items_container` ON `items` (`container_id`);--> statement-breakpoint
CREATE INDEX `items_created` ON `items` (`created_at`);--> statement-breakpoint
CREATE INDEX `items_price` ON `items` (`price_cents`);--> statement-breakpoint
CREATE INDEX `items_status_intake` ON `items` (`status`,`intake_date`) WHERE "items"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX `items_active_contract` ON `items` (`contract_id`,`id`) WHERE status in ('draft', 'in_stock') and deleted_at is null;--> statement-breakpoint
CREATE INDEX `items_active_container` ON `items` (`container_id`,`created_at`,`price_cents`,`status`,`deleted_at`) WHERE status in ('draft', 'in_stock') and deleted_at is null;--> statement-breakpoint
CREATE INDEX `items_reserved` ON `items` (`reserved_until`) WHERE "items"."reserved_until" is not null;--> statement-breakpoint
CREATE TABLE `consignor_adjustments` (
	`id` text PRIMARY KEY NOT NULL,
	`consignor_id` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`reason` text NOT NULL,
	`item_id` text,
	`payout_id` text,
	`cash_movement_id` text,
	`member_id` text NOT NULL,
	`business_date` text NOT NULL,
	`created_at` text NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE INDEX `consignor_adjustments_consignor` ON `consignor_adjustments` (`consignor_id`);--> statement-breakpoint
CREATE INDEX `consignor_adjustments_payout` ON `consignor_adjustments` (`payout_id`);--> statement-breakpoint
CREATE TABLE `consignor_balances` (
	`consignor_id` text PRIMARY KEY NOT NULL,
	`balance_cents` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payouts` (
	`id` text PRIMARY KEY NOT NULL,
	`consignor_id` text NOT NULL,
	`location_id` text NOT NULL,
	`member_id` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`period_from` text NOT NULL,
	`period_to` text NOT NULL,
	`method` text NOT NULL,
	`line_ids` text DEFAULT '[]' NOT NULL,
	`entries` text NOT NULL,
	`parties` text NOT NULL,
	`localization` text,
	`iban` text,
	`batch_id` text,
	`batch` text,
	`cash_movement_id` text,
	`duplicate_of_payout_id` text,
	`duplicate_dismissed` integer DEFAULT false NOT NULL,
	`business_date` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `payouts_consignor` ON `payouts` (`consignor_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `payouts_created` ON `payouts` (`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `payouts_batch` ON `payouts` (`batch_id`) WHERE "payouts"."batch_id" is not null;--> statement-breakpoint
CREATE INDEX `payouts_duplicate` ON `payouts` (`duplicate_of_payout_id`) WHERE "payouts"."duplicate_of_payout_id" is not null;--> statement-breakpoint
CREATE TABLE `photo_files` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text,
	`is_original` integer DEFAULT false NOT NULL,
	`uploaded` integer DEFAULT false NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photo_files_uploaded` ON `photo_files` (`uploaded`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`storage_path` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `refund_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`refund_id` text NOT NULL,
	`sale_line_id` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`cash_cents` integer NOT NULL,
	`card_cents` integer NOT NULL,
	`other_cents` integer NOT NULL,
	`remove_item` integer DEFAULT false NOT NULL,
	`conflict_status` text
);
--> statement-breakpoint
CREATE INDEX `refund_lines_refund` ON `refund_lines` (`refund_id`);--> statement-breakpoint
CREATE INDEX `refund_lines_sale_line` ON `refund_lines` (`sale_line_id`);--> statement-breakpoint
CREATE INDEX `refund_lines_conflict` ON `refund_lines` (`conflict_status`) WHERE "refund_lines"."conflict_status" is not null;--> statement-breakpoint
CREATE TABLE `refunds` (
	`id` text PRIMARY KEY NOT NULL,
	`sale_id` text NOT NULL,
	`location_id` text NOT NULL,
	`member_id` text NOT NULL,
	`device_id` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`method` text NOT NULL,
	`reason` text NOT NULL,
	`business_date` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `refunds_sale` ON `refunds` (`sale_id`);--> statement-breakpoint
CREATE INDEX `refunds_business_date` ON `refunds` (`business_date`,`created_at`);--> statement-breakpoint
CREATE TABLE `cash_movements` (
	`id` text PRIMARY KEY NOT NULL,
	`location_id` text NOT NULL,
	`kind` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`reason` text NOT NULL,
	`member_id` text NOT NULL,
	`business_date` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `cash_movements_location` ON `cash_movements` (`location_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `held_carts` (
	`id` text PRIMARY KEY NOT NULL,
	`location_id` text NOT NULL,
	`name` text,
	`lines` text NOT NULL,
	`cart_discount` text,
	`member_id` text NOT NULL,
	`device_id` text NOT NULL,
	`created_at` text NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE INDEX `held_carts_location` ON `held_carts` (`location_id`,`deleted_at`,`created_at`);--> statement-breakpoint
CREATE TABLE `register_closings` (
	`id` text PRIMARY KEY NOT NULL,
	`location_id` text NOT NULL,
	`member_id` text NOT NULL,
	`business_date` text NOT NULL,
	`opened_at` text NOT NULL,
	`created_at` text NOT NULL,
	`opening_cash_cents` integer NOT NULL,
	`cash_sales_cents` integer NOT NULL,
	`card_sales_cents` integer NOT NULL,
	`other_sales_cents` integer NOT NULL,
	`cash_refunds_cents` integer NOT NULL,
	`card_refunds_cents` integer NOT NULL,
	`other_refunds_cents` integer NOT NULL,
	`cash_payouts_cents` integer NOT NULL,
	`cash_in_cents` integer NOT NULL,
	`cash_out_cents` integer NOT NULL,
	`expected_cash_cents` integer NOT NULL,
	`counted_cash_cents` integer NOT NULL,
	`sale_ids` text DEFAULT '[]' NOT NULL,
	`refund_ids` text DEFAULT '[]' NOT NULL,
	`cash_movement_ids` text DEFAULT '[]' NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `register_closings_location` ON `register_closings` (`location_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `sale_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`sale_id` text NOT NULL,
	`line_index` integer NOT NULL,
	`business_date` text NOT NULL,
	`location_id` text NOT NULL,
	`item_id` text,
	`sku_snapshot` text,
	`title_snapshot` text NOT NULL,
	`brand_snapshot` text,
	`category_id` text,
	`price_cents` integer NOT NULL,
	`discount_cents` integer NOT NULL,
	`cost_cents` integer,
	`consignor_id` text,
	`commission_pct` real,
	`consignor_share_cents` integer NOT NULL,
	`vat_scheme` text NOT NULL,
	`vat_rate_pct` real NOT NULL,
	`vat_cents` integer NOT NULL,
	`refunded` integer DEFAULT false NOT NULL,
	`conflict_status` text
);
--> statement-breakpoint
CREATE INDEX `sale_lines_sale` ON `sale_lines` (`sale_id`);--> statement-breakpoint
CREATE INDEX `sale_lines_item` ON `sale_lines` (`item_id`);--> statement-breakpoint
CREATE INDEX `sale_lines_conflict` ON `sale_lines` (`conflict_status`) WHERE "sale_lines"."conflict_status" is not null;--> statement-breakpoint
CREATE TABLE `sales` (
	`id` text PRIMARY KEY NOT NULL,
	`location_id` text NOT NULL,
	`member_id` text NOT NULL,
	`device_id` text NOT NULL,
	`number` text NOT NULL,
	`total_cents` integer NOT NULL,
	`discount_cents` integer NOT NULL,
	`method` text NOT NULL,
	`cash_cents` integer NOT NULL,
	`card_cents` integer NOT NULL,
	`other_cents` integer NOT NULL,
	`cash_received_cents` integer,
	`card_payment_ref` text,
	`status` text NOT NULL,
	`business_date` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sales_business_date` ON `sales` (`business_date`,`created_at`,`location_id`,`total_cents`);--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`member_id` text NOT NULL,
	`register_code` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`role` text NOT NULL,
	`display_name` text NOT NULL,
	`active` integer DEFAULT false NOT NULL,
	`removed_at` text,
	`is_read_only` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shops` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`fraction_digits` integer NOT NULL,
	`time_zone` text NOT NULL,
	`default_commission_pct` real NOT NULL,
	`sku_prefix` text NOT NULL,
	`address` text NOT NULL,
	`tax_number` text NOT NULL,
	`contract_terms` text,
	`iban` text,
	`bic` text,
	`vat_scheme` text NOT NULL,
	`vat_rate_pct` real NOT NULL,
	`plan` text NOT NULL,
	`trial_ends_at` text NOT NULL,
	`plan_changed_at` text,
	`primary_location_id` text,
	`deletion_scheduled_at` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `change_counts` (
	`status` text PRIMARY KEY NOT NULL,
	`change_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `change_rows` (
	`table_key` text NOT NULL,
	`row_id` text NOT NULL,
	`change_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `change_rows_row` ON `change_rows` (`table_key`,`row_id`);--> statement-breakpoint
CREATE INDEX `change_rows_change` ON `change_rows` (`change_id`);--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`op` text NOT NULL,
	`created_at` text NOT NULL,
	`status` text DEFAULT 'pending' NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`is_bulk` integer DEFAULT false NOT NULL,
	`is_refresh` integer DEFAULT false NOT NULL,
	`code` text,
	`detail` text,
	`acknowledged_at` text,
	`byte_count` integer NOT NULL,
	`related_rows` text NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pending_changes_id_unique` ON `pending_changes` (`id`);--> statement-breakpoint
CREATE INDEX `pending_changes_queue` ON `pending_changes` (`status`,`is_bulk`);--> statement-breakpoint
CREATE INDEX `pending_changes_acknowledged` ON `pending_changes` (`status`,`acknowledged_at`);--> statement-breakpoint
CREATE TABLE `stale_rows` (
	`table_key` text NOT NULL,
	`row_id` text NOT NULL,
	PRIMARY KEY(`table_key`, `row_id`)
);
