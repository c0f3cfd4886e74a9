import { createSyncServices } from "@joinery/core/createSyncServices";
import { readProjectItems } from "@joinery/core/items/itemQueries";
import type { SyncRecord } from "@joinery/shared/records";
import { ENTITY_TYPES } from "@joinery/shared/records";
import { type createTestDevice, grantPremium, launchTestApp } from "../support/createTestDevice";
import { CONFLICTS, readEntryTexts } from "../support/recoveryLists";
import { createTransportAdapter, type Transport } from "./createTransportAdapter";

/** Starts the base and sync services. Without `transport`, requests go to `device.apiUrl`. */
export async function launchSyncApp(
  device: ReturnType<typeof createTestDevice>,
  transport?: Transport,
) {
  const context = await launchTestApp(device);
  if (transport) context.httpClient.defaults.adapter = createTransportAdapter(transport);
  grantPremium(context);
  return { ...context, device, ...(await createSyncServices(context)) };
}

export type SyncApp = Awaited<ReturnType<typeof launchSyncApp>>;

/** Returns every record, tombstones included, in an order that is the same on all devices. */
export function readAllRecords({ database, records }: Pick<SyncApp, "database" | "records">) {
  return database.runQuery(async (connection) => {
    const groups: SyncRecord[][] = [];
    for (const entityType of ENTITY_TYPES)
      groups.push(await records.findRecords(connection, entityType, "TRUE ORDER BY id"));
    return groups.flat();
  });
}

export function readItems({ database }: SyncApp, projectId: string) {
  return database.runQuery((connection) => readProjectItems(connection, projectId));
}

export function readReplacedTexts(app: SyncApp) {
  return readEntryTexts(app, CONFLICTS);
}

/** Stores a file and creates its record, as the images feature does. */
export async function addImage(app: SyncApp, projectId: string, bytes = Uint8Array.of(1, 2, 3)) {
  const id = app.generateId();
  const objectKey = `${id}.jpg`;
  const createdAt = app.correctedClock.getTimestamp();
  const fields = { projectId, objectKey, width: 1, height: 1, createdAt };
  await app.fileStorage.writeFile(objectKey, bytes);
  await app.database.runTransaction((transaction) =>
    app.recordWriter.saveRecords(transaction, [
      { entityType: "projectImage", id, operation: "create", fields },
    ]),
  );
  return objectKey;
}

/** Unlocks `app` and writes `isHidden`, as the lock feature does. */
export function setProjectHidden(app: SyncApp, id: string, isHidden: boolean) {
  app.lockStore.setState({ isUnlocked: true });
  return app.database.runTransaction((transaction) =>
    app.recordWriter.saveRecords(transaction, [
      { entityType: "project", id, operation: "update", fields: { isHidden } },
    ]),
  );
}
