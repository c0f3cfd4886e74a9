import type { AppDriver } from "./AppDriver";

/** Taps the button that opens the browser's file picker, and picks a file there. */
export async function chooseFile(
  app: AppDriver,
  buttonName: string | RegExp,
  fileName: string,
  content: string | Uint8Array,
) {
  const chooserPromise = app.page.waitForEvent("filechooser");
  await app.tap(buttonName);
  const chooser = await chooserPromise;
  await chooser.setFiles({ name: fileName, mimeType: "", buffer: Buffer.from(content) });
}
