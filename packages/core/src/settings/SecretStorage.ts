import type { KeyValueStorage } from "@joinery/platform/keyValueStorage";
import { Mutex } from "../common/Mutex";

const INDEX_KEY = "secret-keys";

/** Secure storage that can be cleared. The device's store cannot list keys, so this keeps an index. */
export class SecretStorage implements KeyValueStorage {
  private readonly mutex = new Mutex();

  constructor(private readonly secureStorage: KeyValueStorage) {}

  getItem(key: string): Promise<string | null> {
    return this.secureStorage.getItem(key);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const keys = await this.readKeys();
      if (!keys.includes(key))
        await this.secureStorage.setItem(INDEX_KEY, [...keys, key].join(" "));
      await this.secureStorage.setItem(key, value);
    });
  }

  removeItem(key: string): Promise<void> {
    return this.mutex.runExclusive(() => this.secureStorage.removeItem(key));
  }

  removeAllItems(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const key of [...(await this.readKeys()), INDEX_KEY])
        await this.secureStorage.removeItem(key);
    });
  }

  private async readKeys(): Promise<string[]> {
    return (await this.secureStorage.getItem(INDEX_KEY))?.split(" ") ?? [];
  }
}
