import { z } from "zod";

export const ITEM_MENU_ACTIONS = [
  "edit",
  "copy",
  "share",
  "duplicate",
  "color",
  "translate",
  "readAloud",
  "moveToTop",
  "moveToBottom",
  "moveToProject",
  "earlierVersions",
  "delete",
] as const;

export type ItemMenuAction = (typeof ITEM_MENU_ACTIONS)[number];

export const appSettingsSchema = z.object({
  colorScheme: z.enum(["system", "light", "dark"]).catch("system"),
  /** The actions that the item menu shows, in order. */
  menuActions: z.array(z.enum(ITEM_MENU_ACTIONS)).catch([...ITEM_MENU_ACTIONS]),
});

export type AppSettings = z.output<typeof appSettingsSchema>;
