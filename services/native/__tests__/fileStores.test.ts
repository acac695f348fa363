import * as fileSystem from "expo-file-system";

import type { FileStore } from "@/services/files";

const { Directory, Paths } = fileSystem;

/** Evaluates the module again, as a new process does, with `Paths.document` set to `document`. */
function loadDocumentFiles(document: fileSystem.Directory): FileStore {
  jest.resetModules();
  jest.doMock("expo-file-system", () => ({ ...fileSystem, Paths: { document, cache: Paths.cache } }));
  return jest.requireActual("../fileStores").documentFiles;
}

test("a file is readable after an app update has moved the document directory", async () => {
  const bytes = new Uint8Array([1, 2, 3]);
  const directory = new Directory(Paths.document, "before-update");
  await loadDocumentFiles(directory).writeFile("queue/photo", bytes);

  directory.rename("after-update");

  const movedFiles = loadDocumentFiles(new Directory(Paths.document, "after-update"));
  expect(await movedFiles.readFile("queue/photo")).toEqual(bytes);
});
