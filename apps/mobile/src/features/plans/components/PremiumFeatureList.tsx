import { FREE_DAILY_COPY_LIMIT, FREE_PROJECT_LIMIT } from "@joinery/core/plans/PaywallError";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { FunnelIcon } from "phosphor-react-native/src/icons/Funnel";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";

const FEATURES = [
  { icon: StackIcon, title: "Unlimited projects", detail: `Instead of ${FREE_PROJECT_LIMIT}` },
  {
    icon: CopyIcon,
    title: "Unlimited copies and shares",
    detail: `Instead of ${FREE_DAILY_COPY_LIMIT} a day`,
  },
  { icon: LightningIcon, title: "Auto-copy", detail: "Copies the output as you tick" },
  { icon: FunnelIcon, title: "Color filter", detail: "Shows only the colors you pick" },
  { icon: SpeakerHighIcon, title: "Read-aloud", detail: "With system and AI voices" },
  { icon: EyeSlashIcon, title: "Hidden projects", detail: "Behind a passcode or biometrics" },
];

export function PremiumFeatureList(): ReactNode {
  return (
    <Card role="list" aria-label="Included in Premium" className="gap-3 p-3.5">
      {FEATURES.map(({ icon, title, detail }) => (
        <View key={title} role="listitem" className="flex-row items-center gap-3">
          <View className="h-9 w-9 items-center justify-center rounded-pill bg-accent-3">
            <Icon icon={icon} tone="primary" />
          </View>
          <View className="flex-1">
            <Text variant="bodyMedium">{title}</Text>
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
