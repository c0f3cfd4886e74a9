import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { Fragment, type ReactNode, useEffect, useRef } from "react";
import { type FocusEvent, Platform, StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/hooks/useBackButton";
import { Button } from "../Button";
import { Pressable } from "../Pressable";
import { Text } from "../Text";
import { closeSheet, useSheetStore } from "./sheetStore";

export function SheetHost(): ReactNode {
  const { content, contentKey } = useSheetStore();
  return <Fragment key={contentKey}>{content}</Fragment>;
}

const ANIMATION_CONFIG = { duration: 200, easing: Easing.out(Easing.cubic) };
/** Leaves the title row, or part of the previous field, above a focused field. */
const FOCUSED_FIELD_OFFSET = 100;
/** A closing sheet passes all input to the screen. `inert` does that in a browser. */
const CLOSING_PROPS = {
  "aria-hidden": true,
  inert: true,
  style: { pointerEvents: "none" },
} as const;

function SheetHandle(): ReactNode {
  return <View className="mt-3 mb-1 h-1 w-10 self-center rounded-full bg-gray-7" />;
}

function SheetBackground(): ReactNode {
  return <View className="absolute inset-0 rounded-t-[20px] bg-card" />;
}

interface SheetProps {
  title: string;
  /** Controls before the close button. */
  actions?: ReactNode;
  closeLabel?: string;
  /** Replaces `closeSheet` for the close button, backdrop and back button, and disables swiping down. */
  onCloseRequest?(): void;
  children: ReactNode;
}

/** The frame of every sheet. Show one with `openSheet`. */
export function Sheet({
  title,
  actions,
  closeLabel = "Done",
  onCloseRequest,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isOpen = useSheetStore((state) => state.isOpen);
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: (animatedIndex.value + 1) * 0.45 }));
  const requestClose = onCloseRequest ?? closeSheet;

  useBackButton(isOpen, requestClose);
  useEffect(() => {
    if (!isOpen) sheetRef.current?.forceClose();
  }, [isOpen]);

  function scrollToField({ target, currentTarget }: FocusEvent): void {
    target.measureLayout(currentTarget, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_FIELD_OFFSET) }),
    );
  }

  return (
    <View
      collapsable={false}
      className="absolute inset-0 items-center"
      {...(!isOpen && CLOSING_PROPS)}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: "black" }, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={requestClose} className="flex-1" />
      </Animated.View>
      {/* A browser scrolls an `overflow: hidden` container to a field that is focused while it slides in. */}
      <View style={styles.column} className="web:[&>div]:!overflow-clip">
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose={!onCloseRequest}
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          topInset={insets.top + 16}
          onClose={isOpen ? closeSheet : undefined}
        >
          <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="always">
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={requestClose}
              // iOS does not scroll a multiline input into view when it gains focus.
              onFocus={Platform.OS === "ios" ? scrollToField : undefined}
              className="px-4"
              style={{ paddingBottom: Math.max(insets.bottom, 16) }}
            >
              <View className="-mr-2 mb-1 flex-row items-center gap-1">
                <Text role="heading" variant="title" numberOfLines={1} className="flex-1 text-left">
                  {title}
                </Text>
                {actions}
                <Button variant="text" label={closeLabel} onPress={requestClose} />
              </View>
              <View className="gap-3">{children}</View>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: 600, pointerEvents: "box-none" },
});
