import type { PendingAccountSwitch } from "@joinery/core/account/AccountService";
import { useNavigation } from "expo-router";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { goBack } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { AccountSwitchPrompt } from "./AccountSwitchPrompt";
import { CodeForm } from "./CodeForm";
import { EmailForm } from "./EmailForm";

export function SignInSteps(): ReactNode {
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
