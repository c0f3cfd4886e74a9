import type { SqlValue } from "@joinery/platform/sqlDatabase";
import { createTestDevice } from "../support/createTestDevice";
import { NETWORK_FAILURE, type Transport } from "../sync/createTransportAdapter";
import { launchSyncApp, type SyncApp } from "../sync/launchSyncApp";
import type { RandomSource } from "./RandomSource";
import { DeviceHistory } from "./UserHistory";

interface SimulatedDeviceOptions {
  email: string;
  random: RandomSource;
  transport: Transport;
  getTimeMs(): number;
}

/** The real services on real SQLite, with a skewed clock and a process that can crash. */
export class SimulatedDevice {
  app!: SyncApp;
  readonly history = new DeviceHistory();
  clockSkewMs = 0;
  /** Undoes the last item deletion. It does not survive a relaunch. */
  undoDeletion?: () => Promise<void>;
  private readonly hardware = createTestDevice();
  private process = { remainingStatementCount: 0 };

  constructor(private readonly options: SimulatedDeviceOptions) {}

  hasCrashed() {
    return this.process.remainingStatementCount <= 0;
  }

  /** Stops the process after `statementCount` SQL statements, inside or between transactions. */
  scheduleCrash(statementCount: number) {
    if (!this.hasCrashed()) this.process.remainingStatementCount = statementCount;
  }

  /** Runs the simulation's own reads, which must not trigger a scheduled crash. */
  async inspectApp<Result>(read: (app: SyncApp) => Promise<Result>) {
    const { remainingStatementCount } = this.process;
    this.scheduleCrash(Number.POSITIVE_INFINITY);
    const result = await read(this.app);
    this.scheduleCrash(remainingStatementCount);
    return result;
  }

  async launchApp() {
    const { random, transport, getTimeMs } = this.options;
    const { sqlDatabase, cryptography } = this.hardware;
    // Reopening a database discards the crashed process's open transaction, if it had one.
    await sqlDatabase.executeStatement("ROLLBACK").catch(() => {});
    const process = { remainingStatementCount: Number.POSITIVE_INFINITY };
    this.process = process;
    this.undoDeletion = undefined;
    const executeStatement = (sql: string, parameters?: SqlValue[]) =>
      process.remainingStatementCount-- > 0
        ? sqlDatabase.executeStatement(sql, parameters)
        : new Promise<never>(() => {});
    this.app = await launchSyncApp(
      {
        ...this.hardware,
        openSqlDatabase: async () => ({ ...sqlDatabase, executeStatement }),
        clock: { getTimeMs: () => getTimeMs() + this.clockSkewMs },
        cryptography: { ...cryptography, generateRandomBytes: (count) => random.drawBytes(count) },
      },
      async (request) =>
        process.remainingStatementCount > 0 ? transport(request) : NETWORK_FAILURE,
    );
    this.app.lockStore.setState({ isUnlocked: true });
  }

  /** Does what a user does in Settings: signs in if asked to, then taps "Sync now". */
  async syncNow() {
    const { account, sync } = this.app;
    const { email, needsSignIn } = account.store.getState();
    if (!email || needsSignIn) await account.signIn(this.options.email, "000000");
    await sync.syncNow();
  }

  closeDatabase() {
    this.scheduleCrash(0);
    this.hardware.sqlDatabase.close();
  }
}
