import type { ServiceDependencies } from "@joinery/core/createServices";
import { Platform } from "react-native";
import { createDeviceDependencies } from "@/adapters/createDeviceDependencies";
import { createAiStandIns } from "./ai/createAiStandIns";
import { DEV_API_URL } from "./apiUrl";
import { createBrowserStandIns } from "./browser/createBrowserStandIns";
import { createPlanStandIns } from "./plans/createPlanStandIns";
import { createSpeechStandIns } from "./speech/createSpeechStandIns";

/** The real adapters, with stand-ins for paid services and for what a browser lacks. */
export function createDevDependencies(): ServiceDependencies {
  const deviceDependencies = createDeviceDependencies(DEV_API_URL);
  return {
    ...deviceDependencies,
    ...(Platform.OS === "web" && createBrowserStandIns(deviceDependencies)),
    ...createPlanStandIns(deviceDependencies),
    ...createAiStandIns(deviceDependencies),
    ...createSpeechStandIns(deviceDependencies),
  };
}
