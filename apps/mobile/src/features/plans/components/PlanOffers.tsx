import { computeAnnualSavingsPercent } from "@joinery/core/plans/SubscriptionService";
import type { PaidPlan, PlanOffer, StoreEntitlement } from "@joinery/platform/billing";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactNode } from "react";
import { Linking, View } from "react-native";
import { Button, type ButtonProps } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { runAction } from "@/lib/runAction";
import { PLAN_NAMES } from "../hooks/usePlan";

const BILLING_PERIODS = { monthly: "month", annual: "year" };

interface PlanOptionsProps {
  offers: readonly PlanOffer[];
  selectedPlan: PaidPlan;
  onSelect(plan: PaidPlan): void;
}

export function PlanOptions({ offers, selectedPlan, onSelect }: PlanOptionsProps): ReactNode {
  const savingsPercent = computeAnnualSavingsPercent(offers);
  return (
    <View role="radiogroup" aria-label="Plan" className="flex-row gap-3">
      {offers.map(({ plan, displayPrice }) => (
        <Pressable
          key={plan}
          role="radio"
          aria-checked={plan === selectedPlan}
          onPress={() => onSelect(plan)}
          className={`flex-1 gap-0.5 rounded-card border-2 p-3 active:opacity-70 ${plan === selectedPlan ? "border-primary bg-accent-3" : "border-border bg-card"}`}
        >
          <View className="flex-row items-center justify-between">
            <Text variant="bodyMedium" className="shrink">
              {PLAN_NAMES[plan]}
            </Text>
            {plan === selectedPlan && <Icon icon={CheckCircleIcon} tone="primary" weight="fill" />}
          </View>
          <Text variant="title">{displayPrice}</Text>
          <Text variant="caption" tone="secondary">
            a {BILLING_PERIODS[plan]}
            {plan === "annual" && savingsPercent > 0 && `, save\u00a0${savingsPercent}%`}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

export function LegalLink({ label, url }: { label: string; url: string | undefined }): ReactNode {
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
    <Text variant="caption" tone="secondary" className="px-0.5">
      Your store account is charged {offer.displayPrice}, and the plan renews every{" "}
      {BILLING_PERIODS[offer.plan]} until you cancel. Cancel in the store's subscription settings at
      least 24 hours before a renewal. You keep all your projects if you cancel.
    </Text>
  );
}

interface PurchaseButtonProps extends Pick<ButtonProps, "isBusy" | "onPress"> {
  offer: PlanOffer;
  currentPlan: StoreEntitlement["plan"];
}

export function PurchaseButton({ offer, currentPlan, ...props }: PurchaseButtonProps): ReactNode {
  if (offer.plan === currentPlan) return <Button label="Your current plan" isDisabled {...props} />;
  const verb = currentPlan === "free" ? "Subscribe" : "Switch";
  return (
    <Button
      label={`${verb} for ${offer.displayPrice} a ${BILLING_PERIODS[offer.plan]}`}
      {...props}
    />
  );
}
