import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";
import manifest from "../../apps/server/package.json" with { type: "json" };
import { signInByEmail } from "./apiRequests";
import { createServerEnvironment } from "./createServerEnvironment";

/** An undefined value removes the variable from the inherited environment. */
type Variables = Record<string, string | undefined>;

const REPOSITORY_DIRECTORY = join(import.meta.dirname, "../..");

/** Runs a shell command that starts with `exec`, and resolves when it prints its loopback URL. */
export async function spawnServer(
  command: string,
  variables: Variables,
  workingDirectory = REPOSITORY_DIRECTORY,
) {
  const child = spawn(command, {
    shell: true,
    cwd: workingDirectory,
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

/** Builds the server into a new directory that has the repository's layout but no node_modules. */
async function buildServer(sourceDirectory: string, variables: Variables) {
  const rootDirectory = await mkdtemp(join(tmpdir(), "joinery-server-"));
  await promisify(execFile)(process.execPath, [
    join(sourceDirectory, "apps/server/scripts/build.ts"),
    join(rootDirectory, "apps/server/dist"),
  ]);
  for (const path of ["package.json", "apps/server/package.json"]) {
    await cp(join(sourceDirectory, path), join(rootDirectory, path));
  }
  const assignments = Object.entries(variables).map(([name, value]) => `${name}="${value}"`);
  await writeFile(join(rootDirectory, ".env"), assignments.join("\n"));
  return rootDirectory;
}

/** Builds a checkout's server. Its processes share one database and one media directory. */
export async function createDeployment(sourceDirectory = REPOSITORY_DIRECTORY) {
  const environment = await createServerEnvironment();
  const rootDirectory = await buildServer(sourceDirectory, environment.variables);
  const processes: Awaited<ReturnType<typeof spawnServer>>[] = [];

  return {
    rootDirectory,
    variables: environment.variables,
    async startProcess(variables: Variables = {}) {
      const serverProcess = await spawnServer(
        manifest.scripts.start,
        { ...environment.variables, ...variables },
        join(rootDirectory, "apps/server"),
      );
      processes.push(serverProcess);
      return {
        ...serverProcess,
        signIn: (email?: string, headers?: Record<string, string>) =>
          signInByEmail(serverProcess.url, environment.smtpServer, email, headers),
      };
    },
    async dispose() {
      await Promise.all(processes.map((serverProcess) => serverProcess.stop("SIGKILL")));
      await Promise.all([environment.dispose(), rm(rootDirectory, { recursive: true })]);
    },
  };
}
