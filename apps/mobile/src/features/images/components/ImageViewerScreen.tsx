import type { ProjectImage } from "@joinery/core/images/projectImage";
import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { COLUMN_CLASSES, Screen } from "@/components/Screen";
import type { ProjectProps } from "@/hooks/useProjects";
import { goBack } from "@/lib/navigation";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { deleteImage, useProjectImages } from "../hooks/useImages";
import { ImageLoadStatus, StoredImage } from "./StoredImage";
import { ZoomableView } from "./ZoomableView";

export function ImageViewerScreen({ project }: ProjectProps): ReactNode {
  const services = useServices();
  const { imageId } = useLocalSearchParams<{ imageId: string }>();
  const query = useProjectImages(project.id);
  const images = query.data ?? [];
  const index = images.findIndex(({ id }) => id === imageId);
  const image = images[index];
  const gridHref = `/projects/${project.id}/images`;
  const deletion = useMutation({
    mutationFn: (deletedImage: ProjectImage) => deleteImage(services.images, deletedImage),
  });

  function showAdjacentImage(step: number): void {
    const adjacentImage = images[index + step];
    if (adjacentImage) router.setParams({ imageId: adjacentImage.id });
  }

  if (!image && query.isSuccess && deletion.isIdle)
    return (
      <NotFoundScreen
        title="Image not found"
        description="It may have been deleted on another device."
      />
    );
  if (!image) {
    return (
      <Screen title="Image" parentHref={gridHref}>
        <View className={COLUMN_CLASSES}>
          <ImageLoadStatus query={query} />
        </View>
      </Screen>
    );
  }
  const title = `Image ${index + 1} of ${images.length}`;
  return (
    <Screen title={title} parentHref={gridHref}>
      <View className="flex-1 pb-3">
        <ZoomableView key={image.id} onSwipe={showAdjacentImage}>
          <StoredImage objectKey={image.objectKey} label={title} contentFit="contain" />
        </ZoomableView>
      </View>
      <BottomBar label="Viewer actions">
        <View className="flex-row justify-between gap-2.5">
          <IconButton
            variant="outlined"
            icon={CaretLeftIcon}
            label="Previous image"
            isRepeatable
            isDisabled={index === 0}
            onPress={() => showAdjacentImage(-1)}
          />
          <Button
            variant="secondary"
            className="shrink"
            icon={TrashIcon}
            label="Delete"
            isBusy={deletion.isPending || deletion.isSuccess}
            onPress={() =>
              runAction(() => deletion.mutateAsync(image, { onSuccess: () => goBack(gridHref) }))
            }
          />
          <IconButton
            variant="outlined"
            icon={CaretRightIcon}
            label="Next image"
            isRepeatable
            isDisabled={index === images.length - 1}
            onPress={() => showAdjacentImage(1)}
          />
        </View>
      </BottomBar>
    </Screen>
  );
}
