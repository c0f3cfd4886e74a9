import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach, describe } from "vitest";
import { createInMemorySyncServer } from "../servers/createInMemorySyncServer";
import type { SyncBackendOptions } from "../servers/SyncBackend";
import { startTestServer } from "../servers/startTestServer";

async function startInMemoryServer(options: SyncBackendOptions) {
  const server = createInMemorySyncServer(options);
  const apiUrl = await server.startListening();
  return {
    signIn: async () => ({ apiUrl, headers: { Authorization: `Bearer ${randomUUID()}` } }),
    stop: server.stop,
  };
}

/** Defines the tests once per server. `account` is a new, empty account in each test. */
export function describeSyncServers(title: string, defineTests, options: SyncBackendOptions = {}) {
  describe.each([
    { name: "in-memory", startServer: startInMemoryServer },
    { name: "PostgreSQL", startServer: startTestServer },
  ])(`${title} on the $name server`, ({ startServer }) => {
    const account = {};
    let server: Awaited<ReturnType<typeof startServer>>;
    beforeAll(async () => {
      server = await startServer(options);
    });
    beforeEach(async () => {
      Object.assign(account, await server.signIn());
    });
    afterAll(() => server?.stop());
    defineTests({ account, createAccount: () => server.signIn() });
  });
}
