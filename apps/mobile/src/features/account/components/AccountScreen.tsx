import { router } from "expo-router";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { UserCircleIcon } from "phosphor-react-native/src/icons/UserCircle";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { EmptyState } from "@/components/EmptyState";
import { ScrollScreen } from "@/components/Screen";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { SignOutSheet } from "./SignOutSheet";

export function AccountScreen(): ReactNode {
  const { account } = useServices();
  const email = useStore(account.store, (state) => state.email);

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title="Delete your account?"
        message="Everything in the account is deleted from the server, and all your devices are signed out. The projects on this device stay here. This can't be undone."
        confirmLabel="Delete account"
        onConfirm={async () => {
          await account.deleteAccount();
          showToast({ message: "Account deleted" });
        }}
      />,
    );
  }

  return (
    <ScrollScreen title="Account" parentHref="/settings">
      {email ? (
        <>
          <CardSection>
            <CardRow icon={UserCircleIcon} title={email} description="Signed in" />
            <CardRow
              icon={SignOutIcon}
              title="Sign out"
              onPress={() => openSheet(<SignOutSheet />)}
            />
          </CardSection>
          <CardSection footer="Deletes your synced projects, images, dictionary and audio from the server.">
            <CardRow
              icon={TrashIcon}
              title="Delete account"
              isDestructive
              onPress={confirmDeletion}
            />
          </CardSection>
        </>
      ) : (
        <EmptyState
          icon={UserCircleIcon}
          title="You're signed out"
          description="Your work stays on this device until you sign in."
        >
          <Button label="Sign in" onPress={() => router.replace("/sign-in")} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
