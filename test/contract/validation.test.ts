import { gzipSync } from "node:zlib";
import {
  MAX_ITEM_TEXT_LENGTH,
  MAX_SELECTION_ITEM_COUNT,
  MAX_SYNC_BODY_BYTES,
  MAX_SYNC_CHANGE_COUNT,
} from "@joinery/shared/limits";
import { ENTITIES } from "@joinery/shared/records";
import { expect, it } from "vitest";
import { postSync, pullAllRecords, readFailure } from "../servers/apiRequests";
import {
  createItems,
  createRecord,
  createTimestamp,
  createVersion,
} from "../servers/recordFixtures";
import { describeSyncServers } from "./describeSyncServers";

const EMPTY_REQUEST = '{"since":null,"changes":[]}';
const TIMESTAMP_FIELDS = Object.entries(ENTITIES).flatMap(([entityType, { schema }]) =>
  Object.keys(schema.shape)
    .filter((field) => /updatedAt$/i.test(field))
    .map((field) => ({ entityType, field })),
);

describeSyncServers("request validation", ({ account }) => {
  function postBody(body, headers = account.headers) {
    return fetch(`${account.apiUrl}/sync`, {
      method: "POST",
      headers: { "Content-Type": "application/json", ...headers },
      body,
      duplex: "half",
    });
  }

  const postEncodedBody = (body, encoding = "gzip") =>
    postBody(body, { ...account.headers, "Content-Encoding": encoding });

  it("answers 401 without a token", async () => {
    expect(await readFailure(postBody(EMPTY_REQUEST, {}))).toBe("401 unauthorized");
  });

  it.each([
    "",
    '{"since":',
    "null",
    '{"since":null}',
    '{"since":null,"changes":{}}',
    '{"since":"yesterday","changes":[]}',
    '{"since":"2024-02-30T00:00:00Z","changes":[]}',
    '{"since":null,"changes":[],"pageSize":0}',
  ])("answers 400 to %j", async (body) => {
    expect(await readFailure(postBody(body))).toBe("400 invalid_request");
  });

  it.each([
    { framing: "Content-Length", encodeBody: (text) => text },
    { framing: "chunked", encodeBody: (text) => new Blob([text]).stream() },
  ])("accepts 4 MB and answers 413 to one more byte ($framing)", async ({ encodeBody }) => {
    const body = EMPTY_REQUEST.padEnd(MAX_SYNC_BODY_BYTES);

    expect((await postBody(encodeBody(body))).status).toBe(200);
    expect(await readFailure(postBody(encodeBody(`${body} `)))).toBe("413 payload_too_large");
  });

  it("accepts gzip up to 4 MB after decompression", async () => {
    const changes = createItems(2, { text: "翻訳" });
    const body = Buffer.alloc(MAX_SYNC_BODY_BYTES + 1, " ");
    body.write(JSON.stringify({ since: null, changes }));

    expect(await readFailure(postEncodedBody(gzipSync(body)))).toBe("413 payload_too_large");
    expect(await pullAllRecords(account)).toEqual([]);
    expect((await postEncodedBody(gzipSync(body.subarray(0, -1)), "GZIP")).status).toBe(200);
    expect(await pullAllRecords(account)).toEqual(changes);
  });

  it("stops decompressing a 3 GB body at the limit", async () => {
    const body = Buffer.concat(Array(3_000).fill(gzipSync(Buffer.alloc(1_000_000))));

    expect(await readFailure(postEncodedBody(body))).toBe("413 payload_too_large");
  });

  it.each([
    { name: "plain text as gzip", input: EMPTY_REQUEST, expected: "400 invalid_request" },
    {
      name: "truncated gzip",
      input: gzipSync(EMPTY_REQUEST).subarray(0, -4),
      expected: "400 invalid_request",
    },
    { name: "Brotli", input: EMPTY_REQUEST, encoding: "br", expected: "415 unsupported_encoding" },
  ])("answers $expected to $name", async ({ input, encoding, expected }) => {
    expect(await readFailure(postEncodedBody(input, encoding))).toBe(expected);
  });

  it.each([undefined, 1, 2])("answers protocolVersion %s with 2", async (protocolVersion) => {
    const changes = createItems(1);

    expect((await postSync(account, { protocolVersion, changes })).protocolVersion).toBe(2);
    expect(await pullAllRecords(account)).toEqual(changes);
  });

  it("stores nothing from a later protocolVersion", async () => {
    const body = JSON.stringify({ protocolVersion: 3, since: null, changes: createItems(1) });

    expect(await readFailure(postBody(body))).toBe("400 unsupported_protocol_version");
    expect(await pullAllRecords(account)).toEqual([]);
  });

  it.each([
    { name: "14 nested arrays", input: "[".repeat(14) + "]".repeat(14), expected: 200 },
    { name: "15 nested arrays", input: "[".repeat(15) + "]".repeat(15), expected: 400 },
    { name: "64,000 keys", input: `{${'"a":0,'.repeat(63_999)}"a":0}`, expected: 413 },
    { name: "200,000 values", input: `[${"0,".repeat(199_999)}0]`, expected: 413 },
    {
      name: "brackets and commas in a string",
      input: JSON.stringify('\\"[{,'.repeat(250_000)),
      expected: 200,
    },
    {
      name: "nesting after an escaped backslash",
      input: `"\\\\",${"[".repeat(15)}${"]".repeat(15)}`,
      expected: 400,
    },
  ])("answers $expected to a change of $name", async ({ input, expected }) => {
    expect((await postBody(`{"since":null,"changes":[${input}]}`)).status).toBe(expected);
  });

  it("accepts a body that is filled with the largest saved selections", async () => {
    const itemIds = Array(MAX_SELECTION_ITEM_COUNT).fill(crypto.randomUUID());
    const changes = Array.from({ length: 10 }, () => createRecord("savedSelection", { itemIds }));

    expect((await postSync(account, { changes })).rejectedChanges).toEqual([]);
  });

  it("answers 400 to invalid UTF-8 instead of replacing characters", async () => {
    const body = JSON.stringify({ since: null, changes: createItems(1, { text: "café" }) });

    expect(await readFailure(postBody(Buffer.from(body, "latin1")))).toBe("400 invalid_request");
  });

  it("escapes U+FEFF in responses", async () => {
    await postSync(account, { changes: createItems(1, { text: "\\\ufeff" }) });

    expect(await (await postBody(EMPTY_REQUEST)).text()).toContain(String.raw`"text":"\\\ufeff"`);
  });

  it("answers 413 to 2,001 changes and stores none", async () => {
    const body = JSON.stringify({ since: null, changes: createItems(MAX_SYNC_CHANGE_COUNT + 1) });

    expect(await readFailure(postBody(body))).toBe("413 payload_too_large");
    expect(await pullAllRecords(account)).toEqual([]);
  });

  it.each([
    { input: "gzip, deflate, br", expected: "br" },
    { input: "gzip, br;q=0", expected: "gzip" },
    { input: "identity", expected: null },
  ])("encodes with $expected for Accept-Encoding $input", async ({ input, expected }) => {
    const changes = createItems(20, { text: "翻訳" });
    await postSync(account, { changes });
    const response = await postBody(EMPTY_REQUEST, {
      ...account.headers,
      "Accept-Encoding": input,
    });

    expect(response.headers.get("Content-Encoding")).toBe(expected);
    expect(await response.json()).toMatchObject({ changes });
  });
});

