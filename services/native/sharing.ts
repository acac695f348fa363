import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Sharing } from "@/services/files";
import { deleteIfExists } from "@/services/native/fileStores";

/** On Android the sheet can close before the receiving app has read the file. */
const DELETION_DELAY_MS = 60_000;

/** The share sheet needs an unencrypted file. Those left by a killed process are deleted here. */
export function createSharing(): Sharing {
  const rootDirectory = new Directory(Paths.cache, "shared");
  deleteIfExists(rootDirectory);

  return {
    async shareFile({ bytes, fileName, mimeType }) {
      const directory = new Directory(rootDirectory, randomUUID());
      const file = new File(directory, fileName.replace(/[\\/:*?"<>|#%]/g, "-"));
      try {
        file.create({ intermediates: true });
        await file.write(bytes);
        await shareAsync(file.uri, { mimeType });
      } finally {
        setTimeout(() => deleteIfExists(directory), DELETION_DELAY_MS);
      }
    },
  };
}
