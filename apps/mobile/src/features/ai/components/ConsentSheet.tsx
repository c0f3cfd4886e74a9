import { PROVIDER_NAMES, type ProviderId } from "@joinery/shared/providers/catalog";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/sheet/Sheet";
import { Text } from "@/components/Text";
import { listSentData, PROVIDER_ACCOUNTS } from "../providerDescriptions";

interface ConsentSheetProps {
  provider: ProviderId;
  onAgree(): void;
}

/** Names the company and the data that it will receive, before its key is saved. */
export function ConsentSheet({ provider, onAgree }: ConsentSheetProps): ReactNode {
  const { company } = PROVIDER_ACCOUNTS[provider];
  return (
    <Sheet title={`Share with ${company}?`} closeLabel="Cancel">
      <Text>{`When you use ${PROVIDER_NAMES[provider]} in Joinery, ${company} receives your key and:`}</Text>
      <View role="list" className="gap-1.5">
        {listSentData(provider).map((description) => (
          <View key={description} role="listitem" className="flex-row gap-2 pl-1">
            <Text aria-hidden tone="secondary">
              •
            </Text>
            <Text className="flex-1">{description}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="secondary" className="mb-1">
        {`This passes through the Joinery server, which keeps no copy. ${company}'s own terms and privacy policy apply. Remove the key to stop sharing.`}
      </Text>
      <Button label="Agree and save" onPress={onAgree} />
    </Sheet>
  );
}
