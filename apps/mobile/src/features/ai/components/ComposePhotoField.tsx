import { PHOTO_MODES, type PhotoMode } from "@joinery/core/ai/ComposeDrafts";
import type { StorableImage } from "@joinery/platform/imageEncoder";
import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Pill } from "@/components/Pill";
import { Text } from "@/components/Text";
import { reportActionError } from "@/lib/runAction";
import { useServices } from "@/lib/services";

const MODE_LABELS: Record<PhotoMode, string> = {
  prompt: "Prompt",
  poem: "Poem",
  story: "Story",
  custom: "Custom",
};

const MODE_DESCRIPTIONS: Record<PhotoMode, string> = {
  prompt: "A prompt that recreates this photo in an image generator",
  poem: "A poem inspired by this photo",
  story: "A short story inspired by this photo",
  custom: "Whatever your prompt asks about this photo",
};

interface ComposePhotoFieldProps {
  projectId: string;
  photo: StorableImage | undefined;
  photoMode: PhotoMode;
}

export function ComposePhotoField({
  projectId,
  photo,
  photoMode,
}: ComposePhotoFieldProps): ReactNode {
  const { compose, composeDrafts } = useServices();
  const attachment = useMutation({
    mutationFn: () => compose.attachPhoto(projectId),
    onError: reportActionError,
  });
  if (!photo) {
    return (
      <Button
        variant="secondary"
        icon={ImageIcon}
        label="Add photo"
        isBusy={attachment.isPending}
        onPress={attachment.mutate}
      />
    );
  }
  return (
    <Card className="gap-1.5 p-3 pb-1.5">
      <View className="-mr-2 flex-row items-center gap-3">
        <Image
          source={{ uri: photo.uri }}
          accessible
          accessibilityLabel="Attached photo"
          cachePolicy="none"
          style={{ width: 72, height: 72, borderRadius: 10 }}
        />
        <Text variant="caption" tone="secondary" className="flex-1">
          {MODE_DESCRIPTIONS[photoMode]}
        </Text>
        <IconButton
          icon={XIcon}
          label="Remove photo"
          tone="secondary"
          onPress={() => composeDrafts.setPhoto(projectId, undefined)}
        />
      </View>
      <View role="radiogroup" aria-label="Photo mode" className="flex-row flex-wrap gap-x-1.5">
        {PHOTO_MODES.map((mode) => (
          <Pill
            key={mode}
            role="radio"
            label={MODE_LABELS[mode]}
            isActive={mode === photoMode}
            onPress={() => composeDrafts.updateDraft(projectId, { photoMode: mode })}
          />
        ))}
      </View>
    </Card>
  );
}
