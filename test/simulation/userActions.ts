import type { RecordWrite } from "@joinery/core/records/applyWrite";
import type { Item, Project, SyncRecord } from "@joinery/shared/records";
import { isLiveItem } from "@joinery/shared/records";
import { addImage, setProjectHidden } from "../sync/launchSyncApp";
import type { RandomSource } from "./RandomSource";
import type { SimulatedDevice } from "./SimulatedDevice";
import { getVersionKey, type UserHistory } from "./UserHistory";

const DICTIONARY_ENTRY_ID = "00000000-0000-4000-8000-000000000001";

interface ActionContext {
  device: SimulatedDevice;
  history: UserHistory;
  random: RandomSource;
}

/** The records on the user's screen. Sync can change the database before the action commits. */
interface Selection {
  project: Project;
  item: Item;
  visibleItems: Item[];
}

export function selectVisibleRecords(records: readonly SyncRecord[]) {
  const liveRecords = records.filter(({ deleted }) => !deleted);
  const projects = liveRecords.filter((record) => record.entityType === "project");
  const items = liveRecords
    .filter((record) => record.entityType === "item")
    .filter(({ projectId }) => projects.some(({ id }) => id === projectId));
  return { projects, items };
}

export async function addItem({ device, history }: ActionContext, projectId: string) {
  const text = history.generateText();
  const { itemIds } = await device.app.items.addItems(projectId, [text]);
  for (const itemId of itemIds) history.writes.push({ text, itemId, author: device });
}

function recordDeletion(history: UserHistory, item: Item) {
  history.discardedVersions.add(getVersionKey(item));
}

/** Records the items that `operation` creates from an existing text as writes of the device. */
async function recordCopies({ device, history }: ActionContext, operation: Promise<unknown>) {
  const copies: Item[] = [];
  const unsubscribe = device.app.records.changes.subscribe(({ records, origin }) => {
    if (origin === "local") copies.push(...records.filter(isLiveItem));
  });
  await operation.finally(unsubscribe);
  for (const { id, text } of copies) history.writes.push({ text, itemId: id, author: device });
  return copies;
}

const ACTIONS = {
  addItem: (context, { project }) => addItem(context, project.id),
  async editText({ device, history }, { item }) {
    const text = history.generateText();
    await device.app.items.updateItem(item, { text });
    history.writes.push({ text, itemId: item.id, author: device });
    history.discardedVersions.add(getVersionKey(item));
  },
  toggleItem: ({ device }, { item }) =>
    device.app.items.setItemsSelected(item.projectId, [item.id], !item.selected),
  recolorItem: ({ device, random }, { item }) =>
    device.app.items.updateItem(item, { color: random.drawInteger(0, 7) }),
  reorderItem: ({ device }, { item }) => device.app.items.moveItem(item, null),
  async moveItemToProject(context, { item, project }) {
    const move = context.device.app.items.moveItemToProject(item, project.id);
    for (const { text } of await recordCopies(context, move))
      recordDeletion(context.history, { ...item, text });
  },
  async deleteItem({ device, history }, { item }) {
    device.undoDeletion = await device.app.items.deleteItem(item);
    recordDeletion(history, item);
  },
  undoDeletion: async ({ device }) => device.undoDeletion?.(),
  createProject: ({ device }) => device.app.projects.createProject("Project"),
  renameProject: ({ device, history }, { project }) =>
    device.app.projects.renameProject(project.id, history.generateText()),
  async toggleProjectHidden({ device, history }, { project }) {
    if (project.isHidden) history.unhiddenProjectIds.add(project.id);
    await setProjectHidden(device.app, project.id, !project.isHidden);
    history.hiddenProjectIds.add(project.id);
  },
  async deleteProject({ device, history }, { project, visibleItems }) {
    await device.app.projects.deleteProject(project.id);
    for (const item of visibleItems)
      if (item.projectId === project.id) recordDeletion(history, item);
  },
  addImage: ({ device, random }, { project }) =>
    addImage(device.app, project.id, random.drawBytes(4)),
  writeDictionaryEntry({ device: { app }, history, random }) {
    const key = { entityType: "dictEntry", id: DICTIONARY_ENTRY_ID } as const;
    const fields = { term: "term", reading: history.generateText(), caseSensitive: false };
    const write: RecordWrite = random.drawBoolean(0.8)
      ? { ...key, operation: "create", fields }
      : { ...key, operation: "delete" };
    return app.database.runTransaction((transaction) =>
      app.recordWriter.saveRecords(transaction, [write]),
    );
  },
  async restoreText(context) {
    const { replacedTexts } = context.device.app;
    const version = context.random.drawElement(await replacedTexts.listGroups())?.versions[0];
    if (!version) return;
    await recordCopies(context, replacedTexts.restoreText(version.id));
    context.history.restoredTexts.add(version.text);
  },
} satisfies Record<string, (context: ActionContext, selection: Selection) => Promise<unknown>>;

const ACTION_WEIGHTS: Record<keyof typeof ACTIONS, number> = {
  addItem: 8,
  editText: 30,
  toggleItem: 15,
  recolorItem: 6,
  reorderItem: 6,
  moveItemToProject: 4,
  deleteItem: 4,
  undoDeletion: 6,
  createProject: 2,
  renameProject: 2,
  toggleProjectHidden: 1,
  deleteProject: 1,
  addImage: 1,
  writeDictionaryEntry: 3,
  restoreText: 2,
};

/** Turns some actions off and makes others frequent, so that rare combinations occur in some seeds. */
export function drawActionWeights(random: RandomSource) {
  const entries = Object.entries(ACTION_WEIGHTS).map(([name, weight]) => [
    name,
    name === "editText" ? weight : random.drawElement([0, weight, weight, 15]),
  ]);
  return Object.fromEntries(entries) as typeof ACTION_WEIGHTS;
}

/** Performs one random action on `records`, the device's state when the user last saw it. */
export async function performUserAction(
  context: ActionContext,
  records: readonly SyncRecord[],
  weights: typeof ACTION_WEIGHTS,
) {
  const { projects, items } = selectVisibleRecords(records);
  const project = context.random.drawElement(projects);
  const item = context.random.drawElement(items);
  if (!project) return ACTIONS.createProject(context);
  if (!item) return addItem(context, project.id);
  const actionName = context.random.drawWeightedKey(weights);
  return ACTIONS[actionName](context, { project, item, visibleItems: items });
}
