import { ProviderKeysScreen } from "@/features/ai/components/ProviderKeysScreen";

export default ProviderKeysScreen;
