import { FileZipIcon } from "phosphor-react-native/src/icons/FileZip";
import type { ReactNode } from "react";
import { CardRow } from "@/components/CardRow";
import { openSheet } from "@/components/sheet/sheetStore";
import { BackupSheet } from "./BackupSheet";

export function BackupRow(): ReactNode {
  return <CardRow icon={FileZipIcon} title="Back up" onPress={() => openSheet(<BackupSheet />)} />;
}
