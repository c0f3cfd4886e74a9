const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Creates the configuration of this app, or of the dev entry point at another `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  return withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, "global.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
