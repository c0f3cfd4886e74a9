import { MAX_AAC_INPUT_BYTES } from "@joinery/shared/providers/limits";
import { encodeWav } from "@joinery/shared/providers/wav";
import { expect, it } from "vitest";
import { setUpProviderFixture } from "./setUpProviderFixture";
import { startUpload } from "./startUpload";

const MAX_BUFFERED_BYTES = 100_000;
const WAV_BYTES = encodeWav(24_000, [new Uint8Array(MAX_BUFFERED_BYTES / 2)]);
const { server, app } = await setUpProviderFixture({
  trustedProxies: ["127.0.0.1"],
  maxBufferedAudioBytes: MAX_BUFFERED_BYTES,
});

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
  await expect.poll(() => requestExport("192.0.2.1"), { timeout: 30_000 }).toBe(200);
});

it("answers 503 while other exports fill the buffer limit", async () => {
  const uploads = [1, 2].map(() => startStalledUpload("198.51.100.1", WAV_BYTES.length));
  expect(await waitForFirstStatus(uploads)).toBe(503);
  await expect(app.encodeAac(WAV_BYTES)).rejects.toMatchObject({ code: "server_busy" });

  for (const { request } of uploads) request.destroy();
  await expect.poll(() => requestExport("198.51.100.2"), { timeout: 30_000 }).toBe(200);
});
