import { createUniqueEmail } from "../../servers/apiRequests";
import { startTestServer, type TestServer } from "../../servers/startTestServer";
import type { AppDriver } from "./AppDriver";
import { test as baseTest } from "./fixtures";

interface ApiFixtures {
  /** Signs a launched app in through its services and syncs. The default address is the test's own. */
  signIn(app: AppDriver, email?: string): Promise<void>;
  /** An address that no other test uses. */
  email: string;
}

/** Devices call the real server, on PostgreSQL and a local SMTP server. */
export const test = baseTest.extend<ApiFixtures, { apiServer: TestServer }>({
  apiServer: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  apiUrl: async ({ apiServer }, use) => {
    await apiServer.resetRateLimits();
    await use(apiServer.url);
  },
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from this pattern.
  email: ({}, use) => use(createUniqueEmail()),
  signIn: ({ apiServer, email: defaultEmail }, use) =>
    use(async ({ page }, email = defaultEmail) => {
      await page.evaluate((address) => joinery.services.account.requestSignInCode(address), email);
      await page.evaluate(
        async (credentials) => {
          await joinery.services.account.signIn(credentials.email, credentials.code);
          await joinery.services.sync.syncNow();
        },
        { email, code: apiServer.smtpServer.readCode(email) },
      );
    }),
});

/** Syncs records and media, and fails the test when either fails. */
export async function syncDevice({ page }: AppDriver) {
  if (!(await page.evaluate(() => joinery.services.sync.runBackgroundSync())))
    throw new Error("sync.runBackgroundSync resolved to false");
}
