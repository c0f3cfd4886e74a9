const config = require("@joinery/mobile/createMetroConfig")(__dirname);

// The browser build of expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
