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
import { Notice } from "@/components/Notice";
import { ScrollScreen } from "@/components/Screen";
import { openSheet } from "@/components/sheet/sheetStore";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { DeleteAccountSheet, SignOutSheet } from "./AccountSheets";

export function AccountScreen(): ReactNode {
  const { account } = useServices();
  const { email, needsSignIn } = useStore(account.store);

  async function openDeletionSheet(): Promise<void> {
    await account.assertCanDeleteAccount();
    openSheet(<DeleteAccountSheet />);
  }

  return (
    <ScrollScreen title="Account" parentHref="/settings">
      {email ? (
        <>
          {needsSignIn && (
            <Notice
              isError
              message="Your session has ended, so this device isn't syncing."
              action={{ label: "Sign in", onPress: () => router.navigate("/sign-in") }}
            />
          )}
          <CardSection>
            <CardRow
              icon={UserCircleIcon}
              title={email}
              description={needsSignIn ? "Session ended" : "Signed in"}
            />
            <CardRow
              icon={SignOutIcon}
              title="Sign out"
              onPress={() => openSheet(<SignOutSheet />)}
            />
          </CardSection>
          {!needsSignIn && (
            <CardSection footer="Deletes your synced projects, images, dictionary and audio from the server.">
              <CardRow
                icon={TrashIcon}
                title="Delete account"
                isDestructive
                onPress={() => runAction(openDeletionSheet)}
              />
            </CardSection>
          )}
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
