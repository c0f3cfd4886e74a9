import { createProviderClients } from "@joinery/api-client/providers/createProviderClients";
import { EventEmitter } from "@joinery/core/common/EventEmitter";
import { createProviderServices, createSpeechServices } from "@joinery/core/createProviderServices";
import { createSyncServices } from "@joinery/core/createSyncServices";
import type { PlayRequest } from "@joinery/platform/audioPlayer";
import type { NowPlaying } from "@joinery/platform/mediaSession";
import type { SpeakRequest } from "@joinery/platform/speechEngine";
import { createTestDevice, grantPremium, launchTestApp } from "./createTestDevice";
import { createTestDocument } from "./createTestDocument";

export const flushTasks = () => new Promise((resolve) => setImmediate(resolve));

/** Records each request, which stays pending until the test settles it or its signal aborts. */
function createRecordingOutput<Request extends { signal: AbortSignal }>() {
  const requests: (Request & { resolve(): void; reject(error: Error): void })[] = [];
  const handleRequest = (request: Request) =>
    new Promise<void>((resolve, reject) => {
      requests.push({ ...request, resolve, reject });
      request.signal.addEventListener("abort", () => resolve());
    });
  return { requests, handleRequest };
}

/** Launches a premium app with a Gemini key and one project. AI voices need a server at `apiUrl`. */
export async function launchSpeechApp(apiUrl = "") {
  const app = await launchTestApp({ ...createTestDevice(), apiUrl });
  const speaker = createRecordingOutput<SpeakRequest>();
  const player = createRecordingOutput<PlayRequest>();
  const remoteCommands = new EventEmitter<boolean>();
  const nowPlayingHistory: (NowPlaying | null)[] = [];
  const sharedFiles: { fileName: string; mimeType: string; bytes: Uint8Array }[] = [];
  const context = {
    ...app,
    ...(await createSyncServices(app)),
    ...createProviderServices(app),
    ...createProviderClients(apiUrl),
  };
  const services = await createSpeechServices({
    ...context,
    speechEngine: {
      listVoices: async () => [{ id: "installed", name: "Installed", language: "en-US" }],
      speakText: speaker.handleRequest,
    },
    audioPlayer: { playFile: player.handleRequest },
    mediaSession: {
      setNowPlaying: async (nowPlaying) => void nowPlayingHistory.push(nowPlaying),
      subscribe: (listener) => remoteCommands.subscribe(listener),
    },
    fileSharer: { shareFile: async (file) => void sharedFiles.push(file) },
  });
  grantPremium(app);
  await context.providerKeys.saveKey("gemini", "gemini-key");
  const projectId = await app.projects.createProject("Harbor log");

  const createDocument: typeof createTestDocument = (texts, options) =>
    createTestDocument(texts, { projectId, ...options });
  return {
    ...context,
    ...services,
    projectId,
    utterances: speaker.requests,
    playedFiles: player.requests,
    remoteCommands,
    nowPlayingHistory,
    sharedFiles,
    createDocument,
    async startReading(...parameters: Parameters<typeof createTestDocument>) {
      await services.playback.startReading(createDocument(...parameters));
      await flushTasks();
    },
    getState: services.playback.store.getState,
    getHighlightedText() {
      const { highlight, previewDocument } = services.playback.store.getState();
      const block = highlight && previewDocument?.blocks[highlight.blockIndex];
      return block?.getContent().text.slice(highlight?.start, highlight?.end);
    },
  };
}

export type SpeechApp = Awaited<ReturnType<typeof launchSpeechApp>>;
