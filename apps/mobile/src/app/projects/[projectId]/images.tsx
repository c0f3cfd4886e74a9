import { ImagesScreen } from "@/features/images/components/ImagesScreen";
import { createProjectRoute } from "@/features/shell/components/createProjectRoute";

export default createProjectRoute(ImagesScreen);
