import { getUserMessage } from "@joinery/core/common/UserError";
import { PAYWALL_MESSAGES } from "@joinery/core/plans/PaywallError";
import type { BillingResult, PaidPlan } from "@joinery/platform/billing";
import { useMutation, useQuery } from "@tanstack/react-query";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { COLUMN_CLASSES, Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { useContinuation } from "@/lib/continuation";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { CurrentPlanCard } from "./CurrentPlan";
import { LegalLink, PlanOptions, PurchaseButton, RenewalTerms } from "./PlanOffers";
import { PremiumFeatureList } from "./PremiumFeatureList";

type StoreRequest = PaidPlan | "restore";

/** Returns what to tell the user, or null after they canceled. */
function describeBillingResult(request: StoreRequest, result: BillingResult): string | null {
  if (result.status !== "completed") {
    return result.status === "pending"
      ? "Your purchase is waiting for approval or payment. Premium starts as soon as the store confirms it."
      : null;
  }
  const { plan } = result.entitlement;
  if (plan === "free")
    return "No subscription was found. Check that you're signed in to the store account that you bought it with.";
  if (request === "restore" || request === plan) return `Your ${plan} plan is active.`;
  return `Your plan changes to ${request} at the next renewal.`;
}

const LIMIT_MESSAGES = new Map<unknown, string>(Object.entries(PAYWALL_MESSAGES));

export function PaywallScreen(): ReactNode {
  const { subscription, planPolicy } = useServices();
  const limitMessage = LIMIT_MESSAGES.get(useLocalSearchParams().reason);
  const latestPlan = useStore(planPolicy.store, (entitlement) => entitlement.plan);
  const [wasFree] = useState(latestPlan === "free");
  const [preferredPlan, setPreferredPlan] = useState<PaidPlan>("annual");
  const offers = useQuery({ queryKey: ["planOffers"], queryFn: () => subscription.listOffers() });
  const request = useMutation({
    mutationFn: (target: StoreRequest) =>
      target === "restore" ? subscription.restorePurchases() : subscription.purchasePlan(target),
  });

  // Watching the plan also covers a pending purchase that is approved while this screen is open.
  const hasUpgraded = wasFree && latestPlan !== "free";
  const isFocused = useIsFocused();
  const continueAction = useContinuation("/paywall");
  useEffect(() => {
    if (!hasUpgraded || !isFocused) return;
    showToast({ message: "Premium is on. Thank you!" });
    continueAction();
  }, [hasUpgraded, isFocused, continueAction]);

  // The content stays as it was during the closing transition.
  const currentPlan = hasUpgraded ? "free" : latestPlan;
  const offer = offers.data?.find(({ plan }) => plan === preferredPlan) ?? offers.data?.[0];
  const resultMessage =
    request.isSuccess && !hasUpgraded && describeBillingResult(request.variables, request.data);

  return (
    <Screen
      title="Joinery Premium"
      actions={
        <Button
          variant="text"
          label="Restore"
          accessibleName="Restore purchases"
          isBusy={request.isPending && request.variables === "restore"}
          isDisabled={request.isPending && request.variables !== "restore"}
          onPress={() => request.mutate("restore")}
        />
      }
    >
      <ScrollView>
        <View className={`${COLUMN_CLASSES} gap-4 pt-1 pb-5`}>
          {currentPlan !== "free" && <CurrentPlanCard />}
          {currentPlan === "free" && limitMessage && <Notice message={limitMessage} />}
          <PremiumFeatureList />
          {offers.data && offer && (
            <>
              <PlanOptions
                offers={offers.data}
                selectedPlan={offer.plan}
                onSelect={setPreferredPlan}
              />
              <RenewalTerms offer={offer} />
            </>
          )}
          <View className="-mt-3 flex-row flex-wrap justify-center">
            <LegalLink label="Terms of use" url={process.env.EXPO_PUBLIC_TERMS_URL} />
            <Button
              variant="text"
              isSmall
              label="Privacy"
              onPress={() => router.navigate("/settings/privacy")}
            />
          </View>
        </View>
      </ScrollView>
      <BottomBar label="Purchase">
        <View className="min-h-12 justify-center gap-3">
          {request.isError && <Notice isError message={getUserMessage(request.error)} />}
          {resultMessage && <Notice message={resultMessage} />}
          {!offer && offers.isFetching && <Spinner label="Loading prices" />}
          {!offer && !offers.isFetching && (
            <Notice
              isError
              message={getUserMessage(offers.error)}
              action={{
                label: "Try again",
                onPress: () => {
                  request.reset();
                  void offers.refetch();
                },
              }}
            />
          )}
          {offer && (
            <PurchaseButton
              offer={offer}
              currentPlan={currentPlan}
              isBusy={request.isPending || hasUpgraded}
              onPress={() => request.mutate(offer.plan)}
            />
          )}
        </View>
      </BottomBar>
    </Screen>
  );
}
