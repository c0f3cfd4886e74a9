import type { Localization } from "@joinery/platform/localization";
import { TRANSLATE_ENGINE_IDS, type TranslateEngineId } from "@joinery/shared/providers/catalog";
import {
  findDefaultLanguage,
  LANGUAGE_CODES,
  type LanguageCode,
} from "@joinery/shared/providers/languages";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import type { AiAssignments } from "../ai/AiAssignments";

/** A field is null until the user first changes it. */
export const translateSettingsSchema = z.object({
  engines: z.array(z.enum(TRANSLATE_ENGINE_IDS)).nullable().catch(null),
  targetLanguage: z.enum(LANGUAGE_CODES).nullable().catch(null),
});

/** The engines and target language that Translate remembers. */
export class TranslateSettings {
  constructor(
    readonly store: StoreApi<z.output<typeof translateSettingsSchema>>,
    private readonly aiAssignments: AiAssignments,
    private readonly localization: Localization,
  ) {
    // A newly assigned engine replaces the previously assigned one in the selection.
    aiAssignments.store.subscribe(({ translate: { provider } }, { translate: previous }) => {
      if (!provider || provider === previous.provider) return;
      if (previous.provider) this.setEngineSelected(previous.provider, false);
      this.setEngineSelected(provider, true);
    });
  }

  /** Returns the selected engines in display order. */
  getEngines(): TranslateEngineId[] {
    return (
      this.store.getState().engines ?? [this.aiAssignments.getAssignment("translate").provider]
    );
  }

  setEngineSelected(engine: TranslateEngineId, isSelected: boolean): void {
    const engines = this.getEngines();
    this.store.setState({
      engines: TRANSLATE_ENGINE_IDS.filter((id) =>
        id === engine ? isSelected : engines.includes(id),
      ),
    });
  }

  /** An empty selection is not remembered: the assigned engine is preselected again. */
  resetEmptySelection(): void {
    if (this.getEngines().length === 0) this.store.setState({ engines: null });
  }

  getTargetLanguage(): LanguageCode {
    return (
      this.store.getState().targetLanguage ?? findDefaultLanguage(this.localization.getLocale())
    );
  }

  setTargetLanguage(targetLanguage: LanguageCode): void {
    this.store.setState({ targetLanguage });
  }
}
