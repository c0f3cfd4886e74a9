import type { StoreApi } from "zustand/vanilla";
import { createProviderControls, type ProviderControls } from "../providers/providerControls";
import { testHooks } from "../testHooks";

declare module "../testHooks" {
  interface TestHooks {
    /** Set before the app loads. */
    initialProviderMode?: ProviderControls["mode"];
    providerControls?: StoreApi<ProviderControls>;
  }
}

export const providerControls = createProviderControls();

if (testHooks.initialProviderMode)
  providerControls.setState({ mode: testHooks.initialProviderMode });
testHooks.providerControls = providerControls;
