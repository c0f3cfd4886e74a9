import { randomBytes } from "node:crypto";
import { readdir, rm, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { DAY_MS } from "@joinery/server/common/durations";
import { MAX_ACCOUNT_MEDIA_OBJECT_COUNT, MAX_MEDIA_OBJECT_BYTES } from "@joinery/shared/limits";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { postSync, putMedia, readFailure } from "../servers/apiRequests";
import { createRecord, createVersion } from "../servers/recordFixtures";
import { startTestServer } from "../servers/startTestServer";
import { startUpload } from "../servers/startUpload";

let timeMs = Date.now();
const server = await startTestServer({
  getTimeMs: () => timeMs,
  maxAccountMediaBytes: MAX_MEDIA_OBJECT_BYTES + 10,
});
const temporaryDirectory = join(server.mediaDirectory, "tmp");
let account: Awaited<ReturnType<typeof server.signIn>>;
beforeEach(async () => {
  account = await server.signIn();
});
afterAll(() => server.stop());

const getMedia = (key, { headers } = account) => fetch(`${server.url}/media/${key}`, { headers });
const readMediaText = async (key, owner = account) => (await getMedia(key, owner)).text();

describe("transfers", () => {
  it("serves the uploaded bytes as an attachment", async () => {
    const bytes = randomBytes(300_000);
    expect((await putMedia(account, "page.html", bytes)).status).toBe(204);
    const response = await getMedia("page.html");

    expect(bytes.equals(await response.bytes())).toBe(true);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      "content-type": "application/octet-stream",
      "content-length": "300000",
      "content-disposition": 'attachment; filename="page.html"',
      "x-content-type-options": "nosniff",
    });
  });

  it.each([
    { input: "bytes=4-", expected: [206, "bytes 4-9/10", "456789"] },
    { input: "bytes=0-0", expected: [206, "bytes 0-0/10", "0"] },
    { input: "bytes=8-99", expected: [206, "bytes 8-9/10", "89"] },
    { input: "bytes=-3", expected: [206, "bytes 7-9/10", "789"] },
    { input: "bytes=10-", expected: [416, "bytes */10", expect.stringContaining("invalid_range")] },
    { input: "bytes=0-1,4-5", expected: [200, null, "0123456789"] },
    { input: "lines=0-1", expected: [200, null, "0123456789"] },
  ])("answers Range: $input", async ({ input, expected }) => {
    await putMedia(account, "key", "0123456789");
    const response = await getMedia("key", { headers: { ...account.headers, Range: input } });

    expect([response.status, response.headers.get("Content-Range"), await response.text()]).toEqual(
      expected,
    );
  });

  it("ignores a Range on an empty object", async () => {
    await putMedia(account, "key", "");

    expect(
      (await getMedia("key", { headers: { ...account.headers, Range: "bytes=0-9" } })).status,
    ).toBe(200);
  });

  it("ignores a Range whose If-Range names a replaced version", async () => {
    await putMedia(account, "key", "first");
    const entityTag = (await getMedia("key")).headers.get("ETag");
    const headers = { ...account.headers, Range: "bytes=2-", "If-Range": entityTag };
    expect(await readMediaText("key", { headers })).toBe("rst");

    await putMedia(account, "key", "second");
    expect(await readMediaText("key", { headers })).toBe("second");
  });

  it("lists the referenced keys that lack a row or a file", async () => {
    const listMissingKeys = async ({ headers }) =>
      (await (await fetch(`${server.url}/missing-media`, { headers })).json()).objectKeys;
    await putMedia(account, "noFile", "bytes");
    await rm(join(server.mediaDirectory, account.accountId), { recursive: true });
    for (const key of ["noRow", "stored"]) await putMedia(account, key, "bytes");
    await server.database.pool.query("DELETE FROM media_objects WHERE key = 'noRow'");
    const changes = ["noFile", "noRow", "stored", "absent", "absent", "deleted"].map((objectKey) =>
      createRecord("projectImage", { objectKey, deleted: objectKey === "deleted" }),
    );
    await postSync(account, { changes });

    expect(await listMissingKeys(account)).toEqual(["absent", "noFile", "noRow"]);
    expect(await listMissingKeys(await server.signIn())).toEqual([]);
    for (const key of await listMissingKeys(account)) await putMedia(account, key, "bytes");
    expect(await listMissingKeys(account)).toEqual([]);
  });

  it("scopes keys to the account and distinguishes their case", async () => {
    const otherAccount = await server.signIn();
    await putMedia(account, "key", "first");
    expect(await readFailure(getMedia("key", otherAccount))).toBe("404 not_found");
    await putMedia(otherAccount, "key", "second");
    await putMedia(account, "KEY", "");

    expect(await readMediaText("key")).toBe("first");
    expect(await readMediaText("key", otherAccount)).toBe("second");
    expect(await readMediaText("KEY")).toBe("");
  });

  it.each([".hidden", "..%2Fa", "a%2Fb", "a%00", "a%0A", "a%22", "a".repeat(129)])(
    "answers 400 to the key %s",
    async (key) => {
      expect(await readFailure(putMedia(account, key, "bytes"))).toBe("400 invalid_request");
      expect(await readFailure(getMedia(key))).toBe("400 invalid_request");
    },
  );

  it.each([
    { framing: "Content-Length", encodeBody: (bytes) => bytes },
    { framing: "chunked", encodeBody: (bytes) => new Blob([bytes]).stream() },
  ])("answers 413 to more than 25 MB ($framing)", async ({ encodeBody }) => {
    const body = encodeBody(Buffer.alloc(MAX_MEDIA_OBJECT_BYTES + 1));

    expect(await readFailure(putMedia(account, "large", body))).toBe("413 payload_too_large");
    expect((await getMedia("large")).status).toBe(404);
    expect(await readdir(temporaryDirectory)).toEqual([]);
  });

  it("enforces the quota across concurrent uploads and counts a replaced object once", async () => {
    expect((await putMedia(account, "large", Buffer.alloc(MAX_MEDIA_OBJECT_BYTES))).status).toBe(
      204,
    );
    const responses = await Promise.all(
      ["a", "b", "c", "d"].map((key) => putMedia(account, key, "12345")),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 413, 413]);
    expect(await readFailure(putMedia(account, "e", "1"))).toBe("413 quota_exceeded");
    expect((await putMedia(account, "large", "replaced")).status).toBe(204);
    expect((await putMedia(account, "e", "1")).status).toBe(204);
    expect(await readMediaText("large")).toBe("replaced");
    expect(await readdir(temporaryDirectory)).toEqual([]);
  });

  it("limits the number of objects, empty ones included", async () => {
    await server.database.pool.query(
      `INSERT INTO media_objects (account_id, key, byte_count, last_referenced_at)
       SELECT $1, generate_series(2, $2)::text, 0, 'infinity'`,
      [account.accountId, MAX_ACCOUNT_MEDIA_OBJECT_COUNT],
    );

    expect((await putMedia(account, "last", "")).status).toBe(204);
    expect(await readFailure(putMedia(account, "excess", ""))).toBe("413 quota_exceeded");
    expect((await putMedia(account, "last", "replaced")).status).toBe(204);
  });

  it("counts an upload in progress toward the quota until it ends", async () => {
    const headers = { ...account.headers, "Content-Length": MAX_MEDIA_OBJECT_BYTES };
    const { request: upload } = startUpload(`${server.url}/media/large`, headers, "PUT");
    await expect.poll(() => readdir(temporaryDirectory), { timeout: 20_000 }).toHaveLength(1);
    const body = Buffer.alloc(11);

    expect(await startUpload(`${server.url}/media/other`, headers, "PUT").status).toBe(413);
    expect(await readFailure(putMedia(account, "a", new Blob([body]).stream()))).toBe(
      "413 quota_exceeded",
    );
    upload.destroy();
    await expect
      .poll(async () => (await putMedia(account, "a", body)).status, { timeout: 20_000 })
      .toBe(204);
  });

  it("never serves a partial upload, and deletes it when the client disconnects", async () => {
    await putMedia(account, "key", "complete");
    const headers = { ...account.headers, "Content-Length": 1_000 };
    const { request: upload } = startUpload(`${server.url}/media/key`, headers, "PUT");
    upload.write("partial");
    await expect.poll(() => readdir(temporaryDirectory), { timeout: 20_000 }).toHaveLength(1);
    expect(await readMediaText("key")).toBe("complete");

    upload.destroy();
    await expect.poll(() => readdir(temporaryDirectory), { timeout: 20_000 }).toEqual([]);
    expect(await readMediaText("key")).toBe("complete");
  });
});

