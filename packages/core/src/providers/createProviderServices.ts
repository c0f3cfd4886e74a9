import { createLogger } from "../common/createLogger";
import type { BaseContext } from "../createBaseServices";
import { ProviderCallRunner } from "./ProviderCallRunner";
import { ProviderKeys } from "./ProviderKeys";

export interface ProviderServices {
  providerKeys: ProviderKeys;
  providerCalls: ProviderCallRunner;
}

export function createProviderServices(context: BaseContext): ProviderServices {
  const logger = createLogger(context.logSink, "providers");
  const providerKeys = new ProviderKeys(context.secretStorage);
  // The first screen shows no key, so launch does not wait for the keychain.
  providerKeys
    .loadMaskedKeys()
    .catch((error) => logger.warn("Reading provider keys failed", error));
  return {
    providerKeys,
    providerCalls: new ProviderCallRunner({ ...context, providerKeys, logger }),
  };
}
