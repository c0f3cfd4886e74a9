import type { KeyValueStorage } from "@joinery/platform/keyValueStorage";
import { z } from "zod";
import { UserError } from "../common/UserError";

const PASSCODE_KEY = "passcode";

const passcodeRecordSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  isBiometricEnabled: z.boolean(),
  /** Wrong entries since the last correct one or the start of the last lockout. */
  failedAttemptCount: z.int(),
  /** The monotonic clock's value at the start of the lockout. */
  lockoutUptimeMs: z.number().nullable(),
});

export type PasscodeRecord = z.output<typeof passcodeRecordSchema>;

export const CLEARED_ATTEMPTS = { failedAttemptCount: 0, lockoutUptimeMs: null };

/** Matches no passcode, so that a corrupt record can only be reset by the device's owner. */
const CORRUPT_RECORD = { salt: "", hash: "", isBiometricEnabled: false, ...CLEARED_ATTEMPTS };

function throwStorageError(cause: unknown): never {
  throw new UserError("Couldn't use this device's secure storage. Try again.", { cause });
}

export async function readPasscodeRecord(storage: KeyValueStorage): Promise<PasscodeRecord | null> {
  const json = await storage.getItem(PASSCODE_KEY).catch(throwStorageError);
  try {
    return json === null ? null : passcodeRecordSchema.parse(JSON.parse(json));
  } catch {
    return CORRUPT_RECORD;
  }
}

export function writePasscodeRecord(
  storage: KeyValueStorage,
  record: PasscodeRecord | null,
): Promise<void> {
  const request = record
    ? storage.setItem(PASSCODE_KEY, JSON.stringify(record))
    : storage.removeItem(PASSCODE_KEY);
  return request.catch(throwStorageError);
}
