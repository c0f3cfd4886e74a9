CREATE TABLE `audio_cache` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`text_hash` text NOT NULL,
	`voice` text NOT NULL,
	`format` text NOT NULL,
	`object_key` text NOT NULL,
	`duration_sec` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dict_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`term` text NOT NULL,
	`reading` text NOT NULL,
	`case_sensitive` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`project_id` text NOT NULL,
	`color` integer NOT NULL,
	`selected` integer NOT NULL,
	`position` real NOT NULL,
	`text_updated_at` text NOT NULL,
	`search_text` text,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `items_by_project` ON `items` (`project_id`,`updated_at`);--> statement-breakpoint
CREATE TABLE `media_transfers` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`object_key` text NOT NULL,
	`direction` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `media_transfers_object_key_unique` ON `media_transfers` (`object_key`);--> statement-breakpoint
CREATE TABLE `project_images` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`project_id` text NOT NULL,
	`object_key` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `project_images_by_project` ON `project_images` (`project_id`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`title` text NOT NULL,
	`is_hidden` integer NOT NULL,
	`is_hidden_updated_at` text NOT NULL,
	`delimiter` text NOT NULL,
	`style_ab` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `replaced_projects` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`delimiter` text NOT NULL,
	`is_hidden` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `replaced_texts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`item_id` text NOT NULL,
	`project_id` text NOT NULL,
	`replaced_at` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `replaced_texts_by_item` ON `replaced_texts` (`item_id`);--> statement-breakpoint
CREATE TABLE `sync_queue` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entity_type` text NOT NULL,
	`record_id` text NOT NULL,
	`rejection_reason` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sync_queue_by_record` ON `sync_queue` (`entity_type`,`record_id`);--> statement-breakpoint
CREATE INDEX `sync_queue_rejections` ON `sync_queue` (`rejection_reason`) WHERE rejection_reason IS NOT NULL;--> statement-breakpoint
CREATE TABLE `sync_state` (
	`account_id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`cursor` text
);
--> statement-breakpoint
CREATE TABLE `warehouse_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`object_key` text,
	`width` integer,
	`height` integer,
	`captured_at` text NOT NULL,
	`excerpt` text,
	`text` text
);
