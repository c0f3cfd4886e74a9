import type { ReactNode } from "react";
import type { ProjectProps } from "@/features/projects/components/createProjectRoute";

export function ReadOnlyNotice(_props: ProjectProps): ReactNode {
  return null;
}
