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
];

it.each([
  { serverName: "memory", seedCount: 150 },
  { serverName: "postgres", seedCount: 30 },
])(
  "converges and loses no text in $seedCount seeds against the $serverName server",
  { timeout: 180_000 },
  async ({ serverName, seedCount }) => {
    const environment = await createSimulationEnvironment(serverName);
    onTestFinished(() => environment.backend.stop());
    for (let seed = 1; seed <= seedCount; seed += 1) await runSimulation(seed, environment);
    expect(Object.keys(environment.eventCounts)).toEqual(expect.arrayContaining(REQUIRED_EVENTS));
  },
);
