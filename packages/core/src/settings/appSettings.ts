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
  "copyToProject",
  "moveToProject",
  "earlierVersions",
  "delete",
] as const;

export type ItemMenuAction = (typeof ITEM_MENU_ACTIONS)[number];

export interface ItemMenuSettings {
  /** The actions that the item menu shows, in order. */
  menuActions: ItemMenuAction[];
  /** Every action, shown or hidden. One that the stored list lacks is new, and is shown. */
  menuActionOrder: ItemMenuAction[];
}

/** Settings without `menuActionOrder` predate these actions. */
const ADDED_ACTIONS: readonly ItemMenuAction[] = ["copyToProject", "earlierVersions"];

export function createItemMenuSettings(
  order: readonly ItemMenuAction[] = ITEM_MENU_ACTIONS,
  shownActions: readonly ItemMenuAction[] = order,
): ItemMenuSettings {
  return {
    menuActions: order.filter((action) => shownActions.includes(action)),
    menuActionOrder: [...order],
  };
}

/** Inserts each new action before its successor in the default order. */
function addNewActions(
  shownActions: readonly ItemMenuAction[],
  storedOrder: readonly ItemMenuAction[] = [
    ...shownActions,
    ...ITEM_MENU_ACTIONS.filter((action) => !ADDED_ACTIONS.includes(action)),
  ],
): ItemMenuSettings {
  const order = [...new Set(storedOrder)];
  const newActions = ITEM_MENU_ACTIONS.filter((action) => !order.includes(action));
  let successorIndex = order.length;
  for (const action of [...ITEM_MENU_ACTIONS].reverse()) {
    if (newActions.includes(action)) order.splice(successorIndex, 0, action);
    successorIndex = order.indexOf(action);
  }
  return createItemMenuSettings(order, [...shownActions, ...newActions]);
}

const actionListSchema = z.array(z.enum(ITEM_MENU_ACTIONS));

export const appSettingsSchema = z
  .object({
    colorScheme: z.enum(["system", "light", "dark"]).catch("system"),
    menuActions: actionListSchema.catch([...ITEM_MENU_ACTIONS]),
    menuActionOrder: actionListSchema.optional().catch(undefined),
  })
  .transform((settings) => ({
    ...settings,
    ...addNewActions(settings.menuActions, settings.menuActionOrder),
  }));

export type AppSettings = z.output<typeof appSettingsSchema>;
