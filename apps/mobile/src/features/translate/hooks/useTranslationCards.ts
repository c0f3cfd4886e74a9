import type { Translation } from "@joinery/core/translate/maskTokens";
import type { TranslationRequest } from "@joinery/core/translate/TranslationService";
import type { TranslateStage } from "@joinery/platform/translateEngine";
import { isAiProvider, type TranslateEngineId } from "@joinery/shared/providers/catalog";
import { MAX_TRANSLATION_LENGTHS } from "@joinery/shared/providers/limits";
import type { Project } from "@joinery/shared/records";
import { noop, useQueries, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "@/lib/services";
import { useTargetLanguage } from "./useTargetLanguage";
import type { TranslationSource } from "./useTranslationSource";

const RESULT_RETENTION_MS = 60 * 60_000;

interface TranslationQuery {
  queryKey: unknown[];
  queryFn(context: { signal: AbortSignal }): Promise<Translation>;
  meta: { projectId: string };
  staleTime: "static";
  gcTime: number;
}

export type CardState = { engine: TranslateEngineId } & (
  | { status: "idle" }
  | { status: "running"; stage: TranslateStage }
  | { status: "failed"; error: unknown }
  | { status: "done"; translation: Translation }
);

interface TranslationCards {
  /** One for each selected engine. */
  cards: CardState[];
  /** Does nothing when the engine is running or already has this result. */
  startTranslation(engine: TranslateEngineId): void;
}

/**
 * The queries are disabled, so only `startTranslation` calls an engine. Deselecting an engine,
 * changing the language or leaving the screen cancels its call.
 */
export function useTranslationCards(project: Project, source: TranslationSource): TranslationCards {
  const { translation, translateSettings, aiAssignments } = useServices();
  const queryClient = useQueryClient();
  const targetLanguage = useTargetLanguage();
  const engines = useStore(
    translateSettings.store,
    useShallow(() => translateSettings.getEngines()),
  );
  const models = useStore(aiAssignments.store, (state) => state.translate.models);
  const [mountTimeMs] = useState(Date.now);
  const [stages, setStages] = useState<Partial<Record<TranslateEngineId, TranslateStage>>>({});

  useEffect(() => () => translateSettings.resetEmptySelection(), [translateSettings]);

  function buildQuery(engine: TranslateEngineId): TranslationQuery {
    const request: TranslationRequest = {
      engine,
      model: isAiProvider(engine) ? models[engine] : undefined,
      text: source.text,
      isTemplate: source.item !== undefined,
      targetLanguage,
    };
    const isTooLong = source.text.length > MAX_TRANSLATION_LENGTHS[engine];
    return {
      // Keys are serialized on every render, and an output far over the limit can be megabytes long.
      queryKey: ["translation", project.id, isTooLong ? [engine, source.text.length] : request],
      queryFn({ signal }): Promise<Translation> {
        const onProgress = (stage: TranslateStage): void => {
          if (!signal.aborted) setStages((previous) => ({ ...previous, [engine]: stage }));
        };
        onProgress("translating");
        return translation.translateText(request, { signal, onProgress });
      },
      meta: { projectId: project.id },
      staleTime: "static",
      // The system translator chooses its own language, so its result may not suit a later visit.
      gcTime: engine === "system" ? 0 : RESULT_RETENTION_MS,
    };
  }

  const results = useQueries({
    queries: engines.map((engine) => ({ ...buildQuery(engine), enabled: false })),
  });
  const cards = engines.map((engine, index): CardState => {
    const { data, error, errorUpdatedAt = 0, isFetching } = results[index] ?? {};
    if (data) return { engine, status: "done", translation: data };
    if (isFetching) return { engine, status: "running", stage: stages[engine] ?? "translating" };
    // An error from an earlier visit, such as Offline, may no longer apply.
    const hasFailed = error && errorUpdatedAt >= mountTimeMs;
    return hasFailed ? { engine, status: "failed", error } : { engine, status: "idle" };
  });
  return {
    cards,
    startTranslation: (engine) => void queryClient.query(buildQuery(engine)).catch(noop),
  };
}
