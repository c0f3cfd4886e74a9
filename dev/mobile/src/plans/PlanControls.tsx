import type { StoreEntitlement } from "@joinery/platform/billing";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { ChoiceRow } from "../panel/ChoiceRow";
import { fakeBilling } from "./createPlanStandIns";
import type { StoreBehavior } from "./FakeBilling";

const PLAN_LABELS = { free: "None or expired", monthly: "Monthly", annual: "Annual" };

const BEHAVIOR_LABELS: Record<StoreBehavior, string> = {
  success: "Succeeds",
  canceled: "Is canceled",
  pending: "Stays pending",
  failure: "Fails",
  unreachable: "Store unreachable",
};

function changeSubscription(plan: StoreEntitlement["plan"], durationMs?: number): Promise<void> {
  return runAction(async () => {
    await fakeBilling.saveSubscription(plan, durationMs);
    fakeBilling.updates.emit();
  });
}

export function PlanControls(): ReactNode {
  const plan = useStore(useServices().planPolicy.store, (entitlement) => entitlement.plan);
  const controls = useStore(fakeBilling.controls);
  return (
    <CardSection title="Fake store" footer="To approve a pending purchase, select its plan.">
      <ChoiceRow
        title="Subscription"
        labels={PLAN_LABELS}
        selectedValue={plan}
        onSelect={changeSubscription}
      />
      <CardRow
        title="Start a plan that expires in one minute"
        onPress={() => changeSubscription("monthly", 60_000)}
      />
      <ChoiceRow
        title="A purchase"
        labels={BEHAVIOR_LABELS}
        selectedValue={controls.behavior}
        onSelect={(behavior) => fakeBilling.controls.setState({ behavior })}
      />
    </CardSection>
  );
}
