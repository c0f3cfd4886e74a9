import type { KeyValueStorage } from "@joinery/platform/keyValueStorage";
import { PROVIDER_IDS, type ProviderId } from "@joinery/shared/providers/catalog";
import { providerKeySchema } from "@joinery/shared/providers/payloads";
import { createStore } from "zustand/vanilla";
import { Mutex } from "../common/Mutex";
import { UserError } from "../common/UserError";

/** A provider without a key has no value. */
type MaskedKeys = Partial<Record<ProviderId, string>>;

const MIN_LENGTH_TO_SHOW_SUFFIX = 16;

function maskKey(key: string): string {
  return `••••${key.length >= MIN_LENGTH_TO_SHOW_SUFFIX ? key.slice(-4) : "••••"}`;
}

function getStorageKey(provider: ProviderId): string {
  return `provider-key.${provider}`;
}

/** The user's provider keys. Full keys exist only in secure storage; `store` holds masked ones. */
export class ProviderKeys {
  readonly store = createStore<MaskedKeys>(() => ({}));
  /** Counts each provider's saves since launch, because two keys can have the same mask. */
  readonly revisionStore = createStore<Partial<Record<ProviderId, number>>>(() => ({}));
  private readonly mutex = new Mutex();

  constructor(private readonly secretStorage: KeyValueStorage) {}

  async loadMaskedKeys(): Promise<void> {
    await Promise.all(PROVIDER_IDS.map((provider) => this.readKey(provider)));
  }

  readKey(provider: ProviderId): Promise<string | null> {
    return this.mutex.runExclusive(async () => {
      const key = await this.secretStorage.getItem(getStorageKey(provider));
      this.updateMaskedKey(provider, key);
      return key;
    });
  }

  /** Trims `input`, and throws a `UserError` when it cannot be sent in an HTTP header. */
  async saveKey(provider: ProviderId, input: string): Promise<void> {
    const { data: key, error } = providerKeySchema.safeParse(input);
    if (error) throw new UserError(error.issues[0]?.message ?? error.message);
    await this.mutex.runExclusive(async () => {
      await this.secretStorage.setItem(getStorageKey(provider), key);
      this.updateMaskedKey(provider, key);
      this.revisionStore.setState((revisions) => ({ [provider]: (revisions[provider] ?? 0) + 1 }));
    });
  }

  removeKey(provider: ProviderId): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.secretStorage.removeItem(getStorageKey(provider));
      this.updateMaskedKey(provider, null);
    });
  }

  private updateMaskedKey(provider: ProviderId, key: string | null): void {
    const maskedKey = key ? maskKey(key) : undefined;
    if (this.store.getState()[provider] !== maskedKey)
      this.store.setState({ [provider]: maskedKey });
  }
}
