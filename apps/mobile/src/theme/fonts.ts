// The JetBrains Mono files have an empty `calt` feature, so that `->` and `!=` appear as typed.
export const FONT_ASSETS = {
  "Inter-Regular": require("../../assets/fonts/Inter-Regular.ttf"),
  "Inter-Medium": require("../../assets/fonts/Inter-Medium.ttf"),
  "Inter-SemiBold": require("../../assets/fonts/Inter-SemiBold.ttf"),
  "JetBrainsMono-Regular": require("../../assets/fonts/JetBrainsMono-Regular.ttf"),
};

/** Only rendered Markdown uses these, so they load on demand instead of at launch. */
export const MARKDOWN_FONT_ASSETS = {
  "Inter-Italic": require("../../assets/fonts/Inter-Italic.ttf"),
  "Inter-SemiBoldItalic": require("../../assets/fonts/Inter-SemiBoldItalic.ttf"),
  "JetBrainsMono-Italic": require("../../assets/fonts/JetBrainsMono-Italic.ttf"),
  "JetBrainsMono-SemiBold": require("../../assets/fonts/JetBrainsMono-SemiBold.ttf"),
  "JetBrainsMono-SemiBoldItalic": require("../../assets/fonts/JetBrainsMono-SemiBoldItalic.ttf"),
  "Lora-Regular": require("../../assets/fonts/Lora-Regular.ttf"),
  "Lora-Italic": require("../../assets/fonts/Lora-Italic.ttf"),
  "Lora-SemiBold": require("../../assets/fonts/Lora-SemiBold.ttf"),
  "Lora-SemiBoldItalic": require("../../assets/fonts/Lora-SemiBoldItalic.ttf"),
};
