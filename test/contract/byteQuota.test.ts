import { expect, it } from "vitest";
import { postSync, pullAllRecords } from "../servers/apiRequests";
import { createItems, createVersion } from "../servers/recordFixtures";
import { describeSyncServers } from "./describeSyncServers";

const TEXT = "翻".repeat(1_000);
const RECORD_BYTES = Buffer.byteLength(JSON.stringify(createItems(1, { text: TEXT })[0])) + 1;

describeSyncServers(
  "the byte quota",
  ({ account }) => {
    async function expectOverQuota(changes, expectedRecords) {
      expect((await postSync(account, { changes })).rejectedChanges).toEqual(
        expectedRecords.map(({ id }) => ({ entityType: "item", id, reason: "quota_exceeded" })),
      );
    }

    it("counts UTF-8 bytes, and accepts only edits that add none to a full account", async () => {
      const items = createItems(3, { text: TEXT });
      const longerItem = createVersion(items[0], 1, { text: `${TEXT}a` });
      const shorterItem = createVersion(items[1], 2, { text: TEXT.slice(1) });

      await expectOverQuota(items, [items[2]]);
      await expectOverQuota([longerItem, createVersion(items[1], 1, { color: 1 })], [longerItem]);
      await expectOverQuota([shorterItem, longerItem], []);
      expect(await pullAllRecords(account)).toEqual([shorterItem, longerItem]);
    });

    it("counts a deletion before the request's other changes", async () => {
      const items = createItems(2, { text: TEXT });
      await postSync(account, { changes: items });

      await expectOverQuota([...createItems(1), createVersion(items[0], 1, { deleted: true })], []);
    });

    it("refuses new tombstones when full, but deletes a stored record even if that adds bytes", async () => {
      const [item] = createItems(1, { text: "" });
      const tombstones = createItems(40, { deleted: true, text: "" });
      await postSync(account, { changes: [item, ...tombstones] });
      const storedRecords = await pullAllRecords(account);
      const timestamps = ["deleted", "projectId", "color", "selected", "position"].map((field) => [
        `${field}UpdatedAt`,
        item.updatedAt,
      ]);
      const deletions = storedRecords.map((record) =>
        createVersion(record, 1, { ...Object.fromEntries(timestamps), deleted: true }),
      );

      expect(JSON.stringify(storedRecords).length).toBeLessThanOrEqual(2 * RECORD_BYTES);
      await expectOverQuota([...deletions, tombstones.at(-1)], [tombstones.at(-1)]);
      expect(await pullAllRecords(account)).toEqual(deletions);
    });
  },
  { maxAccountRecordBytes: 2 * RECORD_BYTES },
);
