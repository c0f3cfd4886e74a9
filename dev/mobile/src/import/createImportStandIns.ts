import type { ServiceDependencies } from "@joinery/core/createServices";
import { Platform } from "react-native";

async function readObjectUrl(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** The real picker works in a browser, but expo-file-system cannot read the URL that it returns. */
export function createImportStandIns({
  documentPicker,
}: ServiceDependencies): Partial<ServiceDependencies> {
  if (Platform.OS !== "web") return {};
  return { documentPicker: { ...documentPicker, readDocument: readObjectUrl } };
}
