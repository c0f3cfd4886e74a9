import type { OutgoingFile, StreamingFileSharer } from "@joinery/platform/fileSharer";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

function createTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, "shared-file");
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  return file;
}

async function shareTemporaryFile(file: File, mimeType: string): Promise<void> {
  await shareAsync(file.uri, { mimeType });
  // On Android the receiving app reads the file after the sheet closes, so the next share deletes it.
  if (Platform.OS === "ios" && file.exists) file.delete();
}

export const fileSharer: StreamingFileSharer = {
  async shareFile({ fileName, mimeType, bytes }): Promise<void> {
    const file = createTemporaryFile(fileName);
    file.write(bytes);
    await shareTemporaryFile(file, mimeType);
  },
  async createFile({ fileName, mimeType }): Promise<OutgoingFile> {
    const file = createTemporaryFile(fileName);
    // On a full disk a handle throws, whereas `write` with `append` ends the process on iOS.
    const handle = file.open(FileMode.WriteOnly);
    return {
      writeBytes: async (bytes) => handle.writeBytes(bytes),
      async share(): Promise<void> {
        handle.close();
        await shareTemporaryFile(file, mimeType);
      },
      async discard(): Promise<void> {
        handle.close();
        if (file.exists) file.delete();
      },
    };
  },
};
