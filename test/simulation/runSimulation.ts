import assert from "node:assert/strict";
import { setImmediate } from "node:timers/promises";
import { UserError } from "@joinery/core/common/UserError";
import type { RecordChangeEvent } from "@joinery/core/records/RecordRepository";
import { deriveUuid } from "../sync/deriveUuid";
import { readAllRecords } from "../sync/launchSyncApp";
import {
  assertConvergence,
  assertNoFieldReverted,
  assertRestorable,
  indexRecords,
} from "./assertGuarantees";
import type { SimulationEnvironment } from "./createSimulationEnvironment";
import { LegacyDevice, parseLegacyRecords } from "./LegacyDevice";
import { RandomSource } from "./RandomSource";
import { SimulatedDevice } from "./SimulatedDevice";
import { SimulatedNetwork } from "./SimulatedNetwork";
import { SimulatedServer } from "./SimulatedServer";
import { UserHistory } from "./UserHistory";
import { drawActionWeights, performUserAction } from "./userActions";

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_SKEWS_MS = [0, 0, 30_000, -30_000, DAY_MS, -DAY_MS];
const MAX_DRAIN_HOP_COUNT = 5_000;

/** One account, three to five devices and a sequence of edits and faults, all chosen by `seed`. */
class Simulation {
  private readonly random: RandomSource;
  private readonly server: SimulatedServer;
  private readonly network: SimulatedNetwork;
  private readonly devices: SimulatedDevice[];
  private readonly legacyDevice?: LegacyDevice;
  private readonly history = new UserHistory();
  private readonly unexpectedErrors: unknown[] = [];
  private readonly actionWeights: ReturnType<typeof drawActionWeights>;
  /** `id/updatedAt` of every local write. */
  private readonly writtenVersions = new Set<string>();

  constructor(
    seed: number,
    private readonly environment: SimulationEnvironment,
    hasLegacyDevice: boolean,
  ) {
    const random = new RandomSource(seed);
    const email = `seed-${seed}@example.com`;
    environment.clock.timeMs = Date.UTC(2030, 0, 1);
    this.random = random;
    this.actionWeights = drawActionWeights(random);
    this.server = new SimulatedServer(environment, deriveUuid(email), random);
    this.network = new SimulatedNetwork(this.server.handleRequest, random, environment.countEvent);
    const getTimeMs = () => environment.clock.timeMs;
    this.devices = Array.from(
      { length: random.drawInteger(3, 5) },
      () => new SimulatedDevice({ email, random, transport: this.network.sendRequest, getTimeMs }),
    );
    if (hasLegacyDevice) {
      const options = {
        random,
        history: this.history,
        transport: this.network.sendRequest,
        getTimeMs,
      };
      this.legacyDevice = new LegacyDevice({ ...options, accountId: deriveUuid(email) });
    }
  }

  async runScenario() {
    const { random, history, devices, environment } = this;
    await this.createSharedProject();
    // Varying the mix per seed reaches states that one fixed mix would make rare.
    const faultProbability = random.drawElement([0.03, 0.1, 0.3]) ?? 0;
    const maxTimeStepMs = random.drawElement([0, 1, 400]) ?? 0;
    const weights = {
      userAction: random.drawInteger(10, 30),
      sync: random.drawInteger(5, 15),
      concurrentSync: random.drawInteger(0, 6),
      legacyAction: this.legacyDevice ? 8 : 0,
      legacySync: this.legacyDevice ? 5 : 0,
      network: 60,
      crash: random.drawInteger(0, 3),
      clockChange: random.drawInteger(0, 1),
      serverBackup: 6,
      serverRestore: random.drawInteger(0, 2),
    };
    this.server.restoreAfterPushProbability = random.drawElement([0, 0.1, 0.4]) ?? 0;
    for (let stepCount = random.drawInteger(40, 200); stepCount > 0; stepCount -= 1) {
      environment.clock.timeMs += random.drawInteger(0, maxTimeStepMs);
      await this.runStep(random.drawWeightedKey(weights), faultProbability);
      await this.settleDevices();
    }

    await this.drainNetwork();
    this.server.restoreAfterPushProbability = 0;
    const records = await this.convergeDevices(4);
    // A write of protocol version 1 counts as a change of every field.
    if (!this.legacyDevice)
      assertNoFieldReverted(history, records, this.network.correctedRecordIds);
    for (const device of devices) await assertRestorable(device);
    await this.convergeDevices(2);
  }

  closeDatabases() {
    for (const device of this.devices) device.closeDatabase();
  }

  private async convergeDevices(roundCount: number) {
    // A repair of a version at the server's limit for future timestamps needs the time to advance.
    this.environment.clock.timeMs += 1_000;
    await this.syncWithoutFaults(roundCount);
    const records = await this.server.readRecords();
    await assertConvergence(this.devices, records);
    if (this.legacyDevice) {
      const expected = parseLegacyRecords(records);
      assert.deepEqual(Object.fromEntries(this.legacyDevice.records), indexRecords(expected));
      assert.equal(this.legacyDevice.queuedIds.size, 0);
      for (const text of this.legacyDevice.unlistedTexts)
        assert(
          expected.some((record) => record.text === text),
          `Lost content: "${text}"`,
        );
    }
    return records;
  }

