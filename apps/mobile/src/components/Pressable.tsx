import { type ReactNode, useId } from "react";
// biome-ignore lint/style/noRestrictedImports: this module wraps it.
import { Pressable as NativePressable, type PressableProps, View } from "react-native";
import { acceptPress, DOUBLE_TAP_SLOP, usePressStore } from "@/lib/pressStore";

interface GuardedPressableProps extends PressableProps {
  onPress?(): void;
  /** Acts on every tap, as a checkbox, keypad key or stepper must. */
  isRepeatable?: boolean;
}

/** The base of every control. A double tap acts once. */
export function Pressable({ onPress, isRepeatable, ...props }: GuardedPressableProps): ReactNode {
  const controlId = useId();
  return (
    <NativePressable
      {...props}
      onPress={({ nativeEvent: { pageX, pageY } }) => {
        const isAccepted = acceptPress({
          controlId,
          point: pageX || pageY ? { x: pageX, y: pageY } : undefined,
          isRepeatable: isRepeatable ?? props.role === "checkbox",
        });
        if (isAccepted) onPress?.();
      }}
    />
  );
}

/** Mount once, above all content. It keeps a second tap from fields, links and drag handles too. */
export function DoubleTapOverlay(): ReactNode {
  const point = usePressStore((state) => state.recentPress?.point);
  if (!point) return null;
  return (
    <View
      collapsable={false}
      style={{
        position: "absolute",
        left: point.x - DOUBLE_TAP_SLOP,
        top: point.y - DOUBLE_TAP_SLOP,
        width: 2 * DOUBLE_TAP_SLOP,
        height: 2 * DOUBLE_TAP_SLOP,
      }}
    />
  );
}
