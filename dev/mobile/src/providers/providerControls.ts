import type { ProviderId } from "@joinery/shared/providers/catalog";
import { UPSTREAM_FAILURE_CODES } from "@joinery/shared/providers/ProviderFailure";
import { createStore, type StoreApi } from "zustand/vanilla";

/** `no_response` never answers, which leaves the call to the app's own timeout. */
export const FORCED_FAILURES = [...UPSTREAM_FAILURE_CODES, "no_response"] as const;

export interface ProviderControls {
  /** `real` calls the providers through the local API. */
  mode: "fake" | "real";
  forcedFailure: (typeof FORCED_FAILURES)[number] | null;
  failureTarget: ProviderId | "all";
  /** How long a fake or a forced failure takes, so that loading states are visible. */
  latencyMs: number;
  /** False simulates, in a browser, a device without the System and On-device engines. */
  hasDeviceEngines: boolean;
}

export function createProviderControls(): StoreApi<ProviderControls> {
  return createStore<ProviderControls>(() => ({
    mode: "fake",
    forcedFailure: null,
    failureTarget: "all",
    latencyMs: 150,
    hasDeviceEngines: true,
  }));
}
