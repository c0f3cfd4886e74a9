import { PROVIDER_IDS } from "@joinery/shared/providers/catalog";
import { expect } from "@playwright/test";
import type { ProviderControls } from "../../../dev/mobile/src/providers/providerControls";
import type { TestServer } from "../../servers/startTestServer";
import type { AppDriver } from "./AppDriver";
import { test as apiTest } from "./apiFixtures";

type ProviderHooks = typeof joinery & {
  providerControls: { setState(controls: Partial<ProviderControls>): void };
};

/** Saves `test-key-for-<provider>` for every provider in the launched app. */
export function addProviderKeys(app: AppDriver) {
  return app.page.evaluate(async (providers) => {
    for (const provider of providers)
      await joinery.services.providerKeys.saveKey(provider, `test-key-for-${provider}`);
  }, PROVIDER_IDS);
}

/** Fills in and submits the open key form. */
export async function saveKeyByForm(app: AppDriver, key: string) {
  await app.page.getByRole("textbox", { name: "API key" }).fill(key);
  await app.tap("Save key");
  await app.tap("Agree and save");
}

/** Applies to the launched app until the next launch. */
export function setProviderControls(app: AppDriver, controls: Partial<ProviderControls>) {
  return app.page.evaluate(
    (state) => (joinery as ProviderHooks).providerControls.setState(state),
    controls,
  );
}

/** `app` is launched with every key, and on each launch reaches the mocks through our server. */
export const test = apiTest.extend<{ providerMocks: TestServer["providerMocks"] }>({
  providerMocks: [
    async ({ apiServer }, use) => {
      apiServer.providerMocks.resetState();
      await use(apiServer.providerMocks);
      expect(apiServer.providerMocks.contractViolations).toEqual([]);
    },
    { auto: true },
  ],
  app: async ({ app }, use) => {
    await app.page.addInitScript(() => {
      Object.assign(joinery, { initialProviderMode: "real" });
    });
    await app.launch();
    await addProviderKeys(app);
    await use(app);
  },
});
