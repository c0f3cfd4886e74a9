import type { BodyCompressor } from "@joinery/platform/requestBody";

/**
 * React Native gzips a string body itself, off the JS thread, when the request has
 * `Content-Encoding: gzip`. On Android it removes that header from any other kind of body.
 */
export const bodyCompressor: BodyCompressor = { createGzipBody: async (text) => text };
