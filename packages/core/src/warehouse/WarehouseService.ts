import type { ClipboardReader } from "@joinery/platform/clipboardReader";
import type { Clock } from "@joinery/platform/clock";
import { truncateText } from "../common/strings";
import type { ImageService } from "../images/ImageService";
import {
  encodeForStorage,
  type ImageFileDependencies,
  storeImageFile,
  UnreadableImageError,
} from "../images/imageFiles";
import type { ItemService, UndoAction } from "../items/ItemService";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import type { ProjectService } from "../projects/ProjectService";
import { escapePlaceholders } from "../templates/placeholders";
import type { Capture, CaptureSource } from "./capture";
import { readClipboardSource } from "./capture";
import { createEntry, createExcerpt } from "./warehouseEntry";
import {
  deleteRow,
  insertRow,
  readEntries,
  readRow,
  type WarehouseListing,
} from "./warehouseQueries";

const MAX_DERIVED_TITLE_LENGTH = 40;

interface WarehouseServiceDependencies extends ImageFileDependencies {
  clipboardReader: ClipboardReader;
  clock: Clock;
  projectCatalog: ProjectCatalog;
  projects: ProjectService;
  items: ItemService;
  images: ImageService;
}

export interface MoveResult {
  projectId: string;
  /** The new item, or null for an image. */
  itemId: string | null;
}

function deriveTitle(text: string): string {
  const [firstLine = ""] = text.trimStart().split(/[\r\n]/, 1);
  return truncateText(firstLine, MAX_DERIVED_TITLE_LENGTH);
}

export class WarehouseService {
  constructor(private readonly dependencies: WarehouseServiceDependencies) {}

  readEntries(limit: number): Promise<WarehouseListing> {
    return this.dependencies.database.runQuery((connection) => readEntries(connection, limit));
  }

  async readText(entryId: string): Promise<string> {
    const { text } = await this.dependencies.database.runQuery((connection) =>
      readRow(connection, entryId),
    );
    return text ?? "";
  }

  createCapture(source: CaptureSource): Capture {
    const { clock, generateId } = this.dependencies;
    return { id: generateId(), capturedAt: new Date(clock.getTimeMs()).toISOString(), source };
  }

  async storeCapture({ source, ...identity }: Capture): Promise<void> {
    if (source.kind === "text") {
      return this.dependencies.database.runTransaction((transaction) =>
        insertRow(transaction, {
          ...identity,
          ...source,
          excerpt: createExcerpt(source.text),
        }),
      );
    }
    const image = await encodeForStorage(this.dependencies, source.uri);
    if (!image) throw new UnreadableImageError();
    return storeImageFile(this.dependencies, image, (transaction, file) =>
      insertRow(transaction, { ...identity, ...file, kind: "image" }),
    );
  }

  async pasteFromClipboard(): Promise<void> {
    const source = await readClipboardSource(this.dependencies.clipboardReader);
    await this.storeCapture(this.createCapture(source));
  }

  /**
   * Moves the entry into `targetProjectId`, or into a new project when that is null. It is one
   * transaction, so a refusal leaves the entry and creates no project.
   */
  moveEntry(entryId: string, targetProjectId: string | null): Promise<MoveResult> {
    const { database, projectCatalog, projects, items, images } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      if (targetProjectId) projectCatalog.assertProjectEditable(targetProjectId);
      const row = await deleteRow(transaction, entryId);
      const text = row.text ?? "";
      const projectId =
        targetProjectId ?? (await projects.insertProject(transaction, deriveTitle(text)));
      const entry = createEntry(row);
      if (entry.kind === "image") {
        await images.appendImage(transaction, projectId, entry.file);
        return { projectId, itemId: null };
      }
      const { itemIds } = await items.appendItems(transaction, projectId, [
        escapePlaceholders(text),
      ]);
      return { projectId, itemId: itemIds[0] ?? null };
    });
  }

  /** Keeps an image's file for Undo. */
  async deleteEntry(entryId: string): Promise<UndoAction> {
    const { database } = this.dependencies;
    const row = await database.runTransaction((transaction) => deleteRow(transaction, entryId));
    return () => database.runTransaction((transaction) => insertRow(transaction, row));
  }
}
