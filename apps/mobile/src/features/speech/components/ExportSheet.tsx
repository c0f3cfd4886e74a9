import { PaywallError } from "@joinery/core/plans/PaywallError";
import type { PreviewDocument } from "@joinery/core/preview/previewDocument";
import type { ExportFormat } from "@joinery/core/speech/ai/AudioExporter";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { Spinner } from "@/components/Spinner";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet, openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { ProviderErrorRow } from "@/features/ai/components/ProviderErrorRow";
import { reportActionError } from "@/lib/runAction";
import { useServices } from "@/lib/services";

interface ExportCall {
  format: ExportFormat;
  controller: AbortController;
}

/** Closing the sheet cancels the export. A lock, which also removes the sheet, does not. */
export function ExportSheet({ previewDocument }: { previewDocument: PreviewDocument }): ReactNode {
  const { audioExporter, voiceSettingsStore, projectCatalog } = useServices();
  const voice = useStore(voiceSettingsStore, (settings) => settings.aiVoices.S1);
  const [progress, setProgress] = useState(0);
  const [isRemovedByLock] = useState(() => {
    const { concealmentCount } = projectCatalog.store.getState();
    return () => projectCatalog.store.getState().concealmentCount !== concealmentCount;
  });
  const exportMutation = useMutation({
    mutationFn: ({ format, controller: { signal } }: ExportCall) =>
      audioExporter.exportCurrentAudio(previewDocument, format, {
        signal,
        onProgress: setProgress,
      }),
    onMutate: () => setProgress(0),
    onError(error): void {
      if (isRemovedByLock() || error instanceof PaywallError) reportActionError(error);
    },
  });
  const controller = exportMutation.variables?.controller;
  useEffect(
    () => () => {
      if (!isRemovedByLock()) controller?.abort();
    },
    [controller, isRemovedByLock],
  );

  function startExport(format: ExportFormat): void {
    exportMutation.mutate({ format, controller: new AbortController() }, { onSuccess: closeSheet });
  }

  function reopenSheet(): void {
    projectCatalog.getProject(previewDocument.projectId);
    openSheet(<ExportSheet previewDocument={previewDocument} />);
  }

  return (
    <Sheet title="Export audio" closeLabel="Cancel">
      {exportMutation.isPending ? (
        <View role="status" className="items-center gap-3 py-10">
          <Spinner />
          <Text tone="secondary">
            {progress < 1
              ? `Creating audio… ${Math.round(progress * 100)}%`
              : "Preparing the file…"}
          </Text>
        </View>
      ) : (
        <CardSection
          footer={`Exports use the AI voice ${voice}. Text that it hasn't read yet is sent to Gemini with your key.`}
        >
          <CardRow
            title="AAC"
            description="A small file for sharing"
            onPress={() => startExport("aac")}
          />
          <CardRow
            title="WAV"
            description="Full quality for editing"
            onPress={() => startExport("wav")}
          />
        </CardSection>
      )}
      {exportMutation.isError && (
        <ProviderErrorRow
          error={exportMutation.error}
          onRetry={() => startExport(exportMutation.variables.format)}
          onKeySaved={reopenSheet}
        />
      )}
    </Sheet>
  );
}
