import { useMutation } from "@tanstack/react-query";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import type { ReactNode } from "react";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { reportActionError } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { CaptureStatus } from "./CaptureStatus";
import { EntryList } from "./EntryList";

export function WarehouseScreen(): ReactNode {
  const { warehouse } = useServices();
  const paste = useMutation({
    mutationFn: () => warehouse.pasteFromClipboard(),
    onError: reportActionError,
  });
  return (
    <Screen title="Clipboard warehouse">
      <CaptureStatus />
      <EntryList />
      <BottomBar label="Warehouse actions">
        <Button
          icon={ClipboardTextIcon}
          label="Paste from clipboard"
          isBusy={paste.isPending}
          onPress={paste.mutate}
        />
      </BottomBar>
    </Screen>
  );
}
