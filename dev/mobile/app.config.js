const appConfig = require("@joinery/mobile/app.config");

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, "web"],
  web: { bundler: "metro", output: "single", favicon: appConfig.icon },
};
