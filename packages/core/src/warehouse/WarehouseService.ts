import type { ClipboardReader } from "@joinery/platform/clipboardReader";
import type { Clock } from "@joinery/platform/clock";
import type { StoreApi } from "zustand/vanilla";
import { truncateText } from "../common/truncateText";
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
import type { Capture, CaptureSource } from "./capture";
import { readClipboardSource } from "./readClipboardSource";
import { WarehouseRepository, type WarehouseState } from "./WarehouseRepository";
import { createEntry, createExcerpt } from "./warehouseEntry";

const MAX_DERIVED_TITLE_LENGTH = 40;

interface WarehouseServiceDependencies extends ImageFileDependencies {
  clipboardReader: ClipboardReader;
  clock: Clock;
  projectCatalog: ProjectCatalog;
  projects: ProjectService;
  items: ItemService;
  images: ImageService;
}

function deriveTitle(text: string): string {
  const [firstLine = ""] = text.trimStart().split(/[\r\n]/, 1);
  return truncateText(firstLine, MAX_DERIVED_TITLE_LENGTH);
}

export class WarehouseService {
  private readonly repository = new WarehouseRepository();
  readonly store: StoreApi<WarehouseState> = this.repository.store;

  constructor(private readonly dependencies: WarehouseServiceDependencies) {}

  loadNextPage(): Promise<void> {
    return this.dependencies.database.runQuery((connection) =>
      this.repository.loadNextPage(connection),
    );
  }

  async readText(entryId: string): Promise<string> {
    const { text } = await this.dependencies.database.runQuery((connection) =>
      this.repository.readRow(connection, entryId),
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
        this.repository.insertRow(transaction, {
          ...identity,
          ...source,
          excerpt: createExcerpt(source.text),
        }),
      );
    }
    const image = await encodeForStorage(this.dependencies, source.uri);
    if (!image) throw new UnreadableImageError();
    return storeImageFile(this.dependencies, image, (transaction, file) =>
      this.repository.insertRow(transaction, { ...identity, ...file, kind: "image" }),
    );
  }

  async pasteFromClipboard(): Promise<void> {
    const source = await readClipboardSource(this.dependencies.clipboardReader);
    await this.storeCapture(this.createCapture(source));
  }

  /**
   * Moves the entry into `targetProjectId`, or into a new project when that is null, and returns
   * the project's id. It is one transaction, so a refusal leaves the entry and creates no project.
   */
  moveEntry(entryId: string, targetProjectId: string | null): Promise<string> {
    const { database, projectCatalog, projects, items, images } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      if (targetProjectId) projectCatalog.assertProjectEditable(targetProjectId);
      const row = await this.repository.deleteRow(transaction, entryId);
      const text = row.text ?? "";
      const projectId =
        targetProjectId ?? (await projects.insertProject(transaction, deriveTitle(text)));
      const entry = createEntry(row);
      if (entry.kind === "text") await items.appendItems(transaction, projectId, [text]);
      else await images.appendImage(transaction, projectId, entry.file);
      return projectId;
    });
  }

  /** Keeps an image's file for Undo. */
  async deleteEntry(entryId: string): Promise<UndoAction> {
    const { database } = this.dependencies;
    const row = await database.runTransaction((transaction) =>
      this.repository.deleteRow(transaction, entryId),
    );
    return () =>
      database.runTransaction((transaction) => this.repository.insertRow(transaction, row));
  }
}
