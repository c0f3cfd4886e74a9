import { PLACEHOLDER_LABELS } from "@joinery/core/templates/definitions";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Pill } from "@/components/Pill";
import { PlaceholderBadge } from "@/components/PlaceholderText";

export function PlaceholderChips({ onInsert }: { onInsert(token: string): void }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {Object.entries(PLACEHOLDER_LABELS).map(([token, label]) => (
        <Pill
          key={token}
          leading={<PlaceholderBadge token={token} />}
          label={label}
          accessibleName={`Insert ${token} ${label}`}
          onPress={() => onInsert(token)}
        />
      ))}
    </ScrollView>
  );
}
