import { createProjectRoute } from "@/features/shell/components/createProjectRoute";
import { TranslateScreen } from "@/features/translate/components/TranslateScreen";

export default createProjectRoute(TranslateScreen);
