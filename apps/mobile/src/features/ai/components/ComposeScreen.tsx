import { isPromptRequired } from "@joinery/core/ai/buildComposeMessages";
import { PROVIDER_NAMES } from "@joinery/shared/providers/catalog";
import { SparkleIcon } from "phosphor-react-native/src/icons/Sparkle";
import type { ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Pill } from "@/components/Pill";
import { ScrollScreen } from "@/components/Screen";
import { openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { TextField, VERBATIM_INPUT_PROPS } from "@/components/TextField";
import type { ProjectProps } from "@/hooks/useProjects";
import { showUndoToast } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { useAssignment, useGeneration } from "../hooks/useAiTasks";
import { describeDataUse } from "../providerDescriptions";
import { ComposePhotoField } from "./ComposePhotoField";
import { InsertResultBar } from "./InsertResultBar";
import { ProgressRow } from "./ProgressRow";
import { ProviderErrorRow } from "./ProviderErrorRow";
import { ProviderPickerSheet } from "./ProviderPickerSheet";

export function ComposeScreen({ project }: ProjectProps): ReactNode {
  const { composeDrafts } = useServices();
  const { prompt, photoMode, result } = useStore(composeDrafts.store, () =>
    composeDrafts.getDraft(project.id),
  );
  const photo = useStore(composeDrafts.photoStore, (photos) => photos[project.id]);
  const task = photo ? "image" : "generate";
  const { provider } = useAssignment(task);
  const { pendingCall, error, startGeneration, cancelGeneration } = useGeneration(project.id, task);
  const call = pendingCall ?? ({ task, provider } as const);
  const needsPrompt = isPromptRequired(photo ? photoMode : null);

  function clearDraft(): void {
    cancelGeneration();
    const restoreDraft = composeDrafts.removeDraft(project.id);
    showUndoToast("Cleared", async () => restoreDraft());
  }

  return (
    <View className="flex-1 bg-background">
      <ScrollScreen
        title="AI compose"
        parentHref={`/projects/${project.id}`}
        actions={
          <View className="flex-row items-center gap-1 pr-2.5">
            {(prompt !== "" || photo || result !== null) && (
              <Button variant="text" isSmall label="Clear" onPress={clearDraft} />
            )}
            <Pill
              hasMenu
              label={PROVIDER_NAMES[provider]}
              accessibleName={`Service: ${PROVIDER_NAMES[provider]}`}
              onPress={() => openSheet(<ProviderPickerSheet task={task} />)}
            />
          </View>
        }
      >
        <TextField
          label="Prompt"
          placeholder={
            needsPrompt ? "What do you want written?" : "Optional: a tone, length or language"
          }
          multiline
          style={{ minHeight: result === null ? 120 : 72, maxHeight: 200 }}
          value={prompt}
          onChangeText={(text) => composeDrafts.updateDraft(project.id, { prompt: text })}
        />
        <ComposePhotoField projectId={project.id} photo={photo} photoMode={photoMode} />
        {!pendingCall && (
          <Button
            variant={result === null ? "primary" : "secondary"}
            icon={SparkleIcon}
            label={result === null ? "Generate" : "Generate again"}
            isDisabled={needsPrompt && prompt.trim() === ""}
            onPress={() => {
              Keyboard.dismiss();
              startGeneration();
            }}
          />
        )}
        {(pendingCall || error) && (
          <Card className="px-3.5 py-px">
            {error ? (
              <ProviderErrorRow error={error} onRetry={startGeneration} />
            ) : (
              <ProgressRow
                message={`${PROVIDER_NAMES[call.provider]} is writing…`}
                onCancel={cancelGeneration}
              />
            )}
          </Card>
        )}
        {result !== null && (
          <TextField
            {...VERBATIM_INPUT_PROPS}
            label="Result"
            hint="Edit it as you like. Each line becomes an item."
            multiline
            style={{ height: 200 }}
            value={result}
            onChangeText={(text) => composeDrafts.updateDraft(project.id, { result: text })}
          />
        )}
        <Text variant="caption" tone="secondary" className="px-0.5">
          {describeDataUse(call.task, call.provider)}
        </Text>
      </ScrollScreen>
      {result !== null && <InsertResultBar projectId={project.id} result={result} />}
    </View>
  );
}
