import Constants from "expo-constants";
import { Platform } from "react-native";
import { testHooks } from "./testHooks";

// A device reaches the dev API on the computer that serves its bundle.
const bundlerHost =
  Platform.OS === "web" ? undefined : Constants.expoConfig?.hostUri?.split(":")[0];

export const DEV_API_URL =
  testHooks.apiUrl ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${bundlerHost ?? "127.0.0.1"}:8787`;
