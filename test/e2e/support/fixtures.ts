import { test as baseTest, expect, type Page } from "@playwright/test";
import { AppDriver } from "./AppDriver";
import { startWebServer } from "./startWebServer";

interface TestFixtures {
  /** The API that devices call. By default it is a path of the web server, which has no API. */
  apiUrl: string;
  /** Chromium logs each failed request. A test that causes one adds its pattern here. */
  expectedConsoleErrors: RegExp[];
  createDriver(page: Page): Promise<AppDriver>;
  /** A device with empty storage. */
  app: AppDriver;
  secondApp: AppDriver;
}

/** Every test fails on an unexpected console error or uncaught exception. */
export const test = baseTest.extend<TestFixtures, { webUrl: string }>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from this pattern.
  webUrl: [async ({}, use) => use(await startWebServer()), { scope: "worker" }],
  baseURL: ({ webUrl }, use) => use(webUrl),
  apiUrl: ({ webUrl }, use) => use(`${webUrl}/no-api`),
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from this pattern.
  expectedConsoleErrors: ({}, use) => use([]),
  createDriver: async ({ apiUrl, expectedConsoleErrors }, use) => {
    const errors: string[] = [];
    await use(async (page) => {
      page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
      page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
      const driver = new AppDriver(page);
      await driver.setApiUrl(apiUrl);
      return driver;
    });
    expect(
      errors.filter((error) => !expectedConsoleErrors.some((pattern) => pattern.test(error))),
    ).toEqual([]);
  },
  app: async ({ page, createDriver }, use) => use(await createDriver(page)),
  secondApp: async ({ browser, createDriver }, use) => {
    const context = await browser.newContext();
    await use(await createDriver(await context.newPage()));
    await context.close();
  },
});
