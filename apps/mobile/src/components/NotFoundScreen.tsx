import { router } from "expo-router";
import { QuestionIcon } from "phosphor-react-native/src/icons/Question";
import type { ReactNode } from "react";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ScrollScreen } from "./Screen";

interface NotFoundScreenProps {
  title: string;
  description: string;
  /** Further actions. */
  children?: ReactNode;
}

export function NotFoundScreen({ title, description, children }: NotFoundScreenProps): ReactNode {
  return (
    <ScrollScreen title="Not found">
      <EmptyState icon={QuestionIcon} title={title} description={description}>
        <Button label="Go to projects" onPress={() => router.dismissTo("/")} />
        {children}
      </EmptyState>
    </ScrollScreen>
  );
}
