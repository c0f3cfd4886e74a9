import { CrownIcon } from "phosphor-react-native/src/icons/Crown";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { openFromList } from "@/lib/navigation";
import { useIsPremium } from "../hooks/usePlan";

export function GetPremiumButton(): ReactNode {
  if (useIsPremium()) return null;
  return (
    <Button
      variant="text"
      isSmall
      icon={CrownIcon}
      label="Get Premium"
      onPress={() => openFromList("/paywall")}
    />
  );
}
