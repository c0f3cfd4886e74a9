import type { UploadBody } from "@joinery/platform/requestBody";
import { MAX_MEDIA_OBJECT_BYTES } from "@joinery/shared/limits";
import { missingMediaResponseSchema } from "@joinery/shared/syncPayloads";
import type { AxiosResponse } from "axios";
import { ApiError, isLinkFailure, isServerBusy } from "./ApiError";
import { type HttpClient, parseResponseBody } from "./createHttpClient";
import { RequestSizer } from "./RequestSizer";
import { type Credentials, createUploadConfig, fetchResponse, sendRequest } from "./sendRequest";

const MIN_RANGE_BYTES = 16 * 1024;
const INITIAL_RANGE_BYTES = 128 * 1024;
/** React Native decodes a binary response from base64 in one task. */
const MAX_RANGE_BYTES = 512 * 1024;

interface PartialDownload {
  objectKey: string;
  entityTag: string | undefined;
  /** Has the size of the whole object. */
  bytes: Uint8Array;
  receivedByteCount: number;
}

function getObjectUrl(objectKey: string): string {
  return `/media/${encodeURIComponent(objectKey)}`;
}

/** Adds a 206 response to `download`, which is undefined before the first range. */
function appendRange(
  objectKey: string,
  download: PartialDownload | undefined,
  { headers, data }: AxiosResponse<ArrayBuffer>,
): PartialDownload {
  const match = /^bytes (\d+)-\d+\/(\d+)$/.exec(headers["content-range"]);
  const [offset, totalByteCount] = [Number(match?.[1]), Number(match?.[2])];
  const receivedByteCount = offset + data.byteLength;
  const isNextRange =
    offset === (download?.receivedByteCount ?? 0) &&
    receivedByteCount > offset &&
    receivedByteCount <= totalByteCount &&
    totalByteCount === (download?.bytes.length ?? Math.min(totalByteCount, MAX_MEDIA_OBJECT_BYTES));
  if (!isNextRange) throw new ApiError({ code: "invalid_response", status: 206 });
  const bytes = download?.bytes ?? new Uint8Array(totalByteCount);
  bytes.set(new Uint8Array(data), offset);
  return { objectKey, entityTag: headers.etag, bytes, receivedByteCount };
}

export class MediaClient {
  private readonly sizer = new RequestSizer(MIN_RANGE_BYTES, MAX_RANGE_BYTES, INITIAL_RANGE_BYTES);
  /** The last download that a link failure or a busy server interrupted. */
  private interruptedDownload: PartialDownload | undefined;

  constructor(private readonly httpClient: HttpClient) {}

  async uploadObject(objectKey: string, file: UploadBody, credentials: Credentials): Promise<void> {
    const config = createUploadConfig(file, "application/octet-stream");
    await sendRequest(
      this.httpClient,
      { ...config, method: "PUT", url: getObjectUrl(objectKey) },
      { ...credentials, bodyByteCount: file.byteCount },
    );
  }

  /**
   * Resolves to null when the server does not have the object. React Native delivers nothing of an
   * interrupted binary response, so the object is requested in ranges. After a failure, the next
   * call for `objectKey` continues after the last complete range.
   */
  async downloadObject(
    objectKey: string,
    credentials: Credentials,
    onProgress?: () => void,
  ): Promise<Uint8Array | null> {
    let download = this.takeInterruptedDownload(objectKey);
    // A failure that follows a complete range is retried at once, since the link worked just now.
    let canRetry = false;
    while (!download || download.receivedByteCount < download.bytes.length) {
      try {
        const response = await this.requestNextRange(objectKey, download, credentials);
        // The object was replaced since the first range, or a proxy removed `Range`.
        if (response.status !== 206) return new Uint8Array(response.data);
        download = appendRange(objectKey, download, response);
        canRetry = true;
        onProgress?.();
      } catch (error) {
        if (error instanceof ApiError && error.status === 404) return null;
        if (canRetry && isLinkFailure(error)) {
          canRetry = false;
          continue;
        }
        if (download && (isLinkFailure(error) || isServerBusy(error)))
          this.interruptedDownload = download;
        throw error;
      }
    }
    return download.bytes;
  }

  /** Returns the keys that the account's live records name and that have no stored object. */
  async listMissingObjects(credentials: Credentials): Promise<string[]> {
    const body = await sendRequest(this.httpClient, { url: "/missing-media" }, credentials);
    return parseResponseBody(missingMediaResponseSchema, body).objectKeys;
  }

  private takeInterruptedDownload(objectKey: string): PartialDownload | undefined {
    const download = this.interruptedDownload;
    if (download?.objectKey !== objectKey) return undefined;
    this.interruptedDownload = undefined;
    return download;
  }

  private async requestNextRange(
    objectKey: string,
    download: PartialDownload | undefined,
    credentials: Credentials,
  ): Promise<AxiosResponse<ArrayBuffer>> {
    const offset = download?.receivedByteCount ?? 0;
    const headers = {
      Range: `bytes=${offset}-${offset + this.sizer.size - 1}`,
      "If-Range": download?.entityTag,
    };
    const startTimeMs = Date.now();
    try {
      const response = await fetchResponse<ArrayBuffer>(
        this.httpClient,
        { url: getObjectUrl(objectKey), headers, responseType: "arraybuffer" },
        credentials,
      );
      if (response.data.byteLength >= this.sizer.size)
        this.sizer.recordSuccess(Date.now() - startTimeMs);
      return response;
    } catch (error) {
      this.sizer.recordFailure(error, Date.now() - startTimeMs);
      throw error;
    }
  }
}
