import { ENTITIES, ENTITY_TYPES } from "@joinery/shared/records";
import * as fc from "fast-check";
import { expect, it } from "vitest";
import { postSync, pullAllRecords } from "../servers/apiRequests";
import {
  createItems,
  createRecord,
  createTimestamp,
  createVersion,
} from "../servers/recordFixtures";
import { describeSyncServers } from "./describeSyncServers";

describeSyncServers("merging", ({ account, createAccount }) => {
  it("stores every entity type, even under one id, and does not echo the request", async () => {
    const id = crypto.randomUUID();
    const changes = ENTITY_TYPES.map((entityType) => createRecord(entityType, { id }));

    expect(await postSync(account, { changes })).toMatchObject({
      changes: [],
      rejectedChanges: [],
    });
    expect(await pullAllRecords(account)).toEqual(changes);
  });

  it.each([
    { text: 'a\nb\r\n\t"c" \\n \\u0000 {NULL}, $1 \'); DROP TABLE records; --' },
    { text: "翻訳 👩‍👩‍👧 \u2028\ufeff\u0001" },
    { text: "" },
    { position: 0.1 + 0.2 },
    { position: -1e300 },
  ])("returns %j unchanged", async (fields) => {
    const changes = createItems(2, fields);
    await postSync(account, { changes });

    expect(await pullAllRecords(account)).toEqual(changes);
  });

  it.each(ENTITY_TYPES)("replaces a %s with a later version", async (entityType) => {
    const record = createRecord(entityType);
    const { serverTime } = await postSync(account, { changes: [record] });
    const changes = [createVersion(record, 1)];

    expect((await postSync(account, { since: serverTime, changes })).changes).toEqual([]);
    expect((await postSync(account, { since: serverTime })).changes).toEqual(changes);
    expect(await pullAllRecords(account)).toEqual(changes);
  });

  it.each(ENTITY_TYPES)(
    "stores the field timestamps of a %s and merges by updatedAt only",
    async (entityType) => {
      const createFieldTimestamps = (offsetMs) =>
        Object.fromEntries(
          ENTITIES[entityType].timestampedFields.map(({ timestampName }) => [
            timestampName,
            createTimestamp(offsetMs),
          ]),
        );
      const winner = createRecord(entityType, createFieldTimestamps(1));
      await postSync(account, { changes: [winner] });
      await postSync(account, { changes: [createVersion(winner, -1, createFieldTimestamps(2))] });

      expect(await pullAllRecords(account)).toEqual([winner]);
    },
  );

  it.each([-1, 0])("keeps and returns the winner when the offset is %i ms", async (offsetMs) => {
    const winner = createRecord("item");
    const { serverTime } = await postSync(account, { changes: [winner] });
    const changes = [createVersion(winner, offsetMs, { text: "loser" })];

    for (const since of [serverTime, null]) {
      expect(await postSync(account, { since, changes })).toMatchObject({
        changes: [winner],
        serverTime,
      });
    }
  });

  it("compares instants across UTC offsets", async () => {
    const winner = createRecord("item", { updatedAt: "2024-06-01T10:00:00.000Z" });
    await postSync(account, { changes: [winner] });
    await postSync(account, { changes: [{ ...winner, updatedAt: "2024-06-01T18:00:00+09:00" }] });

    expect(await pullAllRecords(account)).toEqual([winner]);
  });

  it("returns an unseen version that the request overwrites", async () => {
    const unseen = createRecord("item", { text: "unseen" });
    await postSync(account, { changes: [unseen] });
    const changes = [createVersion(unseen, 1, { text: "later" })];
    const response = await postSync(account, { changes });

    expect(response.changes).toEqual([unseen]);
    expect((await postSync(account, { since: response.serverTime })).changes).toEqual([]);
    expect(await pullAllRecords(account)).toEqual(changes);
  });

  it.each([
    { entityType: "project", expected: { title: "", delimiter: "" } },
    { entityType: "item", expected: { text: "" } },
    { entityType: "dictEntry", expected: { term: "", reading: "" } },
    { entityType: "savedSelection", expected: { name: "", itemIds: [] } },
    { entityType: "projectImage", expected: {} },
  ])("stores a $entityType tombstone without user text", async ({ entityType, expected }) => {
    const tombstone = createRecord(entityType, { deleted: true });
    await postSync(account, { changes: [tombstone] });
    await postSync(account, { changes: [createVersion(tombstone, -1, { deleted: false })] });

    expect(await pullAllRecords(account)).toEqual([{ ...tombstone, ...expected }]);
  });

  it("leaves an absent field timestamp absent and drops unknown fields", async () => {
    const item = createRecord("item", { textUpdatedAt: undefined });
    await postSync(account, { changes: [{ ...item, unknownField: 1 }] });

    expect(await pullAllRecords(account)).toEqual([item]);
  });

  it("isolates accounts that use the same ids", async () => {
    const otherAccount = await createAccount();
    const items = createItems(2);
    const otherItems = [createVersion(items[0], 1), createVersion(items[1], -1)];
    await postSync(account, { changes: items });

    expect((await postSync(otherAccount, { changes: otherItems })).changes).toEqual([]);
    expect(await pullAllRecords(account)).toEqual(items);
    expect(await pullAllRecords(otherAccount)).toEqual(otherItems);
  });

  it("keeps the first of the latest versions, for any batching and duplicate ids", async () => {
    const writeArbitrary = fc.record({
      index: fc.nat(2),
      offsetMs: fc.nat(3),
      deleted: fc.boolean(),
    });
    const property = fc.asyncProperty(
      fc.array(fc.array(writeArbitrary), { maxLength: 4 }),
      async (batches) => {
        const items = createItems(3, { text: "" });
        const { serverTime: since } = await postSync(account);
        const expected = new Map();
        let position = 0;
        for (const batch of batches) {
          const changes = batch.map(({ index, offsetMs, deleted }) =>
            createVersion(items[index], offsetMs, { deleted, position: position++ }),
          );
          for (const change of changes) {
            if (change.updatedAt > (expected.get(change.id)?.updatedAt ?? ""))
              expected.set(change.id, change);
          }
          await postSync(account, { since, changes });
        }
        const { changes } = await postSync(account, { since });
        expect(new Map(changes.map((change) => [change.id, change]))).toEqual(expected);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
