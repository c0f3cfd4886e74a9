import type { AppLifecycle } from "@joinery/platform/appLifecycle";
import type { Clipboard } from "@joinery/platform/clipboard";
import type { ClipboardReader } from "@joinery/platform/clipboardReader";
import type { Clock } from "@joinery/platform/clock";
import type { Cryptography } from "@joinery/platform/cryptography";
import type { Localization } from "@joinery/platform/localization";
import type { LogSink } from "@joinery/platform/logSink";
import type { ShareSheet } from "@joinery/platform/shareSheet";
import { v4 as createRandomUuid } from "uuid";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createLogger } from "../common/createLogger";
import { UserError } from "../common/UserError";
import type { HistoryService } from "../history/HistoryService";
import type { ItemCache } from "../items/ItemCache";
import type { ProjectItem } from "../items/projectItem";
import type { PlanPolicy } from "../plans/PlanPolicy";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import { type FieldValues, findEmptyFields } from "../templates/fields";
import { assembleOutput, getSelectedItems, type OutputContext } from "./assembleOutput";
import { ClipboardInput } from "./ClipboardInput";
import {
  createFillInRequest,
  createHistoryTemplate,
  type FillInRequest,
  findSourceInputs,
  getSourceItem,
  type OutputSource,
  resolveSource,
} from "./outputSource";

export type Destination = "clipboard" | "shareSheet";
type OutputProject = OutputContext["project"] & { id: string };
export type ProjectContent = Pick<OutputContext, "project" | "items">;

/** The values on display. They exist in memory only, and a copy or share replaces them. */
interface OutputValues {
  /** Keyed by occurrence, and filled on demand. */
  randomNumbers: Map<string, number>;
  uuids: Map<string, string>;
  fieldValuesByProjectId: Readonly<Record<string, FieldValues | undefined>>;
  previewTimeMs: number;
  previewClipboard: { projectId: string; text: string } | undefined;
}

export interface SendOptions {
  /** Sends what the preview shows, and asks only for the values that it lacks. */
  isPreviewed?: boolean;
  /** Lets the user call `setFieldValue`. Resolves to false to cancel. */
  requestFieldValues?(request: FillInRequest): Promise<boolean>;
}

interface OutputServiceDependencies {
  appLifecycle: AppLifecycle;
  clipboard: Clipboard;
  clipboardReader: ClipboardReader;
  shareSheet: ShareSheet;
  clock: Clock;
  localization: Localization;
  planPolicy: PlanPolicy;
  projectCatalog: ProjectCatalog;
  itemCache: ItemCache;
  cryptography: Cryptography;
  history: HistoryService;
  logSink: LogSink;
}

function createRandomValues(): Pick<OutputValues, "randomNumbers" | "uuids"> {
  return { randomNumbers: new Map(), uuids: new Map() };
}

function getOrGenerate<Value>(
  values: Map<string, Value>,
  key: string,
  generate: () => Value,
): Value {
  const value = values.get(key) ?? generate();
  values.set(key, value);
  return value;
}

/** The one place that builds an `OutputContext`, and that sends text out of the app. */
export class OutputService {
  readonly store: StoreApi<OutputValues>;
  private readonly clipboardInput: ClipboardInput;

  constructor(private readonly dependencies: OutputServiceDependencies) {
    this.store = createStore(() => this.createInitialValues());
    this.clipboardInput = new ClipboardInput(dependencies.clipboardReader);
    dependencies.appLifecycle.subscribe((isForeground) => {
      if (isForeground) this.refreshTime();
    });
    dependencies.projectCatalog.store.subscribe(({ concealmentCount }, previous) => {
      if (concealmentCount === previous.concealmentCount) return;
      this.clipboardInput.clearPreviousInput();
      this.store.setState({ fieldValuesByProjectId: {}, previewClipboard: undefined });
    });
  }

