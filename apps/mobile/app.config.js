const path = require("node:path");

const PRIMARY_COLOR = "#007a69";
const APPLICATION_ID = "app.joinery.mobile";

/** Returns an absolute path, because dev/mobile loads this configuration from another directory. */
const resolveAsset = (fileName) => path.join(__dirname, "assets", fileName);

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Joinery",
  slug: "joinery",
  version: "1.0.0",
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
    ],
    adaptiveIcon: {
      foregroundImage: resolveAsset("adaptive-icon.png"),
      monochromeImage: resolveAsset("adaptive-icon.png"),
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-sqlite",
    "expo-localization",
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
        cameraPermission: false,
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
