import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { describeDataRemoval } from "../describeDataRemoval";

export function SignOutSheet(): ReactNode {
  const { account, sync } = useServices();
  const waitingCount = useStore(sync.store, (state) => state.waitingCount);

  async function signOut(removeLocalData: boolean): Promise<void> {
    closeSheet();
    await account.signOut({ removeLocalData });
    showToast({ message: "Signed out" });
  }

  return (
    <Sheet title="Sign out?" closeLabel="Cancel">
      <Text tone="secondary" className="mb-2">
        You can keep your account's projects on this device, or remove them.{" "}
        {describeDataRemoval(waitingCount)}
      </Text>
      <Button label="Sign out and keep projects" onPress={() => runAction(() => signOut(false))} />
      <Button
        variant={waitingCount === 0 ? "secondary" : "destructive"}
        label="Sign out and remove projects"
        onPress={() => runAction(() => signOut(true))}
      />
    </Sheet>
  );
}
