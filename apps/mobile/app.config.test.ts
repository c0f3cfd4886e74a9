import { execSync } from "node:child_process";
import { expect, it } from "vitest";

function readCommandJson(command: string) {
  return JSON.parse(
    execSync(`npx ${command} --json`, {
      cwd: import.meta.dirname,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      encoding: "utf8",
    }),
  );
}

const { ios, android } = readCommandJson("expo config --type introspect")._internal.modResults;
const { manifest } = android.manifest;

function listAndroidPermissions(nodeAction?: "remove") {
  return manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] === nodeAction)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
}

it("adopts the scene life cycle, with one scene", () => {
  expect(ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
    },
  });
});

it("declares no right-to-left layout", () => {
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  expect(android.strings.resources.string).toContainEqual({
    $: expect.objectContaining({ name: "ExpoLocalization_supportsRTL" }),
    _: "false",
  });
});

it.each(["NSCameraUsageDescription", "NSFaceIDUsageDescription", "NSPhotoLibraryUsageDescription"])(
  "supplies its own %s",
  (key) => expect(ios.infoPlist[key]).toMatch(/^Joinery /),
);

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

it("builds the patched expo-speech from source on Android, in place of its prebuilt library", () => {
  const { configuration } = readCommandJson("expo-modules-autolinking resolve --platform android");
  expect(configuration.buildFromSource).toEqual(["expo-speech"]);
});

it("links the local modules on iOS", () => {
  const { modules } = readCommandJson("expo-modules-autolinking resolve --platform apple");
  expect(modules.flatMap(({ pods }) => pods.map(({ podName }) => podName))).toEqual(
    expect.arrayContaining(["StoreBilling", "VerbatimInput"]),
  );
  expect(modules.flatMap(({ appDelegateSubscribers }) => appDelegateSubscribers)).toContain(
    "VerbatimInputSubscriber",
  );
});
