import { PreviewScreen } from "@/features/preview/components/PreviewScreen";
import { createProjectRoute } from "@/features/shell/components/createProjectRoute";

export default createProjectRoute(PreviewScreen);
