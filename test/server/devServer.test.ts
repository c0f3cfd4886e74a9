import { afterAll, expect, it, onTestFinished } from "vitest";
import { postJson } from "../servers/apiRequests";
import { createServerEnvironment } from "../servers/createServerEnvironment";
import { createTestDatabase } from "../servers/createTestDatabase";
import { spawnServer } from "../servers/serverProcesses";
import { startTcpProxy } from "./startTcpProxy";

const { variables, dispose } = await createServerEnvironment();
afterAll(() => dispose());

function startDevServer(databaseUrl) {
  return spawnServer("exec node --import tsx dev/server/src/main.ts", {
    ...variables,
    DATABASE_URL: databaseUrl,
    HOST: undefined,
  });
}

it("creates its database, listens on loopback, shows sign-in codes and allows only local origins", async () => {
  const database = await createTestDatabase();
  await database.drop();
  const server = await startDevServer(database.url);
  onTestFinished(() => server.stop().then(database.drop));
  const getLastCode = (origin) => fetch(`${server.url}/dev/last-code`, { headers: { origin } });
  const email = "user@example.com";

  const foreignResponse = await getLastCode("https://example.com");
  expect(foreignResponse.headers.get("Access-Control-Allow-Origin")).toBeNull();
  expect(await foreignResponse.json()).toBeNull();

  await postJson(`${server.url}/auth/code`, { email });
  const localResponse = await getLastCode("http://localhost:8081");
  const lastCode = await localResponse.json();
  expect(localResponse.headers.get("Access-Control-Allow-Origin")).toBe("http://localhost:8081");
  expect((await postJson(`${server.url}/auth/verify`, lastCode)).status).toBe(200);
  expect(server.outputLines).toContain(`Sign-in code for ${email}: ${lastCode.code}`);
});

it("prints one line and exits with status 0 when PostgreSQL is unreachable", async () => {
  using proxy = await startTcpProxy(variables.DATABASE_URL);
  proxy.setAvailability(false);

  await expect(startDevServer(proxy.url)).rejects.toThrow(/status 0: PostgreSQL .*DATABASE_URL.*$/);
});
