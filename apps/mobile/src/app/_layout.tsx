import { ErrorScreen } from "@/features/shell/components/ErrorScreen";
import { RootLayout } from "@/features/shell/components/RootLayout";

/** A screen opened by a link gets the project list below it. */
export const unstable_settings = { anchor: "index" };
export const ErrorBoundary = ErrorScreen;
export default RootLayout;
