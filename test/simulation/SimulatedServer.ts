import type { SyncRecord } from "@joinery/shared/records";
import { createBackendTransport } from "../sync/createBackendTransport";
import type { Transport } from "../sync/createTransportAdapter";
import type { SimulationEnvironment } from "./createSimulationEnvironment";
import type { RandomSource } from "./RandomSource";

const RESTORE_DURATION_MS = 1_000;

/** One account on the environment's backend, with backups and restores. */
export class SimulatedServer {
  /** Such a restore is the hardest to detect: it loses only the push that was just answered. */
  restoreAfterPushProbability = 0;
  private readonly transport: Transport;
  private snapshot: unknown;

  constructor(
    private readonly environment: SimulationEnvironment,
    private readonly accountId: string,
    private readonly random: RandomSource,
  ) {
    this.transport = createBackendTransport(environment.backend);
  }

  readonly handleRequest: Transport = async (request) => {
    const isPush = request.body?.changes?.length > 0;
    if (!isPush || !this.random.drawBoolean(this.restoreAfterPushProbability))
      return this.transport(request);
    this.environment.countEvent("restoreAfterPush");
    await this.createBackup();
    const response = await this.transport(request);
    await this.restoreBackup();
    return response;
  };

  async createBackup() {
    this.snapshot = await this.environment.backend.takeSnapshot(this.accountId);
  }

  async restoreBackup() {
    await this.environment.backend.restoreSnapshot(this.accountId, this.snapshot);
    this.environment.clock.timeMs += RESTORE_DURATION_MS;
  }

  async readRecords() {
    const request = { since: null, changes: [] };
    const { changes } = await this.environment.backend.handleSync(this.accountId, request);
    return changes as SyncRecord[];
  }
}
