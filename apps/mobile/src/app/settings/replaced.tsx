import { ReplacedTextsScreen } from "@/features/recovery/components/ReplacedTextsScreen";

export default ReplacedTextsScreen;
