import { createContext, type ReactNode } from "react";

/** Carries the entry point's overlay through the router to the root layout. */
export const OverlayContext = createContext<ReactNode>(null);
