CREATE TABLE `alert_states` (
	`package_id` text PRIMARY KEY NOT NULL,
	`fired_at` integer,
	`last_evaluated_at` integer,
	`last_checked_at` integer NOT NULL,
	`last_check` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `catalogue_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`supplier` text NOT NULL,
	`name` text NOT NULL,
	`tariff` text NOT NULL,
	`monthly_fee_eur` real NOT NULL,
	`contract_months` integer,
	`url` text,
	`valid_as_of` text NOT NULL,
	`is_unconfirmed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `catalogue_meta` (
	`version` text PRIMARY KEY NOT NULL,
	`fetched_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `imports` (
	`id` integer PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`file_name` text,
	`meter_eic` text,
	`range_from` integer NOT NULL,
	`range_to` integer NOT NULL,
	`row_count` integer NOT NULL,
	`imported_at` integer NOT NULL,
	`revision` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `packages` (
	`id` text PRIMARY KEY NOT NULL,
	`supplier` text NOT NULL,
	`name` text NOT NULL,
	`tariff` text NOT NULL,
	`monthly_fee_eur` real NOT NULL,
	`contract_months` integer,
	`url` text,
	`is_current` integer NOT NULL,
	`contract_end` text,
	`exit_fee_eur` real,
	`catalogue_id` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `readings` (
	`hour_start` integer NOT NULL,
	`import_id` integer NOT NULL,
	`kwh` real NOT NULL,
	`revision` integer NOT NULL,
	PRIMARY KEY(`hour_start`, `import_id`)
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`notification_id` text PRIMARY KEY NOT NULL,
	`package_id` text NOT NULL,
	`offset_days` integer NOT NULL,
	`fire_at` integer NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `spot_prices` (
	`period_start` integer PRIMARY KEY NOT NULL,
	`eur_per_mwh` real NOT NULL,
	`resolution_min` integer NOT NULL,
	`is_final` integer NOT NULL
);
