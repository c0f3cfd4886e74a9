import type { ServiceDependencies } from "@joinery/core/createServices";
import { Platform } from "react-native";
import { browserShareReceiver } from "./browserShareReceiver";

export function createCaptureStandIns({
  shareReceiver,
}: ServiceDependencies): Partial<ServiceDependencies> {
  return { shareReceiver: Platform.OS === "web" ? browserShareReceiver : shareReceiver };
}
