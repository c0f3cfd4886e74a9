import { expect, it, onTestFinished } from "vitest";
import { createSimulationEnvironment } from "./createSimulationEnvironment";
import { runSimulation } from "./runSimulation";

const REQUIRED_EVENTS = [
  "lostRequest",
  "lostResponse",
  "duplicatedRequest",
  "timeout",
  "unauthorized",
  "serverError",
  "writeDuringSync",
  "relaunch",
  "future_timestamp",
  "equalTimestamps",
  "unknownCursor",
  "pushWithMorePages",
  "renumber",
  "restore deletion of project",
  "restore edit of item",
  "restore conflict of item",
];

it.each([
  { serverName: "memory", seedCount: 100, hasLegacyDevice: false },
  { serverName: "memory", seedCount: 40, hasLegacyDevice: true },
  { serverName: "postgres", seedCount: 30, hasLegacyDevice: false },
])(
  "holds the guarantees in $seedCount seeds on $serverName, hasLegacyDevice=$hasLegacyDevice",
  { timeout: 180_000 },
  async ({ serverName, seedCount, hasLegacyDevice }) => {
    const environment = await createSimulationEnvironment(serverName);
    onTestFinished(() => environment.backend.stop());
    for (let seed = 1; seed <= seedCount; seed += 1)
      await runSimulation(seed, environment, hasLegacyDevice);
    expect(Object.keys(environment.eventCounts)).toEqual(expect.arrayContaining(REQUIRED_EVENTS));
  },
);
