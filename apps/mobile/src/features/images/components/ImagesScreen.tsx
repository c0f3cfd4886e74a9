import { formatCount } from "@joinery/core/common/formatCount";
import { MAX_PROJECT_IMAGE_COUNT } from "@joinery/core/images/projectImage";
import { ImagesIcon } from "phosphor-react-native/src/icons/Images";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { COLUMN_CLASSES, Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { ReadOnlyNotice } from "@/features/plans/components/PlanLimits";
import type { ProjectProps } from "@/hooks/useProjects";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { useProjectImages } from "../hooks/useImages";
import { ImageGrid } from "./ImageGrid";
import { ImageLoadStatus } from "./StoredImage";

export function ImagesScreen({ project }: ProjectProps): ReactNode {
  const { images } = useServices();
  const query = useProjectImages(project.id);
  const pendingPhotos = useStore(images.pendingStore).photos.filter(
    ({ projectId }) => projectId === project.id,
  );
  const imageCount = query.data?.length ?? 0;
  const isAdding = pendingPhotos.length > 0;

  return (
    <Screen
      title="Images"
      parentHref={`/projects/${project.id}`}
      actions={
        imageCount > 0 && (
          <Text variant="caption" tone="secondary" className="pr-2.5">
            {`${imageCount} of ${MAX_PROJECT_IMAGE_COUNT}`}
          </Text>
        )
      }
    >
      <ScrollView contentContainerClassName="grow">
        <View className={`${COLUMN_CLASSES} grow gap-3 pt-1 pb-4`}>
          <ReadOnlyNotice project={project} />
          {imageCount > MAX_PROJECT_IMAGE_COUNT && (
            <Notice
              message={`Images from all your devices are kept. Delete ${imageCount - MAX_PROJECT_IMAGE_COUNT + 1} to add another.`}
            />
          )}
          <ImageLoadStatus query={query} />
          {query.data?.length === 0 && !isAdding ? (
            <EmptyState
              icon={ImagesIcon}
              title="No images yet"
              description={`Keep up to ${MAX_PROJECT_IMAGE_COUNT} references or results with this project. Location data is removed from every photo.`}
            />
          ) : (
            <ImageGrid images={query.data ?? []} pendingPhotos={pendingPhotos} />
          )}
        </View>
      </ScrollView>
      <BottomBar label="Image actions">
        <Button
          icon={PlusIcon}
          label={isAdding ? `Adding ${formatCount(pendingPhotos.length, "image")}…` : "Add images"}
          isBusy={isAdding}
          onPress={() => runAction(() => images.addFromLibrary(project.id))}
        />
      </BottomBar>
    </Screen>
  );
}
