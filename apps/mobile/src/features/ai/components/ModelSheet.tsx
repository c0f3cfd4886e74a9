import { zodResolver } from "@hookform/resolvers/zod";
import { type AiTask, modelInputSchema } from "@joinery/core/ai/AiAssignments";
import {
  type AiProviderId,
  DEFAULT_MODELS,
  PROVIDER_NAMES,
} from "@joinery/shared/providers/catalog";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet } from "@/components/sheet/sheetStore";
import { VERBATIM_INPUT_PROPS } from "@/components/TextField";
import { useServices } from "@/lib/services";

const formSchema = z.object({ model: modelInputSchema });

interface ModelSheetProps {
  task: AiTask;
  provider: AiProviderId;
}

export function ModelSheet({ task, provider }: ModelSheetProps): ReactNode {
  const { aiAssignments } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { model: aiAssignments.getModel(task, provider) ?? "" },
  });
  const saveModel = handleSubmit(({ model }) => {
    aiAssignments.setModel(task, provider, model);
    closeSheet();
  });
  return (
    <Sheet title={`${PROVIDER_NAMES[provider]} model`} closeLabel="Cancel">
      <FormField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="model"
        label="Model"
        placeholder={DEFAULT_MODELS[provider]}
        hint={`Leave empty to use ${DEFAULT_MODELS[provider]}.`}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => saveModel()}
      />
      <Button label="Save model" onPress={saveModel} />
    </Sheet>
  );
}
