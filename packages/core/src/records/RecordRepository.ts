import type { SqlValue } from "@joinery/platform/sqlDatabase";
import {
  ENTITY_TYPES,
  type EntityType,
  getProjectId,
  type ProjectChildType,
  type RecordOf,
  type SyncRecord,
} from "@joinery/shared/records";
import { getTableName } from "drizzle-orm";
import { splitIntoBatches, splitIntoTextBatches } from "../common/collections";
import { EventEmitter } from "../common/EventEmitter";
import type { Connection, Transaction } from "../database/Database";
import { ENTITY_REGISTRY, groupByEntityType } from "./entityRegistry";
import { RowMapper, type WriteMode } from "./RowMapper";

export interface RecordChangeEvent {
  records: readonly SyncRecord[];
  origin: "local" | "remote";
}

type PendingEvent = RecordChangeEvent & { records: SyncRecord[] };

/** Runs at the end of the transaction. The function that it returns runs after the commit. */
type CommitHook = (transaction: Transaction, event: RecordChangeEvent) => Promise<() => void>;

const ROWS_PER_STATEMENT = 100;
/** Bounds the work between two SQL statements, each of which ends the JavaScript task. */
export const RECORDS_PER_BATCH = 500;

/** Its parameter is a project id. */
export const LIVE_CHILD_CONDITION = "project_id = ? AND NOT deleted";

const ROW_MAPPERS = Object.fromEntries(
  ENTITY_TYPES.map((entityType) => [entityType, new RowMapper(entityType)]),
) as { [Type in EntityType]: RowMapper<Type> };

/** Reads and writes whole records of any synced entity. */
export class RecordRepository {
  /** Emits after each commit that wrote records. */
  readonly changes = new EventEmitter<RecordChangeEvent>();
  private readonly pendingEvents = new WeakMap<Transaction, PendingEvent>();
  private readonly commitHooks: CommitHook[] = [];

  /** For a subscriber that must query before it can follow an event. It precedes those of `changes`. */
  addCommitHook(hook: CommitHook): void {
    this.commitHooks.push(hook);
  }

  /** `condition` is a constant SQL expression whose `?` markers take `parameters`. */
  async findRecords<Type extends EntityType>(
    connection: Connection,
    entityType: Type,
    condition: string,
    parameters: SqlValue[] = [],
  ): Promise<RecordOf<Type>[]> {
    const mapper: RowMapper<Type> = ROW_MAPPERS[entityType];
    const statement = `${mapper.selectStatement} WHERE ${condition}`;
    const rows = await connection.executeStatement(statement, parameters);
    return rows.map((row) => mapper.convertRow(row));
  }

  /** Includes tombstones. */
  findRecordsByIds<Type extends EntityType>(
    connection: Connection,
    entityType: Type,
    ids: readonly string[],
  ): Promise<RecordOf<Type>[]> {
    return this.findRecords(connection, entityType, "id IN (SELECT value FROM json_each(?))", [
      JSON.stringify(ids),
    ]);
  }

  /** Returns the stored records with the ids of `keys`, by id. Includes tombstones. */
  async findRecordMap(
    connection: Connection,
    entityType: EntityType,
    keys: readonly { id: string }[],
  ): Promise<Map<string, SyncRecord>> {
    const recordsById = new Map<string, SyncRecord>();
    for (const batch of splitIntoBatches(keys, RECORDS_PER_BATCH)) {
      const ids = batch.map(({ id }) => id);
      for (const record of await this.findRecordsByIds(connection, entityType, ids))
        recordsById.set(record.id, record);
    }
    return recordsById;
  }

  /** Pairs each of `keys` that has a stored record with it, in the order of `keys`. */
  async joinRecords<Key extends Pick<SyncRecord, "entityType" | "id">>(
    connection: Connection,
    keys: readonly Key[],
  ): Promise<[Key, SyncRecord][]> {
    const recordMaps = new Map<EntityType, Map<string, SyncRecord>>();
    for (const [entityType, group] of groupByEntityType(keys))
      recordMaps.set(entityType, await this.findRecordMap(connection, entityType, group));
    return keys
      .map((key) => [key, recordMaps.get(key.entityType)?.get(key.id)])
      .filter((pair): pair is [Key, SyncRecord] => pair[1] !== undefined);
  }

