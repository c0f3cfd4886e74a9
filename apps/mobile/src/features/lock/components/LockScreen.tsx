import { getUserMessage } from "@joinery/core/common/UserError";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useId } from "react";
import { z } from "zod";
import { Notice } from "@/components/Notice";
import { ScrollScreen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { useServices } from "@/lib/services";
import { LOCK_ACTIONS, LockSteps } from "./LockSteps";
import type { SetupState } from "./PasscodeSetupSteps";

const actionSchema = z.enum(LOCK_ACTIONS).catch("unlock");

const TITLES = {
  unlock: "Hidden projects",
  continue: "Hidden projects",
  set: "Set a passcode",
  change: "Change passcode",
  remove: "Remove passcode",
  enableBiometrics: "Biometric unlock",
};

/** Performs the route's `action` parameter, then goes back. Without a passcode, it sets one. */
export function LockScreen(): ReactNode {
  const { lock, passcodeSettings } = useServices();
  const action = actionSchema.parse(useLocalSearchParams().action);
  const setupQuery = useQuery({
    // Each visit has its own key, so that it never starts from a cached answer.
    queryKey: ["passcodeSetupState", useId()],
    async queryFn(): Promise<SetupState | null> {
      if ((await lock.loadPasscodeStatus()).hasPasscode) return null;
      return { needsVerification: await passcodeSettings.isAuthorizationRequired() };
    },
  });
  return (
    <ScrollScreen title={TITLES[action]}>
      {setupQuery.isPending && <Spinner />}
      {setupQuery.isError && (
        <Notice
          isError
          message={getUserMessage(setupQuery.error)}
          action={{ label: "Try again", onPress: setupQuery.refetch }}
        />
      )}
      {setupQuery.isSuccess && <LockSteps action={action} initialSetupState={setupQuery.data} />}
    </ScrollScreen>
  );
}
