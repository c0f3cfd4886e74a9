import type { EntityType } from "@joinery/shared/records";
import { z } from "zod";
import { UserError } from "../common/UserError";

export const BACKUP_FORMAT = "joinery-backup";
/** Increase it when an older app would misread a backup or lose a part of it. */
export const BACKUP_VERSION = 1;
/** Bounds both the zip file and its uncompressed content. */
export const MAX_BACKUP_BYTES = 1024 ** 3;

export const BACKUP_EXTENSION = ".zip";
export const RECORDS_ENTRY_NAME = "records.jsonl";

/** In the order of their lines. */
export const BACKUP_ENTITY_TYPES = [
  "project",
  "item",
  "projectImage",
  "savedSelection",
  "dictEntry",
] as const satisfies EntityType[];

export type BackupEntityType = (typeof BACKUP_ENTITY_TYPES)[number];
export type RecordCounts = Record<BackupEntityType, number>;

/** The part of the first line that every version has. */
export const backupSignatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const backupHeaderSchema = backupSignatureSchema.extend({
  createdAt: z.iso.datetime(),
  counts: z.record(z.enum(BACKUP_ENTITY_TYPES), z.int().nonnegative()),
});

export type BackupHeader = z.output<typeof backupHeaderSchema>;

export function getImageEntryName(objectKey: string): string {
  return `images/${objectKey}`;
}

export class DamagedBackupError extends UserError {
  constructor() {
    super("This backup is damaged or incomplete. Nothing was changed. Try another copy of it.");
  }
}

export function assertRestorableSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES)
    throw new UserError("This file holds more than 1 GB, the limit for a backup.");
}
