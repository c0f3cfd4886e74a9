import type { Href } from "expo-router";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "@/lib/navigation";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** Centers content in a reading column with the screen margin. */
export const COLUMN_CLASSES = "w-full max-w-column self-center px-4";

interface ScreenProps {
  title: string;
  /** Shown in place of the title. */
  titleControl?: ReactNode;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  hasBackButton?: boolean;
  /** Where Back leads when the screen was opened by a link. */
  parentHref?: Href;
  hasLargeTitle?: boolean;
  isHeaderHidden?: boolean;
  children: ReactNode;
}

/** The header and a body that fills the rest. The body keeps clear of the bottom inset itself. */
export function Screen({
  title,
  titleControl,
  actions,
  hasBackButton = true,
  parentHref,
  hasLargeTitle,
  isHeaderHidden,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: Math.max(insets.top, 8) }}>
      {!isHeaderHidden && (
        <View
          className={`min-h-14 w-full max-w-column flex-row items-center self-center pr-1.5 ${hasBackButton ? "pl-1.5" : "pl-4"}`}
        >
          {hasBackButton && (
            <IconButton icon={CaretLeftIcon} label="Back" onPress={() => goBack(parentHref)} />
          )}
          {titleControl || (
            <Text
              role="heading"
              variant={hasLargeTitle ? "largeTitle" : "title"}
              numberOfLines={1}
              className="flex-1 text-left"
            >
              {title}
            </Text>
          )}
          {actions}
        </View>
      )}
      {children}
    </View>
  );
}

/** A screen whose body scrolls in a reading column and keeps the focused field above the keyboard. */
export function ScrollScreen({ children, ...screenProps }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={80}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 24 }}
      >
        <View className={`${COLUMN_CLASSES} grow gap-4 pt-1`}>{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