  private async createSharedProject() {
    const { random, history, devices } = this;
    for (const device of devices) {
      device.clockSkewMs = random.drawElement(CLOCK_SKEWS_MS) ?? 0;
      await this.launchDevice(device);
    }
    const [device] = devices as [SimulatedDevice];
    this.startTask(device.syncNow());
    await this.drainNetwork();
    const projectId = await device.app.projects.createProject("Shared");
    for (let index = 0; index < 4; index += 1)
      await device.app.items.addItems(projectId, [history.generateText()]);
    await this.syncWithoutFaults(1);
    await this.server.createBackup();
  }

  private async runStep(stepName: string, faultProbability: number) {
    const { random, history, network } = this;
    const device = random.drawElement(this.devices) as SimulatedDevice;
    const { countEvent } = this.environment;
    countEvent(stepName);
    if (stepName === "userAction") {
      const records = await device.inspectApp(readAllRecords);
      // The action starts at a random point in the handling of a response.
      await network.advanceMessage(faultProbability);
      for (let tickCount = random.drawInteger(0, 40); tickCount > 0; tickCount -= 1) await null;
      this.startTask(
        performUserAction({ device, history, random, countEvent }, records, this.actionWeights),
      );
    } else if (stepName === "sync") {
      this.startTask(device.syncNow());
    } else if (stepName === "concurrentSync") {
      for (const syncingDevice of this.devices) this.startTask(syncingDevice.syncNow());
    } else if (stepName === "legacyAction") {
      this.legacyDevice?.performUserAction();
    } else if (stepName === "legacySync") {
      this.startTask(this.legacyDevice?.syncNow());
    } else if (stepName === "network") {
      await network.advanceMessage(faultProbability);
    } else if (stepName === "crash") {
      device.scheduleCrash(random.drawInteger(0, 30));
    } else if (stepName === "clockChange") {
      device.clockSkewMs = random.drawElement(CLOCK_SKEWS_MS) ?? 0;
    } else if (stepName === "serverBackup") {
      await this.server.createBackup();
    } else {
      await this.server.restoreBackup();
    }
  }

  private async syncWithoutFaults(roundCount: number) {
    for (const device of this.devices) device.scheduleCrash(Number.POSITIVE_INFINITY);
    await this.drainNetwork();
    for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
      for (const device of [...this.devices, this.legacyDevice]) {
        this.startTask(device?.syncNow());
        await this.drainNetwork();
      }
    }
  }

  private async drainNetwork() {
    await this.settleDevices();
    for (let hopCount = 0; this.network.hasMessages(); hopCount += 1) {
      assert(hopCount < MAX_DRAIN_HOP_COUNT, `Sync did not end within ${hopCount} network hops`);
      await this.network.advanceMessage(0);
      await this.settleDevices();
    }
  }

  /** Devices run on microtasks only, so one turn of the event loop finishes all of their work. */
  private async settleDevices() {
    await setImmediate();
    if (this.unexpectedErrors.length > 0) throw this.unexpectedErrors[0];
    for (const device of this.devices) {
      if (!device.hasCrashed()) continue;
      this.environment.countEvent("relaunch");
      await this.launchDevice(device);
    }
  }

  private async launchDevice(device: SimulatedDevice) {
    await device.launchApp();
    device.app.records.changes.subscribe((event) => this.observeCommit(device, event));
  }

  private observeCommit(device: SimulatedDevice, { records, origin }: RecordChangeEvent) {
    const { countEvent, writeTrace } = this.environment;
    this.history.recordCommit(device.history, { records, origin });
    for (const record of records) {
      writeTrace?.(`device ${this.devices.indexOf(device)} ${origin} ${JSON.stringify(record)}`);
      if (origin === "remote") continue;
      if (device.app.sync.store.getState().status === "syncing") countEvent("writeDuringSync");
      const version = `${record.id}/${record.updatedAt}`;
      if (this.writtenVersions.has(version)) countEvent("equalTimestamps");
      this.writtenVersions.add(version);
    }
  }

  /** Does not wait, since a crash leaves `task` pending. A refusal shown to the user is expected. */
  private startTask(task: Promise<unknown> | undefined) {
    task?.catch((error) => {
      if (!(error instanceof UserError) || error.cause) this.unexpectedErrors.push(error);
    });
  }
}

/** Rejects with an error that names `seed` when a guarantee does not hold. */
export async function runSimulation(
  seed: number,
  environment: SimulationEnvironment,
  hasLegacyDevice = false,
) {
  const simulation = new Simulation(seed, environment, hasLegacyDevice);
  try {
    await simulation.runScenario();
  } catch (cause) {
    throw new Error(`Simulation failed for seed ${seed}`, { cause });
  } finally {
    simulation.closeDatabases();
  }
}
