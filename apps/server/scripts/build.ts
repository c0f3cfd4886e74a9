import { cp, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { build } from "esbuild";
import manifest from "../package.json" with { type: "json" };

const packageDirectory = join(import.meta.dirname, "..");
const outputDirectory = resolve(packageDirectory, process.argv[2] ?? "dist");

const { metafile } = await build({
  absWorkingDir: packageDirectory,
  entryPoints: { main: "src/main.ts" },
  outdir: outputDirectory,
  bundle: true,
  // Workspaces export TypeScript source, so only they are bundled.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@joinery/")),
  platform: "node",
  target: "node24",
  format: "esm",
  sourcemap: true,
  metafile: true,
});
await writeFile(join(outputDirectory, "metafile.json"), JSON.stringify(metafile));
await cp(join(packageDirectory, "src/database/migrations"), join(outputDirectory, "migrations"), {
  recursive: true,
});
