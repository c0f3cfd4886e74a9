import { SignInScreen } from "@/features/account/components/SignInScreen";

export default SignInScreen;
