import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { type ReactNode, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { Button } from "@/components/Button";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { hideToast } from "@/lib/toastStore";
import { sendSource } from "../outputActions";

const CONFIRMATION_DURATION_MS = 1_200;

/** Confirms in its own label, because a toast would cover the output. */
export function CopyOutputButton({ projectId }: { projectId: string }): ReactNode {
  const { output } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  async function copyOutput(): Promise<void> {
    setIsCopied(false);
    if (!(await sendSource(output, { projectId }, "clipboard"))) return;
    hideToast();
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility("Copied");
    void notificationAsync(NotificationFeedbackType.Success);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
  }

  return (
    <Button
      icon={isCopied ? CheckIcon : CopyIcon}
      label={isCopied ? "Copied" : "Copy output"}
      accessibleName="Copy output"
      onPress={() => runAction(copyOutput)}
      className="flex-1"
    />
  );
}
