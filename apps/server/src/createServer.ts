import { MAX_ACCOUNT_MEDIA_BYTES, MAX_ACCOUNT_RECORD_COUNT } from "@joinery/shared/limits";
import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";
import type { Logger } from "pino";
import { AccountRepository } from "./accounts/AccountRepository";
import { AccountService } from "./accounts/AccountService";
import { createAccountRoutes } from "./accounts/createAccountRoutes";
import { createSessionMiddleware } from "./accounts/createSessionMiddleware";
import { type AdmissionSettings, admitRequests } from "./admission/admitRequests";
import { RateLimiter } from "./admission/RateLimiter";
import { AacExportService } from "./audio/AacExportService";
import { createAudioRoutes } from "./audio/createAudioRoutes";
import { createErrorHandler } from "./common/createErrorHandler";
import { HttpError } from "./common/HttpError";
import { logRequests } from "./common/logRequests";
import type { Database } from "./database/Database";
import { createHealthRoutes } from "./health/createHealthRoutes";
import type { Mailer } from "./mail/Mailer";
import { createMediaRoutes } from "./media/createMediaRoutes";
import { MediaFileStore } from "./media/MediaFileStore";
import { MediaService } from "./media/MediaService";
import { createProviderRoutes } from "./providers/createProviderRoutes";
import type { ProviderSettings } from "./providers/providerSettings";
import { createPostgresSyncRepository } from "./sync/createPostgresSyncRepository";
import { createSyncRoutes } from "./sync/createSyncRoutes";
import { SyncService } from "./sync/SyncService";

export interface ServerDependencies extends ProviderSettings, AdmissionSettings {
  database: Database;
  mailer: Mailer;
  logger: Logger;
  mediaDirectory: string;
  maxAccountRecordCount?: number;
  maxAccountMediaBytes?: number;
  maxBufferedAudioBytes?: number;
  getTimeMs?(): number;
}

export interface Server {
  app: Hono;
  /** Deletes expired credentials, rate-limit counters and media. Safe to run in every process. */
  deleteExpiredData(): Promise<void>;
}

export function createServer({
  database,
  mailer,
  logger,
  mediaDirectory,
  providerBaseUrls,
  providerTimeoutMs,
  trustedProxies,
  admissionLimits,
  maxAccountRecordCount = MAX_ACCOUNT_RECORD_COUNT,
  maxAccountMediaBytes = MAX_ACCOUNT_MEDIA_BYTES,
  maxBufferedAudioBytes,
  getTimeMs = Date.now,
}: ServerDependencies): Server {
  const rateLimiter = new RateLimiter(database);
  const mediaFiles = new MediaFileStore(mediaDirectory);
  const mediaService = new MediaService({ database, mediaFiles, maxAccountMediaBytes, getTimeMs });
  const accountService = new AccountService({
    repository: new AccountRepository(database),
    mediaFiles,
    rateLimiter,
    mailer,
    logger,
    getTimeMs,
  });
  const syncService = new SyncService({
    repository: createPostgresSyncRepository(database),
    maxAccountRecordCount,
    getTimeMs,
  });
  const requireSession = createSessionMiddleware(accountService);
  const handleError = createErrorHandler(logger);

  const app = new Hono()
    .use(logRequests(logger), secureHeaders(), admitRequests({ trustedProxies, admissionLimits }))
    .route("/", createHealthRoutes(database))
    .route("/", createAccountRoutes(accountService, requireSession, rateLimiter))
    .route("/", createSyncRoutes(syncService, requireSession))
    .route("/", createMediaRoutes(mediaService, requireSession))
    .route("/", createProviderRoutes({ providerBaseUrls, providerTimeoutMs, rateLimiter, logger }))
    .route("/", createAudioRoutes(new AacExportService(maxBufferedAudioBytes), rateLimiter))
    .notFound((context) => handleError(new HttpError(404, "not_found", "Unknown route"), context))
    .onError(handleError);

  return {
    app,
    async deleteExpiredData(): Promise<void> {
      await accountService.deleteExpiredCredentials();
      await rateLimiter.deleteExpiredCounters();
      await mediaService.deleteExpiredFiles();
    },
  };
}
