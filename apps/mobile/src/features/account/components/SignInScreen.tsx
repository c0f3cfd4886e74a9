import type { PendingAccountSwitch } from "@joinery/core/account/AccountService";
import { router, useNavigation } from "expo-router";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ScrollScreen } from "@/components/Screen";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { goBack } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { AccountSwitchPrompt } from "./AccountSwitchPrompt";
import { CodeForm, EmailForm } from "./SignInForms";

/** Explains the unlock that a first sign-in needs, before the user requests a code. */
function UnlockGate({ children }: { children: ReactNode }): ReactNode {
  const { account } = useServices();
  const query = useLiveQuery({
    queryKey: ["isUnlockRequiredToSignIn"],
    queryFn: () => account.isUnlockRequiredToSignIn(),
    tableNames: ["projects"],
  });
  if (query.isPending) return null;
  if (!query.data) return children;
  return (
    <EmptyState
      icon={LockIcon}
      title="Unlock your hidden projects first"
      description="Signing in adds every project on this device to the account, hidden ones too."
    >
      <Button label="Unlock" onPress={() => router.navigate("/lock")} />
    </EmptyState>
  );
}

function SignInSteps(): ReactNode {
  const { account } = useServices();
  const navigation = useNavigation();
  const [email, setEmail] = useState(account.store.getState().ownerEmail ?? "");
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [accountSwitch, setAccountSwitch] = useState<PendingAccountSwitch | null>(null);

  function showCodeForm(address: string): void {
    setEmail(address);
    setIsCodeSent(true);
  }

  async function requestCode(address: string): Promise<void> {
    await account.requestSignInCode(address);
    showCodeForm(address);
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
  if (!isCodeSent) {
    return (
      <UnlockGate>
        <EmailForm initialEmail={email} onSubmit={requestCode} onSkipSending={showCodeForm} />
      </UnlockGate>
    );
  }
  return (
    <>
      <CodeForm email={email} onSubmit={verifyCode} onResend={() => requestCode(email)} />
      <Button variant="text" label="Use another address" onPress={() => setIsCodeSent(false)} />
    </>
  );
}

export function SignInScreen(): ReactNode {
  return (
    <ScrollScreen title="Sign in" parentHref="/settings">
      {useServices().account.isServerConfigured ? (
        <SignInSteps />
      ) : (
        <EmptyState
          icon={CloudSlashIcon}
          title="This version can't sign in"
          description="It was built without a server address. Your projects stay on this device, and you can back them up in Settings."
        />
      )}
    </ScrollScreen>
  );
}
