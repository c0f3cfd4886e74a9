import { Image } from "expo-image";
import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";

interface MarkdownImageProps {
  /** Undefined for a source that the preview does not load. */
  url: string | undefined;
  description: string;
}

/** Loads only when tapped, because the request tells the image's host that the text was opened. */
export function MarkdownImage({ url, description }: MarkdownImageProps): ReactNode {
  const [status, setStatus] = useState<"idle" | "requested" | "failed">("idle");
  const [size, setSize] = useState({ width: 320, height: 180 });
  const title = description || "Image";

  if (status === "requested") {
    return (
      <Image
        source={{ uri: url }}
        accessibilityLabel={title}
        contentFit="contain"
        cachePolicy="memory"
        onLoad={({ source }) => source.height > 0 && setSize(source)}
        onError={() => setStatus("failed")}
        style={{
          width: "100%",
          maxWidth: size.width,
          aspectRatio: size.width / size.height,
          marginVertical: 4,
        }}
      />
    );
  }
  const host = url?.split(/[/?#]/)[2]?.split("@").at(-1);
  const hint =
    status === "failed"
      ? "Couldn't load this image. Tap to try again."
      : `Tap to load from ${host}`;
  return (
    <View className="my-1">
      <CardSection>
        <CardRow
          icon={ImageIcon}
          title={title}
          description={url ? hint : "Only images from the web can be shown."}
          onPress={url ? () => setStatus("requested") : undefined}
        />
      </CardSection>
    </View>
  );
}
