import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Logger } from "../common/createLogger";
import { hasTechnicalCause } from "../common/UserError";
import type { Database } from "../database/Database";
import type { OutputService } from "../output/OutputService";
import { createPreviewDocument } from "../preview/createPreviewDocument";
import type { DocumentPosition, PreviewDocument } from "../preview/previewDocument";
import type { TextRange } from "../preview/textBoundaries";
import type { AudioCache } from "./ai/AudioCache";
import { loadReadingScript, type ScriptDependencies } from "./loadReadingScript";
import { type Highlight, ReadingScript, type ScriptCursor } from "./ReadingScript";
import type { SpeechDriver } from "./SpeechDriver";
import type { VoiceSettings } from "./voiceSettings";

export interface PlaybackState {
  status: "idle" | "buffering" | "playing" | "paused" | "failed";
  /** Null when idle. */
  previewDocument: PreviewDocument | null;
  sentenceIndex: number;
  sentenceCount: number;
  /** Keeps its identity while its values stay the same. */
  highlight: Highlight | null;
  /** The cause of the `failed` status. */
  error: unknown;
}

const IDLE_STATE: PlaybackState = {
  status: "idle",
  previewDocument: null,
  sentenceIndex: 0,
  sentenceCount: 0,
  highlight: null,
  error: null,
};
const EMPTY_RANGE = { start: 0, end: 0 };

interface Session {
  script: ReadingScript;
  cursor: ScriptCursor;
  /** The highlighted range of the cursor's sentence. */
  range: TextRange;
}

interface Dependencies extends ScriptDependencies {
  audioCache: AudioCache;
  commits: Database["commits"];
  drivers: Record<VoiceSettings["voiceKind"], SpeechDriver>;
  voiceSettingsStore: StoreApi<VoiceSettings>;
  output: OutputService;
  logger: Logger;
}

export function isPlaybackRunning({ status }: Pick<PlaybackState, "status">): boolean {
  return status === "playing" || status === "buffering";
}

/**
 * The read-aloud state machine for both kinds of voice. At most one driver run is active. Every
 * transition aborts it, and an aborted run cannot change the state.
 */
export class PlaybackService {
  readonly store = createStore<PlaybackState>(() => IDLE_STATE);
  private session: Session | null = null;
  private runController = new AbortController();

  constructor(private readonly dependencies: Dependencies) {
    dependencies.voiceSettingsStore.subscribe((settings, previousSettings) => {
      if (shallow(settings, previousSettings)) return;
      const state = this.store.getState();
      if (isPlaybackRunning(state)) this.startRun();
      else if (state.status === "failed" && settings.voiceKind !== previousSettings.voiceKind)
        this.store.setState({ status: "paused", error: null });
    });
    dependencies.commits.subscribe(({ tableNames, projectIds }) => {
      const projectId = this.store.getState().previewDocument?.projectId;
      if (!projectId) return;
      if (projectIds.has(projectId) && (tableNames.has("items") || tableNames.has("projects")))
        void this.reloadDocument(projectId);
      if (!tableNames.has("dict_entries")) return;
      this.reloadDictionary().catch((error) =>
        dependencies.logger.warn("Reading the dictionary failed", error),
      );
    });
  }

  async startReading(
    previewDocument: PreviewDocument,
    position: DocumentPosition = { blockIndex: 0, offset: 0 },
  ): Promise<void> {
    this.dependencies.planPolicy.assertPremium("readAloud");
    const script =
      this.session && previewDocument === this.store.getState().previewDocument
        ? this.session.script
        : await loadReadingScript(this.dependencies, previewDocument);
    const cursor = script.findCursor(position);
    this.session = { script, cursor, range: { start: cursor.offset, end: cursor.offset } };
    this.allowRetry();
    this.publishSession(this.session, { previewDocument, status: "playing" });
    this.startRun();
  }

  /** Moves playback to a newer rendering of the project or item that it reads. Ignores any other. */
  updateDocument(nextDocument: PreviewDocument): void {
    const { previewDocument } = this.store.getState();
    if (
      previewDocument !== nextDocument &&
      previewDocument?.projectId === nextDocument.projectId &&
      previewDocument.itemId === nextDocument.itemId
    )
      this.rebuildScript(nextDocument);
  }

  pausePlayback(): void {
    if (!isPlaybackRunning(this.store.getState())) return;
    this.abortRun();
    this.store.setState({ status: "paused" });
  }

