import { ImagesScreen } from "@/features/images/components/ImagesScreen";
import { createProjectRoute } from "@/features/projects/components/createProjectRoute";

export default createProjectRoute(ImagesScreen);
