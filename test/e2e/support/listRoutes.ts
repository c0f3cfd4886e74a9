import { globSync } from "node:fs";
import { join } from "node:path";

const ROUTE_DIRECTORY = join(import.meta.dirname, "../../../apps/mobile/src/app");

/**
 * Returns the path of every route file, each without and with `parameters` as its query string.
 * Dynamic segments are filled in from `parameters`.
 */
export function listRoutes(parameters: { projectId: string; itemId: string }): string[] {
  const query = new URLSearchParams(parameters);
  const getParameter = (_segment: string, name: string): string => {
    const value = query.get(name);
    if (value === null) throw new Error(`No value for dynamic route segment: name=${name}`);
    return value;
  };
  return globSync("**/*.tsx", { cwd: ROUTE_DIRECTORY })
    .filter((fileName) => !/(^|\/)(_layout|\+native-intent)\./.test(fileName))
    .map((fileName) =>
      fileName
        .replace(/(^|\/)index\.tsx$|\.tsx$/, "")
        .replace("+not-found", "unknown-route")
        .replace(/\[(\w+)\]/g, getParameter),
    )
    .sort()
    .flatMap((path) => [`/${path}`, `/${path}?${query}`]);
}
