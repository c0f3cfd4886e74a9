import { updateRecoveryEntries } from "@joinery/core/records/updateRecoveryEntries";
import { mergeVersions } from "@joinery/core/sync/mergeVersions";
import { afterEach, expect, it, onTestFinished, vi } from "vitest";
import { createSimulationEnvironment } from "./createSimulationEnvironment";
import { runSimulation } from "./runSimulation";

vi.mock("@joinery/core/records/updateRecoveryEntries", { spy: true });
vi.mock("@joinery/core/sync/mergeVersions", { spy: true });

afterEach(() => void vi.resetAllMocks());

async function collectFailures() {
  const environment = await createSimulationEnvironment("memory");
  onTestFinished(() => environment.backend.stop());
  const messages: string[] = [];
  for (let seed = 1; seed <= 10; seed += 1)
    await runSimulation(seed, environment).catch(({ cause }) => messages.push(cause.message));
  return messages;
}

it("fails without the field repair", { timeout: 60_000 }, async () => {
  vi.mocked(mergeVersions).mockImplementation((local, remote) =>
    local.updatedAt > remote.updatedAt
      ? { outcome: "local", record: local }
      : { outcome: "remote", record: remote },
  );
  expect(await collectFailures()).toContainEqual(expect.stringContaining("Reverted field"));
});

it("fails without the recovery write", { timeout: 60_000 }, async () => {
  vi.mocked(updateRecoveryEntries).mockResolvedValue();
  expect(await collectFailures()).toContainEqual(expect.stringContaining("Lost content"));
});
