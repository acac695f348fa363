import { AESEncryptionKey } from "expo-crypto";

import { createMemoryFileStore } from "@/dev/fakes/fileStores";
import { EncryptedDirectory } from "@/services/storage/encryptedFiles";

async function createDirectory(maxSizeBytes?: number) {
  const store = createMemoryFileStore();
  const crashReporter = { setUserId: jest.fn(), recordError: jest.fn() };
  const key = await AESEncryptionKey.generate();
  return {
    files: store.files,
    crashReporter,
    directory: new EncryptedDirectory({ store, path: "images", key, crashReporter, maxSizeBytes }),
  };
}

test("a corrupt file is reported and read as missing", async () => {
  const { crashReporter, directory, files } = await createDirectory();
  await directory.writeFile("photo", new Uint8Array(100));
  files.get("images/photo")!.bytes.reverse();

  expect(await directory.readBytes("photo")).toBeUndefined();
  expect(crashReporter.recordError).toHaveBeenCalledTimes(1);
});

test("the oldest file is evicted once the directory exceeds its size limit", async () => {
  const { directory, files } = await createDirectory(2_500);

  for (const index of [0, 1, 2, 3]) {
    await directory.writeFile(`${index}`, new Uint8Array(1_000));
    files.get(`images/${index}`)!.modifiedAtMs = index;
  }

  expect([...files.keys()]).toEqual(["images/1", "images/2", "images/3"]);
});
