import { inspect } from "node:util";
import { createSyncServices } from "@joinery/core/createSyncServices";
import { isAiProvider, PROVIDER_IDS } from "@joinery/shared/providers/catalog";
import { PROVIDER_KEY_HEADER } from "@joinery/shared/providers/payloads";
import { expect, it, vi } from "vitest";
import { postJson } from "../servers/apiRequests";
import { createOpenProject } from "../support/createTestDevice";
import { KEY_PREFIX } from "./launchProviderApp";
import { buildMockErrors } from "./mockErrors";
import { setUpProviderFixture } from "./setUpProviderFixture";

const { server, app, mocks, callProvider } = await setUpProviderFixture();

const EMAIL = "keys@example.com";
const SYNCED_TEXT = "synced item";
const PRIVATE_TEXT = "private prompt";
const CONSOLE_CONTROL = "captured by the spy";

async function dumpPostgres() {
  const { rows } = await server.database.pool.query(
    `SELECT query_to_xml(format('TABLE %I.%I', schemaname, tablename), true, false, '')
     FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  return rows;
}

async function dumpSqlite() {
  const { executeStatement } = app.sqlDatabase;
  const tables = await executeStatement("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Promise.all(tables.map(([name]) => executeStatement(`SELECT * FROM "${name}"`)));
}

/** Calls `provider` under every mock behavior, and returns the app's errors and the HTTP errors. */
async function collectErrors(provider) {
  const apiKey = KEY_PREFIX + provider;
  const behaviors = [
    ...Object.keys(buildMockErrors(apiKey)[provider]).map((error) => ({ error })),
    { createResponse: () => new Response(`${apiKey}\n${PRIVATE_TEXT}`) },
    { createResponse: () => Response.json({ candidates: apiKey, data: PRIVATE_TEXT }) },
  ];
  const errors = [];
  for (const behavior of behaviors) {
    mocks.setBehavior(provider, behavior);
    const response = await postJson(
      `${server.url}/providers/${isAiProvider(provider) ? "generate" : "translate"}`,
      { provider, model: "model", prompt: PRIVATE_TEXT, text: PRIVATE_TEXT, targetLanguage: "ja" },
      { [PROVIDER_KEY_HEADER]: apiKey },
    );
    errors.push([...response.headers], await response.text());
    errors.push(await callProvider(provider, PRIVATE_TEXT).catch((error) => error));
  }
  return errors;
}

it("keeps keys and prompts out of logs, databases, errors and sync payloads", async () => {
  const consoleSpies = ["log", "info", "warn", "error"].map((method) => {
    const spy = vi.spyOn(console, method).mockReturnValue();
    globalThis.console[method](CONSOLE_CONTROL);
    return spy;
  });
  const syncTraffic = [];
  app.httpClient.interceptors.response.use((response) => {
    syncTraffic.push(response.config.headers, response.config.data, response.data);
    return response;
  });
  const { account, sync } = await createSyncServices(app);
  await account.requestSignInCode(EMAIL);
  await account.signIn(EMAIL, server.smtpServer.readCode(EMAIL));

  await app.synthesizeSpeech({ kind: "monologue", voice: "Kore", text: PRIVATE_TEXT });
  await app.analyzeImage("xai", { bytes: new Uint8Array(3), mediaType: "image/png" });
  const errors = [];
  for (const provider of PROVIDER_IDS) {
    await callProvider(provider, PRIVATE_TEXT);
    errors.push(await collectErrors(provider));
  }
  // Only an unexpected failure is logged by the app.
  vi.spyOn(app.secureStorage, "getItem").mockRejectedValueOnce(new Error("Keychain is locked"));
  errors.push(await callProvider("openai", PRIVATE_TEXT).catch((error) => error));
  // This item reaches the server only if the providers' 401 responses left the session intact.
  await createOpenProject(app, [SYNCED_TEXT]);
  app.settingsStore.setState({ colorScheme: "dark" });
  await sync.syncNow();

  const locations = [
    { contents: server.logLines, expected: "Provider sent no usable response" },
    { contents: errors, expected: "provider_invalid_key" },
    { contents: syncTraffic, expected: SYNCED_TEXT },
    { contents: await dumpPostgres(), expected: SYNCED_TEXT },
    { contents: await dumpSqlite(), expected: SYNCED_TEXT },
    { contents: app.settingsStorage.values, expected: "dark" },
    { contents: app.providerKeys.store.getState(), expected: "••••" },
    { contents: app.logEntries, expected: "Call to OpenAI failed" },
    ...consoleSpies.map((spy) => ({ contents: spy.mock.calls, expected: CONSOLE_CONTROL })),
  ];
  for (const { contents, expected } of locations) {
    const dump = inspect(contents, { depth: null, maxArrayLength: null, maxStringLength: null });
    expect(dump).toContain(expected);
    expect(dump).not.toContain(KEY_PREFIX);
    expect(dump).not.toContain(PRIVATE_TEXT);
  }
  expect(new Set(mocks.requests.map(({ apiKey }) => apiKey))).toEqual(
    new Set(PROVIDER_IDS.map((provider) => KEY_PREFIX + provider)),
  );
});
