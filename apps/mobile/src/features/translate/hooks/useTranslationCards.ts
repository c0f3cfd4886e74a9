import type { Translation } from "@joinery/core/translate/maskTokens";
import type { TranslationRequest } from "@joinery/core/translate/TranslationService";
import type { TranslateStage } from "@joinery/platform/translateEngine";
import { isAiProvider, type TranslateEngineId } from "@joinery/shared/providers/catalog";
import type { LanguageCode } from "@joinery/shared/providers/languages";
import { MAX_TRANSLATION_LENGTHS } from "@joinery/shared/providers/limits";
import type { Project } from "@joinery/shared/records";
import { noop, useQueries, useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import type { TranslationSource } from "./useTranslationSource";

const RESULT_RETENTION_MS = 60 * 60_000;

interface TranslationQuery {
  queryKey: unknown[];
  queryFn(context: { signal: AbortSignal }): Promise<Translation>;
  meta: { projectId?: string };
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
  /** Does nothing when the engine is running or, without `ignoresResult`, already has this result. */
  startTranslation(engine: TranslateEngineId, options?: { ignoresResult: boolean }): void;
}

export function useTargetLanguage(): LanguageCode {
  const { translateSettings } = useServices();
  return useStore(translateSettings.store, () => translateSettings.getTargetLanguage());
}

/**
 * The queries are disabled, so only `startTranslation` calls an engine. Deselecting an engine,
 * changing the language or leaving the screen cancels its call.
 */
export function useTranslationCards(project: Project, source: TranslationSource): TranslationCards {
  const { translation, translateSettings, aiAssignments, projectCatalog } = useServices();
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

  // The system translator can keep the user away until the app locks. Its call and result outlast
  // that lock, but not the visit, because the user chose the language in the translator.
  const systemControllerRef = useRef<AbortController>(undefined);
  useEffect(
    () => () => {
      if (!projectCatalog.store.getState().entriesById.has(project.id)) return;
      systemControllerRef.current?.abort();
      queryClient.removeQueries({ queryKey: ["translation", project.id, "system"] });
    },
    [projectCatalog, queryClient, project.id],
  );

  async function translateWithSystem(request: TranslationRequest): Promise<Translation> {
    systemControllerRef.current = new AbortController();
    const { signal } = systemControllerRef.current;
    const result = await translation.translateText(request, { signal });
    // Prompts for the unlock if the app has locked meanwhile.
    await runAction(() => projectCatalog.getProject(project.id));
    return result;
  }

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
      queryKey: ["translation", project.id, engine, isTooLong ? source.text.length : request],
      queryFn(context): Promise<Translation> {
        // Reading `context.signal` makes an unmount cancel the query.
        if (engine === "system") return translateWithSystem(request);
        const { signal } = context;
        const onProgress = (stage: TranslateStage): void => {
          if (!signal.aborted) setStages((previous) => ({ ...previous, [engine]: stage }));
        };
        onProgress("translating");
        return translation.translateText(request, { signal, onProgress });
      },
      meta: engine === "system" ? {} : { projectId: project.id },
      staleTime: "static",
      gcTime: RESULT_RETENTION_MS,
    };
  }

  const results = useQueries({
    queries: engines.map((engine) => ({ ...buildQuery(engine), enabled: false })),
  });
  const cards = engines.map((engine, index): CardState => {
    const { data, error, errorUpdatedAt = 0, isFetching } = results[index] ?? {};
    if (isFetching) return { engine, status: "running", stage: stages[engine] ?? "translating" };
    // An error from an earlier visit, such as Offline, may no longer apply.
    if (error && errorUpdatedAt >= mountTimeMs) return { engine, status: "failed", error };
    return data ? { engine, status: "done", translation: data } : { engine, status: "idle" };
  });
  return {
    cards,
    startTranslation(engine, options): void {
      const staleTime = options?.ignoresResult ? 0 : "static";
      queryClient.query({ ...buildQuery(engine), staleTime }).catch(noop);
    },
  };
}
