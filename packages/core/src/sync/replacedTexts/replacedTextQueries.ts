import type { Project } from "@joinery/shared/records";
import { desc, eq, getTableColumns, type SQL } from "drizzle-orm";
import type { Connection } from "../../database/Database";
import {
  itemsTable,
  projectsTable,
  replacedProjectsTable,
  replacedTextsTable,
} from "../../database/schema";
import { DEFAULT_DELIMITER } from "../../output/delimiters";
import { DEFAULT_PROJECT_TITLE } from "../../projects/ProjectService";

/** For a deleted project, the fields that reviving it writes. */
type SourceProject = Pick<Project, "id" | "title" | "delimiter" | "isHidden" | "deleted">;

export type ReplacedTextEntry = typeof replacedTextsTable.$inferSelect & {
  project: SourceProject;
};

async function readSourceProjects({ orm }: Connection): Promise<Map<string, SourceProject>> {
  const rows = await orm
    .select({ project: projectsTable, snapshot: replacedProjectsTable })
    .from(projectsTable)
    .leftJoin(replacedProjectsTable, eq(replacedProjectsTable.id, projectsTable.id));
  return new Map(
    rows.map(({ project, snapshot }) => {
      if (!project.deleted) return [project.id, project];
      const revivedFields = {
        title: snapshot?.title ?? DEFAULT_PROJECT_TITLE,
        delimiter: snapshot?.delimiter ?? DEFAULT_DELIMITER,
        // The deleting device may not have known that the project was hidden.
        isHidden: project.isHidden || snapshot?.isHidden === true,
      };
      return [project.id, { ...project, ...revivedFields }];
    }),
  );
}

/**
 * Returns the entries that match `condition`, newest first. Unless `isUnlocked`, it leaves out
 * those from a hidden project and those whose item has since moved to one.
 */
export async function readReplacedTexts(
  connection: Connection,
  condition: SQL,
  isUnlocked: boolean,
): Promise<ReplacedTextEntry[]> {
  const projects = await readSourceProjects(connection);
  const rows = await connection.orm
    .select({ ...getTableColumns(replacedTextsTable), itemProjectId: itemsTable.projectId })
    .from(replacedTextsTable)
    .innerJoin(itemsTable, eq(itemsTable.id, replacedTextsTable.itemId))
    .where(condition)
    .orderBy(desc(replacedTextsTable.replacedAt), desc(replacedTextsTable.id));
  return rows.flatMap(({ itemProjectId, ...entry }) => {
    const project = projects.get(entry.projectId);
    const isHidden = project?.isHidden || (projects.get(itemProjectId)?.isHidden ?? true);
    return project && (isUnlocked || !isHidden) ? [{ ...entry, project }] : [];
  });
}
