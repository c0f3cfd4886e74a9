import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import manifest from "../../apps/server/package.json" with { type: "json" };
import { signInByEmail } from "./apiRequests";
import { createServerEnvironment } from "./createServerEnvironment";

const BUILD_SCRIPT = join(import.meta.dirname, "../../apps/server/scripts/build.ts");
const NODE_FLAGS = manifest.scripts.start.split(" ").filter((word) => word.startsWith("--"));

/** Spawns Node with `nodeArguments` and resolves when it prints its loopback URL. */
export async function spawnServer(nodeArguments: string[], variables: Record<string, string>) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info", ...variables },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exitCode = once(child, "close").then(([code]) => code as number | null);
  const outputLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        outputLines.push(line);
        const match = line.match(/http:\/\/127\.0\.0\.1:\d+/);
        if (match) resolve(match[0]);
      });
    }
    exitCode.then(
      (code) => reject(new Error(`Server exited with status ${code}: ${outputLines.join("\n")}`)),
      reject,
    );
  });
  return {
    url,
    pid: child.pid as number,
    outputLines,
    /** Resolves to the exit status. */
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Builds the production server. Its processes share one database and one media directory. */
export async function createDeployment() {
  const environment = await createServerEnvironment();
  const outputDirectory = await mkdtemp(join(tmpdir(), "joinery-server-"));
  await promisify(execFile)(process.execPath, [BUILD_SCRIPT, outputDirectory]);
  const processes: Awaited<ReturnType<typeof spawnServer>>[] = [];

  return {
    variables: environment.variables,
    async startProcess(variables: Record<string, string> = {}) {
      const serverProcess = await spawnServer([...NODE_FLAGS, join(outputDirectory, "main.js")], {
        ...environment.variables,
        ...variables,
      });
      processes.push(serverProcess);
      return {
        ...serverProcess,
        signIn: (email?: string, headers?: Record<string, string>) =>
          signInByEmail(serverProcess.url, environment.smtpServer, email, headers),
      };
    },
    async dispose() {
      await Promise.all(processes.map((serverProcess) => serverProcess.stop("SIGKILL")));
      await Promise.all([environment.dispose(), rm(outputDirectory, { recursive: true })]);
    },
  };
}