  /** The context at the current time. It has no clipboard text, which is read only at a tap. */
  createContext(
    project: OutputProject,
    items: readonly ProjectItem[],
    values = this.store.getState(),
  ): OutputContext {
    const { clock, localization, cryptography } = this.dependencies;
    const generateUuid = (): string =>
      createRandomUuid({ random: cryptography.generateRandomBytes(16) });
    return {
      project,
      items,
      now: new Date(clock.getTimeMs()),
      locale: localization.getLocale(),
      uses24HourClock: localization.uses24HourClock(),
      generateRandomNumber: ({ itemId, index }) =>
        getOrGenerate(values.randomNumbers, `${index} ${itemId}`, Math.random),
      generateUuid: ({ itemId, index }) =>
        getOrGenerate(values.uuids, `${index} ${itemId}`, generateUuid),
      fieldValues: values.fieldValuesByProjectId[project.id],
    };
  }

  /** The context of the preview and of read-aloud. It changes only with its arguments. */
  createPreviewContext(
    project: OutputProject,
    items: readonly ProjectItem[],
    values = this.store.getState(),
  ): OutputContext {
    const { previewClipboard, previewTimeMs } = values;
    return {
      ...this.createContext(project, items, values),
      now: new Date(previewTimeMs),
      clipboardText: previewClipboard?.projectId === project.id ? previewClipboard.text : undefined,
    };
  }

  /** Returns the preview's context, also of a project that no screen has open. */
  loadContext(projectId: string): Promise<OutputContext> {
    const { itemCache, projectCatalog } = this.dependencies;
    return itemCache.runWithItems(projectId, (items) =>
      this.createPreviewContext(projectCatalog.getProject(projectId), items),
    );
  }

  /** Skips a change of less than a second, for which the preview would be rebuilt. */
  refreshTime(): void {
    const previewTimeMs = this.dependencies.clock.getTimeMs();
    if (Math.abs(previewTimeMs - this.store.getState().previewTimeMs) >= 1_000)
      this.store.setState({ previewTimeMs });
  }

  /** Gives the preview the current time and, when `source` has `%{clipboard}`, the clipboard's text. */
  async refreshPreview(source: OutputSource): Promise<void> {
    const { projectId } = source;
    this.refreshTime();
    const { clipboardCount } = findSourceInputs((await this.loadContext(projectId)).items, source);
    if (clipboardCount === 0) return;
    let previewClipboard: OutputValues["previewClipboard"];
    try {
      const text = await this.clipboardInput.readInput(projectId, clipboardCount);
      previewClipboard = { projectId, text };
    } finally {
      this.store.setState({ previewClipboard });
    }
  }

  setFieldValue(projectId: string, key: string, value: string): void {
    const { fieldValuesByProjectId } = this.store.getState();
    const fieldValues = new Map(fieldValuesByProjectId[projectId]).set(key, value);
    this.store.setState({
      fieldValuesByProjectId: { ...fieldValuesByProjectId, [projectId]: fieldValues },
    });
  }

  /** Assembles the project with the values on display. Throws when nothing is selected. */
  async getOutput(projectId: string): Promise<string> {
    const getContext = await this.loadContextGetter(projectId, false);
    return resolveSource(getContext(), { projectId });
  }

  async getItemOutput(item: ProjectItem): Promise<string> {
    const getContext = await this.loadContextGetter(item.projectId, false);
    return resolveSource(getContext(), { projectId: item.projectId, item });
  }

  /** Returns the output with the preview's values at the current time, or null when nothing is selected. */
  getTranslatableOutput(project: OutputProject, items: readonly ProjectItem[]): string | null {
    const now = new Date(this.dependencies.clock.getTimeMs());
    return assembleOutput({ ...this.createPreviewContext(project, items), now });
  }

  /** For filling in the preview without sending it. */
  async loadFillInRequest(source: OutputSource): Promise<FillInRequest> {
    return createFillInRequest(source, await this.loadContextGetter(source.projectId, true));
  }

  sendOutput(projectId: string, destination: Destination): Promise<boolean> {
    return this.sendSource({ projectId }, destination);
  }

