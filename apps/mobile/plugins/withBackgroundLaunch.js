const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// In a foreground launch the scene connects before the delay ends, and passes its own launch options.
const START_WITHOUT_SCENE = `    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard self.window == nil else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }`;

/**
 * Expo's scene delegate starts React Native when a scene connects. iOS connects none when it
 * launches the app for a background task, which would then wait until it expires.
 */
module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: START_WITHOUT_SCENE,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag: "background-launch",
      comment: "//",
    }).contents;
    return modConfig;
  });
};
