import { PrivacyScreen } from "@/features/settings/components/PrivacyScreen";

export default PrivacyScreen;
