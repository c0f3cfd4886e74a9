import { createUpdate } from "@joinery/core/items/itemWrites";
import type { RecordWrite } from "@joinery/core/records/applyWrite";
import type { RecoveryList } from "@joinery/core/recovery/recoveryQueries";
import {
  ENTITIES,
  getProjectId,
  type Item,
  type Project,
  type SyncRecord,
} from "@joinery/shared/records";
import { CONFLICTS, DELETIONS, getVersionList } from "../support/recoveryLists";
import { addImage, setProjectHidden } from "../sync/launchSyncApp";
import type { RandomSource } from "./RandomSource";
import type { SimulatedDevice } from "./SimulatedDevice";
import type { UserHistory } from "./UserHistory";

const DICTIONARY_ENTRY_ID = "00000000-0000-4000-8000-000000000001";
/** What a deletion or a restore changes. */
export const CONTENT_FIELDS = [
  "deleted",
  ...Object.values(ENTITIES).flatMap((entity) => entity.userTextFields),
];

interface ActionContext {
  device: SimulatedDevice;
  history: UserHistory;
  random: RandomSource;
  countEvent(name: string): void;
}

/** The records on the user's screen. Sync can change the database before the action commits. */
interface Selection {
  project: Project;
  item: Item;
  siblings: Item[];
}

interface Action {
  weight: number;
  /** The fields that it may change in existing records. */
  fields: readonly string[];
  isRestore?: boolean;
  applyAction(context: ActionContext, selection: Selection): Promise<unknown>;
}

/** Returns the live records that have no deleted project. */
export function selectVisibleRecords(records: readonly SyncRecord[]) {
  const liveIds = new Set(records.filter(({ deleted }) => !deleted).map(({ id }) => id));
  const all = records.filter(
    (record) => !record.deleted && liveIds.has(getProjectId(record) ?? record.id),
  );
  const projects = all.filter((record) => record.entityType === "project");
  return { all, projects, items: all.filter((record) => record.entityType === "item") };
}

function saveWrite({ app }: SimulatedDevice, write: RecordWrite) {
  return app.database.runTransaction((transaction) =>
    app.recordWriter.saveRecords(transaction, [write]),
  );
}

function createRestoreAction(getList: (item: Item) => RecoveryList): Action {
  return {
    weight: 8,
    fields: CONTENT_FIELDS,
    isRestore: true,
    async applyAction({ device: { app }, random, countEvent }, { item }) {
      const entry = random.drawElement(await app.recovery.listEntries(getList(item)));
      if (!entry) return;
      await app.recovery.restoreEntry(entry.id);
      countEvent(`restore ${entry.cause} of ${entry.entityType}`);
    },
  };
}

