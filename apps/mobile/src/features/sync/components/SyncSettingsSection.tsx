import { formatCount } from "@joinery/core/common/formatCount";
import { router } from "expo-router";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { CloudIcon } from "phosphor-react-native/src/icons/Cloud";
import { UserCircleIcon } from "phosphor-react-native/src/icons/UserCircle";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { useServices } from "@/lib/services";
import { useUnviewedConflictCount } from "../hooks/useSyncStatus";
import { RejectedRecordRows } from "./RejectedRecordRows";
import { SyncStatusRow } from "./SyncStatusRow";

export function SyncSettingsSection(): ReactNode {
  const email = useStore(useServices().account.store, (state) => state.email);
  const conflictCount = useUnviewedConflictCount();
  return (
    <CardSection title="Sync">
      {email ? (
        <>
          <SyncStatusRow />
          <RejectedRecordRows />
          <CardRow
            icon={UserCircleIcon}
            title="Account"
            value={email}
            onPress={() => router.navigate("/settings/account")}
          />
        </>
      ) : (
        <CardRow
          icon={CloudIcon}
          title="Sign in to sync"
          description="Your projects are only on this device"
          onPress={() => router.navigate("/sign-in")}
        />
      )}
      <CardRow
        icon={ClockCounterClockwiseIcon}
        title="Replaced by sync"
        value={conflictCount > 0 ? formatCount(conflictCount, "new", "new") : undefined}
        onPress={() => router.navigate("/settings/replaced")}
      />
    </CardSection>
  );
}
