import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { type ReactNode, type Ref, useState } from "react";
import { Platform, TextInput, type TextInputProps, View } from "react-native";
import { useTheme } from "@/theme/ThemeProvider";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

/** Keeps text as typed. On iOS, modules/verbatim-input extends `smartInsertDelete` to quotes and dashes. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: "none",
  autoCorrect: false,
  autoComplete: "off",
  spellCheck: false,
  smartInsertDelete: false,
} satisfies TextInputProps;

// The sheet's input lifts the sheet above the keyboard, but it throws in a browser.
const SheetTextInput = (
  Platform.OS === "web" ? TextInput : BottomSheetTextInput
) as typeof TextInput;

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field that the title above it already names. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconComponent;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { palette } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useBottomSheetInternal(true) ? SheetTextInput : TextInput;
  const focusClass = isFocused ? "border-primary" : "border-gray-7";
  const message = error ?? hint;
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text aria-hidden variant="captionMedium" tone="secondary">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2.5 rounded-xl border bg-card pl-3 ${error ? "border-danger" : focusClass}`}
      >
        {icon && <Icon icon={icon} size={18} tone="secondary" />}
        <Input
          aria-label={label}
          // A multiline input grows with its text by itself on a device.
          className={inputProps.multiline ? "web:[field-sizing:content]" : undefined}
          placeholderTextColor={palette.secondary}
          cursorColor={palette.primary}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            {
              flex: 1,
              minWidth: 0,
              minHeight: 46,
              paddingVertical: 12,
              paddingLeft: 0,
              paddingRight: 12,
              outlineWidth: 0,
              outlineStyle: "solid",
            },
            { fontFamily: "Inter-Regular", fontSize: 16, color: palette.foreground },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {message ? (
        <Text
          role={error ? "alert" : undefined}
          variant="caption"
          tone={error ? "danger" : "secondary"}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}
