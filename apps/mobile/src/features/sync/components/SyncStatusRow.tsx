import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { CardRow } from "@/components/CardRow";
import { Pill } from "@/components/Pill";
import { useServices } from "@/lib/services";
import { useSyncStatus } from "../hooks/useSyncStatus";

export function SyncStatusRow(): ReactNode {
  const { sync, account } = useServices();
  const needsSignIn = useStore(account.store, (state) => state.needsSignIn);
  const { icon, title, details, isWarning } = useSyncStatus();
  return (
    <CardRow
      icon={icon}
      iconTone={isWarning ? "danger" : "primary"}
      title={title}
      description={details.join("\n")}
      trailing={
        needsSignIn ? (
          <Pill isActive label="Sign in" onPress={() => router.navigate("/sign-in")} />
        ) : (
          <Pill isActive label="Sync now" onPress={() => sync.syncNow()} />
        )
      }
    />
  );
}
