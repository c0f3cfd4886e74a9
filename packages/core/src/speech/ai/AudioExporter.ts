import type { AacEncoder } from "@joinery/platform/aacEncoder";
import type { FileSharer } from "@joinery/platform/fileSharer";
import type { FileStorage } from "@joinery/platform/fileStorage";
import { MAX_AAC_DURATION_MINUTES, MAX_AAC_INPUT_BYTES } from "@joinery/shared/providers/limits";
import { encodeWav, type PcmAudio, parseWav } from "@joinery/shared/providers/wav";
import { createBaseName } from "../../common/createBaseName";
import { UserError } from "../../common/UserError";
import { uploadFromTemporaryFile } from "../../common/uploadFromTemporaryFile";
import type { DictionaryService } from "../../dictionary/DictionaryService";
import type { OutputService } from "../../output/OutputService";
import type { PlanPolicy } from "../../plans/PlanPolicy";
import { createPreviewDocument } from "../../preview/createPreviewDocument";
import type { PreviewDocument } from "../../preview/previewDocument";
import type { ProjectCatalog } from "../../projects/ProjectCatalog";
import { runResumableStep } from "../../projects/UnlockRequiredError";
import type { ProviderCallRunner } from "../../providers/ProviderCallRunner";
import { ProviderError } from "../../providers/ProviderError";
import { loadReadingScript } from "../loadReadingScript";
import type { VoiceSettings } from "../voiceSettings";
import type { AudioCache } from "./AudioCache";
import { ChunkPlanner, type ClipRequest, estimateSeconds, type SpeechChunk } from "./speechChunks";

const FILE_TYPES = {
  wav: { extension: "wav", mimeType: "audio/wav" },
  aac: { extension: "m4a", mimeType: "audio/mp4" },
};
const CONCURRENT_REQUEST_COUNT = 3;
const INVALID_CLIP_MESSAGE = "Some saved audio can't be used. Clear it in Settings, then retry.";

export type ExportFormat = keyof typeof FILE_TYPES;

interface Dependencies {
  fileStorage: FileStorage;
  generateId(): string;
  output: OutputService;
  planPolicy: PlanPolicy;
  projectCatalog: ProjectCatalog;
  aacEncoder: AacEncoder;
  audioCache: AudioCache;
  dictionary: DictionaryService;
  fileSharer: FileSharer;
  providerCalls: ProviderCallRunner;
  voiceSettingsStore: { getState(): VoiceSettings };
}

interface ExportOptions {
  signal?: AbortSignal;
  /** Reports the fraction of the clips that are ready. */
  onProgress?(fraction: number): void;
}

function joinClips(clips: readonly PcmAudio[]): Uint8Array {
  const [sampleRate, otherSampleRate] = new Set(clips.map((clip) => clip.sampleRate));
  if (!sampleRate || otherSampleRate) throw new UserError(INVALID_CLIP_MESSAGE);
  return encodeWav(
    sampleRate,
    clips.map((clip) => clip.pcmBytes),
  );
}

/** Joins a document's AI voice clips into one file. The file is built in memory, hence the limit. */
export class AudioExporter {
  constructor(private readonly dependencies: Dependencies) {}

  /** Exports the text that the project or item of `previewDocument` has now. */
  exportCurrentAudio(
    previewDocument: PreviewDocument,
    format: ExportFormat,
    options?: ExportOptions,
  ): Promise<void> {
    return runResumableStep(async () => {
      const context = await this.dependencies.output.loadContext(previewDocument.projectId);
      const currentDocument = createPreviewDocument(context, previewDocument);
      if (!currentDocument) throw new UserError("There is no text left to export.");
      await this.exportAudio(currentDocument, format, options);
    });
  }

  /** Opens the share sheet, unless `options.signal` aborts first. Finished clips stay cached. */
  async exportAudio(
    previewDocument: PreviewDocument,
    format: ExportFormat,
    { signal, onProgress }: ExportOptions = {},
  ): Promise<void> {
    const { audioCache, projectCatalog, voiceSettingsStore, fileSharer } = this.dependencies;
    const settings = voiceSettingsStore.getState();
    const { sentences } = await loadReadingScript(this.dependencies, previewDocument);
    const totalSeconds = sentences.reduce((sum, { text }) => sum + estimateSeconds(text), 0);
    const minuteCount = Math.ceil(totalSeconds / 60);
    if (minuteCount > MAX_AAC_DURATION_MINUTES) {
      throw new ProviderError(
        "too_long",
        `An export holds up to ${MAX_AAC_DURATION_MINUTES} minutes, and this text takes about ${minuteCount}. Select fewer items.`,
      );
    }

    const planner = new ChunkPlanner(sentences, settings, audioCache);
    const clips: PcmAudio[] = [];
    audioCache.clearFailures();
    let chunk: SpeechChunk | undefined = await planner.planFirstChunk(0);
    while (chunk) {
      const requests: ClipRequest[] = [];
      while (chunk && requests.length < CONCURRENT_REQUEST_COUNT) {
        requests.push(chunk.request);
        chunk = await planner.planNextChunk(chunk);
      }
      clips.push(...(await Promise.all(requests.map((request) => this.loadSamples(request)))));
      if (signal?.aborted) return;
      onProgress?.(chunk ? chunk.firstSentenceIndex / sentences.length : 1);
    }
    const wavBytes = joinClips(clips);
    const bytes = format === "wav" ? wavBytes : await this.encodeAac(wavBytes, signal);
    const { extension, mimeType } = FILE_TYPES[format];
    await runResumableStep(async () => {
      const { title } = projectCatalog.getProject(previewDocument.projectId);
      const fileName = `${createBaseName(title)}.${extension}`;
      await fileSharer.shareFile({ fileName, mimeType, bytes });
    });
  }

  private async loadSamples(request: ClipRequest): Promise<PcmAudio> {
    const { objectKey } = await this.dependencies.audioCache.loadClip(request);
    const wavBytes = await this.dependencies.fileStorage.readFile(objectKey);
    const audio = wavBytes && parseWav(wavBytes);
    if (!audio) throw new UserError(INVALID_CLIP_MESSAGE);
    return audio;
  }

  private encodeAac(wavBytes: Uint8Array, signal: AbortSignal | undefined): Promise<Uint8Array> {
    const { providerCalls, aacEncoder } = this.dependencies;
    if (wavBytes.length > MAX_AAC_INPUT_BYTES) {
      throw new ProviderError(
        "too_long",
        `This audio is longer than the ${MAX_AAC_DURATION_MINUTES} minutes that AAC export takes. Export it as WAV.`,
      );
    }
    return uploadFromTemporaryFile(this.dependencies, wavBytes, (wavFile) =>
      providerCalls.runEncoderCall((call) => aacEncoder.encodeAac({ ...call, wavFile }), signal),
    );
  }
}
