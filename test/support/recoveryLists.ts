import type { RecoveryList } from "@joinery/core/recovery/recoveryQueries";
import type { TestApp } from "./createTestDevice";

export const DELETIONS = { cause: "deletion" } as const;
export const CONFLICTS = { cause: "conflict" } as const;

export function getVersionList({ id }: { id: string }) {
  return { cause: "edit", itemId: id } as const;
}

/** Returns the rows' texts, newest first. */
export async function readEntryTexts({ recovery }: Pick<TestApp, "recovery">, list: RecoveryList) {
  return (await recovery.listEntries(list)).map(({ excerpt }) => excerpt);
}

export async function restoreNewestEntry(
  { recovery }: Pick<TestApp, "recovery">,
  list: RecoveryList,
) {
  const [entry] = await recovery.listEntries(list);
  if (!entry) throw new Error(`The list is empty: cause=${list.cause}`);
  return recovery.restoreEntry(entry.id);
}
