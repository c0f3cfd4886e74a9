import type { PendingPhoto } from "@joinery/core/images/ImageService";
import type { ProjectImage } from "@joinery/core/images/projectImage";
import { Image } from "expo-image";
import { router } from "expo-router";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Pressable } from "@/components/Pressable";
import { Spinner } from "@/components/Spinner";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { useIsTablet } from "@/hooks/useWindowLayout";
import { useServices } from "@/lib/services";
import { deleteImage } from "../hooks/useImages";
import { StoredImage } from "./StoredImage";

const TILE_CLASSES = "aspect-square overflow-hidden rounded-pill border border-border bg-card";

interface ImageGridProps {
  images: readonly ProjectImage[];
  pendingPhotos: readonly PendingPhoto[];
}

export function ImageGrid({ images, pendingPhotos }: ImageGridProps): ReactNode {
  const services = useServices();
  const cellClasses = `p-1 ${useIsTablet() ? "w-1/4" : "w-[33.33%]"}`;

  function openImageMenu(image: ProjectImage, title: string): void {
    const onSelect = (): Promise<void> => deleteImage(services.images, image);
    const option = { label: "Delete", icon: TrashIcon, isDestructive: true, onSelect };
    openSheet(<MenuSheet title={title} options={[option]} />);
  }

  return (
    <View className="-m-1 flex-row flex-wrap">
      {images.map((image, index) => {
        const label = `Image ${index + 1}`;
        return (
          <View key={image.id} className={cellClasses}>
            <Pressable
              role="button"
              aria-label={`View image ${index + 1}`}
              onPress={() =>
                router.navigate(`/projects/${image.projectId}/image?imageId=${image.id}`)
              }
              onLongPress={() => openImageMenu(image, label)}
              className={`${TILE_CLASSES} active:opacity-70`}
            >
              <StoredImage objectKey={image.objectKey} label={label} contentFit="cover" />
            </Pressable>
          </View>
        );
      })}
      {pendingPhotos.map(({ id, sourceUri }) => (
        <View key={id} className={cellClasses}>
          <View className={`${TILE_CLASSES} items-center justify-center`}>
            <Image
              accessibilityLabel=""
              source={{ uri: sourceUri }}
              cachePolicy="none"
              enforceEarlyResizing
              style={styles.pendingImage}
            />
            {id === pendingPhotos[0]?.id && <Spinner label="Adding an image" tone="foreground" />}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pendingImage: { position: "absolute", inset: 0, opacity: 0.4 },
});
