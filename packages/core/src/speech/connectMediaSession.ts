import type { AppLifecycle } from "@joinery/platform/appLifecycle";
import type { MediaSession, NowPlaying } from "@joinery/platform/mediaSession";
import { shallow } from "zustand/vanilla/shallow";
import type { Logger } from "../common/createLogger";
import { Mutex } from "../common/Mutex";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import { isPlaybackRunning, type PlaybackService } from "./PlaybackService";

export const GENERIC_PLAYBACK_TITLE = "Read aloud";

interface Dependencies {
  appLifecycle: AppLifecycle;
  projectCatalog: ProjectCatalog;
  playback: PlaybackService;
  mediaSession: MediaSession;
  logger: Logger;
}

/**
 * Mirrors playback on the lock screen, and stops it when its project is locked or deleted. In the
 * background, where the app locks itself, playback continues until the app returns.
 */
export function connectMediaSession(dependencies: Dependencies): void {
  const { playback, mediaSession, projectCatalog, appLifecycle, logger } = dependencies;
  const mutex = new Mutex();
  let publishedNowPlaying: NowPlaying | null = null;

  function updateSession(): void {
    const state = playback.store.getState();
    const projectId = state.previewDocument?.projectId ?? "";
    const project = projectCatalog.store.getState().entriesById.get(projectId)?.project;
    if (state.previewDocument && !project && appLifecycle.isForeground()) {
      playback.stopPlayback();
      return;
    }
    const nowPlaying = state.previewDocument && {
      // Anyone can see the lock screen, even while the app itself is still unlocked.
      title: project && !project.isHidden ? project.title : GENERIC_PLAYBACK_TITLE,
      isPlaying: isPlaybackRunning(state),
    };
    if (shallow(nowPlaying, publishedNowPlaying)) return;
    publishedNowPlaying = nowPlaying;
    mutex
      .runExclusive(() => mediaSession.setNowPlaying(nowPlaying))
      .catch((error) => logger.warn("Updating the media session failed", error));
  }

  playback.store.subscribe(updateSession);
  projectCatalog.store.subscribe(updateSession);
  appLifecycle.subscribe(updateSession);
  mediaSession.subscribe((isPlaying) =>
    isPlaying ? playback.resumePlayback() : playback.pausePlayback(),
  );
}
