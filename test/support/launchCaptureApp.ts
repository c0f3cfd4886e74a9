import { EventEmitter } from "@joinery/core/common/EventEmitter";
import { createCaptureServices } from "@joinery/core/createServices";
import type { IncomingShare } from "@joinery/platform/shareReceiver";
import { vi } from "vitest";
import { createTestDevice, launchTestApp } from "./createTestDevice";

export const UNREADABLE_URI = "file:///unreadable.jpg";

/** The bytes of an encoded image are its source URI. */
export async function encodeImage(uri: string) {
  if (uri === UNREADABLE_URI) throw new Error(`Cannot decode image: uri=${uri}`);
  return { bytes: Buffer.from(uri), width: 4, height: 3, uri, extension: "jpg" as const };
}

/** Starts the image and warehouse services on `device`, with fake system interfaces. */
export async function launchCaptureApp(device = createTestDevice()) {
  const shares = new EventEmitter<IncomingShare>();
  const context = {
    ...(await launchTestApp(device)),
    imageEncoder: { encodeImage: vi.fn(encodeImage) },
    photoPicker: { pickPhotos: vi.fn(async (_maxCount: number): Promise<string[]> => []) },
    clipboardReader: {
      readText: vi.fn(async () => ""),
      readImageUri: vi.fn(async (): Promise<string | null> => null),
    },
    shareReceiver: {
      subscribe: shares.subscribe.bind(shares),
      releaseFile: vi.fn(async (_fileUri: string) => {}),
      resetIntent: vi.fn(async () => {}),
    },
  };
  const services = await createCaptureServices(context);
  const readSourceUri = async ({ objectKey }: { objectKey: string }) =>
    String(await device.fileStorage.readFile(objectKey));
  return {
    ...context,
    ...services,
    device,
    /** Resolves when the share has been attempted. */
    async deliverShare(share: Partial<IncomingShare>) {
      shares.emit({ texts: [], imageUris: [], otherFileUris: [], ...share });
      await new Promise(setImmediate);
    },
    readImageSources: async (projectId: string) =>
      Promise.all((await services.images.readImages(projectId)).map(readSourceUri)),
    /** Returns each entry's excerpt or source URI. */
    async readWarehouse() {
      const { entries } = await services.warehouse.readEntries(10_000);
      return Promise.all(
        entries.map((entry) => (entry.kind === "text" ? entry.excerpt : readSourceUri(entry.file))),
      );
    },
  };
}

export type CaptureApp = Awaited<ReturnType<typeof launchCaptureApp>>;

export function createPhotoUris(count: number) {
  return Array.from({ length: count }, (_, index) => `file:///photo-${index}.jpg`);
}
