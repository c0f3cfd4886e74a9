import type { KeyValueStorage } from "@joinery/platform/keyValueStorage";
import type { z } from "zod";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

/**
 * Loads a store that writes every `setState` to `storage` under `key`. Each field of `schema`
 * needs `.catch(defaultValue)`, so that a missing or invalid field resets alone.
 */
export async function createPersistedStore<State>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => schema.parse({}), {
      name: key,
      storage: createJSONStorage(() => storage),
      merge: (storedState) => schema.parse(storedState ?? {}),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
