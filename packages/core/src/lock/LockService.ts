import type { DeviceAuthentication } from "@joinery/platform/deviceAuthentication";
import type { StoreApi } from "zustand/vanilla";
import type { Logger } from "../common/createLogger";
import { EventEmitter } from "../common/EventEmitter";
import type { PlanPolicy } from "../plans/PlanPolicy";
import type { LockState } from "../projects/ProjectCatalog";
import type { ProjectService } from "../projects/ProjectService";
import type { PasscodeManager, PasscodeStatus } from "./PasscodeManager";

interface LockServiceDependencies {
  passcodes: PasscodeManager;
  lockStore: StoreApi<LockState>;
  deviceAuthentication: DeviceAuthentication;
  planPolicy: PlanPolicy;
  projects: ProjectService;
  logger: Logger;
}

/** Hides projects, and is the only writer of `lockStore`, which decides whether they are visible. */
export class LockService {
  readonly passcodeStore: StoreApi<PasscodeStatus>;
  /** Emits at every `lockNow`, also when the app was locked already. */
  readonly lockEvents = new EventEmitter<void>();

  constructor(private readonly dependencies: LockServiceDependencies) {
    this.passcodeStore = dependencies.passcodes.store;
  }

  /** Fills `passcodeStore`. Launch does not, because reading secure storage is slow. */
  loadPasscodeStatus(): Promise<PasscodeStatus> {
    return this.dependencies.passcodes.loadStatus();
  }

  getRemainingLockoutMs(): number {
    return this.dependencies.passcodes.getRemainingLockoutMs();
  }

  async unlockWithPasscode(passcode: string): Promise<void> {
    await this.dependencies.passcodes.verifyPasscode(passcode);
    this.dependencies.lockStore.setState({ isUnlocked: true });
  }

  /** Resolves to false when the passcode is needed instead. */
  async unlockWithBiometrics(): Promise<boolean> {
    const { passcodes, deviceAuthentication, lockStore, logger } = this.dependencies;
    const { isBiometricEnabled } = await passcodes.loadStatus();
    if (!isBiometricEnabled || passcodes.getRemainingLockoutMs() > 0) return false;
    const isRecognized = await deviceAuthentication
      .authenticateWithBiometrics("Unlock hidden projects")
      .catch((error) => logger.warn("authenticateWithBiometrics failed", error));
    if (!isRecognized) return false;
    await passcodes.clearFailedAttempts();
    lockStore.setState({ isUnlocked: true });
    return true;
  }

  lockNow(): void {
    const { lockStore } = this.dependencies;
    if (lockStore.getState().isUnlocked) lockStore.setState({ isUnlocked: false });
    this.lockEvents.emit();
  }

  async hideProject(projectId: string): Promise<"hidden" | "passcodeRequired"> {
    const { planPolicy, passcodes, projects } = this.dependencies;
    // The Paywall comes before the passcode setup.
    planPolicy.assertPremium("hiding");
    if (!(await passcodes.loadStatus()).hasPasscode) return "passcodeRequired";
    await projects.setHidden(projectId, true);
    return "hidden";
  }
}