const ACTIONS: Record<string, Action> = {
  addItem: {
    weight: 8,
    fields: [],
    applyAction: ({ device, history }, { project }) =>
      device.app.items.addItems(project.id, [history.generateText()]),
  },
  editText: {
    weight: 30,
    fields: ["text", "deleted"],
    applyAction: ({ device, history }, { item }) =>
      device.app.items.updateItem(item, { text: history.generateText() }),
  },
  toggleItem: {
    weight: 15,
    fields: ["selected"],
    applyAction: ({ device }, { item }) =>
      device.app.items.setItemsSelected(item.projectId, [item.id], !item.selected),
  },
  clearSelection: {
    weight: 2,
    fields: ["selected"],
    applyAction: ({ device }, { project }) => device.app.items.setSelection(project.id, []),
  },
  recolorItem: {
    weight: 6,
    fields: ["color"],
    applyAction: ({ device, random }, { item }) =>
      device.app.items.updateItem(item, { color: random.drawInteger(0, 7) }),
  },
  reorderItem: {
    weight: 6,
    fields: ["position"],
    applyAction: ({ device, random }, { item, siblings }) =>
      device.app.items.moveItem(item, random.drawElement(siblings)?.id ?? null),
  },
  renumberProject: {
    weight: 2,
    fields: ["position"],
    async applyAction({ device, countEvent }, { item, siblings: [first, second] }) {
      if (!first || !second) return;
      // A drag between equal positions renumbers.
      await saveWrite(device, createUpdate(second.id, { position: first.position }));
      await device.app.items.moveItem(item, first.id);
      countEvent("renumber");
    },
  },
  moveItemToProject: {
    weight: 6,
    fields: ["projectId", "position"],
    applyAction: ({ device }, { item, project }) =>
      device.app.items.moveItemToProject(item, project.id),
  },
  deleteItems: {
    weight: 4,
    fields: CONTENT_FIELDS,
    async applyAction({ device, random }, { item, siblings }) {
      const itemIds = [item, ...siblings.slice(0, random.drawInteger(0, 1))].map(({ id }) => id);
      device.undoDeletion = await device.app.items.deleteItems(item.projectId, itemIds);
    },
  },
  undoDeletion: {
    weight: 6,
    fields: CONTENT_FIELDS,
    isRestore: true,
    applyAction: async ({ device }) => device.undoDeletion?.(),
  },
  createProject: {
    weight: 3,
    fields: [],
    applyAction: ({ device }) => device.app.projects.createProject("Project"),
  },
  renameProject: {
    weight: 2,
    fields: ["title"],
    applyAction: ({ device, history }, { project }) =>
      device.app.projects.renameProject(project.id, history.generateText()),
  },
  setDelimiter: {
    weight: 2,
    fields: ["delimiter"],
    applyAction: ({ device, history }, { project }) =>
      device.app.projects.setDelimiter(project.id, history.generateText()),
  },
  toggleProjectHidden: {
    weight: 1,
    fields: ["isHidden"],
    applyAction: ({ device }, { project }) =>
      setProjectHidden(device.app, project.id, !project.isHidden),
  },
  deleteProject: {
    weight: 2,
    fields: CONTENT_FIELDS,
    applyAction: ({ device }, { project }) => device.app.projects.deleteProject(project.id),
  },
  addImage: {
    weight: 1,
    fields: [],
    applyAction: ({ device, random }, { project }) =>
      addImage(device.app, project.id, random.drawBytes(4)),
  },
  saveSelection: {
    weight: 1,
    fields: [],
    applyAction({ device }, { item: { id, projectId, updatedAt } }) {
      const fields = { projectId, name: "Selection", itemIds: [id], createdAt: updatedAt };
      return saveWrite(device, {
        entityType: "savedSelection",
        id: device.app.generateId(),
        operation: "create",
        fields,
      });
    },
  },
  writeDictionaryEntry: {
    weight: 3,
    fields: CONTENT_FIELDS,
    applyAction({ device, history, random }) {
      const key = { entityType: "dictEntry", id: DICTIONARY_ENTRY_ID } as const;
      const fields = { term: "term", reading: history.generateText(), caseSensitive: false };
      return saveWrite(
        device,
        random.drawBoolean(0.8)
          ? { ...key, operation: "create", fields }
          : { ...key, operation: "delete" },
      );
    },
  },
  restoreDeletion: createRestoreAction(() => DELETIONS),
  restoreConflict: createRestoreAction(() => CONFLICTS),
  restoreVersion: createRestoreAction(getVersionList),
};

/** Turns some actions off and makes others frequent, so that rare combinations occur in some seeds. */
export function drawActionWeights(random: RandomSource): Record<string, number> {
  const entries = Object.entries(ACTIONS).map(([name, { weight }]) => [
    name,
    name === "editText" ? weight : random.drawElement([0, weight, weight, 15]),
  ]);
  return Object.fromEntries(entries);
}

/** Performs one random action on `records`, the device's state when the user last saw it. */
export async function performUserAction(
  context: ActionContext,
  records: readonly SyncRecord[],
  weights: Record<string, number>,
) {
  const { device, random } = context;
  const { projects, items } = selectVisibleRecords(records);
  const project = random.drawElement(projects) as Project;
  const item = random.drawElement(items) as Item;
  const emptyScreenWeights = { restoreDeletion: 1, [project ? "addItem" : "createProject"]: 1 };
  const action = ACTIONS[random.drawWeightedKey(item ? weights : emptyScreenWeights)];
  device.history.action = action;
  const siblings = items.filter((other) => other.projectId === item.projectId && other !== item);
  return action.applyAction(context, { project, item, siblings });
}
