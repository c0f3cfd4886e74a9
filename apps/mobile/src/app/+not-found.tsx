import type { ReactNode } from "react";
import { NotFoundScreen } from "@/components/NotFoundScreen";

export default function NotFoundRoute(): ReactNode {
  return (
    <NotFoundScreen
      title="Nothing here"
      description="This link doesn't lead anywhere in Joinery."
    />
  );
}
