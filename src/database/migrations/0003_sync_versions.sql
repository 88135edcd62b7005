CREATE TABLE `sync_checkpoints` (
	`id` text PRIMARY KEY NOT NULL,
	`tag` text,
	`data_deleted_at` integer,
	`last_synced_at` integer,
	`needs_reconciliation` integer NOT NULL
);
--> statement-breakpoint
DROP INDEX `sync_metadata_by_pending`;--> statement-breakpoint
ALTER TABLE `sync_metadata` ADD `base_version` text;--> statement-breakpoint
ALTER TABLE `sync_metadata` ADD `stored_at` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `sync_metadata` ADD `push_error` text;--> statement-breakpoint
ALTER TABLE `sync_metadata` ADD `upload_state` text;--> statement-breakpoint
CREATE INDEX `sync_metadata_pending` ON `sync_metadata` (`record_type`) WHERE pending = 1;--> statement-breakpoint
CREATE INDEX `sync_metadata_deleted` ON `sync_metadata` (`record_type`) WHERE deleted = 1;