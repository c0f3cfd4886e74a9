import { createInMemorySyncServer } from "../servers/createInMemorySyncServer";
import { createPostgresSyncServer } from "../servers/createPostgresSyncServer";
import type { SyncBackend } from "../servers/SyncBackend";

export const SERVER_NAMES = ["memory", "postgres"];

export type SimulationEnvironment = Awaited<ReturnType<typeof createSimulationEnvironment>>;

/** `writeTrace` receives one line for each event and each committed record. */
export async function createSimulationEnvironment(
  serverName: string,
  writeTrace?: (line: string) => void,
) {
  /** The true time, which the server reads. */
  const clock = { timeMs: 0 };
  const createBackend =
    serverName === "postgres" ? createPostgresSyncServer : createInMemorySyncServer;
  const backend: SyncBackend = await createBackend({ getTimeMs: () => clock.timeMs });
  /** How often each fault and protocol path occurred, over all seeds. */
  const eventCounts: Record<string, number> = {};

  function countEvent(name: string) {
    writeTrace?.(name);
    eventCounts[name] = (eventCounts[name] ?? 0) + 1;
  }

  return { backend, clock, eventCounts, countEvent, writeTrace };
}
