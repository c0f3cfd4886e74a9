import { ProjectScreen } from "@/features/items/components/ProjectScreen";
import { createProjectRoute } from "@/features/projects/components/createProjectRoute";

export default createProjectRoute(ProjectScreen);
