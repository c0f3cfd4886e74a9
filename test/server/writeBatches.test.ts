import { RETAINED_BATCH_COUNT } from "@joinery/server/sync/syncQueries";
import { afterAll, expect, it } from "vitest";
import { postSync } from "../servers/apiRequests";
import { createRecord, createVersion } from "../servers/recordFixtures";
import { startTestServer } from "../servers/startTestServer";

let timeMs = Date.now();
const server = await startTestServer({ getTimeMs: () => timeMs });
afterAll(() => server.stop());

it("deletes only an account's oldest write batches that hold no record", async () => {
  const [busyAccount, otherAccount] = [await server.signIn(), await server.signIn()];
  const item = createRecord("item");
  async function pushRecord(account, record) {
    timeMs += 1_000;
    return (await postSync(account, { changes: [record] })).serverTime;
  }
  async function isCursorKnown(account, since) {
    return !(await postSync(account, { since })).isCursorUnknown;
  }
  const otherCursor = await pushRecord(otherAccount, item);
  await pushRecord(otherAccount, createVersion(item, 1));
  const currentCursor = await pushRecord(busyAccount, createRecord("project"));
  const supersededCursor = await pushRecord(busyAccount, item);
  const retainedCursor = await pushRecord(busyAccount, createVersion(item, 1));
  await server.database.pool.query(
    `INSERT INTO write_batches (account_id, first_time_us, last_time_us)
     SELECT id, newest_time_us + offset_us, newest_time_us + offset_us
     FROM accounts, generate_series(1, $2) AS offset_us WHERE id = $1`,
    [busyAccount.accountId, RETAINED_BATCH_COUNT - 2],
  );
  await pushRecord(busyAccount, createVersion(item, 2));
  await server.deleteExpiredData();

  expect(await isCursorKnown(busyAccount, supersededCursor)).toBe(false);
  expect(await isCursorKnown(busyAccount, currentCursor)).toBe(true);
  expect(await isCursorKnown(busyAccount, retainedCursor)).toBe(true);
  expect(await isCursorKnown(otherAccount, otherCursor)).toBe(true);
});
