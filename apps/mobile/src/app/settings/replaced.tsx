import { ReplacedTextsScreen } from "@/features/sync/components/ReplacedTextsScreen";

export default ReplacedTextsScreen;
