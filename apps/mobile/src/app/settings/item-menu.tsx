import { ItemMenuSettingsScreen } from "@/features/settings/components/ItemMenuSettingsScreen";

export default ItemMenuSettingsScreen;
