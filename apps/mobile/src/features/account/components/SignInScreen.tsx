import { router } from "expo-router";
import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScrollScreen } from "@/components/Screen";
import { useServices } from "@/lib/services";
import { SignInSteps } from "./SignInSteps";

export function SignInScreen(): ReactNode {
  const { account, projectCatalog } = useServices();
  // The catalog publishes after every change of the lock and of the hidden projects.
  const isUnlockRequired = useStore(projectCatalog.store, () => account.isUnlockRequiredToSignIn());
  return (
    <ScrollScreen title="Sign in" parentHref="/settings">
      {isUnlockRequired ? (
        <EmptyState
          icon={LockIcon}
          title="Unlock your hidden projects first"
          description="Signing in adds every project on this device to the account, hidden ones too."
        >
          <Button label="Unlock" onPress={() => router.navigate("/lock")} />
        </EmptyState>
      ) : (
        <SignInSteps />
      )}
    </ScrollScreen>
  );
}
