import type { PasscodeStatus } from "@joinery/core/lock/PasscodeManager";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useServices } from "@/lib/services";

interface PasscodeStatusResult extends PasscodeStatus {
  loadError: Error | null;
  reloadStatus(): unknown;
}

export function usePasscodeStatus(): PasscodeStatusResult {
  const { lock } = useServices();
  const query = useQuery({
    queryKey: ["passcodeStatus"],
    queryFn: () => lock.loadPasscodeStatus(),
  });
  return { ...useStore(lock.passcodeStore), loadError: query.error, reloadStatus: query.refetch };
}
