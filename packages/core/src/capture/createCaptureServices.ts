import type { ClipboardReader } from "@joinery/platform/clipboardReader";
import type { ImageEncoder } from "@joinery/platform/imageEncoder";
import type { PhotoPicker } from "@joinery/platform/photoPicker";
import type { ShareReceiver } from "@joinery/platform/shareReceiver";
import { createLogger } from "../common/createLogger";
import type { BaseContext } from "../createBaseServices";
import { ImageService } from "../images/ImageService";
import { CaptureQueue } from "../warehouse/CaptureQueue";
import { IncomingShareService } from "../warehouse/IncomingShareService";
import { createShareJournalLoader } from "../warehouse/shareJournal";
import { WarehouseService } from "../warehouse/WarehouseService";

export interface CaptureDependencies {
  clipboardReader: ClipboardReader;
  imageEncoder: ImageEncoder;
  photoPicker: PhotoPicker;
  shareReceiver: ShareReceiver;
}

export interface CaptureServices {
  images: ImageService;
  warehouse: WarehouseService;
  captureQueue: CaptureQueue;
  incomingShares: IncomingShareService;
}

export function createCaptureServices(context: BaseContext & CaptureDependencies): CaptureServices {
  const logger = createLogger(context.logSink, "capture");
  const loadJournal = createShareJournalLoader(context.settingsStorage, logger);
  const images = new ImageService({ ...context, logger });
  const warehouse = new WarehouseService({ ...context, images, logger });
  const captureQueue = new CaptureQueue({ ...context, warehouse, loadJournal, logger });
  const incomingShares = new IncomingShareService({ ...context, captureQueue, loadJournal });
  return { images, warehouse, captureQueue, incomingShares };
}
