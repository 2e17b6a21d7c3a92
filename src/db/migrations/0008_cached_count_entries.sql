DROP INDEX `inventory_count_entries_outcome`;--> statement-breakpoint
ALTER TABLE `inventory_count_entries` ADD `is_consigned` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `inventory_count_entries` ADD `is_cached` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `inventory_count_entries_totals` ON `inventory_count_entries` (`count_id`,`outcome`,`is_cached`,`is_consigned`,`price_cents`);--> statement-breakpoint
CREATE INDEX `inventory_counts_open` ON `inventory_counts` (`id`) WHERE "inventory_counts"."completed_at" is null;--> statement-breakpoint
CREATE INDEX `payouts_period_end` ON `payouts` (`period_to`,`consignor_id`);