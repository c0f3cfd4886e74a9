import type { Project } from "@joinery/shared/records";
import { desc, eq, type SQL } from "drizzle-orm";
import type { Connection } from "../database/Database";
import { projectsTable, replacedProjectsTable, replacedTextsTable } from "../database/schema";
import { DEFAULT_DELIMITER } from "../projects/delimiters";
import { DEFAULT_PROJECT_TITLE } from "../projects/ProjectService";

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

/** A move deletes the item and creates a copy, so only the text identifies a moved item. */
async function findItemsMovedToHiddenProjects(connection: Connection): Promise<Set<unknown>> {
  const rows = await connection.executeStatement(
    `SELECT item_id FROM replaced_texts WHERE text IN (
       SELECT text FROM items WHERE project_id IN (SELECT id FROM projects WHERE is_hidden)
       UNION ALL
       SELECT text FROM replaced_texts WHERE project_id IN (SELECT id FROM projects WHERE is_hidden)
     )`,
  );
  return new Set(rows.flat());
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
  const movedItemIds = isUnlocked ? new Set() : await findItemsMovedToHiddenProjects(connection);
  const rows = await connection.orm
    .select()
    .from(replacedTextsTable)
    .where(condition)
    .orderBy(desc(replacedTextsTable.replacedAt), desc(replacedTextsTable.id));
  return rows.flatMap((entry) => {
    const project = projects.get(entry.projectId);
    const isHidden = project?.isHidden || movedItemIds.has(entry.itemId);
    return project && (isUnlocked || !isHidden) ? [{ ...entry, project }] : [];
  });
}
