import type { Project, RecordOf } from "@joinery/shared/records";
import { getTableName } from "drizzle-orm";
import type { Connection } from "../database/Database";
import { PAGE_CONDITION, readRowIdPages } from "../database/readRowIdPages";
import { ENTITY_REGISTRY } from "../records/entityRegistry";
import type { RecordRepository } from "../records/RecordRepository";
import { BACKUP_ENTITY_TYPES, type BackupEntityType, type RecordCounts } from "./backupFormat";

export interface BackupScope {
  projects: readonly Project[];
  includesDictionary: boolean;
  /** The media files on this device. An image that sync has not downloaded is left out. */
  storedObjectKeys: readonly string[];
}

const PAGE_LENGTH = 100_000;
const LONG_COLUMNS: Partial<Record<BackupEntityType, string>> = {
  item: "text",
  savedSelection: "item_ids",
};
const IN_JSON_ARRAY = "IN (SELECT value FROM json_each(?))";

interface RowSource {
  /** A FROM clause with its condition. */
  clause: string;
  parameters: string[];
}

/** Selects the live rows in which each column of `filters` has one of its listed values. */
function selectLiveRows(
  entityType: BackupEntityType,
  filters: Record<string, readonly string[]>,
): RowSource {
  const conditions = Object.keys(filters).map((column) => ` AND ${column} ${IN_JSON_ARRAY}`);
  return {
    clause: `FROM ${getTableName(ENTITY_REGISTRY[entityType].table)} WHERE NOT deleted${conditions.join("")}`,
    parameters: Object.values(filters).map((values) => JSON.stringify(values)),
  };
}

/** Reads the records of one backup in pages. */
export class BackupSource {
  private readonly projectIds: string[];

  constructor(
    private readonly connection: Connection,
    private readonly records: RecordRepository,
    readonly scope: BackupScope,
  ) {
    this.projectIds = scope.projects.map(({ id }) => id);
  }

  async countRecords(): Promise<{ counts: RecordCounts; missingImageCount: number }> {
    const counts = {} as RecordCounts;
    for (const entityType of BACKUP_ENTITY_TYPES)
      counts[entityType] = await this.countRows(this.selectRows(entityType, this.projectIds));
    const allImages = selectLiveRows("projectImage", { project_id: this.projectIds });
    return { counts, missingImageCount: (await this.countRows(allImages)) - counts.projectImage };
  }

  /** Items come by project, in their list order. */
  async readPages<Type extends BackupEntityType>(
    entityType: Type,
    handlePage: (page: RecordOf<Type>[]) => Promise<void>,
    projectIds = this.projectIds,
  ): Promise<void> {
    const order = `ORDER BY ${entityType === "item" ? "project_id, position, id" : "rowid"}`;
    const pages = await readRowIdPages(this.connection, {
      ...this.selectRows(entityType, projectIds),
      order,
      longColumn: LONG_COLUMNS[entityType] ?? "id",
      pageLength: PAGE_LENGTH,
    });
    const condition = `${PAGE_CONDITION} ${order}`;
    for (const rowIds of pages)
      await handlePage(
        await this.records.findRecords(this.connection, entityType, condition, [rowIds]),
      );
  }

  private selectRows(entityType: BackupEntityType, projectIds: readonly string[]): RowSource {
    switch (entityType) {
      case "project":
        return selectLiveRows(entityType, { id: projectIds });
      case "dictEntry":
        return selectLiveRows(entityType, this.scope.includesDictionary ? {} : { id: [] });
      case "projectImage":
        return selectLiveRows(entityType, {
          project_id: projectIds,
          object_key: this.scope.storedObjectKeys,
        });
      default:
        return selectLiveRows(entityType, { project_id: projectIds });
    }
  }

  private async countRows({ clause, parameters }: RowSource): Promise<number> {
    const rows = await this.connection.executeStatement(`SELECT count(*) ${clause}`, parameters);
    return Number(rows[0]?.[0]);
  }
}
