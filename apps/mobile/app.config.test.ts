import { execFileSync } from "node:child_process";
import { expect, it } from "vitest";

const { ios, android } = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  }),
)._internal.modResults;
const { manifest } = android.manifest;

function listAndroidPermissions(nodeAction?: "remove") {
  return manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] === nodeAction)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
}

it("lets audio and sync run in the background on iOS", () => {
  expect(ios.infoPlist.UIBackgroundModes.toSorted()).toEqual(["audio", "fetch", "processing"]);
});

it("plays audio in a foreground service on Android", () => {
  expect(listAndroidPermissions()).toEqual(
    expect.arrayContaining(["FOREGROUND_SERVICE", "FOREGROUND_SERVICE_MEDIA_PLAYBACK"]),
  );
  const serviceTypes = manifest.application[0].service.map(
    ({ $ }) => $["android:foregroundServiceType"],
  );
  expect(serviceTypes).toEqual(["mediaPlayback"]);
});

it("requests neither the microphone nor the camera", () => {
  expect(ios.infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
  expect(ios.infoPlist).not.toHaveProperty("NSCameraUsageDescription");
  expect(listAndroidPermissions()).not.toContain("RECORD_AUDIO");
  // A removal also overrides the manifests of libraries.
  expect(listAndroidPermissions("remove")).toEqual(
    expect.arrayContaining(["RECORD_AUDIO", "CAMERA"]),
  );
});

it("removes the photo library permission on Android", () => {
  expect(listAndroidPermissions("remove")).toContain("READ_MEDIA_IMAGES");
});

it("lets Android back up and transfer all app data", () => {
  const attributes = manifest.application[0].$;
  expect(attributes["android:allowBackup"]).toBe("true");
  expect(attributes).not.toHaveProperty("android:fullBackupContent");
  expect(attributes).not.toHaveProperty("android:dataExtractionRules");
});
