import { Buffer } from "node:buffer";
import { once } from "node:events";
import { type ClientRequest, request } from "node:http";
import { buffer } from "node:stream/consumers";
import { gzipSync } from "node:zlib";
import { isAndroid } from "./nativeModule";

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string; base64?: string; uri?: string };
  responseType: "text" | "base64";
}

/** Follows RCTNetworking.mm and NetworkingModule.kt. */
async function readBody({ method, headers, data }: NativeRequest) {
  if (method === "GET" || (data.string ?? data.base64 ?? data.uri) === undefined) return undefined;
  if (isAndroid && !headers["content-type"])
    throw new Error("Payload is set but no content-type header specified");
  if (data.string !== undefined)
    return headers["content-encoding"] === "gzip"
      ? gzipSync(data.string)
      : Buffer.from(data.string);
  if (isAndroid) delete headers["content-encoding"];
  if (data.base64 !== undefined) return Buffer.from(data.base64, "base64");
  const { File } = require("expo-file-system");
  return Buffer.from(await new File(data.uri).bytes());
}

/** The native side of React Native's XMLHttpRequest, over real HTTP. */
export function createNetworking() {
  const sentRequests: NativeRequest[] = [];

  function createModule() {
    const { DeviceEventEmitter } = require("react-native");
    const clientRequests = new Map<number, ClientRequest>();

    async function executeRequest(requestId: number, nativeRequest: NativeRequest) {
      const emit = (eventName: string, ...values: unknown[]) =>
        DeviceEventEmitter.emit(eventName, [requestId, ...values]);
      const { method, url, headers, responseType } = nativeRequest;
      sentRequests.push(nativeRequest);
      try {
        const body = await readBody(nativeRequest);
        const clientRequest = request(url, { method, headers, agent: false }).end(body);
        clientRequests.set(requestId, clientRequest);
        if (body) emit("didSendNetworkData", body.length, body.length);
        const [response] = await once(clientRequest, "response");
        emit("didReceiveNetworkResponse", response.statusCode, response.headers, url);
        const bytes = await buffer(response);
        if (responseType === "text") {
          const byteCount = isAndroid ? -1 : bytes.length;
          emit("didReceiveNetworkIncrementalData", bytes.toString(), byteCount, byteCount);
        } else {
          emit("didReceiveNetworkDataProgress", bytes.length, bytes.length);
          emit("didReceiveNetworkData", bytes.toString("base64"));
        }
        emit("didCompleteNetworkResponse", null, false);
      } catch (error) {
        emit("didCompleteNetworkResponse", String(error), false);
      }
    }

    return {
      abortRequest: (requestId: number) => clientRequests.get(requestId)?.destroy(),
      sendRequest: isAndroid
        ? (method, url, requestId, headerEntries, data, responseType) => {
            const headers = Object.fromEntries(headerEntries);
            void executeRequest(requestId, { method, url, headers, data, responseType });
          }
        : (nativeRequest: NativeRequest, reportRequestId: (requestId: number) => void) => {
            reportRequestId(sentRequests.length + 1);
            void executeRequest(sentRequests.length + 1, nativeRequest);
          },
    };
  }

  return { sentRequests, createModule };
}