  /** Also retries after a failure. */
  resumePlayback(): void {
    if (isPlaybackRunning(this.store.getState())) return;
    this.allowRetry();
    this.startRun();
  }

  stopPlayback(): void {
    this.abortRun();
    this.session = null;
    this.store.setState(IDLE_STATE);
  }

  /** Pauses playback and speaks `text` verbatim with the system voice. */
  async speakSample(text: string): Promise<void> {
    const { drivers, voiceSettingsStore } = this.dependencies;
    this.pausePlayback();
    await drivers.system.speakSentences({
      sentences: [{ text, speaker: "S1", spokenOffset: 0 }],
      startCursor: { sentenceIndex: 0, offset: 0 },
      settings: voiceSettingsStore.getState(),
      signal: this.abortRun(),
      onProgress: () => {},
      onBuffering: () => {},
    });
  }

  /** Only a new reading, or a start after the user has seen the failure, repeats a failed request. */
  private allowRetry(): void {
    const { status } = this.store.getState();
    if (status === "idle" || status === "failed") this.dependencies.audioCache.clearFailures();
  }

  /** Returns the signal for the next run. */
  private abortRun(): AbortSignal {
    this.runController.abort();
    this.runController = new AbortController();
    return this.runController.signal;
  }

  private startRun(): void {
    const { session } = this;
    if (!session) return;
    const { drivers, voiceSettingsStore, logger } = this.dependencies;
    const settings = voiceSettingsStore.getState();
    const signal = this.abortRun();
    this.store.setState({ status: "playing", error: null });
    drivers[settings.voiceKind]
      .speakSentences({
        sentences: session.script.sentences,
        startCursor: session.cursor,
        settings,
        signal,
        onProgress: (cursor, range) => {
          if (!signal.aborted)
            this.publishSession(Object.assign(session, { cursor, range }), { status: "playing" });
        },
        onBuffering: () => {
          if (!signal.aborted) this.store.setState({ status: "buffering" });
        },
      })
      .then(
        () => {
          if (!signal.aborted) this.stopPlayback();
        },
        (error) => {
          if (signal.aborted) return;
          if (hasTechnicalCause(error)) logger.warn("Playback failed", error);
          this.store.setState({ status: "failed", error });
        },
      );
  }

  /** Stops when the project has no text left or cannot be read, rather than speak outdated text. */
  private async reloadDocument(projectId: string): Promise<void> {
    const { output, logger } = this.dependencies;
    const context = await output.loadContext(projectId).catch((error) => {
      if (hasTechnicalCause(error)) logger.warn("Reading the project failed", error);
    });
    const current = this.store.getState().previewDocument;
    if (current?.projectId !== projectId) return;
    const next = context && createPreviewDocument(context, current);
    if (!next) this.stopPlayback();
    // An equal document keeps its identity, by which the preview finds its highlight.
    else if (next.outputText !== current.outputText || !shallow(next.itemTexts, current.itemTexts))
      this.rebuildScript(next);
  }

  private async reloadDictionary(): Promise<void> {
    const entries = await this.dependencies.dictionary.loadEntries();
    const { previewDocument } = this.store.getState();
    if (previewDocument) this.rebuildScript(previewDocument, entries);
  }

  /** Interrupts the voice only when the spoken text has changed. */
  private rebuildScript(
    previewDocument: PreviewDocument,
    entries?: ReadingScript["entries"],
  ): void {
    const { session } = this;
    if (!session) return;
    const previousScript = session.script;
    const script = new ReadingScript(previewDocument, entries ?? previousScript.entries);
    if (script.sentences.length === 0) {
      this.stopPlayback();
      return;
    }
    const isSpeechChanged = !script.hasSameSpeech(previousScript);
    session.script = script;
    if (isSpeechChanged) {
      session.cursor = script.translateCursor(previousScript, session.cursor);
      session.range = EMPTY_RANGE;
    }
    this.publishSession(session, { previewDocument });
    if (isSpeechChanged && isPlaybackRunning(this.store.getState())) this.startRun();
  }

  private publishSession({ script, cursor, range }: Session, fields: Partial<PlaybackState>): void {
    const highlight = script.getHighlight(cursor.sentenceIndex, range);
    this.store.setState((state) => ({
      ...fields,
      sentenceIndex: cursor.sentenceIndex,
      sentenceCount: script.sentences.length,
      highlight: shallow(highlight, state.highlight) ? state.highlight : highlight,
    }));
  }
}
