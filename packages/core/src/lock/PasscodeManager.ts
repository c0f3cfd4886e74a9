import type { Cryptography } from "@joinery/platform/cryptography";
import type { KeyValueStorage } from "@joinery/platform/keyValueStorage";
import type { MonotonicClock } from "@joinery/platform/monotonicClock";
import { createStore } from "zustand/vanilla";
import { formatCount } from "../common/formatCount";
import { Mutex } from "../common/Mutex";
import { UserError } from "../common/UserError";
import {
  CLEARED_ATTEMPTS,
  type PasscodeRecord,
  readPasscodeRecord,
  writePasscodeRecord,
} from "../settings/passcodeRecord";

export const PASSCODE_LENGTH = 4;
const PASSCODE_PATTERN = new RegExp(`^\\d{${PASSCODE_LENGTH}}$`);
const MAX_ATTEMPT_COUNT = 5;
const LOCKOUT_DURATION_MS = 60_000;
const SALT_BYTE_COUNT = 16;

export class LockoutError extends UserError {
  constructor() {
    super("Too many wrong entries. Try again in a minute.");
  }
}

export interface PasscodeStatus {
  /** Undefined until secure storage has been read. */
  hasPasscode?: boolean;
  isBiometricEnabled: boolean;
  lockoutUptimeMs: number | null;
}

interface PasscodeManagerDependencies {
  secretStorage: KeyValueStorage;
  cryptography: Cryptography;
  monotonicClock: MonotonicClock;
}

/** Stores the passcode's salted hash and limits attempts. `LockService` decides who may call it. */
export class PasscodeManager {
  readonly store = createStore<PasscodeStatus>(() => ({
    isBiometricEnabled: false,
    lockoutUptimeMs: null,
  }));
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: PasscodeManagerDependencies) {}

  loadStatus(): Promise<PasscodeStatus> {
    return this.runWithRecord(async () => this.store.getState());
  }

  getRemainingLockoutMs(): number {
    const { lockoutUptimeMs } = this.store.getState();
    if (lockoutUptimeMs === null) return 0;
    const elapsedMs = this.dependencies.monotonicClock.getUptimeMs() - lockoutUptimeMs;
    return Math.max(0, LOCKOUT_DURATION_MS - elapsedMs);
  }

  /** Rejects unless `passcode` is correct and no lockout is running. */
  verifyPasscode(passcode: string): Promise<void> {
    return this.runWithRecord(async (record) => {
      if (!record) throw new UserError("Set a passcode first.");
      if (this.getRemainingLockoutMs() > 0) throw new LockoutError();
      const failedRecord = this.addFailedAttempt(record);
      // Stored before the comparison, so that killing the app cannot skip the count.
      await writePasscodeRecord(this.dependencies.secretStorage, failedRecord);
      if ((await this.computeHash(record.salt, passcode)) === record.hash)
        return this.saveRecord({ ...record, ...CLEARED_ATTEMPTS });
      this.publishRecord(failedRecord);
      if (failedRecord.lockoutUptimeMs !== null) throw new LockoutError();
      const remainingCount = MAX_ATTEMPT_COUNT - failedRecord.failedAttemptCount;
      throw new UserError(`Wrong passcode. ${formatCount(remainingCount, "try", "tries")} left.`);
    });
  }

  savePasscode(passcode: string): Promise<void> {
    return this.runWithRecord(async (record) => {
      if (!PASSCODE_PATTERN.test(passcode)) throw new UserError("A passcode has four digits.");
      const saltBytes = this.dependencies.cryptography.generateRandomBytes(SALT_BYTE_COUNT);
      const salt = Array.from(saltBytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
      await this.saveRecord({
        salt,
        hash: await this.computeHash(salt, passcode),
        isBiometricEnabled: record?.isBiometricEnabled ?? false,
        ...CLEARED_ATTEMPTS,
      });
    });
  }

  deletePasscode(): Promise<void> {
    return this.runWithRecord(() => this.saveRecord(null));
  }

  setBiometricEnabled(isBiometricEnabled: boolean): Promise<void> {
    return this.updateRecord({ isBiometricEnabled });
  }

  clearFailedAttempts(): Promise<void> {
    return this.updateRecord(CLEARED_ATTEMPTS);
  }

  private addFailedAttempt(record: PasscodeRecord): PasscodeRecord {
    const failedAttemptCount = record.failedAttemptCount + 1;
    if (failedAttemptCount < MAX_ATTEMPT_COUNT)
      return { ...record, failedAttemptCount, lockoutUptimeMs: null };
    const lockoutUptimeMs = this.dependencies.monotonicClock.getUptimeMs();
    return { ...record, failedAttemptCount: 0, lockoutUptimeMs };
  }

  private computeHash(salt: string, passcode: string): Promise<string> {
    return this.dependencies.cryptography.computeSha256(`${salt}:${passcode}`);
  }

  /** Serializes access, so that concurrent attempts each count. */
  private runWithRecord<Result>(
    operation: (record: PasscodeRecord | null) => Promise<Result>,
  ): Promise<Result> {
    const { secretStorage, monotonicClock } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const record = await readPasscodeRecord(secretStorage);
      // After the clock restarted, its whole uptime is known to have passed since the lockout began.
      if (record && (record.lockoutUptimeMs ?? 0) > monotonicClock.getUptimeMs()) {
        record.lockoutUptimeMs = 0;
        await writePasscodeRecord(secretStorage, record);
      }
      this.publishRecord(record);
      return operation(record);
    });
  }

  private updateRecord(fields: Partial<PasscodeRecord>): Promise<void> {
    return this.runWithRecord((record) => this.saveRecord(record && { ...record, ...fields }));
  }

  private async saveRecord(record: PasscodeRecord | null): Promise<void> {
    await writePasscodeRecord(this.dependencies.secretStorage, record);
    this.publishRecord(record);
  }

  private publishRecord(record: PasscodeRecord | null): void {
    this.store.setState({
      hasPasscode: record !== null,
      isBiometricEnabled: record?.isBiometricEnabled ?? false,
      lockoutUptimeMs: record?.lockoutUptimeMs ?? null,
    });
  }
}
