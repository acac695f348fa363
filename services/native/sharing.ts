import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Sharing } from "@/services/files";
import { deleteIfExists } from "@/services/native/fileStores";

/** On Android the sheet can close before the receiving app has read the file. */
const DELETION_DELAY_MS = 60_000;
const MAX_STEM_LENGTH = 80;

/** Android passes the path to `URI.create`, which throws for characters such as `[` that Expo does not escape. */
export function toSafeFileName(fileName: string): string {
  const safeName = fileName.replace(/[^\p{L}\p{N} .,&()_-]/gu, "-");
  const extensionIndex = safeName.lastIndexOf(".");
  return safeName.slice(0, Math.min(extensionIndex, MAX_STEM_LENGTH)) + safeName.slice(extensionIndex);
}

/** The share sheet needs an unencrypted file. Those left by a killed process are deleted here. */
export function createSharing(): Sharing {
  const rootDirectory = new Directory(Paths.cache, "shared");
  deleteIfExists(rootDirectory);

  return {
    async shareFile({ bytes, fileName, mimeType }) {
      const directory = new Directory(rootDirectory, randomUUID());
      const file = new File(directory, toSafeFileName(fileName));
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
