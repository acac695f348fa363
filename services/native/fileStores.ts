import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "@/services/files";

/** `delete` throws for a missing entry. */
export function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

function createFileStore(rootDirectory: Directory): FileStore {
  return {
    async readFile(path) {
      const file = new File(rootDirectory, path);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(path, bytes) {
      const file = new File(rootDirectory, path);
      file.create({ intermediates: true, overwrite: true });
      await file.write(bytes);
    },
    removeFile: async (path) => deleteIfExists(new File(rootDirectory, path)),
    removeDirectory: async (path) => deleteIfExists(new Directory(rootDirectory, path)),
    async listFiles(directoryPath) {
      const directory = new Directory(rootDirectory, directoryPath);
      const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
      return files.map((file) => ({ name: file.name, sizeBytes: file.size, modifiedAtMs: file.lastModified ?? 0 }));
    },
  };
}

export const documentFiles = createFileStore(Paths.document);
export const cacheFiles = createFileStore(Paths.cache);
