import { computeAnnualSavingsPercent } from "@joinery/core/plans/computeAnnualSavingsPercent";
import type { PaidPlan, PlanOffer } from "@joinery/platform/billing";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { BILLING_PERIODS, PLAN_NAMES } from "../planLabels";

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