describeSyncServers(
  "record rejection",
  ({ account }) => {
    it.each([
      { name: "U+0000", input: { text: "a\0b" } },
      { name: "a lone surrogate", input: { text: "a\ud800b" } },
      { name: "oversized text", input: { text: "a".repeat(MAX_ITEM_TEXT_LENGTH + 1) } },
      { name: "an out-of-range color", input: { color: 8 } },
      { name: "a missing field", input: { position: undefined } },
      { name: "a malformed id", input: { id: "1,2}" } },
      { name: "a malformed timestamp", input: { updatedAt: "today" } },
      {
        name: "an invalid id in itemIds",
        input: { ...createRecord("savedSelection"), itemIds: [""] },
      },
      { name: "an unknown entity type", input: { entityType: "note" } },
    ])("rejects only the record with $name", async ({ input }) => {
      const [first, last] = createItems(2);
      const invalid = createRecord("item", input);
      const { rejectedChanges } = await postSync(account, { changes: [first, invalid, last] });

      expect(rejectedChanges).toEqual([
        { entityType: invalid.entityType, id: invalid.id, reason: "invalid_record" },
      ]);
      expect(await pullAllRecords(account)).toEqual([first, last]);
    });

    it("rejects changes that are not records", async () => {
      const { rejectedChanges } = await postSync(account, {
        changes: [null, 1, "a", [], { id: 1 }],
      });

      expect(rejectedChanges).toEqual(
        Array(5).fill({ entityType: "", id: "", reason: "invalid_record" }),
      );
    });

    it.each(TIMESTAMP_FIELDS)(
      "rejects $entityType $field more than 60 s ahead",
      async ({ entityType, field }) => {
        const changes = [60_000, 60_001].map((offsetMs) =>
          createRecord(entityType, { [field]: createTimestamp(offsetMs) }),
        );

        expect((await postSync(account, { changes })).rejectedChanges).toEqual([
          { entityType, id: changes[1].id, reason: "future_timestamp" },
        ]);
        expect(await pullAllRecords(account)).toEqual([changes[0]]);
      },
    );

    it("counts only live records toward the quota", async () => {
      const items = createItems(5, { text: "" });
      const tombstone = createVersion(items[0], 1, { deleted: true });
      const steps = [
        { changes: items.slice(0, 4), expected: [items[3]] },
        { changes: [createVersion(items[1], 1)], expected: [] },
        {
          changes: [createVersion(items[0], -1, { deleted: true }), items[3]],
          expected: [items[3]],
        },
        { changes: [items[3], items[4], tombstone], expected: [items[4]] },
        { changes: [createVersion(tombstone, 1), items[4]], expected: [items[4]] },
        { changes: [createVersion(items[0], 3)], expected: [items[0]] },
      ];

      for (const { changes, expected } of steps) {
        expect((await postSync(account, { changes })).rejectedChanges).toEqual(
          expected.map(({ id }) => ({ entityType: "item", id, reason: "quota_exceeded" })),
        );
      }
      const liveRecords = (await pullAllRecords(account)).filter(({ deleted }) => !deleted);
      expect(liveRecords).toEqual([items[2], createVersion(items[1], 1), items[3]]);
    });
  },
  { maxAccountRecordCount: 3, getTimeMs: () => Date.parse(createTimestamp(0)) },
);
