import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MARKDOWN_FONT_ASSETS } from "@/theme/fonts";

/** Renders `children` once the Markdown fonts have loaded: native text does not pick up a late font. */
export function MarkdownFontGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, error] = useFonts(MARKDOWN_FONT_ASSETS);
  return areFontsLoaded || error ? children : <View className="flex-1" />;
}
