CREATE TABLE `ai_consents` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`granted` integer NOT NULL,
	`provider_name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`appearance` text NOT NULL,
	`language` text NOT NULL,
	`haptics_on` integer NOT NULL,
	`default_persona_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`thread_id` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`state` text NOT NULL,
	`block_reason` text,
	`sources` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `chat_messages_by_thread` ON `chat_messages` (`thread_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `chat_messages_by_state` ON `chat_messages` (`state`);--> statement-breakpoint
CREATE TABLE `chat_threads` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`title` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`title` text NOT NULL,
	`specific` text NOT NULL,
	`measurable` text NOT NULL,
	`achievable` text NOT NULL,
	`relevant` text NOT NULL,
	`time_bound` text NOT NULL,
	`progress` integer NOT NULL,
	`status` text NOT NULL,
	`origin` text NOT NULL,
	`created_at` integer NOT NULL,
	`completed_at` integer
);
--> statement-breakpoint
CREATE INDEX `goals_by_status` ON `goals` (`status`,`time_bound`);--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`area` text NOT NULL,
	`mood` text NOT NULL,
	`source` text NOT NULL,
	`voice_session_id` text,
	`hidden_from_coach` integer NOT NULL,
	`entry_date` text NOT NULL,
	`created_at` integer NOT NULL,
	`photo_ids` text NOT NULL,
	`title` text,
	`body` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `entries` (`entry_date`,`id`);--> statement-breakpoint
CREATE INDEX `entries_by_area` ON `entries` (`area`,`entry_date`,`id`);--> statement-breakpoint
CREATE INDEX `entries_by_mood` ON `entries` (`mood`,`entry_date`,`id`);--> statement-breakpoint
CREATE INDEX `entries_by_area_and_mood` ON `entries` (`area`,`mood`,`entry_date`,`id`);--> statement-breakpoint
CREATE TABLE `entry_revisions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`entry_id` text NOT NULL,
	`written_at` integer NOT NULL,
	`photo_ids` text NOT NULL,
	`title` text,
	`body` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entry_revisions_by_entry` ON `entry_revisions` (`entry_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`entry_id` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_by_entry` ON `photos` (`entry_id`);--> statement-breakpoint
CREATE TABLE `onboarding_answers` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`passions` text NOT NULL,
	`talents` text NOT NULL,
	`values` text NOT NULL,
	`vision` text NOT NULL,
	`tags` text NOT NULL,
	`completed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `purposes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`version` integer NOT NULL,
	`statement` text NOT NULL,
	`analysis` text NOT NULL,
	`source_entry_ids` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_checkpoints` (
	`id` text PRIMARY KEY NOT NULL,
	`tag` text,
	`data_deleted_at` integer,
	`last_synced_at` integer,
	`needs_reconciliation` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_metadata` (
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`pending` integer NOT NULL,
	`base_version` text,
	`stored_at` integer NOT NULL,
	`push_error` text,
	`upload_state` text,
	PRIMARY KEY(`record_type`, `record_id`)
);
--> statement-breakpoint
CREATE INDEX `sync_metadata_pending` ON `sync_metadata` (`record_type`) WHERE pending = 1;--> statement-breakpoint
CREATE INDEX `sync_metadata_deleted` ON `sync_metadata` (`record_type`) WHERE deleted = 1;--> statement-breakpoint
CREATE TABLE `voice_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`persona_id` text NOT NULL,
	`entry_id` text,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`state` text NOT NULL,
	`summary` text,
	`transcript` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `voice_sessions_by_entry` ON `voice_sessions` (`entry_id`);