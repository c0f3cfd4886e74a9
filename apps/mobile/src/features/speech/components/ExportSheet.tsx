import type { PreviewDocument } from "@joinery/core/preview/previewDocument";
import type { ExportFormat } from "@joinery/core/speech/ai/AudioExporter";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { Spinner } from "@/components/Spinner";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { ProviderErrorRow } from "@/features/ai/components/ProviderErrorRow";
import { useServices } from "@/lib/services";

/** Closing the sheet cancels the export. */
export function ExportSheet({ previewDocument }: { previewDocument: PreviewDocument }): ReactNode {
  const { audioExporter, voiceSettingsStore } = useServices();
  const voice = useStore(voiceSettingsStore, (settings) => settings.aiVoices.S1);
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);
  const exportMutation = useMutation({
    mutationFn: (format: ExportFormat) => {
      controllerRef.current = new AbortController();
      setProgress(0);
      const { signal } = controllerRef.current;
      return audioExporter.exportAudio(previewDocument, format, {
        signal,
        onProgress: setProgress,
      });
    },
  });
  const startExport = (format: ExportFormat): void =>
    exportMutation.mutate(format, { onSuccess: closeSheet });
  useEffect(() => () => controllerRef.current?.abort(), []);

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
          onRetry={() => startExport(exportMutation.variables)}
        />
      )}
    </Sheet>
  );
}
