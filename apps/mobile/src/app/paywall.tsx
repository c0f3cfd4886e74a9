import { PaywallScreen } from "@/features/plans/components/PaywallScreen";

export default PaywallScreen;
