import { ProjectScreen } from "@/features/items/components/ProjectScreen";
import { createProjectRoute } from "@/features/shell/components/createProjectRoute";

export default createProjectRoute(ProjectScreen);
