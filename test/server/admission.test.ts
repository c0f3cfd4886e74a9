import { once } from "node:events";
import { connect } from "node:net";
import { DEFAULT_ADMISSION_LIMITS } from "@joinery/server/admission/AdmissionController";
import {
  MAX_ITEM_TEXT_LENGTH,
  MAX_MEDIA_OBJECT_BYTES,
  MAX_SYNC_BODY_BYTES,
} from "@joinery/shared/limits";
import { afterAll, beforeEach, expect, it, onTestFinished } from "vitest";
import { postJson, postSync, putMedia } from "../servers/apiRequests";
import { createItems } from "../servers/recordFixtures";
import { startTestServer } from "../servers/startTestServer";
import { startUpload } from "../servers/startUpload";

const POLL_OPTIONS = { timeout: 30_000 };
const PULL_REQUEST = { since: null, changes: [] };
const CLIENT_LIMITS = DEFAULT_ADMISSION_LIMITS.client;

const server = await startTestServer();
const otherAccount = await server.signIn();
let account: typeof otherAccount;
beforeEach(async () => {
  account = await server.signIn();
});
afterAll(() => server.stop());

const repeatCall = (length, operation) => Array.from({ length }, (_, index) => operation(index));
const createLargestBatch = () => createItems(41, { text: "a".repeat(MAX_ITEM_TEXT_LENGTH) });
const requestOneRecord = () =>
  postJson(`${server.url}/sync`, { ...PULL_REQUEST, pageSize: 1 }, account.headers);
const getSyncStatus = async () => (await requestOneRecord()).status;
const pushForOtherAccount = () => postSync(otherAccount, { changes: createItems(1) });

it("serves eight concurrent pushes, pulls or uploads of the largest size", async () => {
  const responses = await Promise.all(
    repeatCall(8, () => postSync(account, { changes: createLargestBatch() })),
  );
  const body = new Blob([Buffer.alloc(MAX_MEDIA_OBJECT_BYTES)]);
  const uploads = await Promise.all(repeatCall(8, (index) => putMedia(account, `${index}`, body)));

  expect(responses.map(({ changes }) => changes.length).sort()).toEqual([0, ...Array(7).fill(41)]);
  expect(uploads.map(({ status }) => status)).toEqual(Array(8).fill(204));
});

it.each([
  { route: "POST /sync", byteCount: 1, limit: CLIENT_LIMITS.requestCount },
  { route: "POST /sync", byteCount: MAX_SYNC_BODY_BYTES, limit: CLIENT_LIMITS.memoryBytes },
  {
    route: "PUT /media/key",
    byteCount: MAX_MEDIA_OBJECT_BYTES,
    limit: CLIENT_LIMITS.temporaryFileBytes,
  },
])(
  "refuses $route past $limit bytes in bodies of $byteCount, before the body",
  async ({ route, byteCount, limit }) => {
    const [method, path] = route.split(" ");
    const headers = { ...account.headers, "Content-Length": byteCount };
    const uploads = repeatCall(limit / byteCount + 1, () =>
      startUpload(server.url + path, headers, method),
    );
    const [response] = await Promise.race(uploads.map(({ request }) => once(request, "response")));

    expect([response.statusCode, response.headers["retry-after"]]).toEqual([429, "5"]);
    await pushForOtherAccount();
    for (const { request } of uploads) request.destroy();
    await expect.poll(getSyncStatus, POLL_OPTIONS).toBe(200);
  },
);

it("counts unread responses, pipelined ones included, until their connection closes", async () => {
  await postSync(account, { changes: createLargestBatch() });
  const body = JSON.stringify(PULL_REQUEST);
  const lines = [
    "POST /sync HTTP/1.1",
    "Host: localhost",
    `Authorization: Bearer ${account.token}`,
    "Content-Type: application/json",
    `Content-Length: ${body.length}`,
    "",
    body,
  ];
  const socket = connect(Number(new URL(server.url).port), "127.0.0.1").pause();
  onTestFinished(() => void socket.destroy());
  socket.write(lines.join("\r\n").repeat(30));

  await expect.poll(getSyncStatus, POLL_OPTIONS).toBe(429);
  await pushForOtherAccount();
  socket.destroy();
  await expect.poll(getSyncStatus, POLL_OPTIONS).toBe(200);
  await Promise.all(repeatCall(3, () => postSync(account, { changes: createLargestBatch() })));
});

it("uses one pooled connection for an account's concurrent writes", async () => {
  const { pool } = server.database;
  const writes = await server.database.runTransaction(async ({ $client: client }) => {
    await client.query("SELECT FROM accounts WHERE id = $1 FOR UPDATE", [account.accountId]);
    const pendingWrites = repeatCall(CLIENT_LIMITS.requestCount + 1, (index) =>
      index % 2 === 0
        ? putMedia(account, `${index}`, "bytes")
        : postJson(`${server.url}/sync`, { since: null, changes: createItems(1) }, account.headers),
    );
    // The refusal shows that all other writes have been admitted.
    expect((await Promise.race(pendingWrites)).status).toBe(429);
    await pushForOtherAccount();
    await expect.poll(() => pool.totalCount - pool.idleCount, POLL_OPTIONS).toBe(2);
    return pendingWrites;
  });

  expect((await Promise.all(writes)).filter(({ ok }) => ok)).toHaveLength(
    CLIENT_LIMITS.requestCount,
  );
});

it("closes a network's connections past its limit, until one of the others ends", async () => {
  const admissionLimits = { ...DEFAULT_ADMISSION_LIMITS, networkConnectionCount: 2 };
  const { url, stop } = await startTestServer({ admissionLimits });
  onTestFinished(stop);
  const sockets = repeatCall(3, () => connect(Number(new URL(url).port), "127.0.0.1"));
  await Promise.race(sockets.map((socket) => once(socket, "close")));
  await expect(fetch(`${url}/health`)).rejects.toThrow("fetch failed");
  expect(sockets.filter(({ closed }) => closed)).toHaveLength(1);

  for (const socket of sockets) socket.destroy();
  await expect.poll(async () => (await fetch(`${url}/health`)).status, POLL_OPTIONS).toBe(200);
});
