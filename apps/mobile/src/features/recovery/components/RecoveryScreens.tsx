import { MAX_VERSION_COUNT } from "@joinery/core/records/planRecoveryEntries";
import { RETENTION_DAY_COUNT } from "@joinery/core/recovery/RecoveryService";
import { useLocalSearchParams } from "expo-router";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { RecoveryListScreen } from "./RecoveryListScreen";

const RETENTION = `on this device for ${RETENTION_DAY_COUNT} days`;
const CONFLICT_EXPLANATION = `Item text that lost to another device's change, and anything added to a deleted project, is kept ${RETENTION}.`;
const VERSION_EXPLANATION = `An item's last ${MAX_VERSION_COUNT} texts are kept ${RETENTION}.`;

export function RecentlyDeletedScreen(): ReactNode {
  return (
    <RecoveryListScreen
      list={{ cause: "deletion" }}
      title="Recently deleted"
      parentHref="/settings"
      explanation={`Kept ${RETENTION}.`}
      emptyState={{
        icon: TrashIcon,
        title: "Nothing to restore",
        description: `Projects, items and images that you delete are kept ${RETENTION}.`,
      }}
    />
  );
}

export function ReplacedBySyncScreen(): ReactNode {
  return (
    <RecoveryListScreen
      list={{ cause: "conflict" }}
      title="Replaced by sync"
      parentHref="/settings"
      explanation={CONFLICT_EXPLANATION}
      emptyState={{
        icon: ClockCounterClockwiseIcon,
        title: "Nothing has been replaced",
        description: CONFLICT_EXPLANATION,
      }}
    />
  );
}

export function EarlierVersionsScreen(): ReactNode {
  const { projectId, itemId = "" } = useLocalSearchParams<{ projectId: string; itemId?: string }>();
  return (
    <RecoveryListScreen
      list={{ cause: "edit", itemId: String(itemId) }}
      title="Earlier versions"
      parentHref={`/projects/${projectId}`}
      explanation={`${VERSION_EXPLANATION} Restoring one keeps the current text here.`}
      emptyState={{
        icon: ClockCounterClockwiseIcon,
        title: "No earlier versions",
        description: `Edit this item, and its previous text appears here. ${VERSION_EXPLANATION}`,
      }}
    />
  );
}
