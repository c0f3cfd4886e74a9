import { ReplacedBySyncScreen } from "@/features/recovery/components/RecoveryScreens";

export default ReplacedBySyncScreen;
