import { PasscodeSettingsScreen } from "@/features/lock/components/PasscodeSettingsScreen";

export default PasscodeSettingsScreen;
