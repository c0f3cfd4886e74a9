const path = require("node:path");
const appConfig = require("@joinery/mobile/tailwind.config");

module.exports = {
  ...appConfig,
  content: [...appConfig.content, path.join(__dirname, "src/**/*.tsx")],
};
