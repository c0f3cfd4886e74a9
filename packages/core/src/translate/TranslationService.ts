import type { TranslateEngine, TranslateRequest } from "@joinery/platform/translateEngine";
import {
  isDeviceEngine,
  PROVIDER_NAMES,
  type TranslateEngineId,
} from "@joinery/shared/providers/catalog";
import type { LanguageCode } from "@joinery/shared/providers/languages";
import { MAX_TRANSLATION_LENGTHS } from "@joinery/shared/providers/limits";
import { translateTrimmedText } from "@joinery/shared/providers/translateTrimmedText";
import type { ProviderCallRunner } from "../providers/ProviderCallRunner";
import { assertTextLength } from "../providers/ProviderError";
import { maskTokens, type Translation } from "./maskTokens";

/** Everything that determines a result, so it also serves as a cache key. */
export interface TranslationRequest {
  engine: TranslateEngineId;
  /** Replaces a language model's default. */
  model?: string;
  text: string;
  /** True for item text, whose placeholders are unresolved; false for output. */
  isTemplate: boolean;
  targetLanguage: LanguageCode;
}

type CallOptions = Partial<Pick<TranslateRequest, "signal" | "onProgress">>;

export class TranslationService {
  constructor(
    private readonly engines: Record<TranslateEngineId, TranslateEngine>,
    private readonly providerCalls: ProviderCallRunner,
  ) {}

  /** Keeps the protected tokens and the outer white space of `text`. Rejects with a `ProviderError`. */
  async translateText(
    request: TranslationRequest,
    options: CallOptions = {},
  ): Promise<Translation> {
    const { engine, text, isTemplate } = request;
    const displayName = PROVIDER_NAMES[engine];
    assertTextLength(text, MAX_TRANSLATION_LENGTHS[engine], displayName);
    const { maskedText, restoreTokens } = maskTokens(text, isTemplate);
    if (!/\p{L}/u.test(maskedText)) return { text, missingTokens: [], extraTokens: [] };
    // A marker is longer than the placeholder that it replaces.
    assertTextLength(maskedText, MAX_TRANSLATION_LENGTHS[engine], displayName);
    return restoreTokens(await this.callEngine({ ...request, text: maskedText }, options));
  }

  /** Google's terms require an attribution beside each such result. */
  isPoweredByGoogle(engine: TranslateEngineId): boolean {
    return engine === "google" || this.engines[engine].usesMlKit === true;
  }

  private callEngine(
    { engine, model, text, targetLanguage }: TranslationRequest,
    { signal, onProgress }: CallOptions,
  ): Promise<string> {
    const requestTranslation = (
      call: Omit<TranslateRequest, "text" | "targetLanguage">,
    ): Promise<string> =>
      translateTrimmedText(text, (trimmedText) =>
        this.engines[engine].translateText({ ...call, text: trimmedText, targetLanguage }),
      );
    return isDeviceEngine(engine)
      ? this.providerCalls.runDeviceCall(
          engine,
          (call) => requestTranslation({ ...call, onProgress }),
          signal,
        )
      : this.providerCalls.runProviderCall(
          engine,
          (call) => requestTranslation({ ...call, model }),
          signal,
        );
  }
}
