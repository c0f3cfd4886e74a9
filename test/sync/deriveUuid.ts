import { hash } from "node:crypto";

/** Returns a uniformly distributed id that depends only on `name`. */
export function deriveUuid(name: string) {
  return hash("md5", name).replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}
