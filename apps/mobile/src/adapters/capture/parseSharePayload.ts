import type { IncomingShare } from "@joinery/platform/shareReceiver";
import { z } from "zod";

const fileSchema = z.object({
  mimeType: z.string().nullish(),
  /** iOS: the URI of a copy in the app group. */
  path: z.string().nullish(),
  /** Android: the sender's URI, which is readable while the activity lives. */
  contentUri: z.string().nullish(),
  /** Android: a copy in the cache under the file's name, or the original in external storage. */
  filePath: z.string().nullish(),
});

const payloadSchema = z.object({
  text: z.string().nullish(),
  weburls: z.array(z.object({ url: z.string() })).default([]),
  // Android appends an element that is not a file to a share of one file.
  files: z.array(fileSchema.nullable().catch(null)).default([]),
});

type SharedFile = z.output<typeof fileSchema>;

/** Prefers a copy, which outlives the activity. Android's copies overwrite those of equal name. */
function getFileUri(file: SharedFile, files: readonly SharedFile[], cacheUri: string): string {
  const copyUri = `file://${file.filePath?.split("/").map(encodeURIComponent).join("/")}`;
  const isUnique = files.every((other) => other === file || other.filePath !== file.filePath);
  return copyUri.startsWith(cacheUri) && isUnique ? copyUri : (file.path ?? file.contentUri ?? "");
}

/**
 * Converts the value of expo-share-intent's `onChange` event: JSON on iOS and an object on Android.
 * The library's `parseShareIntent` drops `contentUri` and every link but the first.
 */
export function parseSharePayload(value: unknown, cacheUri: string): IncomingShare {
  const payload = payloadSchema
    .catch({ weburls: [], files: [] })
    .parse(typeof value === "string" ? JSON.parse(value) : value);
  const files = payload.files.flatMap((file) => (file?.path || file?.contentUri ? [file] : []));
  const texts = payload.text ? [payload.text] : payload.weburls.map(({ url }) => url);
  const share: IncomingShare = { texts, imageUris: [], otherFileUris: [] };
  for (const file of files) {
    const uris = file.mimeType?.startsWith("image/") ? share.imageUris : share.otherFileUris;
    uris.push(getFileUri(file, files, cacheUri));
  }
  return share;
}
