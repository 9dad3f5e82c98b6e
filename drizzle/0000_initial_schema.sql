CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`street` text NOT NULL,
	`postcode` text NOT NULL,
	`city` text NOT NULL,
	`country` text NOT NULL,
	`name` text NOT NULL,
	`contact` text NOT NULL,
	`email` text NOT NULL,
	`kvk` text NOT NULL,
	`vat_id` text NOT NULL,
	`payment_term_days` integer NOT NULL,
	`default_reference` text NOT NULL,
	`default_template_id` text,
	`line_grouping` text NOT NULL,
	`is_vat_exempt` integer NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `logos` (
	`hash` text PRIMARY KEY NOT NULL,
	`mime_type` text NOT NULL,
	`base64` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`street` text NOT NULL,
	`postcode` text NOT NULL,
	`city` text NOT NULL,
	`country` text NOT NULL,
	`trade_name` text NOT NULL,
	`email` text NOT NULL,
	`kvk` text NOT NULL,
	`vat_id` text NOT NULL,
	`iban` text NOT NULL,
	`vat_status` text NOT NULL,
	`default_rate_cents` integer,
	`logo_hash` text
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`client_id` text NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`price_cents` integer NOT NULL,
	`vat_rate` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `templates_by_client` ON `templates` (`client_id`);--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`refusal` text,
	PRIMARY KEY(`record_type`, `record_id`)
);
--> statement-breakpoint
CREATE INDEX `pending_changes_by_refusal` ON `pending_changes` (`refusal`) WHERE refusal is not null;--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`client_id` text,
	`template_id` text,
	`category` text,
	`date` text NOT NULL,
	`mode` text NOT NULL,
	`quantity_hundredths` integer NOT NULL,
	`start_time` text,
	`end_time` text,
	`break_minutes` integer NOT NULL,
	`unit` text NOT NULL,
	`price_cents` integer NOT NULL,
	`vat_rate` integer NOT NULL,
	`status` text DEFAULT 'open' NOT NULL,
	`description` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `entries` (`deleted`,`date`);--> statement-breakpoint
CREATE INDEX `entries_by_client` ON `entries` (`deleted`,`client_id`,`date`);--> statement-breakpoint
CREATE INDEX `entries_by_status` ON `entries` (`deleted`,`status`,`client_id`,`date`,`unit`,`quantity_hundredths`,`price_cents`);--> statement-breakpoint
CREATE TABLE `entry_links` (
	`entry_id` text NOT NULL,
	`document_id` text NOT NULL,
	`document_type` text NOT NULL,
	PRIMARY KEY(`entry_id`, `document_id`)
);
--> statement-breakpoint
CREATE INDEX `entry_links_by_document` ON `entry_links` (`document_id`);--> statement-breakpoint
CREATE TABLE `timers` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`started_at` text,
	`client_id` text
);
--> statement-breakpoint
CREATE TABLE `concepts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`client_id` text NOT NULL,
	`invoice_date` text NOT NULL,
	`due_date` text NOT NULL,
	`reference` text NOT NULL,
	`note` text NOT NULL,
	`zero_rate_reason` text,
	`sequence` integer,
	`reverse_charge_rate` integer NOT NULL,
	`entries` text NOT NULL,
	`manual_lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `concepts_by_date` ON `concepts` (`deleted`,`invoice_date`);--> statement-breakpoint
CREATE TABLE `counters` (
	`year` integer PRIMARY KEY NOT NULL,
	`last_sequence` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`client_id` text NOT NULL,
	`invoice_date` text NOT NULL,
	`due_date` text NOT NULL,
	`reference` text NOT NULL,
	`note` text NOT NULL,
	`zero_rate_reason` text,
	`year` integer NOT NULL,
	`sequence` integer NOT NULL,
	`number` text NOT NULL,
	`previous_number` text,
	`renumbered_at` text,
	`source_concept_id` text,
	`sent_at` text NOT NULL,
	`credit_of_id` text,
	`credit_of_number` text,
	`credit_of_date` text,
	`reverse_charge_rate` integer,
	`line_grouping` text NOT NULL,
	`logo_hash` text,
	`total_excl_cents` integer NOT NULL,
	`total_vat_cents` integer NOT NULL,
	`total_cents` integer NOT NULL,
	`paid_on` text,
	`paid_changed_at` text,
	`reminded_at` text,
	`are_entries_unlinked` integer NOT NULL,
	`supply_start` text NOT NULL,
	`supply_end` text NOT NULL,
	`vat_groups` text NOT NULL,
	`client_snapshot` text NOT NULL,
	`profile_snapshot` text NOT NULL,
	`lines` text NOT NULL,
	`html` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `invoices_by_number` ON `invoices` (`year`,`sequence`);--> statement-breakpoint
CREATE INDEX `invoices_by_date` ON `invoices` (`invoice_date`);--> statement-breakpoint
CREATE INDEX `invoices_by_client` ON `invoices` (`client_id`);--> statement-breakpoint
CREATE INDEX `invoices_by_credit` ON `invoices` (`credit_of_id`,`paid_on`,`due_date`,`total_cents`,`id`);--> statement-breakpoint
CREATE INDEX `invoices_by_source_concept` ON `invoices` (`source_concept_id`);