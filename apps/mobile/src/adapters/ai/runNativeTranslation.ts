import { Mutex } from "@joinery/core/common/Mutex";
import {
  ProviderFailure,
  type ProviderFailureCode,
} from "@joinery/shared/providers/ProviderFailure";
import { TranslationError } from "expo-translate-text";

const FAILURE_CODES: Record<string, ProviderFailureCode> = {
  UNSUPPORTED_PLATFORM: "engine_unavailable",
  ERR_UNSUPPORTED_OS_VERSION: "engine_unavailable",
  INVALID_PARAMETER: "unsupported_language",
  MODEL_DOWNLOAD_FAILED: "download_failed",
};

const mutex = new Mutex();

/**
 * Runs one expo-translate-text call at a time, because the module rejects concurrent calls. It
 * cannot cancel one, so `signal` only skips a queued call. Native error messages are discarded,
 * because they can quote the text.
 */
export function runNativeTranslation<Result>(
  signal: AbortSignal,
  operation: () => Promise<Result>,
): Promise<Result> {
  return mutex.runExclusive(async () => {
    if (signal.aborted) throw new ProviderFailure("canceled");
    try {
      return await operation();
    } catch (error) {
      if (!(error instanceof TranslationError)) throw error;
      // On iOS, an unsupported language and a declined download have no code of their own.
      throw new ProviderFailure(FAILURE_CODES[error.code ?? ""] ?? "engine_failed");
    }
  });
}
