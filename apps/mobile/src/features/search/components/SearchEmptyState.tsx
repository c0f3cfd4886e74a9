import { getUserMessage } from "@joinery/core/common/UserError";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Spinner } from "@/components/Spinner";

interface SearchEmptyStateProps {
  hasQuery: boolean;
  isLoading: boolean;
  error: Error | null;
  onRetry(): void;
}

export function SearchEmptyState({
  hasQuery,
  isLoading,
  error,
  onRetry,
}: SearchEmptyStateProps): ReactNode {
  if (error) {
    return (
      <EmptyState
        icon={WarningCircleIcon}
        title="Couldn't search"
        description={getUserMessage(error)}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }
  if (hasQuery && isLoading) {
    return (
      <View className="grow justify-center">
        <Spinner label="Searching" />
      </View>
    );
  }
  return (
    <View aria-live="polite" className="grow">
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={hasQuery ? "No results" : "Find any item"}
        description={
          hasQuery
            ? "Nothing contains all of these words. Check the spelling, or try fewer words."
            : "Type a word, or part of one, from an item or a project title."
        }
      />
    </View>
  );
}
