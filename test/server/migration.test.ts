import { cp, readFile } from "node:fs/promises";
import { join } from "node:path";
import { Client } from "pg";
import { afterAll, expect, it } from "vitest";
import { postJson, postSync, pullAllRecords } from "../servers/apiRequests";
import { createServerEnvironment } from "../servers/createServerEnvironment";
import { createItems, createVersion } from "../servers/recordFixtures";
import { startTestServer } from "../servers/startTestServer";
import clientState from "./fixtures/release-1.0.0/client.json" with { type: "json" };

/** A `pg_dump --inserts` and the media directory of release 1.0.0, and what its client received. */
const FIXTURE_DIRECTORY = join(import.meta.dirname, "fixtures/release-1.0.0");

const environment = await createServerEnvironment();
const { DATABASE_URL, MEDIA_DIRECTORY } = environment.variables;
const client = new Client(DATABASE_URL);
await client.connect();
await client.query(await readFile(join(FIXTURE_DIRECTORY, "database.sql"), "utf8"));
await client.end();
await cp(join(FIXTURE_DIRECTORY, "media"), MEDIA_DIRECTORY, { recursive: true });

const server = await startTestServer({ getTimeMs: () => clientState.timeMs }, environment);
const account = { apiUrl: server.url, headers: { Authorization: `Bearer ${clientState.token}` } };
afterAll(() => server.stop());

it("keeps the session, records, cursor and media", async () => {
  const response = await fetch(`${server.url}/media/${clientState.objectKey}`, account);

  expect(await response.text()).toBe("photo bytes");
  expect(await pullAllRecords(account)).toEqual(clientState.records);
  expect(await postSync(account, { since: clientState.serverTime })).toMatchObject({
    changes: [],
    isCursorUnknown: false,
  });
});

it("escapes U+FEFF in stored records", async () => {
  const response = await postJson(
    `${server.url}/sync`,
    { since: null, changes: [] },
    account.headers,
  );

  expect(await response.text()).toContain(String.raw`U+FEFF: \\\ufeff.`);
});

it("accepts a pending sign-in code for the same account", async () => {
  const { email, pendingCode: code, accountId } = clientState;
  const response = await postJson(`${server.url}/auth/verify`, { email, code });

  expect(await response.json()).toMatchObject({ accountId });
});

it("initializes each account's byte count, which later writes keep exact", async () => {
  const deletions = clientState.records.map((record) =>
    createVersion(record, 1, { deleted: true }),
  );
  await postSync(account, { changes: [...deletions, ...createItems(1, { text: "翻訳" })] });
  const { rows } = await server.database.pool.query(`
    SELECT record_byte_count::int AS "storedCount",
      (SELECT coalesce(sum(octet_length(payload) + 1), 0)::int FROM records WHERE account_id = accounts.id) AS "actualCount"
    FROM accounts`);

  expect(rows.map(({ storedCount, actualCount }) => storedCount - actualCount)).toEqual([0, 0]);
});
