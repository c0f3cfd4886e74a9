import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { useIsUnlocked } from "@/hooks/useProjects";
import { useServices } from "@/lib/services";

export function LockToggleButton({ onLocked }: { onLocked?(): void }): ReactNode {
  const { lock } = useServices();
  const isUnlocked = useIsUnlocked();

  function lockNow(): void {
    lock.lockNow();
    onLocked?.();
  }

  return isUnlocked ? (
    <Button variant="text" isSmall label="Lock now" onPress={lockNow} />
  ) : (
    <Button
      variant="text"
      isSmall
      label="Unlock"
      accessibleName="Unlock hidden projects"
      onPress={() => router.navigate("/lock")}
    />
  );
}
