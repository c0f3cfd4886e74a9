import { RecentlyDeletedScreen } from "@/features/recovery/components/RecoveryScreens";

export default RecentlyDeletedScreen;
