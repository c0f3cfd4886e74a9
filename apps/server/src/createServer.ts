import type { Socket } from "node:net";
import { MAX_ACCOUNT_MEDIA_BYTES } from "@joinery/shared/limits";
import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";
import type { Logger } from "pino";
import { AccountRepository } from "./accounts/AccountRepository";
import { AccountService } from "./accounts/AccountService";
import { createAccountRoutes } from "./accounts/createAccountRoutes";
import { createDeletionPageRoutes } from "./accounts/createDeletionPageRoutes";
import { createSessionMiddleware } from "./accounts/createSessionMiddleware";
import { SignInCodeRepository } from "./accounts/SignInCodeRepository";
import { SignInCodeService } from "./accounts/SignInCodeService";
import { type AdmissionSettings, admitConnections, admitRequests } from "./admission/admitRequests";
import { RateLimiter } from "./admission/RateLimiter";
import { AacExportService } from "./audio/AacExportService";
import { createAudioRoutes } from "./audio/createAudioRoutes";
import { createErrorHandler } from "./common/createErrorHandler";
import { HttpError } from "./common/HttpError";
import type { Database } from "./database/Database";
import { createHealthRoutes } from "./health/createHealthRoutes";
import { logRequests } from "./http/logRequests";
import type { Mailer } from "./mail/Mailer";
import { createMediaRoutes } from "./media/createMediaRoutes";
import { MediaService } from "./media/MediaService";
import { createProviderRoutes } from "./providers/createProviderRoutes";
import type { ProviderSettings } from "./providers/providerSettings";
import { MediaFileStore } from "./storage/MediaFileStore";
import { createPostgresSyncRepository } from "./sync/createPostgresSyncRepository";
import { createSyncRoutes } from "./sync/createSyncRoutes";
import { type RecordQuotaSettings, SyncService } from "./sync/SyncService";
import { deleteSupersededBatches } from "./sync/syncQueries";

export interface ServerDependencies
  extends ProviderSettings,
    AdmissionSettings,
    RecordQuotaSettings {
  database: Database;
  mailer: Mailer;
  logger: Logger;
  mediaDirectory: string;
  maxAccountMediaBytes?: number;
  mailWaitMs?: number;
  getTimeMs?(): number;
}

export interface Server {
  app: Hono;
  /** Listens to the HTTP server's `connection` event. */
  admitConnection(socket: Socket): void;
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
  maxAccountRecordCount,
  maxAccountRecordBytes,
  maxAccountMediaBytes = MAX_ACCOUNT_MEDIA_BYTES,
  mailWaitMs,
  getTimeMs = Date.now,
}: ServerDependencies): Server {
  const rateLimiter = new RateLimiter(database);
  const mediaFiles = new MediaFileStore(mediaDirectory);
  const mediaService = new MediaService({ database, mediaFiles, maxAccountMediaBytes, getTimeMs });
  const accountService = new AccountService({
    repository: new AccountRepository(database),
    mediaFiles,
    getTimeMs,
  });
  const codeService = new SignInCodeService({
    repository: new SignInCodeRepository(database),
    rateLimiter,
    mailer,
    mailWaitMs,
    logger,
    getTimeMs,
  });
  const syncService = new SyncService({
    repository: createPostgresSyncRepository(database),
    maxAccountRecordCount,
    maxAccountRecordBytes,
    getTimeMs,
  });
  const requireSession = createSessionMiddleware(accountService);
  const handleError = createErrorHandler(logger);

  const app = new Hono()
    .use(logRequests(logger), secureHeaders(), admitRequests({ trustedProxies, admissionLimits }))
    .route("/", createHealthRoutes(database))
    .route("/", createAccountRoutes(accountService, codeService, requireSession))
    .route("/", createDeletionPageRoutes(accountService, codeService, logger))
    .route("/", createSyncRoutes(syncService, requireSession))
    .route("/", createMediaRoutes(mediaService, requireSession))
    .route("/", createProviderRoutes({ providerBaseUrls, providerTimeoutMs, rateLimiter, logger }))
    .route("/", createAudioRoutes(new AacExportService(mediaFiles), rateLimiter))
    .notFound((context) => handleError(new HttpError(404, "not_found", "Unknown route"), context))
    .onError(handleError);

  return {
    app,
    admitConnection: admitConnections({ trustedProxies, admissionLimits }),
    async deleteExpiredData(): Promise<void> {
      await codeService.deleteExpiredCodes();
      await accountService.deleteExpiredSessions();
      await rateLimiter.deleteExpiredCounters();
      await mediaService.deleteExpiredFiles();
      await deleteSupersededBatches(database.pool);
    },
  };
}
