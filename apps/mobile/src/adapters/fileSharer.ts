import type { FileSharer } from "@joinery/platform/fileSharer";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const fileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, bytes }): Promise<void> {
    // On Android the receiving app reads the file after the sheet closes, so the next share deletes it.
    const directory = new Directory(Paths.cache, "shared-file");
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
