import { findPlaceholders } from "@joinery/core/templates/placeholders";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Text, type TextProps } from "./Text";

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff]/;

export function PlaceholderBadge({ token }: { token: string }): ReactNode {
  // A line may otherwise break between `%` and `{`. Nested native text has no `inline-block`.
  const label = Platform.OS === "web" ? token : token.replace("%{", "%\u2060{");
  return (
    <Text
      variant="mono"
      tone="primary"
      className="rounded-md bg-accent-3 px-1 web:!inline-block web:max-w-full web:[line-break:anywhere]"
    >
      {label}
    </Text>
  );
}

/** Shows `text` with its placeholders marked. */
export function PlaceholderText({ text, ...props }: TextProps & { text: string }): ReactNode {
  const parts: ReactNode[] = [];
  const hasRightToLeftText = RIGHT_TO_LEFT_CHARACTER.test(text);
  let offset = 0;
  for (const { index, token } of findPlaceholders(text)) {
    // Left-to-right marks keep the percent sign before its letter.
    const label = hasRightToLeftText ? `\u200e${token}\u200e` : token;
    parts.push(text.slice(offset, index), <PlaceholderBadge key={index} token={label} />);
    offset = index + token.length;
  }
  return (
    <Text {...props}>
      {parts}
      {text.slice(offset)}
    </Text>
  );
}
