import { format } from "date-fns/format";
import { CrownIcon } from "phosphor-react-native/src/icons/Crown";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";

const SUBSCRIPTIONS_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";

export function CurrentPlanCard(): ReactNode {
  const { plan, expiresAt } = useStore(useServices().planPolicy.store);
  return (
    <CardSection>
      <CardRow
        icon={CrownIcon}
        title={`You have the ${plan} plan`}
        description={expiresAt ? `Paid until ${format(expiresAt, "MMM d, yyyy")}` : undefined}
      />
      <CardRow
        icon={GearSixIcon}
        title="Manage or cancel in the store"
        onPress={() => runAction(() => Linking.openURL(SUBSCRIPTIONS_URL))}
      />
    </CardSection>
  );
}
