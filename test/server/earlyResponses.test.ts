import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { setTimeout as delay } from "node:timers/promises";
import { promisify } from "node:util";
import { MAX_SYNC_BODY_BYTES } from "@joinery/shared/limits";
import { afterAll, describe, expect, it } from "vitest";
import { startTestServer } from "../servers/startTestServer";

const server = await startTestServer({ maxAccountMediaBytes: 1 });
const { token } = await server.signIn();
afterAll(() => server.stop());

const BODY_PART = " ".repeat(MAX_SYNC_BODY_BYTES + 1);
/** Longer than the 500 ms for which @hono/node-server would read a rejected body. */
const UPLOAD_PAUSE_MS = 700;

function formatHead(route, ...headers) {
  return [`${route} HTTP/1.1`, "Host: localhost", ...headers, "\r\n"].join("\r\n");
}

/** Like OkHttp, reads no response until it has written the whole request. */
function openConnection() {
  const socket = connect(Number(new URL(server.url).port), "127.0.0.1").on("error", () => {});
  return {
    writeText: promisify(socket.write.bind(socket)),
    readStatuses: async () => (await text(socket)).match(/(?<=HTTP\/1\.1 )\d+/g).map(Number),
    [Symbol.dispose]: () => socket.destroy(),
  };
}

describe.concurrent.each([
  {
    framingHeader: `Content-Length: ${2 * BODY_PART.length}`,
    framedPart: BODY_PART,
    terminator: "",
  },
  {
    framingHeader: "Transfer-Encoding: chunked",
    framedPart: `${BODY_PART.length.toString(16)}\r\n${BODY_PART}\r\n`,
    terminator: "0\r\n\r\n",
  },
])("a slow upload with $framingHeader", ({ framingHeader, framedPart, terminator }) => {
  async function uploadBody({ writeText }, route, ...headers) {
    await writeText(formatHead(route, framingHeader, ...headers) + framedPart);
    await delay(UPLOAD_PAUSE_MS);
    await writeText(framedPart + terminator);
  }

  it.each([
    { route: "POST /sync", token, expected: 413 },
    { route: "POST /sync", token: "expired", expected: 401 },
    { route: "PUT /media/key", token, expected: 413 },
    { route: "POST /providers/analyze-image", token, expected: 413 },
  ])("gets $expected from $route and keeps its connection", async ({ route, token, expected }) => {
    using connection = openConnection();
    await uploadBody(connection, route, `Authorization: Bearer ${token}`);
    await connection.writeText(formatHead("GET /health", "Connection: close"));

    expect(await connection.readStatuses()).toEqual([expected, 200]);
  });

  it("gets 413 with Connection: close", async () => {
    using connection = openConnection();
    await uploadBody(connection, "POST /auth/code", "Connection: close");

    expect(await connection.readStatuses()).toEqual([413]);
  });
});

it("disconnects a client that does not stop sending a rejected body", async () => {
  using connection = openConnection();
  const partCount = 100;
  const uploadBody = async () => {
    await connection.writeText(
      formatHead("POST /sync", `Content-Length: ${partCount * BODY_PART.length}`),
    );
    for (let index = 0; index < partCount; index += 1) await connection.writeText(BODY_PART);
  };

  await expect(uploadBody()).rejects.toThrow(/write/);
});
