import { request as createHttpRequest, type OutgoingHttpHeaders } from "node:http";
import { onTestFinished } from "vitest";

/** Sends only the headers of a request. `status` resolves when the server answers. */
export function startUpload(url: string, headers: OutgoingHttpHeaders, method = "POST") {
  const request = createHttpRequest(url, { method, headers });
  request.on("error", () => {}).flushHeaders();
  onTestFinished(() => void request.destroy());
  const status = new Promise((resolve) =>
    request.on("response", ({ statusCode }) => resolve(statusCode)),
  );
  return { request, status };
}
