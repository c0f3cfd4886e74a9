import { format } from "date-fns/format";
import { CrownIcon } from "phosphor-react-native/src/icons/Crown";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { Notice } from "@/components/Notice";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { useIsPremium } from "../hooks/usePlan";

const SUBSCRIPTIONS_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";

function openStoreSubscriptions(): Promise<void> {
  return runAction(() => Linking.openURL(SUBSCRIPTIONS_URL));
}

/** Renders nothing on the free plan. */
export function ContinuedBillingNotice(): ReactNode {
  if (!useIsPremium()) return null;
  return (
    <Notice
      message="Deleting the account doesn't cancel Premium. Billing continues until you cancel in the store."
      action={{ label: "Manage", onPress: openStoreSubscriptions }}
    />
  );
}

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
        onPress={openStoreSubscriptions}
      />
    </CardSection>
  );
}
