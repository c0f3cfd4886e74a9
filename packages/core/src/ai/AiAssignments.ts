import {
  AI_PROVIDER_IDS,
  type AiProviderId,
  DEFAULT_MODELS,
  isAiProvider,
  TRANSLATE_ENGINE_IDS,
} from "@joinery/shared/providers/catalog";
import { modelIdSchema } from "@joinery/shared/providers/payloads";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import type { ProviderKeys } from "../providers/ProviderKeys";

export const TASK_PROVIDERS = {
  translate: TRANSLATE_ENGINE_IDS,
  generate: AI_PROVIDER_IDS,
  image: AI_PROVIDER_IDS,
  title: AI_PROVIDER_IDS,
} as const;

const GENERATION_TASKS = ["generate", "image", "title"] as const;
export const AI_TASKS = ["translate", ...GENERATION_TASKS] as const;

export type AiTask = (typeof AI_TASKS)[number];
export type TaskProvider<Task extends AiTask = AiTask> = (typeof TASK_PROVIDERS)[Task][number];

interface AiAssignment<Task extends AiTask> {
  provider: TaskProvider<Task>;
  model: Task extends "translate" ? string | undefined : string;
}

/** An empty string selects the provider's default model. */
export const modelInputSchema = z
  .string()
  .trim()
  .transform((model) => model || undefined)
  .pipe(modelIdSchema.optional());

interface TaskSettings<Provider> {
  /** Null until one is assigned. */
  provider: Provider | null;
  /** The models that the user typed. Each survives a change of provider. */
  models: Partial<Record<AiProviderId, string>>;
}

function createTaskSchema<Provider extends string>(
  providers: readonly Provider[],
): z.ZodType<TaskSettings<Provider>> {
  return z
    .object({
      provider: z.literal(providers).nullable(),
      models: z.partialRecord(z.enum(AI_PROVIDER_IDS), modelIdSchema),
    })
    .catch({ provider: null, models: {} });
}

export const aiAssignmentsSchema = z.object({
  translate: createTaskSchema(TASK_PROVIDERS.translate),
  generate: createTaskSchema(TASK_PROVIDERS.generate),
  image: createTaskSchema(TASK_PROVIDERS.image),
  title: createTaskSchema(TASK_PROVIDERS.title),
});

/** The provider and model of each task. */
export class AiAssignments {
  constructor(
    readonly store: StoreApi<z.output<typeof aiAssignmentsSchema>>,
    providerKeys: ProviderKeys,
  ) {
    // Unassigned tasks go to the first AI provider that gets a key, so one key is all the setup.
    providerKeys.store.subscribe((maskedKeys) => {
      const provider = AI_PROVIDER_IDS.find((id) => maskedKeys[id]);
      for (const task of GENERATION_TASKS)
        if (provider && !store.getState()[task].provider) this.assignProvider(task, provider);
    });
  }

  getAssignment<Task extends AiTask>(task: Task): AiAssignment<Task> {
    const provider =
      this.store.getState()[task].provider ?? (task === "translate" ? "onDevice" : "openai");
    return { provider, model: this.getModel(task, provider) } as AiAssignment<Task>;
  }

  /** Returns undefined for an engine that is not a language model. */
  getModel(task: AiTask, provider: TaskProvider): string | undefined {
    if (!isAiProvider(provider)) return undefined;
    return this.store.getState()[task].models[provider] ?? DEFAULT_MODELS[provider];
  }

  assignProvider<Task extends AiTask>(task: Task, provider: TaskProvider<Task>): void {
    this.store.setState((state) => ({ [task]: { ...state[task], provider } }));
  }

  /** An undefined `model` restores the provider's default. */
  setModel(task: AiTask, provider: AiProviderId, model: string | undefined): void {
    this.store.setState((state) => ({
      [task]: { ...state[task], models: { ...state[task].models, [provider]: model } },
    }));
  }
}
