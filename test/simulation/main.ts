import { parseArgs } from "node:util";
import { createSimulationEnvironment, SERVER_NAMES } from "./createSimulationEnvironment";
import { runSimulation } from "./runSimulation";

const PROGRESS_INTERVAL = 500;

const { values } = parseArgs({
  options: {
    seeds: { type: "string", default: "1000" },
    "first-seed": { type: "string", default: "1" },
    server: { type: "string", default: "memory" },
    legacy: { type: "boolean", default: false },
    trace: { type: "boolean", default: false },
  },
});
const seedCount = Number(values.seeds);
const firstSeed = Number(values["first-seed"]);

if (
  ![seedCount, firstSeed].every((value) => Number.isInteger(value) && value > 0) ||
  !SERVER_NAMES.includes(values.server)
) {
  console.error(
    `Usage: npm run test:simulation -- [--seeds <count>] [--first-seed <seed>] [--server <${SERVER_NAMES.join("|")}>] [--legacy] [--trace]`,
  );
  process.exit(2);
}

const writeTrace = values.trace ? console.log : undefined;
const environment = await createSimulationEnvironment(values.server, writeTrace);
let passedCount = 0;
try {
  while (passedCount < seedCount) {
    await runSimulation(firstSeed + passedCount, environment, values.legacy);
    passedCount += 1;
    if (passedCount % PROGRESS_INTERVAL === 0 || passedCount === seedCount)
      console.log(`${passedCount} of ${seedCount} seeds passed`);
  }
  console.table(environment.eventCounts);
} catch (error) {
  console.error(error);
  console.error(
    `Reproduce: npm run test:simulation -- --seeds 1 --first-seed ${firstSeed + passedCount} --server ${values.server}${values.legacy ? " --legacy" : ""} --trace`,
  );
  process.exitCode = 1;
} finally {
  await environment.backend.stop();
}
