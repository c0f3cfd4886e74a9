import { getUserMessage } from "@joinery/core/common/UserError";
import { router } from "expo-router";
import { EyeSlashIcon } from "phosphor-react-native/src/icons/EyeSlash";
import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { CardSection } from "@/components/Card";
import { CardRow, SwitchRow } from "@/components/CardRow";
import { Notice } from "@/components/Notice";
import { ScrollScreen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import {
  BIOMETRIC_METHODS,
  useAuthenticationCapabilities,
  usePasscodeStatus,
} from "../hooks/usePasscode";
import { LockToggleButton } from "./LockControls";

const HIDING_EXPLANATION =
  "To hide a project, choose Hide in its menu. Hidden projects lock when Joinery restarts, and after a minute in the background. Hiding keeps them out of sight in the app; it doesn't encrypt them.";

function BiometricRow({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { passcodeSettings } = useServices();
  const capabilities = useAuthenticationCapabilities();
  if (!capabilities) return null;
  const { label, icon } = BIOMETRIC_METHODS[capabilities.biometricType ?? "other"];
  if (!capabilities.biometricType)
    return <CardRow icon={icon} title={label} description="Not set up on this device" />;
  return (
    <SwitchRow
      icon={icon}
      title={label}
      isOn={isEnabled}
      onChange={(isOn) =>
        isOn
          ? router.navigate("/lock?action=enableBiometrics")
          : runAction(() => passcodeSettings.disableBiometrics())
      }
    />
  );
}

export function PasscodeSettingsScreen(): ReactNode {
  const { hasPasscode, isBiometricEnabled, loadError, reloadStatus } = usePasscodeStatus();
  return (
    <ScrollScreen title="Passcode and biometrics" parentHref="/settings">
      {loadError && (
        <Notice
          isError
          message={getUserMessage(loadError)}
          action={{ label: "Try again", onPress: reloadStatus }}
        />
      )}
      {hasPasscode === undefined && !loadError && <Spinner />}
      {hasPasscode === false && (
        <CardSection footer={HIDING_EXPLANATION}>
          <CardRow
            icon={LockIcon}
            title="Set a passcode"
            onPress={() => router.navigate("/lock?action=set")}
          />
        </CardSection>
      )}
      {hasPasscode && (
        <>
          <CardSection footer="Each of your devices has its own passcode.">
            <CardRow
              icon={LockIcon}
              title="Change passcode"
              onPress={() => router.navigate("/lock?action=change")}
            />
            <BiometricRow isEnabled={isBiometricEnabled} />
            <CardRow
              icon={TrashIcon}
              title="Remove passcode"
              isDestructive
              onPress={() => router.navigate("/lock?action=remove")}
            />
          </CardSection>
          <CardSection footer={HIDING_EXPLANATION}>
            <CardRow icon={EyeSlashIcon} title="Hidden projects" trailing={<LockToggleButton />} />
          </CardSection>
        </>
      )}
    </ScrollScreen>
  );
}
