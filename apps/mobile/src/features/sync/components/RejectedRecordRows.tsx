import { formatCount } from "@joinery/core/common/formatCount";
import type { RejectedRecord } from "@joinery/core/sync/readQueueSummary";
import { router } from "expo-router";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { CardRow } from "@/components/CardRow";
import { useServices } from "@/lib/services";

const MAX_ROW_COUNT = 3;

function RejectedRecordRow({ message, projectId }: RejectedRecord): ReactNode {
  const title = useStore(
    useServices().projectCatalog.store,
    ({ entriesById }) => entriesById.get(projectId ?? "")?.project.title,
  );
  return (
    <CardRow
      icon={WarningCircleIcon}
      iconTone="danger"
      title={message}
      description={title && `In ${title}`}
      onPress={title ? () => router.navigate(`/projects/${projectId}`) : undefined}
    />
  );
}

/** The changes that the server refused, each with its reason. */
export function RejectedRecordRows(): ReactNode {
  const { rejectedRecords, waitingCount } = useStore(useServices().sync.store);
  return (
    <>
      {rejectedRecords.slice(0, MAX_ROW_COUNT).map((record) => (
        <RejectedRecordRow key={record.id} {...record} />
      ))}
      {rejectedRecords.length > MAX_ROW_COUNT && (
        <CardRow
          title={`${formatCount(waitingCount - MAX_ROW_COUNT, "more change is", "more changes are")} waiting.`}
        />
      )}
    </>
  );
}
