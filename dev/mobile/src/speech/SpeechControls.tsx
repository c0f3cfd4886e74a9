import type { ReactNode } from "react";

export function SpeechControls(): ReactNode {
  return null;
}
