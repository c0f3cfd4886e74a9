import { EarlierVersionsScreen } from "@/features/recovery/components/RecoveryScreens";
import { createProjectRoute } from "@/features/shell/components/createProjectRoute";

export default createProjectRoute(EarlierVersionsScreen);
