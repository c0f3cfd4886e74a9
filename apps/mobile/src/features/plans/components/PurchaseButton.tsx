import type { PlanOffer, StoreEntitlement } from "@joinery/platform/billing";
import type { ReactNode } from "react";
import { Button, type ButtonProps } from "@/components/Button";
import { BILLING_PERIODS } from "../planLabels";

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
