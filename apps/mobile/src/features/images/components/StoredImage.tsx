import type { UseQueryResult } from "@tanstack/react-query";
import { Image } from "expo-image";
import { CloudArrowDownIcon } from "phosphor-react-native/src/icons/CloudArrowDown";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";
import { useFileUri } from "../hooks/useImages";

export function ImageLoadStatus({ query }: { query: UseQueryResult }): ReactNode {
  if (query.isPending) return <Spinner label="Loading images" />;
  if (!query.isError) return null;
  return (
    <Notice
      isError
      message="Couldn't load this project's images."
      action={{ label: "Try again", onPress: query.refetch }}
    />
  );
}

interface StoredImageProps {
  objectKey: string;
  label: string;
  contentFit: "cover" | "contain";
}

/** Fills its parent with a stored image, or with a placeholder until the file arrives. */
export function StoredImage({ objectKey, label, contentFit }: StoredImageProps): ReactNode {
  const uri = useFileUri(objectKey);
  if (uri === undefined) return null;
  if (uri === null) {
    return (
      <View className="flex-1 items-center justify-center gap-1 p-1">
        <Icon icon={CloudArrowDownIcon} size={24} tone="secondary" />
        <Text variant="caption" tone="secondary" numberOfLines={2} className="text-center">
          Waiting for sync
        </Text>
      </View>
    );
  }
  // Only transparent images are PNG. A mid-gray backdrop shows both dark and light line art.
  const backdropClass = objectKey.endsWith(".png") ? "bg-gray-10" : "";
  return (
    <View className={`flex-1 ${backdropClass}`}>
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri }}
        contentFit={contentFit}
        allowDownscaling={contentFit === "cover"}
        // A disk cache would keep a copy after the image is deleted.
        cachePolicy="memory"
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
