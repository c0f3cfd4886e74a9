// Fails when a bundle written by `npm run build` contains a module from dev/, test/ or bench/,
// or when a phone bundle exceeds `MAX_BUNDLE_BYTES`.
import assert from "node:assert/strict";
import { globSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const rootDirectory = join(import.meta.dirname, "..");
const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_MODULE = /^\/?(dev|test|bench)\/|@joinery\/(dev-|test|bench)|\.test\.tsx?$/;

function readJson(path: string) {
  return JSON.parse(readFileSync(join(rootDirectory, path), "utf8"));
}

/** `modulePaths` are relative to the repository root. */
function checkBundle(bundleName: string, modulePaths: string[], entryPoint: string) {
  assert.ok(modulePaths.includes(entryPoint), `The ${bundleName} bundle lacks ${entryPoint}`);
  assert.deepEqual(
    modulePaths.filter((path) => DEVELOPMENT_MODULE.test(path)),
    [],
    `The ${bundleName} bundle contains development modules`,
  );
  console.log(`${bundleName}: ${modulePaths.length} modules, none from dev/, test/ or bench/`);
}

const serverInputs = Object.keys(readJson("apps/server/dist/metafile.json").inputs);
checkBundle(
  "server",
  serverInputs.map((path) => join("apps/server", path)),
  "apps/server/src/main.ts",
);

for (const platform of ["ios", "android"]) {
  const pattern = `apps/mobile/dist/_expo/static/js/${platform}/*.map`;
  const [sourceMapPath] = globSync(pattern, { cwd: rootDirectory });
  assert.ok(sourceMapPath, `No source map matches ${pattern}`);
  checkBundle(platform, readJson(sourceMapPath).sources, "/apps/mobile/index.ts");
  const { size } = statSync(join(rootDirectory, sourceMapPath.replace(/\.map$/, "")));
  console.log(`${platform}: ${size} bytes of bytecode`);
  assert.ok(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
