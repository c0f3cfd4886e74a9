import { cp, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { build } from "esbuild";

const packageDirectory = join(import.meta.dirname, "..");
const outputDirectory = resolve(packageDirectory, process.argv[2] ?? "dist");

const { metafile } = await build({
  absWorkingDir: packageDirectory,
  entryPoints: { main: "src/main.ts", aacWorker: "src/audio/aacWorker.ts" },
  outdir: outputDirectory,
  bundle: true,
  // Bundled CommonJS dependencies load Node's modules with `require`, which ES modules lack.
  banner: {
    js: 'const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);',
  },
  platform: "node",
  target: "node24",
  format: "esm",
  sourcemap: true,
  sourcesContent: false,
  metafile: true,
});
await writeFile(join(outputDirectory, "metafile.json"), JSON.stringify(metafile));
await writeFile(join(outputDirectory, "package.json"), JSON.stringify({ type: "module" }));
await cp(join(packageDirectory, "src/database/migrations"), join(outputDirectory, "migrations"), {
  recursive: true,
});
