const path = require("node:path");

const rootDir = path.join(__dirname, "../..");

function createProject(platform) {
  const transformer = [require.resolve("./support/transformer.cjs"), { platform }];
  return {
    preset: path.dirname(require.resolve(`jest-expo/${platform}/jest-preset`)),
    rootDir,
    roots: [__dirname],
    setupFilesAfterEnv: [require.resolve("./support/setUpTests.ts")],
    moduleNameMapper: {
      "^@/(.*)": "<rootDir>/apps/mobile/src/$1",
      // Metro takes the patched sources, and Jest would take the prebuilt copies.
      "^(@gorhom/bottom-sheet|react-native-draggable-flatlist)$": "$1/src",
    },
    transform: { "\\.[jt]sx?$": transformer, "\\.(css|mjs)$": transformer },
    transformIgnorePatterns: [],
  };
}

module.exports = {
  rootDir,
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: ["ios", "android"].map(createProject),
};
