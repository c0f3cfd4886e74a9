import type { PlanOffer } from "@joinery/platform/billing";
import type { ReactNode } from "react";
import { Linking, View } from "react-native";
import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { runAction } from "@/lib/runAction";
import { BILLING_PERIODS } from "../planLabels";

function LegalLink({ label, url }: { label: string; url: string | undefined }): ReactNode {
  if (!url) return null;
  return (
    <Button
      variant="text"
      isSmall
      label={label}
      onPress={() => runAction(() => Linking.openURL(url))}
    />
  );
}

export function RenewalTerms({ offer }: { offer: PlanOffer }): ReactNode {
  return (
    <View>
      <Text variant="caption" tone="secondary" className="px-0.5">
        Your store account is charged {offer.displayPrice}, and the plan renews every{" "}
        {BILLING_PERIODS[offer.plan]} until you cancel. Cancel in the store's subscription settings
        at least 24 hours before a renewal. You keep all your projects if you cancel.
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <LegalLink label="Terms of use" url={process.env.EXPO_PUBLIC_TERMS_URL} />
        <LegalLink label="Privacy policy" url={process.env.EXPO_PUBLIC_PRIVACY_URL} />
      </View>
    </View>
  );
}
