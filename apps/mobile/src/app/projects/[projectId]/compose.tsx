import { ComposeScreen } from "@/features/ai/components/ComposeScreen";
import { createProjectRoute } from "@/features/shell/components/createProjectRoute";

export default createProjectRoute(ComposeScreen);
