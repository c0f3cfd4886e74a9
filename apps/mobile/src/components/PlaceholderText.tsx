import { findPlaceholders } from "@joinery/core/output/placeholders";
import type { ReactNode } from "react";
import { Text, type TextProps } from "./Text";

export function PlaceholderBadge({ token }: { token: string }): ReactNode {
  return (
    <Text variant="mono" tone="primary" className="rounded-md bg-accent-3 px-1">
      {token}
    </Text>
  );
}

/** Shows `text` with its placeholders marked. */
export function PlaceholderText({ text, ...props }: TextProps & { text: string }): ReactNode {
  const parts: ReactNode[] = [];
  let offset = 0;
  for (const { index, token } of findPlaceholders(text)) {
    parts.push(text.slice(offset, index), <PlaceholderBadge key={index} token={token} />);
    offset = index + token.length;
  }
  return (
    <Text {...props}>
      {parts}
      {text.slice(offset)}
    </Text>
  );
}
