const path = require("node:path");

const PRIMARY_COLOR = "#007a69";
const APPLICATION_ID = "app.joinery.mobile";

/** Returns an absolute path, because dev/mobile loads this configuration from another directory. */
const resolveAsset = (fileName) => path.join(__dirname, "assets", fileName);

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Joinery",
  slug: "joinery",
  version: "1.1.0",
  scheme: "joinery",
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: resolveAsset("icon.png"),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    blockedPermissions: [
      // Expo's template requests it, and the app draws over no other app.
      "android.permission.SYSTEM_ALERT_WINDOW",
      // expo-screen-capture requests it to detect screenshots, and Google Play restricts it.
      "android.permission.READ_MEDIA_IMAGES",
      // expo-image-picker requests it, and the app opens only the photo library.
      "android.permission.CAMERA",
    ],
    adaptiveIcon: {
      foregroundImage: resolveAsset("adaptive-icon.png"),
      monochromeImage: resolveAsset("adaptive-icon.png"),
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    // iOS 27 asserts at launch without the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    require.resolve("./plugins/withBackgroundLaunch"),
    "expo-sqlite",
    // The interface is English, and a mirrored list has its drag handles outside the gesture area.
    ["expo-localization", { supportsRTL: false }],
    "expo-background-task",
    [
      "expo-local-authentication",
      { faceIDPermission: "Joinery uses Face ID to unlock your hidden projects." },
    ],
    // The plugin's backup rules would leave the database out of a transfer to a new phone. Restored
    // secrets cannot be decrypted there, and the module discards them.
    ["expo-secure-store", { configureAndroidBackup: false }],
    [
      "expo-splash-screen",
      { image: resolveAsset("adaptive-icon.png"), imageWidth: 200, backgroundColor: PRIMARY_COLOR },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Joinery adds the photos you choose to a project, or turns them into text.",
        // The App Store rejects a binary that references the camera API without this string.
        cameraPermission: "Joinery uses the camera only if you take a photo for a project.",
        microphonePermission: false,
      },
    ],
    [
      "expo-share-intent",
      {
        iosShareExtensionName: "Save to Joinery",
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: 20,
        },
        androidIntentFilters: ["text/*", "image/*"],
        androidMultiIntentFilters: ["image/*"],
      },
    ],
  ],
};
