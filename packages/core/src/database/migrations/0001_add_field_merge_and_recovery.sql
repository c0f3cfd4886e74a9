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
CREATE TABLE `recovery_entries` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`entity_type` text NOT NULL,
	`record_id` text NOT NULL,
	`project_id` text,
	`cause` text NOT NULL,
	`action_id` text,
	`origin` text NOT NULL,
	`created_at` text NOT NULL,
	`viewed_at` text,
	`fields` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `recovery_entries_by_record` ON `recovery_entries` (`record_id`);
--> statement-breakpoint
CREATE INDEX `recovery_entries_by_action` ON `recovery_entries` (`action_id`) WHERE action_id IS NOT NULL;
--> statement-breakpoint
CREATE INDEX `recovery_entries_conflicts` ON `recovery_entries` (`viewed_at`) WHERE cause = 'conflict';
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
--> statement-breakpoint
ALTER TABLE `sync_queue` ADD `replaced_timestamps` text;
--> statement-breakpoint
-- Any queued record may hold new content. An item's text counts as edited if its last write set it.
UPDATE sync_queue SET replaced_timestamps = coalesce(
  (SELECT updated_at FROM items WHERE id = record_id AND field_timestamps IS NULL), ''
);
--> statement-breakpoint
-- A tombstone lacks `is_hidden` if the deleting device was stale. Queue the repair.
INSERT OR REPLACE INTO sync_queue (entity_type, record_id)
SELECT 'project', id FROM projects
WHERE deleted AND NOT is_hidden AND id IN (SELECT id FROM replaced_projects WHERE is_hidden);
--> statement-breakpoint
UPDATE projects SET is_hidden = 1,
  updated_at = strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds'),
  field_timestamps = json_object('deletedUpdatedAt', updated_at)
WHERE deleted AND NOT is_hidden AND id IN (SELECT id FROM replaced_projects WHERE is_hidden);
--> statement-breakpoint
INSERT INTO recovery_entries
  (entity_type, record_id, project_id, cause, origin, created_at, viewed_at, fields, text)
SELECT 'item', item_id, project_id, 'conflict', 'remote', replaced_at, replaced_at, '{}', text
FROM replaced_texts ORDER BY replaced_at, id;
--> statement-breakpoint
-- A deleted project returns with the last text of each item.
UPDATE recovery_entries SET action_id = project_id
WHERE project_id IN (SELECT id FROM projects WHERE deleted)
  AND id IN (SELECT max(id) FROM recovery_entries GROUP BY record_id);
--> statement-breakpoint
INSERT INTO recovery_entries
  (entity_type, record_id, project_id, cause, action_id, origin, created_at, fields, text)
SELECT 'project', id, id, 'deletion', id, 'remote',
  coalesce((SELECT max(replaced_at) FROM replaced_texts WHERE project_id = projects.id), updated_at),
  json_object('delimiter', replaced_projects.delimiter), replaced_projects.title
FROM replaced_projects JOIN projects USING (id) WHERE deleted;
--> statement-breakpoint
-- A move made a copy with a new id, so only the text identifies an item moved to a hidden project.
WITH hidden_texts AS MATERIALIZED (
  SELECT text, project_id FROM items WHERE project_id IN (SELECT id FROM projects WHERE is_hidden)
  UNION
  SELECT text, project_id FROM replaced_texts
  WHERE project_id IN (SELECT id FROM projects WHERE is_hidden)
)
UPDATE recovery_entries SET project_id = moved.project_id
FROM (SELECT item_id, hidden_texts.project_id FROM replaced_texts JOIN hidden_texts USING (text)) AS moved
WHERE record_id = moved.item_id
  AND recovery_entries.project_id IN (SELECT id FROM projects WHERE NOT is_hidden);
--> statement-breakpoint
DROP TABLE `replaced_projects`;
--> statement-breakpoint
DROP TABLE `replaced_texts`;
