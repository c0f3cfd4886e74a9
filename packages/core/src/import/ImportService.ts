import type { DocumentPicker, PickedDocument } from "@joinery/platform/documentPicker";
import { MAX_TITLE_LENGTH } from "@joinery/shared/limits";
import { TimeSlicer } from "@joinery/shared/TimeSlicer";
import { splitIntoTextBatches } from "../common/collections";
import { truncateText } from "../common/strings";
import { UserError } from "../common/UserError";
import type { Database, Transaction } from "../database/Database";
import type { ItemService, UndoAction } from "../items/ItemService";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import type { ProjectService } from "../projects/ProjectService";
import { RECORDS_PER_BATCH } from "../records/RecordRepository";
import { escapePlaceholders } from "../templates/placeholders";
import { getImportFormat } from "./importFormats";
import { assertImportSize } from "./importLimits";

const PARAGRAPH_DELIMITER = "\\n\\n";

interface ImportServiceDependencies {
  documentPicker: Pick<DocumentPicker, "pickDocument" | "readDocument">;
  database: Database;
  projectCatalog: ProjectCatalog;
  projects: ProjectService;
  items: ItemService;
}

export interface ImportResult {
  projectId: string;
  firstItemId: string | undefined;
  /** Deletes the imported items, and the project if the import created it. */
  undo: UndoAction;
}

interface ImportRequest {
  fileName: string;
  texts: readonly string[];
  /** Without it, the items go into a new project named after the file. */
  projectId?: string;
  /** Stores `texts` so that their output is exactly as given, with no placeholder filled in. */
  isEscaped?: boolean;
  /** Rolls the import back. */
  signal?: AbortSignal;
  onProgress?(savedItemCount: number): void;
  onImported?(result: ImportResult): void;
}

export function createUnreadableFileError(cause: unknown): UserError {
  return new UserError(
    "This file couldn't be opened. If it is stored in the cloud, download it first.",
    { cause },
  );
}

/** It does not import `parseImportFile`, so that no parser or encoding table loads at launch. */
export class ImportService {
  constructor(private readonly dependencies: ImportServiceDependencies) {}

  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedDocument | null> {
    return this.dependencies.documentPicker.pickDocument();
  }

  /** Refuses an unsupported or oversized file without reading it. */
  async readFile({ fileName, sizeBytes, uri }: PickedDocument): Promise<Uint8Array> {
    getImportFormat(fileName);
    assertImportSize(sizeBytes);
    try {
      return await this.dependencies.documentPicker.readDocument(uri);
    } catch (error) {
      throw createUnreadableFileError(error);
    }
  }

  /** Adds all of `texts` or none. Returns the id of their project. */
  async importItems(request: ImportRequest): Promise<string> {
    const { database, projectCatalog, projects, items } = this.dependencies;
    const isNewProject = request.projectId === undefined;
    const { projectId, itemIds } = await database.runTransaction(async (transaction) => {
      if (request.projectId !== undefined) projectCatalog.assertProjectEditable(request.projectId);
      const id = request.projectId ?? (await this.insertProject(transaction, request.fileName));
      return { projectId: id, itemIds: await this.appendItems(transaction, id, request) };
    });
    async function undo(): Promise<void> {
      await (isNewProject
        ? projects.deleteProject(projectId)
        : items.deleteItems(projectId, itemIds));
    }
    request.onImported?.({ projectId, firstItemId: itemIds[0], undo });
    return projectId;
  }

  private async appendItems(
    transaction: Transaction,
    projectId: string,
    { texts, isEscaped, signal, onProgress }: ImportRequest,
  ): Promise<string[]> {
    const slicer = new TimeSlicer(signal);
    const itemIds: string[] = [];
    let lastPosition: number | undefined;
    for (const batch of splitIntoTextBatches(texts, RECORDS_PER_BATCH, (text) => text)) {
      const itemTexts = isEscaped ? batch.map(escapePlaceholders) : batch;
      const result = await this.dependencies.items.appendItems(
        transaction,
        projectId,
        itemTexts,
        lastPosition,
      );
      itemIds.push(...result.itemIds);
      lastPosition = result.lastPosition;
      onProgress?.(itemIds.length);
      await slicer.yieldIfDue();
    }
    return itemIds;
  }

  private insertProject(transaction: Transaction, fileName: string): Promise<string> {
    const title = truncateText(fileName.slice(0, fileName.lastIndexOf(".")), MAX_TITLE_LENGTH);
    // Markdown paragraphs that are joined by a single newline merge into one.
    const overrides = getImportFormat(fileName) === "md" ? { delimiter: PARAGRAPH_DELIMITER } : {};
    return this.dependencies.projects.insertProject(transaction, title, overrides);
  }
}
