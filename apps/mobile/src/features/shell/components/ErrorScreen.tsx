import { createLogger } from "@joinery/core/common/createLogger";
import { getUserMessage, hasTechnicalCause } from "@joinery/core/common/UserError";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { type ReactNode, useEffect } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ThemeProvider } from "@/theme/ThemeProvider";

const logger = createLogger(console, "shell");

interface ErrorScreenProps {
  error: Error;
  retry(): unknown;
}

/** Replaces the app after a failed start or a render error. */
export function ErrorScreen({ error, retry }: ErrorScreenProps): ReactNode {
  useEffect(() => {
    if (hasTechnicalCause(error)) logger.error("Start or render failed", error);
  }, [error]);
  return (
    <ThemeProvider preference="system">
      <EmptyState
        icon={WarningCircleIcon}
        title="Joinery can't continue"
        description={getUserMessage(error)}
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </ThemeProvider>
  );
}
