import { CLIPBOARD_TOKEN, PLACEHOLDER_LABELS } from "@joinery/core/templates/definitions";
import { CalendarPlusIcon } from "phosphor-react-native/src/icons/CalendarPlus";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { TextboxIcon } from "phosphor-react-native/src/icons/Textbox";
import { memo, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { Pill } from "@/components/Pill";
import { PlaceholderBadge } from "@/components/PlaceholderText";
import type { TokenFormName } from "./TokenForms";

interface PlaceholderChipsProps {
  onInsert(token: string): void;
  onFormRequest(name: TokenFormName): void;
}

export const PlaceholderChips = memo(function PlaceholderChips({
  onInsert,
  onFormRequest,
}: PlaceholderChipsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      <Pill icon={TextboxIcon} label="Field" onPress={() => onFormRequest("field")} />
      <Pill icon={ClipboardTextIcon} label="Clipboard" onPress={() => onInsert(CLIPBOARD_TOKEN)} />
      <Pill icon={CalendarPlusIcon} label="Later date" onPress={() => onFormRequest("date")} />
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
});
