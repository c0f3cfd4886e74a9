import { glob, stat } from "node:fs/promises";
import { join } from "node:path";
import { MAX_AAC_INPUT_BYTES } from "@joinery/shared/providers/limits";
import { encodeWav } from "@joinery/shared/providers/wav";
import { beforeEach, expect, it } from "vitest";
import { startUpload } from "../servers/startUpload";
import { setUpProviderFixture } from "./setUpProviderFixture";

const WAV_BYTES = encodeWav(24_000, [new Uint8Array(50_000)]);
const { server, app } = await setUpProviderFixture({ trustedProxies: ["127.0.0.1"] });
const POLL_OPTIONS = { timeout: 30_000 };

async function listTemporaryFileSizes() {
  const paths = await Array.fromAsync(glob(join(server.mediaDirectory, "tmp/*")));
  return Promise.all(paths.map(async (path) => (await stat(path)).size));
}

beforeEach(() => expect.poll(listTemporaryFileSizes, POLL_OPTIONS).toEqual([]));

function startStalledUpload(clientAddress, byteCount) {
  const upload = startUpload(`${server.url}/audio/aac`, {
    "Content-Length": MAX_AAC_INPUT_BYTES,
    "X-Forwarded-For": clientAddress,
  });
  upload.request.write(new Uint8Array(byteCount));
  return upload;
}

const waitForFirstStatus = (uploads) => Promise.race(uploads.map(({ status }) => status));

async function requestExport(clientAddress) {
  const headers = { "X-Forwarded-For": clientAddress };
  const options = { method: "POST", headers, body: WAV_BYTES };
  return (await fetch(`${server.url}/audio/aac`, options)).status;
}

it("allows two exports per client, and stalled uploads block no other client", async () => {
  const uploadsByClient = [1, 2, 3, 4, 5].map((index) =>
    [1, 2, 3].map(() => startStalledUpload(`192.0.2.${index}`, 1)),
  );
  for (const uploads of uploadsByClient) expect(await waitForFirstStatus(uploads)).toBe(429);

  expect(await requestExport("192.0.2.6")).toBe(200);
  expect(await requestExport("192.0.2.1")).toBe(429);
  for (const { request } of uploadsByClient[0]) request.destroy();
  await expect.poll(() => requestExport("192.0.2.1"), POLL_OPTIONS).toBe(200);
});

it("exports while four of the largest uploads stall before their last byte, and deletes their files", async () => {
  const byteCount = MAX_AAC_INPUT_BYTES - 1;
  const uploads = [1, 1, 2, 2].map((index) => startStalledUpload(`198.51.100.${index}`, byteCount));
  await expect.poll(listTemporaryFileSizes, POLL_OPTIONS).toEqual(Array(4).fill(byteCount));

  expect(await requestExport("198.51.100.3")).toBe(200);
  for (const { request } of uploads) request.destroy();
  await expect.poll(listTemporaryFileSizes, POLL_OPTIONS).toEqual([]);
});

it("answers 503 when many networks have reserved the process's capacity", async () => {
  const uploads = Array.from({ length: 40 }, (_, index) =>
    startStalledUpload(`203.0.113.${index}`, 1),
  );

  expect(await waitForFirstStatus(uploads)).toBe(503);
  await expect(app.encodeAac(WAV_BYTES)).rejects.toMatchObject({ code: "server_busy" });
});
