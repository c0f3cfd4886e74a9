import { MAX_DELIMITER_LENGTH, MAX_TITLE_LENGTH } from "@joinery/shared/limits";
import { PROJECT_CHILD_TYPES, type Project } from "@joinery/shared/records";
import { not } from "drizzle-orm";

import { UserError } from "../common/UserError";
import type { Database, Transaction } from "../database/Database";
import { projectsTable } from "../database/schema";
import type { PlanPolicy } from "../plans/PlanPolicy";
import type { RecordWrite } from "../records/applyWrite";
import type { CorrectedClock } from "../records/CorrectedClock";
import { LIVE_CHILD_CONDITION, type RecordRepository } from "../records/RecordRepository";
import type { RecordWriter } from "../records/RecordWriter";
import { DEFAULT_DELIMITER } from "./delimiters";
import type { ProjectCatalog } from "./ProjectCatalog";
import { type ProjectSummary, readProjectSummary } from "./projectQueries";

export const DEFAULT_PROJECT_TITLE = "Untitled project";
const DUPLICATE_SUFFIX = " copy";

type ProjectFields = Partial<Pick<Project, "title" | "delimiter" | "styleAB" | "isHidden">>;

interface ProjectServiceDependencies {
  database: Database;
  records: RecordRepository;
  recordWriter: RecordWriter;
  projectCatalog: ProjectCatalog;
  planPolicy: PlanPolicy;
  correctedClock: CorrectedClock;

  generateId(): string;
}

function normalizeTitle(title: string): string {
  const trimmedTitle = title.trim();
  if (trimmedTitle.length > MAX_TITLE_LENGTH)
    throw new UserError(`A title holds up to ${MAX_TITLE_LENGTH} characters.`);
  return trimmedTitle || DEFAULT_PROJECT_TITLE;
}

export class ProjectService {
  constructor(private readonly dependencies: ProjectServiceDependencies) {}

  /** Returns the new project's id. */
  createProject(title: string): Promise<string> {
    return this.dependencies.database.runTransaction((transaction) =>
      this.insertProject(transaction, title),
    );
  }

  /** Every way to create a project ends here, where the plan's limit is checked. Returns the id. */
  async insertProject(
    transaction: Transaction,
    title: string,
    overrides: ProjectFields = {},
  ): Promise<string> {
    const { recordWriter, projectCatalog, correctedClock, generateId } = this.dependencies;
    // The catalog does not know the projects that this transaction has inserted.
    const projectCount = await transaction.orm.$count(projectsTable, not(projectsTable.deleted));
    projectCatalog.assertCanCreateProject(projectCount);
    const id = generateId();
    const defaults = {
      isHidden: false,
      delimiter: DEFAULT_DELIMITER,
      styleAB: "A",
    } as const;
    const fields = {
      ...defaults,
      ...overrides,
      title: normalizeTitle(title),
      createdAt: correctedClock.getTimestamp(),
    };
    await recordWriter.saveRecords(transaction, [
      { entityType: "project", id, operation: "create", fields },
    ]);
    return id;
  }

  async renameProject(projectId: string, title: string): Promise<void> {
    this.dependencies.projectCatalog.assertProjectEditable(projectId);
    await this.updateProject(projectId, { title: normalizeTitle(title) });
  }

  async setDelimiter(projectId: string, delimiter: string): Promise<void> {
    this.dependencies.projectCatalog.assertProjectEditable(projectId);
    if (delimiter.length > MAX_DELIMITER_LENGTH) {
      throw new UserError(`A delimiter holds up to ${MAX_DELIMITER_LENGTH} characters.`);
    }
    await this.updateProject(projectId, { delimiter });
  }

  /** A view preference, so read-only projects accept it too. */
  async setPreviewStyle(projectId: string, styleAB: Project["styleAB"]): Promise<void> {
    await this.updateProject(projectId, { styleAB });
  }

  /** Unhiding needs no plan, and read-only projects accept it. */
  async setHidden(projectId: string, isHidden: boolean): Promise<void> {
    if (isHidden) this.dependencies.planPolicy.assertPremium("hiding");
    await this.updateProject(projectId, { isHidden });
  }

  /** Copies the project with its children. The images share the original's media objects. */
  async duplicateProject(sourceId: string): Promise<string> {
    const { database, records, recordWriter, projectCatalog, generateId } = this.dependencies;
    const { title, delimiter, styleAB, isHidden } = projectCatalog.getProject(sourceId);
    // The copy of a hidden project is another hidden project.
    if (isHidden) this.dependencies.planPolicy.assertPremium("hiding");
    const copyTitle = title.slice(0, MAX_TITLE_LENGTH - DUPLICATE_SUFFIX.length) + DUPLICATE_SUFFIX;
    return database.runTransaction(async (transaction) => {
      const projectId = await this.insertProject(transaction, copyTitle, {
        delimiter,
        styleAB,
        isHidden,
      });
      const copyIds = new Map<string, string>();
      for (const entityType of PROJECT_CHILD_TYPES) {
        const children = await records.findLiveProjectRecords(transaction, entityType, sourceId);
        const writes = children.map((child) => {
          const id = generateId();
          copyIds.set(child.id, id);
          const fields = { ...child, projectId };
          if ("itemIds" in fields)
            fields.itemIds = fields.itemIds.flatMap((itemId) => copyIds.get(itemId) ?? []);
          return { entityType, id, operation: "create", fields } as RecordWrite;
        });
        await recordWriter.saveRecords(transaction, writes);
      }
      return projectId;
    });
  }

  /** Writes tombstones for the project and its children in one transaction. */
  async deleteProject(projectId: string): Promise<void> {
    const { database, records, recordWriter, projectCatalog } = this.dependencies;
    projectCatalog.getProject(projectId);
    await database.runTransaction(async (transaction) => {
      const writes: RecordWrite[] = [{ entityType: "project", id: projectId, operation: "delete" }];
      for (const entityType of PROJECT_CHILD_TYPES) {
        const ids = await records.findRecordIds(transaction, entityType, LIVE_CHILD_CONDITION, [
          projectId,
        ]);
        for (const id of ids) writes.push({ entityType, id, operation: "delete" });
      }
      await recordWriter.saveRecords(transaction, writes);
    });
  }

  async readSummary(projectId: string): Promise<ProjectSummary> {
    this.dependencies.projectCatalog.getProject(projectId);
    return this.dependencies.database.runQuery((connection) =>
      readProjectSummary(connection, projectId),
    );
  }

  /** Shows `fields` before the commit. */
  private async updateProject(id: string, fields: ProjectFields): Promise<void> {
    const { database, recordWriter, projectCatalog } = this.dependencies;
    projectCatalog.getProject(id);
    const write = { entityType: "project", id, operation: "update", fields } as const;
    const settleUpdate = projectCatalog.applyPendingUpdate(id, fields);
    const savedRecords = await database
      .runTransaction((transaction) => recordWriter.saveRecords(transaction, [write]))
      .finally(settleUpdate);
    // Throws if the write was skipped because sync deleted the project just before it.
    if (savedRecords.length === 0) projectCatalog.getProject(id);
  }
}
