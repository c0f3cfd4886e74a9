import type { ComponentProps, ReactNode } from "react";
import { Text as NativeText } from "react-native";

const VARIANT_CLASSES = {
  largeTitle: "font-semibold text-[26px] leading-[32px]",
  title: "font-semibold text-[17px] leading-[22px]",
  body: "font-sans text-[15px] leading-[21px]",
  bodyMedium: "font-medium text-[15px] leading-[21px]",
  button: "font-semibold text-[15px] leading-[21px]",
  caption: "font-sans text-[13px] leading-[18px]",
  captionMedium: "font-medium text-[13px] leading-[18px]",
  badge: "font-semibold text-[11px] leading-[16px]",
  mono: "font-mono text-[13px] leading-[19px]",
};

const TONE_CLASSES = {
  foreground: "text-foreground",
  secondary: "text-secondary",
  primary: "text-primary",
  "on-primary": "text-on-primary",
  danger: "text-danger",
  background: "text-background",
};

export type Tone = keyof typeof TONE_CLASSES;

export interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

export function Text({
  variant = "body",
  tone = "foreground",
  className = "",
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
