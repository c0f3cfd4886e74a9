import type { ServiceGraph } from "@joinery/core/createServices";

/** What browser tests and benchmarks exchange with the dev build through `globalThis.joinery`. */
export interface TestHooks {
  /** Set before the app loads. Replaces the address of the dev API. */
  apiUrl?: string;
  /** Set by the app once it has started. */
  services?: ServiceGraph;
  /** While true, every SQLite commit fails as it would on a full disk. */
  isStorageFull?: boolean;
}

const globalScope = globalThis as { joinery?: TestHooks };
globalScope.joinery ??= {};

export const testHooks: TestHooks = globalScope.joinery;
