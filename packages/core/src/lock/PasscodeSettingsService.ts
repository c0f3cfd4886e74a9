import type { DeviceAuthentication } from "@joinery/platform/deviceAuthentication";
import type { AccountService } from "../account/AccountService";
import { type HiddenContentSources, hasHiddenContent } from "../account/LocalData";
import { UserError } from "../common/UserError";
import type { LockService } from "./LockService";
import type { PasscodeManager } from "./PasscodeManager";

/** Allows one `setPasscode` call. The next lock revokes it. */
export type PasscodeAuthorization = symbol;

export class AuthorizationRequiredError extends UserError {
  constructor() {
    super("Confirm that it's you before you set a passcode.");
  }
}

interface PasscodeSettingsDependencies extends HiddenContentSources {
  passcodes: PasscodeManager;
  lock: LockService;
  deviceAuthentication: DeviceAuthentication;
  account: Pick<AccountService, "verifyOwnerCode">;
}

/** Sets, changes, resets and removes the passcode, each after the proof that it requires. */
export class PasscodeSettingsService {
  private authorization: PasscodeAuthorization | null = null;

  constructor(private readonly dependencies: PasscodeSettingsDependencies) {
    dependencies.lock.lockEvents.subscribe(() => {
      this.authorization = null;
    });
  }

  /** False only for a first passcode on a device without hidden content. */
  async isAuthorizationRequired(): Promise<boolean> {
    const { hasPasscode } = await this.dependencies.passcodes.loadStatus();
    return hasPasscode || hasHiddenContent(this.dependencies);
  }

  async authorizeWithPasscode(currentPasscode: string): Promise<PasscodeAuthorization> {
    await this.dependencies.passcodes.verifyPasscode(currentPasscode);
    return this.issueAuthorization();
  }

  /** Resolves to null when the prompt is denied or canceled. */
  async authorizeWithScreenLock(): Promise<PasscodeAuthorization | null> {
    const { deviceAuthentication } = this.dependencies;
    const isOwner =
      (await deviceAuthentication.getCapabilities()).hasScreenLock &&
      (await deviceAuthentication.authenticateWithScreenLock("Set a passcode for Joinery"));
    return isOwner ? this.issueAuthorization() : null;
  }

  /** `code` comes from `account.requestOwnerCode`. */
  async authorizeWithEmailCode(code: string): Promise<PasscodeAuthorization> {
    await this.dependencies.account.verifyOwnerCode(code);
    return this.issueAuthorization();
  }

  async setPasscode(passcode: string, authorization?: PasscodeAuthorization): Promise<void> {
    const isAuthorized = this.authorization !== null && authorization === this.authorization;
    if (!isAuthorized && (await this.isAuthorizationRequired()))
      throw new AuthorizationRequiredError();
    await this.dependencies.passcodes.savePasscode(passcode);
    this.authorization = null;
  }

  /** Hidden projects stay hidden, because unhiding would sync and expose them on other devices. */
  async removePasscode(currentPasscode: string): Promise<void> {
    const { passcodes, lock } = this.dependencies;
    await passcodes.verifyPasscode(currentPasscode);
    await passcodes.deletePasscode();
    lock.lockNow();
  }

  /** Needs the passcode, because it lets everyone enrolled on the device unlock. */
  async enableBiometrics(currentPasscode: string): Promise<void> {
    await this.dependencies.passcodes.verifyPasscode(currentPasscode);
    await this.dependencies.passcodes.setBiometricEnabled(true);
  }

  disableBiometrics(): Promise<void> {
    return this.dependencies.passcodes.setBiometricEnabled(false);
  }

  private issueAuthorization(): PasscodeAuthorization {
    this.authorization = Symbol("PasscodeAuthorization");
    return this.authorization;
  }
}
