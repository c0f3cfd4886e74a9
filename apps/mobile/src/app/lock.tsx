import { LockScreen } from "@/features/lock/components/LockScreen";

export default LockScreen;
