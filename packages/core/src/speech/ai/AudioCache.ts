import type { Cryptography } from "@joinery/platform/cryptography";
import type { FileStorage } from "@joinery/platform/fileStorage";
import type { VoiceSynth } from "@joinery/platform/voiceSynth";
import { SPEECH_SAMPLE_RATE } from "@joinery/shared/providers/limits";
import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import { getDurationSeconds, parseWav } from "@joinery/shared/providers/wav";
import type { EventEmitter } from "../../common/EventEmitter";
import type { Database } from "../../database/Database";
import type { ProviderCallRunner } from "../../providers/ProviderCallRunner";
import type { ProviderErrorCode } from "../../providers/ProviderError";
import type { RecordRepository } from "../../records/RecordRepository";
import type { RecordWriter } from "../../records/RecordWriter";
import type { SyncService } from "../../sync/SyncService";
import type { ClipRequest } from "./speechChunks";

const BYTES_PER_SECOND = SPEECH_SAMPLE_RATE * 2;
const UNSENT_REQUEST_CODES: readonly ProviderErrorCode[] = ["offline", "missing_key"];

export interface AudioCacheDependencies {
  database: Database;
  records: RecordRepository;
  recordWriter: RecordWriter;
  fileStorage: FileStorage;
  cryptography: Cryptography;
  mediaDownloads: EventEmitter<string>;
  generateId(): string;
  providerCalls: ProviderCallRunner;
  voiceSynth: VoiceSynth;
  sync: Pick<SyncService, "runBackgroundSync">;
}

interface AudioClip {
  objectKey: string;
  uri: string;
  durationSec: number;
}

function getRequestKey({ script, style }: ClipRequest): string {
  return JSON.stringify([script, style]);
}

/** Synthesized clips, keyed by a hash of the spoken text, voices and style. Rows and files sync. */
export class AudioCache {
  private readonly pendingClips = new Map<string, Promise<AudioClip>>();
  private readonly failures = new Map<string, Error>();

  constructor(private readonly dependencies: AudioCacheDependencies) {}

  /**
   * Takes no abort signal: a request is billed once it is sent, so its clip is kept. For the
   * same reason, a request that failed is not sent again until `clearFailures`.
   */
  loadClip(request: ClipRequest): Promise<AudioClip> {
    const requestKey = getRequestKey(request);
    const failure = this.failures.get(requestKey);
    if (failure) return Promise.reject(failure);
    const clipPromise =
      this.pendingClips.get(requestKey) ??
      this.resolveClip(request, requestKey)
        .catch((error) => {
          if (!UNSENT_REQUEST_CODES.includes(error.code)) this.failures.set(requestKey, error);
          throw error;
        })
        .finally(() => this.pendingClips.delete(requestKey));
    this.pendingClips.set(requestKey, clipPromise);
    return clipPromise;
  }

  clearFailures(): void {
    this.failures.clear();
  }

  /** Returns for each request whether it is already stored, pending or failed. */
  async checkRequests(requests: readonly ClipRequest[]): Promise<boolean[]> {
    const { cryptography, database } = this.dependencies;
    const requestKeys = requests.map(getRequestKey);
    const sentFlags = requestKeys.map(
      (key) => this.pendingClips.has(key) || this.failures.has(key),
    );
    const textHashes = await Promise.all(requestKeys.map((key) => cryptography.computeSha256(key)));
    const rows = await database.runQuery((connection) =>
      connection.executeStatement(
        "SELECT text_hash FROM audio_cache WHERE text_hash IN (SELECT value FROM json_each(?)) AND NOT deleted",
        [JSON.stringify(textHashes)],
      ),
    );
    const storedHashes = new Set(rows.flat());
    return textHashes.map((textHash, index) => sentFlags[index] || storedHashes.has(textHash));
  }

  async readSizeBytes(): Promise<number> {
    const rows = await this.dependencies.database.runQuery((connection) =>
      connection.executeStatement("SELECT total(duration_sec) FROM audio_cache WHERE NOT deleted"),
    );
    return Math.round(Number(rows[0]?.[0]) * BYTES_PER_SECOND);
  }

  /** The tombstones sync, so this clears the cache of every device. */
  async deleteAllClips(): Promise<void> {
    const { database, records, recordWriter, fileStorage } = this.dependencies;
    const rows = await database.runTransaction(async (transaction) => {
      const liveRows = await records.findRecords(transaction, "audioCache", "NOT deleted");
      await recordWriter.saveRecords(
        transaction,
        liveRows.map(({ entityType, id }) => ({ entityType, id, operation: "delete" })),
      );
      return liveRows;
    });
    for (const { objectKey } of rows) await fileStorage.deleteFile(objectKey);
  }

  private async resolveClip(request: ClipRequest, requestKey: string): Promise<AudioClip> {
    const { cryptography, database, records } = this.dependencies;
    const textHash = await cryptography.computeSha256(requestKey);
    const rows = await database.runQuery((connection) =>
      records.findRecords(connection, "audioCache", "text_hash = ? AND NOT deleted", [textHash]),
    );
    let clip = await this.findStoredClip(rows);
    if (!clip && rows.length > 0) {
      await this.waitForDownload(rows.map(({ objectKey }) => objectKey));
      clip = await this.findStoredClip(rows);
    }
    clip ??= await this.findStoredClip([await this.synthesizeClip(request, textHash)]);
    if (!clip) throw new Error(`Audio file is missing after its write: textHash=${textHash}`);
    return clip;
  }

  private async findStoredClip(rows: Omit<AudioClip, "uri">[]): Promise<AudioClip | undefined> {
    for (const { objectKey, durationSec } of rows) {
      const uri = await this.dependencies.fileStorage.getFileUri(objectKey);
      if (uri) return { objectKey, durationSec, uri };
    }
    return undefined;
  }

  /** A row syncs before its file. Resolves when one of the files arrives or the sync run ends. */
  private async waitForDownload(objectKeys: string[]): Promise<void> {
    const { mediaDownloads, sync } = this.dependencies;
    let unsubscribe: (() => void) | undefined;
    await new Promise((resolve) => {
      unsubscribe = mediaDownloads.subscribe((key) => objectKeys.includes(key) && resolve(true));
      sync.runBackgroundSync().then(resolve, resolve);
    });
    unsubscribe?.();
  }

  private async synthesizeClip(
    { script, style }: ClipRequest,
    textHash: string,
  ): Promise<Omit<AudioClip, "uri">> {
    const { providerCalls, voiceSynth, fileStorage, database, recordWriter } = this.dependencies;
    const { wavBytes, audio } = await providerCalls.runProviderCall("gemini", async (call) => {
      const wavBytes = await voiceSynth.synthesizeSpeech({ ...call, script, style });
      const audio = parseWav(wavBytes);
      if (!audio?.pcmBytes.length) throw new ProviderFailure("provider_unavailable");
      return { wavBytes, audio };
    });
    const id = this.dependencies.generateId();
    const fields = {
      textHash,
      voice: script.kind === "monologue" ? script.voice : Object.values(script.voices).join(),
      format: "wav",
      objectKey: `${id}.wav`,
      durationSec: getDurationSeconds(audio),
    } as const;
    await fileStorage.writeFile(fields.objectKey, wavBytes);
    await database.runTransaction((transaction) =>
      recordWriter.saveRecords(transaction, [
        { entityType: "audioCache", id, operation: "create", fields },
      ]),
    );
    return fields;
  }
}
