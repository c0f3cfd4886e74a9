import { ComposeScreen } from "@/features/ai/components/ComposeScreen";
import { createProjectRoute } from "@/features/projects/components/createProjectRoute";

export default createProjectRoute(ComposeScreen);
