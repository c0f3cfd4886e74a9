import type { Project } from "@joinery/shared/records";
import { router, useGlobalSearchParams } from "expo-router";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import type { MenuOption } from "@/components/sheet/MenuSheet";
import { navigateWithContinuation } from "@/lib/continuation";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";

/** Returns the project menu's Hide or Unhide. */
export function useHideMenuOption(project: Project): MenuOption {
  const { lock, lockStore, projects } = useServices();
  const isOpen = useGlobalSearchParams().projectId === project.id;

  async function hideProject(): Promise<void> {
    if ((await lock.hideProject(project.id)) === "passcodeRequired") {
      navigateWithContinuation("/lock", { action: "set" }, () => runAction(hideProject));
      return;
    }
    if (isOpen) router.dismissTo("/");
    const { isUnlocked } = lockStore.getState();
    showToast({
      message: isUnlocked ? "Project hidden. It shows until you lock." : "Project hidden",
    });
  }

  async function unhideProject(): Promise<void> {
    await projects.setHidden(project.id, false);
    showToast({ message: "Project is no longer hidden" });
  }

  return project.isHidden
    ? { label: "Unhide", icon: EyeIcon, onSelect: unhideProject }
    : { label: "Hide", icon: EyeSlashIcon, onSelect: hideProject };
}
