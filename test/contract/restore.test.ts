import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";
import { createInMemorySyncServer } from "../servers/createInMemorySyncServer";
import { createPostgresSyncServer } from "../servers/createPostgresSyncServer";
import { createItems } from "../servers/recordFixtures";
import type { SyncBackend } from "../servers/SyncBackend";

describe.each([
  { name: "in-memory", createBackend: createInMemorySyncServer },
  { name: "PostgreSQL", createBackend: createPostgresSyncServer },
])("cursors on the $name server", ({ createBackend }) => {
  let backend: SyncBackend;
  let accountId: string;
  let timeMs = Date.UTC(2025, 0, 1);
  const sendRequest = (since, changes = []) => backend.handleSync(accountId, { since, changes });

  beforeAll(async () => {
    backend = await createBackend({ getTimeMs: () => timeMs });
  });
  beforeEach(() => {
    accountId = randomUUID();
  });
  afterAll(() => backend?.stop());

  it("flags a cursor issued after the restored backup, also after further writes", async () => {
    const [backedUpItem, lostItem, laterItem] = createItems(3);
    const { serverTime: backedUpCursor } = await sendRequest(null, [backedUpItem]);
    const snapshot = await backend.takeSnapshot(accountId);
    timeMs += 1;
    const { serverTime: lostCursor } = await sendRequest(backedUpCursor, [lostItem]);
    await backend.restoreSnapshot(accountId, snapshot);
    timeMs += 1;

    expect(await sendRequest(lostCursor)).toMatchObject({
      isCursorUnknown: true,
      changes: [backedUpItem],
    });
    expect(await sendRequest(backedUpCursor, [laterItem])).toMatchObject({
      isCursorUnknown: false,
      changes: [],
    });
    expect(await sendRequest(lostCursor)).toMatchObject({
      isCursorUnknown: true,
      changes: [backedUpItem, laterItem],
    });
  });

  it("keeps cursors increasing when the clock moves backward", async () => {
    const { serverTime } = await sendRequest(null, createItems(2));
    const changes = createItems(2);
    timeMs -= 3_600_000;
    await sendRequest(serverTime, changes);

    expect(await sendRequest(serverTime)).toMatchObject({ isCursorUnknown: false, changes });
  });
});
