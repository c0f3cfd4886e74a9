import type { Clipboard } from "@joinery/platform/clipboard";
import type { Clock } from "@joinery/platform/clock";
import type { Cryptography } from "@joinery/platform/cryptography";
import type { Localization } from "@joinery/platform/localization";
import type { ShareSheet } from "@joinery/platform/shareSheet";
import { v4 as createRandomUuid } from "uuid";
import { createStore } from "zustand/vanilla";
import { UserError } from "../common/UserError";
import type { ItemCache } from "../items/ItemCache";
import type { ProjectItem } from "../items/projectItem";
import type { PlanPolicy } from "../plans/PlanPolicy";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import { assembleOutput, type OutputContext, resolveItemText } from "./assembleOutput";

export const EMPTY_SELECTION_MESSAGE = "Select at least one item";

export type Destination = "clipboard" | "shareSheet";

/** The `%R` and `%U` values on display, by order of occurrence. The arrays grow on demand. */
export interface RandomValues {
  numbers: number[];
  uuids: string[];
}

interface OutputServiceDependencies {
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  clock: Clock;
  localization: Localization;
  planPolicy: PlanPolicy;
  projectCatalog: ProjectCatalog;
  itemCache: ItemCache;
  cryptography: Cryptography;
}

function createRandomValues(): RandomValues {
  return { numbers: [], uuids: [] };
}

/** Returns a generator that replays `values`, then extends them with `generateValue`. */
function createReplayGenerator<Value>(values: Value[], generateValue: () => Value): () => Value {
  let index = -1;
  return () => {
    index += 1;
    const value = values[index] ?? generateValue();
    values[index] = value;
    return value;
  };
}

/** Sends text out of the app. Every copy and share passes through `sendText`, which counts it. */
export class OutputService {
  readonly randomValuesStore = createStore<RandomValues>(createRandomValues);

  constructor(private readonly dependencies: OutputServiceDependencies) {}

  /** Creates the context for one assembly at the current time. */
  createContext(
    project: OutputContext["project"],
    items: readonly ProjectItem[],
    randomValues = createRandomValues(),
  ): OutputContext {
    const { clock, localization, cryptography } = this.dependencies;
    return {
      project,
      items,
      now: new Date(clock.getTimeMs()),
      locale: localization.getLocale(),
      generateRandomNumber: createReplayGenerator(randomValues.numbers, Math.random),
      generateUuid: createReplayGenerator(randomValues.uuids, () =>
        createRandomUuid({ random: cryptography.generateRandomBytes(16) }),
      ),
    };
  }

  /** Assembles the project with the random values on display. Throws when nothing is selected. */
  getOutput(projectId: string): Promise<string> {
    const { itemCache, projectCatalog } = this.dependencies;
    return itemCache.runWithItems(projectId, (items) => {
      const project = projectCatalog.getProject(projectId);
      const output = assembleOutput(
        this.createContext(project, items, this.randomValuesStore.getState()),
      );
      if (output === null) throw new UserError(EMPTY_SELECTION_MESSAGE);
      return output;
    });
  }

  getItemOutput(item: ProjectItem): Promise<string> {
    const { itemCache, projectCatalog } = this.dependencies;
    return itemCache.runWithItems(item.projectId, (items) =>
      resolveItemText(this.createContext(projectCatalog.getProject(item.projectId), items), item),
    );
  }

  /** Sends the project's output, then replaces the random values on display. */
  async sendOutput(projectId: string, destination: Destination): Promise<boolean> {
    const isSent = await this.sendText(await this.getOutput(projectId), destination);
    if (isSent) this.resetRandomValues();
    return isSent;
  }

  resetRandomValues(): void {
    this.randomValuesStore.setState(createRandomValues());
  }

  /** Resolves to false when the user dismisses the share sheet. */
  sendText(text: string, destination: Destination): Promise<boolean> {
    const { clipboard, shareSheet, planPolicy } = this.dependencies;
    return planPolicy.runCountedCopy(async () => {
      if (text === "") throw new UserError("There is no text yet. Type something first.");
      if (destination === "shareSheet") return shareSheet.shareText(text);
      if (await clipboard.setText(text)) return true;
      throw new UserError("Couldn't copy to the clipboard. Try again, or select fewer items.");
    });
  }
}
