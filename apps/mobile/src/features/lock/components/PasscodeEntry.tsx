import { getUserMessage } from "@joinery/core/common/UserError";
import { LockoutError, PASSCODE_LENGTH } from "@joinery/core/lock/PasscodeManager";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { type ReactNode, useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Text } from "@/components/Text";
import { type KeyProps, Keypad } from "./Keypad";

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

  const problemMessage = lockoutMessage ?? errorMessage;
  return (
    <View className="grow items-center justify-center gap-5">
      <View className="items-center gap-1.5">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text
          role={errorMessage ? "alert" : undefined}
          tone={problemMessage ? "danger" : "secondary"}
          className="min-h-[42px] max-w-[280px] text-center"
        >
          {problemMessage ?? description}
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
      <Keypad
        isDisabled={lockoutMessage !== undefined}
        extraKey={extraKey}
        onDigit={appendDigit}
        onDelete={() => digits.length < PASSCODE_LENGTH && setDigits(digits.slice(0, -1))}
      />
      <View className="min-h-11">{children}</View>
    </View>
  );
}
