CREATE TABLE `copy_history` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`project_id` text NOT NULL,
	`copied_at` text NOT NULL,
	`item_count` integer NOT NULL,
	`excerpt` text NOT NULL,
	`item_ids` text NOT NULL,
	`template` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `copy_history_by_project` ON `copy_history` (`project_id`);
--> statement-breakpoint
CREATE TABLE `saved_selections` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`field_timestamps` text,
	`project_id` text NOT NULL,
	`name` text NOT NULL,
	`created_at` text NOT NULL,
	`item_ids` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `saved_selections_by_project` ON `saved_selections` (`project_id`);
--> statement-breakpoint
CREATE TABLE `unreadable_records` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `audio_cache` ADD `field_timestamps` text;
--> statement-breakpoint
ALTER TABLE `dict_entries` ADD `field_timestamps` text;
--> statement-breakpoint
ALTER TABLE `items` ADD `field_timestamps` text;
--> statement-breakpoint
ALTER TABLE `project_images` ADD `field_timestamps` text;
--> statement-breakpoint
ALTER TABLE `projects` ADD `field_timestamps` text;
--> statement-breakpoint
UPDATE items SET field_timestamps = json_object('textUpdatedAt', text_updated_at)
WHERE text_updated_at != updated_at;
--> statement-breakpoint
UPDATE projects SET field_timestamps = json_object('isHiddenUpdatedAt', is_hidden_updated_at)
WHERE is_hidden_updated_at != updated_at;
--> statement-breakpoint
ALTER TABLE `items` DROP COLUMN `text_updated_at`;
--> statement-breakpoint
ALTER TABLE `projects` DROP COLUMN `is_hidden_updated_at`;
