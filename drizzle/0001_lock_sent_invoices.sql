-- A sent invoice must be kept unchanged for seven years. A credit note is the only correction.
CREATE TRIGGER `invoices_lock_content`
BEFORE UPDATE OF
	`id`, `client_id`, `invoice_date`, `due_date`, `reference`, `note`, `zero_rate_reason`, `year`,
	`source_concept_id`, `sent_at`, `credit_of_id`, `credit_of_date`, `reverse_charge_rate`,
	`line_grouping`, `logo_hash`, `total_excl_cents`, `total_vat_cents`, `total_cents`,
	`supply_start`, `supply_end`, `vat_groups`, `client_snapshot`, `profile_snapshot`, `lines`
ON `invoices`
BEGIN
	SELECT RAISE(ABORT, 'The content of a sent invoice cannot change.');
END;
--> statement-breakpoint
CREATE TRIGGER `invoices_lock_number`
BEFORE UPDATE OF `sequence`, `number`, `previous_number`, `credit_of_number`, `html` ON `invoices`
WHEN NEW.`renumbered_at` IS OLD.`renumbered_at`
	AND (NEW.`sequence`, NEW.`number`, NEW.`previous_number`, NEW.`credit_of_number`, NEW.`html`)
	IS NOT (OLD.`sequence`, OLD.`number`, OLD.`previous_number`, OLD.`credit_of_number`, OLD.`html`)
BEGIN
	SELECT RAISE(ABORT, 'The number and html of a sent invoice change only with renumbered_at.');
END;
--> statement-breakpoint
CREATE TRIGGER `invoices_lock_deletion`
BEFORE DELETE ON `invoices`
WHEN NOT EXISTS (SELECT 1 FROM `settings` WHERE `key` = 'isDeletingAllData' AND `value` = 'true')
BEGIN
	SELECT RAISE(ABORT, 'A sent invoice cannot be deleted.');
END;
