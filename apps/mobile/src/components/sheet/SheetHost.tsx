import { Fragment, type ReactNode } from "react";
import { useSheetStore } from "./sheetStore";

export function SheetHost(): ReactNode {
  const { content, contentKey } = useSheetStore();
  return <Fragment key={contentKey}>{content}</Fragment>;
}
