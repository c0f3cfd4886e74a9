import type { DocumentPicker, PickedDocument } from "@joinery/platform/documentPicker";
import { MAX_TITLE_LENGTH } from "@joinery/shared/limits";
import { splitIntoBatches } from "../common/collections";
import { truncateText } from "../common/strings";
import { UserError } from "../common/UserError";
import type { Database, Transaction } from "../database/Database";
import type { ItemService } from "../items/ItemService";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import type { ProjectService } from "../projects/ProjectService";
import { getImportFormat } from "./importFormats";
import { assertImportSize } from "./importLimits";

const ITEMS_PER_PROGRESS_STEP = 2_000;
const PARAGRAPH_DELIMITER = "\\n\\n";

interface ImportServiceDependencies {
  documentPicker: DocumentPicker;
  database: Database;
  projectCatalog: ProjectCatalog;
  projects: ProjectService;
  items: ItemService;
}

interface ImportRequest {
  fileName: string;
  texts: readonly string[];
  /** Without it, the items go into a new project named after the file. */
  projectId?: string;
  onProgress?(savedItemCount: number): void;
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
      throw new UserError(
        "This file couldn't be opened. If it is stored in the cloud, download it first.",
        { cause: error },
      );
    }
  }

  /** Adds all of `texts` or none. Returns the id of their project. */
  importItems({ fileName, texts, projectId, onProgress }: ImportRequest): Promise<string> {
    const { database, projectCatalog, items } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      if (projectId !== undefined) projectCatalog.assertProjectEditable(projectId);
      const targetId = projectId ?? (await this.insertProject(transaction, fileName));
      let lastPosition: number | undefined;
      let savedItemCount = 0;
      for (const batch of splitIntoBatches(texts, ITEMS_PER_PROGRESS_STEP)) {
        ({ lastPosition } = await items.appendItems(transaction, targetId, batch, lastPosition));
        savedItemCount += batch.length;
        onProgress?.(savedItemCount);
      }
      return targetId;
    });
  }

  private insertProject(transaction: Transaction, fileName: string): Promise<string> {
    const title = truncateText(fileName.slice(0, fileName.lastIndexOf(".")), MAX_TITLE_LENGTH);
    // Markdown paragraphs that are joined by a single newline merge into one.
    const overrides = getImportFormat(fileName) === "md" ? { delimiter: PARAGRAPH_DELIMITER } : {};
    return this.dependencies.projects.insertProject(transaction, title, overrides);
  }
}