describe("cleanup", () => {
  async function findKeysKeptAfter(durationMs, keys) {
    timeMs += durationMs;
    await server.deleteExpiredData();
    const responses = await Promise.all(keys.map((key) => getMedia(key)));
    return keys.filter((_, index) => responses[index].status !== 404);
  }

  it("deletes an object 30 days after its upload unless its account references it", async () => {
    const keys = ["image", "audio", "unreferenced"];
    for (const key of keys) await putMedia(account, key, "bytes");
    await postSync(account, {
      changes: [
        createRecord("projectImage", { objectKey: "image" }),
        createRecord("audioCache", { objectKey: "audio" }),
      ],
    });
    await postSync(await server.signIn(), {
      changes: [createRecord("projectImage", { objectKey: "unreferenced" })],
    });

    expect(await findKeysKeptAfter(30 * DAY_MS - 1, keys)).toEqual(keys);
    expect(await findKeysKeptAfter(1, keys)).toEqual(["image", "audio"]);
  });

  it("counts the 30 days from the removal of the last reference, and keeps tombstones", async () => {
    await putMedia(account, "shared", "bytes");
    const images = [0, 1].map(() => createRecord("projectImage", { objectKey: "shared" }));
    await postSync(account, { changes: images });
    await postSync(account, { changes: [createVersion(images[0], 1, { deleted: true })] });
    expect(await findKeysKeptAfter(40 * DAY_MS, ["shared"])).toEqual(["shared"]);

    await postSync(account, { changes: [createVersion(images[1], 1, { deleted: true })] });
    expect(await findKeysKeptAfter(30 * DAY_MS - 1, ["shared"])).toEqual(["shared"]);
    expect(await findKeysKeptAfter(1, ["shared"])).toEqual([]);
    expect((await postSync(account)).changes).toMatchObject([{ deleted: true }, { deleted: true }]);
  });

  it("deletes temporary files after a day", async () => {
    for (const [name, ageMs] of Object.entries({ abandoned: 2 * DAY_MS, active: 0 })) {
      const time = new Date(timeMs - ageMs);
      await writeFile(join(temporaryDirectory, name), "partial");
      await utimes(join(temporaryDirectory, name), time, time);
    }
    await server.deleteExpiredData();

    expect(await readdir(temporaryDirectory)).toEqual(["active"]);
  });
});
