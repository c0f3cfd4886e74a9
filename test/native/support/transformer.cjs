const { execFileSync } = require("node:child_process");
const { hash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const { dirname, extname, join } = require("node:path");
const babelJest = require("babel-jest");
const { transformSync } = require("esbuild");

const BABEL_CONFIG_PATH = join(__dirname, "../../../apps/mobile/babel.config.js");
const CONFIGURATION_HASH = [
  __filename,
  BABEL_CONFIG_PATH,
  join(__dirname, "../../../package-lock.json"),
]
  .map((path) => hash("sha1", readFileSync(path)))
  .join();
/** React Native has Flow types, and the workspace packages have neither JSX nor worklets. */
const PRESET_ONLY_SOURCE = /node_modules\/@?react-native\/|\/packages\/[\w-]+\/src\//;
/** Reanimated inspects their worklets. */
const WORKLET_LIBRARY = /node_modules\/(@gorhom\/bottom-sheet|react-native-draggable-flatlist)\//;

/** Replaces Metro's `require.context`. Its files are listed at run time, since output is cached. */
function expandRequireContext({ template }) {
  function CallExpression(path, { filename }) {
    if (!path.get("callee").matchesPattern("require.context")) return;
    const directory = JSON.stringify(join(dirname(filename), path.node.arguments[0].value, "/"));
    path.replaceWith(
      template.expression.ast(`Object.assign((key) => require(${directory} + key), {
        keys: () =>
          require("node:fs").globSync("**/*.{ts,tsx}", { cwd: ${directory} }).map((name) => "./" + name),
      })`),
    );
  }
  return { visitor: { CallExpression } };
}

/** Compiles the app's style sheet as NativeWind's Metro plugin does. */
function transformStyleSheet(path, platform) {
  const { cssToReactNativeRuntime } = require("react-native-css-interop/css-to-rn");
  const css = execFileSync("npx", ["tailwindcss", "--input", path], {
    cwd: dirname(path),
    env: { ...process.env, NATIVEWIND_OS: platform },
    stdio: "pipe",
  });
  const styles = JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }));
  return {
    code: `require("react-native-css-interop/dist/runtime/components");
      require("react-native-css-interop").StyleSheet.registerCompiled(${styles});`,
  };
}

function transformLibrary(source, path, platform) {
  if (path.endsWith(".cjs") || path.includes("/cjs/")) return { code: source };
  return transformSync(source, {
    loader: { ".ts": "ts", ".tsx": "tsx" }[extname(path)] ?? "jsx",
    format: "cjs",
    jsx: "automatic",
    define: { "process.env.EXPO_OS": JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
}

/** The app takes its own Babel configuration, and other code the fastest transform that works. */
exports.createTransformer = ({ platform }) => {
  const createBabel = (options) =>
    babelJest.createTransformer({
      caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
      babelrc: false,
      ...options,
    });
  const appBabel = createBabel({ configFile: BABEL_CONFIG_PATH, plugins: [expandRequireContext] });
  const presetBabel = createBabel({
    configFile: false,
    presets: [["babel-preset-expo", { reanimated: false, worklets: false }]],
  });
  return {
    getCacheKey(source, path) {
      // The output depends on the class names in every source file, so no later run reuses it.
      if (path.endsWith(".css")) return `${platform}${Math.round(performance.timeOrigin)}`;
      return hash("sha1", [CONFIGURATION_HASH, platform, path, source].join());
    },
    process(source, path, options) {
      if (path.endsWith(".css")) return transformStyleSheet(path, platform);
      if (PRESET_ONLY_SOURCE.test(path)) return presetBabel.process(source, path, options);
      if (WORKLET_LIBRARY.test(path) || !path.includes("node_modules"))
        return appBabel.process(source, path, options);
      return transformLibrary(source, path, platform);
    },
  };
};