  /** Obtains the values that `source` needs, then sends it. Resolves to false when the user cancels. */
  async sendSource(
    source: OutputSource,
    destination: Destination,
    { isPreviewed = false, requestFieldValues }: SendOptions = {},
  ): Promise<boolean> {
    const { planPolicy, projectCatalog } = this.dependencies;
    const { projectId } = source;
    const getBaseContext = await this.loadContextGetter(projectId, isPreviewed);
    let { fieldValues, clipboardText } = getBaseContext();
    const getContext = (): OutputContext => ({ ...getBaseContext(), clipboardText });

    const request = createFillInRequest(source, getContext);
    const { fields, clipboardCount } = request;
    // The Paywall comes before the user types values.
    if (clipboardCount > 0 || fields.length > 0) planPolicy.assertCanCopy();
    if (clipboardCount > 0)
      clipboardText ??= await this.clipboardInput.readInput(projectId, clipboardCount);
    const askedFields = isPreviewed ? findEmptyFields(fields, fieldValues) : fields;
    if (askedFields.length > 0 && (await requestFieldValues?.(request)) === false) return false;

    // The app may have locked during either wait.
    projectCatalog.getProject(projectId);
    const context = getContext();
    const text = resolveSource(context, source);
    if (!(await this.sendCountedText(text, destination))) return false;
    if (destination === "clipboard") this.clipboardInput.recordOutput(projectId, text);
    this.store.setState({
      ...this.createInitialValues(),
      ...(isPreviewed && { previewClipboard: this.store.getState().previewClipboard }),
    });
    if (!getSourceItem(source)) await this.addHistoryEntry(projectId, context, false);
    return true;
  }

  /** Sends text that has no placeholders. Resolves to false when the user dismisses the share sheet. */
  async sendText(text: string, destination: Destination): Promise<boolean> {
    const isSent = await this.sendCountedText(text, destination);
    if (isSent) this.store.setState(this.createInitialValues());
    return isSent;
  }

  /** For text that the user could otherwise lose. It does not count toward the daily limit. */
  async copyUncountedText(text: string): Promise<void> {
    if (!(await this.dependencies.clipboard.setText(text)))
      throw new UserError("Couldn't copy to the clipboard. Try again, or select fewer items.");
  }

  /**
   * Copies the output with new random values, which stay on display. Resolves to false, and changes
   * nothing, when the output is empty, needs input, or is the same as that of `previous`.
   */
  copyChangedOutput(projectId: string, previous?: ProjectContent): Promise<boolean> {
    const { itemCache, projectCatalog } = this.dependencies;
    return itemCache.runWithItems(projectId, async (items) => {
      if (!findSourceInputs(items, { projectId }).isEmpty()) return false;
      const values = { ...this.store.getState(), ...createRandomValues() };
      const context = this.createContext(projectCatalog.getProject(projectId), items, values);
      const text = assembleOutput(context);
      if (!text || (previous && text === assembleOutput({ ...context, ...previous }))) return false;
      this.store.setState(values);
      await this.copyUncountedText(text);
      this.clipboardInput.recordOutput(projectId, text);
      await this.addHistoryEntry(projectId, context, true);
      return true;
    });
  }

  /** The getter keeps the present content, so that a sync during Fill in cannot change the text unseen. */
  private loadContextGetter(projectId: string, isPreviewed: boolean): Promise<() => OutputContext> {
    const { itemCache, projectCatalog } = this.dependencies;
    return itemCache.runWithItems(projectId, (items) => {
      const project = projectCatalog.getProject(projectId);
      return () =>
        isPreviewed
          ? this.createPreviewContext(project, items)
          : this.createContext(project, items);
    });
  }

  private async sendCountedText(text: string, destination: Destination): Promise<boolean> {
    const { shareSheet, planPolicy } = this.dependencies;
    if (text === "") throw new UserError("There is no text yet. Type something first.");
    return destination === "shareSheet"
      ? planPolicy.runCountedShare(() => shareSheet.shareText(text))
      : planPolicy.runCountedCopy(() => this.copyUncountedText(text).then(() => true));
  }

  /** The text has been sent, so a failure here is not reported to the user. */
  private addHistoryEntry(
    projectId: string,
    context: OutputContext,
    isAutomatic: boolean,
  ): Promise<void> {
    const { history, logSink } = this.dependencies;
    const itemIds = getSelectedItems(context.items).map(({ id }) => id);
    return history
      .addEntry({ projectId, itemIds, template: createHistoryTemplate(context), isAutomatic })
      .catch((error) => createLogger(logSink, "history").warn("Adding an entry failed", error));
  }

  private createInitialValues(): OutputValues {
    return {
      ...createRandomValues(),
      fieldValuesByProjectId: {},
      previewTimeMs: this.dependencies.clock.getTimeMs(),
      previewClipboard: undefined,
    };
  }
}
