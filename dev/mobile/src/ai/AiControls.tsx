import type { ReactNode } from "react";

export function AiControls(): ReactNode {
  return null;
}
