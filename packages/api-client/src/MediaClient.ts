import { ApiError } from "./ApiError";
import type { HttpClient } from "./createHttpClient";
import { getExactBuffer } from "./getExactBuffer";
import { type Credentials, sendRequest } from "./sendRequest";

export class MediaClient {
  constructor(private readonly httpClient: HttpClient) {}

  async uploadObject(
    objectKey: string,
    bytes: Uint8Array,
    credentials: Credentials,
  ): Promise<void> {
    await sendRequest(
      this.httpClient,
      {
        method: "PUT",
        url: `/media/${encodeURIComponent(objectKey)}`,
        data: getExactBuffer(bytes),
        // React Native on Android fails a request that has a body and no content type.
        headers: { "Content-Type": "application/octet-stream" },
      },
      { ...credentials, timeoutMode: "inactivity" },
    );
  }

  /** Resolves to null when the server does not have the object. */
  async downloadObject(objectKey: string, credentials: Credentials): Promise<Uint8Array | null> {
    try {
      const body = await sendRequest<ArrayBuffer>(
        this.httpClient,
        { url: `/media/${encodeURIComponent(objectKey)}`, responseType: "arraybuffer" },
        { ...credentials, timeoutMode: "inactivity" },
      );
      return new Uint8Array(body);
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) return null;
      throw error;
    }
  }
}