  findLiveProjectRecords<Type extends ProjectChildType>(
    connection: Connection,
    entityType: Type,
    projectId: string,
  ): Promise<RecordOf<Type>[]> {
    return this.findRecords(connection, entityType, LIVE_CHILD_CONDITION, [projectId]);
  }

  /** Like `findRecords`, without reading the records. */
  async findRecordIds(
    connection: Connection,
    entityType: EntityType,
    condition: string,
    parameters: SqlValue[],
  ): Promise<string[]> {
    const tableName = getTableName(ENTITY_REGISTRY[entityType].table);
    const statement = `SELECT json_group_array(id) FROM ${tableName} WHERE ${condition}`;
    const rows = await connection.executeStatement(statement, parameters);
    return JSON.parse(rows[0]?.[0] as string);
  }

  /** Stores each `current` version unchanged. Only `RecordWriter` and the sync engine call this. */
  async storeVersions(
    transaction: Transaction,
    versions: readonly { previous: SyncRecord | undefined; current: SyncRecord }[],
  ): Promise<void> {
    const recordsByMode: Record<WriteMode, SyncRecord[]> = { insert: [], upsert: [] };
    for (const { previous, current } of versions) {
      recordsByMode[previous ? "upsert" : "insert"].push(current);
      addProjectId(transaction, current);
      if (previous) addProjectId(transaction, previous);
    }
    await writeRows(transaction, "insert", recordsByMode.insert);
    await writeRows(transaction, "upsert", recordsByMode.upsert);
  }

  /** `storeVersions` and `emitAfterCommit`, for a caller that has not read the rows. */
  async upsertRecords(
    transaction: Transaction,
    records: readonly SyncRecord[],
    origin: RecordChangeEvent["origin"],
  ): Promise<void> {
    await writeRows(transaction, "upsert", records);
    this.emitAfterCommit(transaction, { records, origin });
  }

  /** Deletes every row, leaving no tombstone. `changes` reports each live record as deleted. */
  async deleteAllRecords(transaction: Transaction): Promise<void> {
    const records: SyncRecord[] = [];
    for (const entityType of ENTITY_TYPES) {
      for (const record of await this.findRecords(transaction, entityType, "NOT deleted"))
        records.push({ ...record, deleted: true });
      await transaction.orm.delete(ENTITY_REGISTRY[entityType].table);
    }
    this.emitAfterCommit(transaction, { records, origin: "remote" });
  }

  /** Joins the events of one transaction, because subscribers do linear work for each event. */
  emitAfterCommit(transaction: Transaction, { records, origin }: RecordChangeEvent): void {
    if (records.length === 0) return;
    const pendingEvent = this.pendingEvents.get(transaction);
    const event: PendingEvent =
      pendingEvent?.origin === origin ? pendingEvent : { records: [], origin };
    if (event !== pendingEvent) this.scheduleEvent(transaction, event);
    this.pendingEvents.set(transaction, event);
    for (const record of records) {
      addProjectId(transaction, record);
      event.records.push(record);
    }
  }

  private scheduleEvent(transaction: Transaction, event: RecordChangeEvent): void {
    const callbacks: (() => void)[] = [];
    transaction.runBeforeCommit(async () => {
      for (const runHook of this.commitHooks) callbacks.push(await runHook(transaction, event));
    });
    transaction.runAfterCommit(() => {
      for (const callback of callbacks) callback();
      this.changes.emit(event);
    });
  }
}

function addProjectId({ projectIds }: Transaction, record: SyncRecord): void {
  const projectId = getProjectId(record);
  if (projectId) projectIds.add(projectId);
}

export function getItemText(record: SyncRecord): string {
  return record.entityType === "item" ? record.text : "";
}

async function writeRows(
  transaction: Transaction,
  mode: WriteMode,
  records: readonly SyncRecord[],
): Promise<void> {
  for (const [entityType, group] of groupByEntityType(records)) {
    const mapper = ROW_MAPPERS[entityType] as RowMapper<EntityType>;
    for (const batch of splitIntoTextBatches(group, ROWS_PER_STATEMENT, getItemText)) {
      const statement = mapper.createWriteStatement(mode, batch.length);
      await transaction.executeStatement(statement, mapper.createParameters(batch));
    }
  }
}
