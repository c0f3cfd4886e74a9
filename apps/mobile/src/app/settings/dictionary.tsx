import { DictionaryScreen } from "@/features/dictionary/components/DictionaryScreen";

export default DictionaryScreen;
