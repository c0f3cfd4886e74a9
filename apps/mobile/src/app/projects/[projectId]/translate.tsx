import { createProjectRoute } from "@/features/projects/components/createProjectRoute";
import { TranslateScreen } from "@/features/translate/components/TranslateScreen";

export default createProjectRoute(TranslateScreen);
