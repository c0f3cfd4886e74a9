import { router } from "expo-router";
import { CrownIcon } from "phosphor-react-native/src/icons/Crown";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { CardRow, SwitchRow } from "@/components/CardRow";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { PLAN_NAMES, useIsAutoCopyActive } from "../hooks/usePlan";

export function PlanSettingsRows(): ReactNode {
  const { planPolicy, autoCopy } = useServices();
  const plan = useStore(planPolicy.store, (entitlement) => entitlement.plan);
  const isAutoCopyActive = useIsAutoCopyActive();
  return (
    <>
      <SwitchRow
        icon={LightningIcon}
        title="Auto-copy"
        description="Copies the output whenever you change it"
        isOn={isAutoCopyActive}
        onChange={(isOn) => runAction(() => autoCopy.setEnabled(isOn))}
      />
      <CardRow
        icon={CrownIcon}
        title="Premium"
        value={PLAN_NAMES[plan]}
        onPress={() => router.navigate("/paywall")}
      />
    </>
  );
}
