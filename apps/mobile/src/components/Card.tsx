import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Text } from "./Text";

export function Card({ className = "", ...props }: ViewProps): ReactNode {
  return (
    <View
      className={`overflow-hidden rounded-card border border-border bg-card ${className}`}
      {...props}
    />
  );
}

interface CardSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of `CardRow`s with an optional heading and explanation. */
export function CardSection({ title, footer, children }: CardSectionProps): ReactNode {
  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" variant="captionMedium" tone="secondary" className="px-0.5 uppercase">
          {title}
        </Text>
      ) : null}
      <Card>
        {/* The margin hides the first row's separator. */}
        <View className="-mt-px">{children}</View>
      </Card>
      {footer ? (
        <Text variant="caption" tone="secondary" className="px-0.5">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like one card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return (
    <View
      className={`overflow-hidden border-border border-x border-b bg-card ${isFirst ? "rounded-t-card border-t" : ""} ${isLast ? "rounded-b-card" : ""}`}
    >
      {children}
    </View>
  );
}
