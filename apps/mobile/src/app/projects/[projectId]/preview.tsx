import { PreviewScreen } from "@/features/preview/components/PreviewScreen";
import { createProjectRoute } from "@/features/projects/components/createProjectRoute";

export default createProjectRoute(PreviewScreen);
