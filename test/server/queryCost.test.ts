import { parseCursor } from "@joinery/server/sync/cursor";
import { findStoredVersions, readPage, readPayloads } from "@joinery/server/sync/syncQueries";
import { Client } from "pg";
import { afterAll, expect, it, vi } from "vitest";
import { postSync } from "../servers/apiRequests";
import { createItems } from "../servers/recordFixtures";
import { startTestServer } from "../servers/startTestServer";

const server = await startTestServer();
afterAll(() => server.stop());

it("answers a sync with nothing to exchange with one SELECT", async () => {
  const account = await server.signIn();
  const { serverTime } = await postSync(account, { changes: createItems(1) });
  using querySpy = vi.spyOn(Client.prototype, "query");
  await postSync(account, { since: serverTime });

  expect(querySpy.mock.calls.map(([{ text }]) => text.split(" ")[0])).toEqual(["select"]);
});

it("writes a large batch with as many statements as one record", async () => {
  const statementCounts = [];
  for (const recordCount of [1, 500]) {
    const account = await server.signIn();
    using querySpy = vi.spyOn(Client.prototype, "query");
    await postSync(account, { changes: createItems(recordCount) });
    statementCounts.push(querySpy.mock.calls.length);
  }

  expect(statementCounts).toEqual([6, 6]);
});

it("reads only the requested rows, even with plans cached while the table was small", async () => {
  const account = await server.signIn();
  const limits = { maxRecordCount: 10, maxBytes: 100_000 };
  const items = createItems(1);
  await postSync(account, { changes: items });
  await server.database.pool.query("ANALYZE");

  await server.database.runTransaction(async ({ $client: client }) => {
    async function runQueries(records, timeUs) {
      await readPage(client, account.accountId, 0, limits);
      expect((await findStoredVersions(client, account.accountId, records)).size).toBe(1);
      expect(await readPayloads(client, account.accountId, [timeUs])).toHaveLength(1);
      const { rows } = await client.query(`
        SELECT (seq_tup_read + idx_tup_fetch)::int AS row_count
        FROM pg_stat_xact_user_tables WHERE relname = 'records'`);
      return rows[0].row_count;
    }
    const initialRowCount = await runQueries(items, 0);
    const changes = createItems(2_000);
    const { serverTime } = await postSync(account, { changes });
    const rowCount =
      (await runQueries(changes.slice(-1), parseCursor(serverTime))) - initialRowCount;

    expect(rowCount).toBeGreaterThanOrEqual(12);
    expect(rowCount).toBeLessThan(20);
  });
});
