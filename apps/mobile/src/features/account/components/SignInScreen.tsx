import type { PendingAccountSwitch } from "@joinery/core/account/AccountService";
import { router, useNavigation } from "expo-router";
import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScrollScreen } from "@/components/Screen";
import { goBack } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { AccountSwitchPrompt } from "./AccountSwitchPrompt";
import { CodeForm, EmailForm } from "./SignInForms";

function SignInSteps(): ReactNode {
  const { account } = useServices();
  const navigation = useNavigation();
  const [email, setEmail] = useState(account.store.getState().ownerEmail ?? "");
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [accountSwitch, setAccountSwitch] = useState<PendingAccountSwitch | null>(null);

  async function requestCode(address: string): Promise<void> {
    await account.requestSignInCode(address);
    setEmail(address);
    setIsCodeSent(true);
  }

  async function verifyCode(code: string): Promise<void> {
    const pendingSwitch = await account.signIn(email, code);
    if (pendingSwitch) setAccountSwitch(pendingSwitch);
    else finishSignIn();
  }

  function finishSignIn(): void {
    showToast({ message: "Signed in" });
    if (navigation.isFocused()) goBack("/settings");
  }

  if (accountSwitch)
    return <AccountSwitchPrompt accountSwitch={accountSwitch} onSwitched={finishSignIn} />;
  if (!isCodeSent) return <EmailForm initialEmail={email} onSubmit={requestCode} />;
  return (
    <>
      <CodeForm email={email} onSubmit={verifyCode} onResend={() => requestCode(email)} />
      <Button variant="text" label="Use another address" onPress={() => setIsCodeSent(false)} />
    </>
  );
}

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
