import { getUserMessage } from "@joinery/core/common/UserError";
import { LockoutError, PASSCODE_LENGTH } from "@joinery/core/lock/PasscodeManager";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { BackspaceIcon } from "phosphor-react-native/src/icons/Backspace";
import { type ReactNode, useState } from "react";
import { AccessibilityInfo, useWindowDimensions, View } from "react-native";
import { Icon, type IconComponent } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { useWindowLayout } from "@/hooks/useWindowLayout";

const DIGIT_ROWS = ["123", "456", "789"];
const MIN_REGULAR_WINDOW_HEIGHT = 720;

export interface KeyProps {
  label: string;
  /** Shown instead of `label`. */
  icon?: IconComponent;
  isDisabled?: boolean;
  onPress(): void;
}

function Key({ label, icon, isDisabled, onPress }: KeyProps): ReactNode {
  const portraitSize = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT ? 60 : 76;
  const size = useWindowLayout().isShort ? 54 : portraitSize;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      isRepeatable
      onPress={onPress}
      className={`items-center justify-center rounded-full active:bg-gray-6 ${icon ? "" : "border border-border bg-card"} ${isDisabled ? "opacity-40" : ""}`}
      style={{ width: size, height: size }}
    >
      {icon ? (
        <Icon icon={icon} size={28} />
      ) : (
        <Text variant="largeTitle" maxFontSizeMultiplier={1.5} selectable={false}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

interface KeypadProps {
  isDisabled: boolean;
  /** The key left of the zero. */
  extraKey?: KeyProps;
  onDigit(digit: string): void;
  onDelete(): void;
}

function Keypad({ isDisabled, extraKey, onDigit, onDelete }: KeypadProps): ReactNode {
  const renderDigit = (digit: string): ReactNode => (
    <Key key={digit} label={digit} isDisabled={isDisabled} onPress={() => onDigit(digit)} />
  );
  return (
    <View className="gap-3">
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className="flex-row gap-5">
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View className="flex-row justify-end gap-5">
        {extraKey && <Key {...extraKey} isDisabled={isDisabled} />}
        {renderDigit("0")}
        <Key label="Delete digit" icon={BackspaceIcon} isDisabled={isDisabled} onPress={onDelete} />
      </View>
    </View>
  );
}

const DIGIT_INDEXES = Array.from({ length: PASSCODE_LENGTH }, (_, index) => index);

interface PasscodeEntryProps {
  title: string;
  description: string;
  /** Disables the keypad and replaces `description`. */
  lockoutMessage?: string;
  extraKey?: KeyProps;
  /** Runs at the last digit. A rejection is shown above the keypad. */
  onSubmit(passcode: string): Promise<void>;
  /** Shown below the keypad. */
  children?: ReactNode;
}

export function PasscodeEntry({
  title,
  description,
  lockoutMessage,
  extraKey,
  onSubmit,
  children,
}: PasscodeEntryProps): ReactNode {
  const { isShort } = useWindowLayout();
  // Not a mutation, because the query cache would keep the passcode.
  const [digits, setDigits] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: unknown): void {
    void notificationAsync(NotificationFeedbackType.Error);
    AccessibilityInfo.announceForAccessibility(getUserMessage(error));
    if (!(error instanceof LockoutError)) setErrorMessage(getUserMessage(error));
  }

  async function appendDigit(digit: string): Promise<void> {
    const nextDigits = digits + digit;
    if (nextDigits.length > PASSCODE_LENGTH) return;
    setDigits(nextDigits);
    setErrorMessage(undefined);
    if (nextDigits.length < PASSCODE_LENGTH) return;
    await onSubmit(nextDigits).catch(showError);
    setDigits("");
  }

  const alertMessage = lockoutMessage ?? errorMessage;
  const prompt = (
    <>
      <View className="items-center gap-1.5">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text
          role={errorMessage ? "alert" : undefined}
          tone={alertMessage ? "danger" : "secondary"}
          className="min-h-[42px] text-center"
        >
          {alertMessage ?? description}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${digits.length} of ${PASSCODE_LENGTH} digits entered`}
        className="mb-3 flex-row gap-5"
      >
        {DIGIT_INDEXES.map((index) => (
          <View
            key={index}
            className={`h-4 w-4 rounded-full border-2 ${index < digits.length ? "border-primary bg-primary" : "border-gray-10"}`}
          />
        ))}
      </View>
    </>
  );
  const keypad = (
    <Keypad
      isDisabled={lockoutMessage !== undefined}
      extraKey={extraKey}
      onDigit={appendDigit}
      onDelete={() => digits.length < PASSCODE_LENGTH && setDigits(digits.slice(0, -1))}
    />
  );
  const footer = <View className="min-h-11">{children}</View>;
  return (
    <View className="grow flex-row items-center justify-evenly">
      <View className="w-[280px] items-center gap-5">
        {prompt}
        {!isShort && keypad}
        {footer}
      </View>
      {isShort && keypad}
    </View>
  );
}
