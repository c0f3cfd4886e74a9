import { EventEmitter } from "@joinery/core/common/EventEmitter";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";

// The fakes follow the Swift and Kotlin sources of expo-share-intent 8.0.1.
const nativeEvents = new EventEmitter<{ name: string; event: object }>();
const addListener = (expectedName: string, listener: (event: object) => void) => ({
  remove: nativeEvents.subscribe(({ name, event }) => name === expectedName && listener(event)),
});
const emitPayload = (value: unknown) => nativeEvents.emit({ name: "onChange", event: { value } });
const emitUrl = (url: string) => nativeEvents.emit({ name: "url", event: { url } });
const nativeModule = { addListener, getShareIntent: vi.fn(), hasShareIntent: vi.fn() };
const getLinkingURL = vi.fn();

vi.doMock("expo-share-intent", () => ({
  ShareIntentModule: nativeModule,
  getShareExtensionKey: () => "joineryShareKey",
}));
vi.doMock("expo-linking", () => ({ addEventListener: addListener, getLinkingURL }));
vi.doMock("expo-file-system", () => ({ Paths: { cache: { uri: "file:///cache/" } } }));
vi.doMock("react-native", () => ({ AppState: { addEventListener: addListener } }));

async function subscribeListener() {
  const { shareReceiver } = await import("./shareReceiver");
  const listener = vi.fn();
  onTestFinished(shareReceiver.subscribe(listener));
  return listener;
}

function createAndroidFile(index: number, filePath: string | null, mimeType = "image/png") {
  return { contentUri: `content://media/${index}`, filePath, mimeType };
}

beforeEach(() => void vi.resetAllMocks());

it.each([
  { input: '{"text":"a\\nb","type":"text"}', expected: { texts: ["a\nb"] } },
  {
    input: '{"weburls":[{"url":"https://example.com/","meta":""}],"type":"weburl"}',
    expected: { texts: ["https://example.com/"] },
  },
  {
    input: '{"files":[{"path":"file:///group/1.HEIC","mimeType":"image/heic","type":0}]}',
    expected: { imageUris: ["file:///group/1.HEIC"] },
  },
  { input: "[]", expected: {} },
  { input: { text: "a", type: "text", meta: { title: null } }, expected: { texts: ["a"] } },
  { input: { text: null, type: "text" }, expected: {} },
  {
    input: { files: [createAndroidFile(1, "/cache/50% #1.png"), ["type", "file"]] },
    expected: { imageUris: ["file:///cache/50%25%20%231.png"] },
  },
  {
    input: { files: [1, 2].map((index) => createAndroidFile(index, "/cache/image.png")) },
    expected: { imageUris: ["content://media/1", "content://media/2"] },
  },
  {
    input: { files: [createAndroidFile(1, "/storage/a.png"), createAndroidFile(2, null)] },
    expected: { imageUris: ["content://media/1", "content://media/2"] },
  },
  {
    input: { files: [createAndroidFile(1, "/cache/a.csv", "text/csv")] },
    expected: { otherFileUris: ["file:///cache/a.csv"] },
  },
])("converts payload %# to $expected", async ({ input, expected }) => {
  const listener = await subscribeListener();
  emitPayload(input);
  expect(listener.mock.calls).toEqual([
    [{ texts: [], imageUris: [], otherFileUris: [], ...expected }],
  ]);
});

describe("iOS", () => {
  const createUrl = (nonce: string) => `joinery://dataUrl=joineryShareKey?nonce=${nonce}#text`;

  it("requests the share of each link once, on cold and warm start", async () => {
    getLinkingURL.mockReturnValue(createUrl("A-1"));
    await subscribeListener();
    for (const nonce of ["A-1", "B-2", "B-2"]) emitUrl(createUrl(nonce));
    expect(nativeModule.getShareIntent.mock.calls.flat()).toEqual(["A-1", "B-2"].map(createUrl));
  });

  it.each([
    "joinery://projects/1",
    "joinery://dataUrl=joineryShareKey?nonce=1",
    "joinery://dataUrl=joineryShareKey?nonce=1#other",
    "joinery://dataUrl=otherKey?nonce=1#text",
  ])("ignores %s", async (input) => {
    await subscribeListener();
    emitUrl(input);
    expect(nativeModule.getShareIntent).not.toHaveBeenCalled();
  });
});

it("gives only Android's launch share a launch key", async () => {
  nativeModule.hasShareIntent.mockReturnValueOnce(true);
  const listener = await subscribeListener();
  expect(nativeModule.getShareIntent).toHaveBeenCalledOnce();
  emitPayload({ text: "cold" });
  emitPayload({ text: "warm" });
  expect(listener.mock.calls.map(([share]) => share.launchKey)).toEqual([
    '{"text":"cold"}',
    undefined,
  ]);
});
