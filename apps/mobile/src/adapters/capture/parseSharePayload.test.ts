import { expect, it } from "vitest";
import { parseSharePayload } from "./parseSharePayload";

function createAndroidFile(index: number, filePath: string | null, mimeType = "image/png") {
  return { contentUri: `content://media/${index}`, filePath, mimeType };
}

// The payloads follow the Swift and Kotlin sources of expo-share-intent 8.0.1.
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
])("converts payload %# to $expected", ({ input, expected }) => {
  expect(parseSharePayload(input, "file:///cache/")).toEqual({
    texts: [],
    imageUris: [],
    otherFileUris: [],
    ...expected,
  });
});
