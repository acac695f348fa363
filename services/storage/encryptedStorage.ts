import { AESEncryptionKey } from "expo-crypto";

import type { Dependencies } from "@/services/dependencies";
import type { FileStore } from "@/services/files";
import { decryptJson, encryptJson } from "@/services/storage/cipher";
import { EncryptedDirectory } from "@/services/storage/encryptedFiles";
import { createSerialRunner } from "@/services/taskRunners";

const ENCRYPTION_KEY_NAME = "encryptionKey.v1";
const ROOT_PREFIX = "encrypted/";
const DURABLE_FILES_PATH = "durableFiles.v1";
const CACHED_FILES_PATH = "cachedFiles.v1";
const MAX_CACHED_FILES_SIZE_BYTES = 100_000_000;

type StorageDependencies = Pick<
  Dependencies,
  "asyncStorage" | "cacheFiles" | "crashReporter" | "documentFiles" | "keychain"
>;

/** The suffix is the version of the stored format. */
export type VersionedName = `${string}.v${number}`;

/** JSON values, each under its own AsyncStorage key. Operations take effect in call order. */
export class EncryptedCollection<Value> {
  private readonly runSerially = createSerialRunner();

  constructor(
    private readonly dependencies: StorageDependencies,
    private readonly key: AESEncryptionKey,
    private readonly prefix: string,
  ) {}

  readValue(id: string): Promise<Value | undefined> {
    return this.runSerially(() => this.decryptValue(this.prefix + id));
  }

  readAllValues(): Promise<Map<string, Value>> {
    return this.runSerially(async () => {
      const valuesById = new Map<string, Value>();
      const storageKeys = await listStorageKeys(this.dependencies, this.prefix);
      await Promise.all(
        storageKeys.map(async (storageKey) => {
          const value = await this.decryptValue(storageKey);
          if (value !== undefined) {
            valuesById.set(storageKey.slice(this.prefix.length), value);
          }
        }),
      );
      return valuesById;
    });
  }

  writeValue(id: string, value: Value): Promise<void> {
    const storageKey = this.prefix + id;
    return this.runSerially(async () =>
      this.dependencies.asyncStorage.setItem(storageKey, await encryptJson(value, this.key, storageKey)),
    );
  }

  removeValue(id: string): Promise<void> {
    return this.runSerially(() => this.dependencies.asyncStorage.removeItem(this.prefix + id));
  }

  removeAllValues(): Promise<void> {
    return this.runSerially(() => removeStorageKeys(this.dependencies, this.prefix));
  }

  /** A corrupt value is reported and left on disk, so that it does not make the others unreadable. */
  private async decryptValue(storageKey: string): Promise<Value | undefined> {
    const ciphertext = await this.dependencies.asyncStorage.getItem(storageKey);
    try {
      return ciphertext === null ? undefined : ((await decryptJson(ciphertext, this.key, storageKey)) as Value);
    } catch (cause) {
      this.dependencies.crashReporter.recordError(new Error(`Decryption failed for prefix=${this.prefix}`, { cause }));
      return undefined;
    }
  }
}

/** AES-GCM over AsyncStorage and files, with the key in the keychain. */
export class EncryptedStorage {
  private key: AESEncryptionKey | null = null;
  private readonly collections = new Map<string, EncryptedCollection<unknown>>();
  private readonly directories = new Map<string, EncryptedDirectory>();

  constructor(private readonly dependencies: StorageDependencies) {}

  /** Returns whether the keychain holds a key. A failed read throws, so it is never mistaken for a missing key. */
  async loadKey(): Promise<boolean> {
    const encodedKey = await this.dependencies.keychain.getItem(ENCRYPTION_KEY_NAME);
    this.key = encodedKey === null ? null : await AESEncryptionKey.import(encodedKey, "base64");
    return this.key !== null;
  }

  /** Also removes every stored value and file, since none of them can be decrypted with the new key. */
  async createKey(): Promise<void> {
    await removeStorageKeys(this.dependencies, ROOT_PREFIX);
    await this.dependencies.documentFiles.removeDirectory(DURABLE_FILES_PATH);
    await this.dependencies.cacheFiles.removeDirectory(CACHED_FILES_PATH);
    const key = await AESEncryptionKey.generate();
    await this.dependencies.keychain.setItem(ENCRYPTION_KEY_NAME, await key.encoded("base64"));
    this.key = key;
    this.collections.clear();
    this.directories.clear();
  }

  async hasValues(): Promise<boolean> {
    return (await listStorageKeys(this.dependencies, ROOT_PREFIX)).length > 0;
  }

  /** Without `userId`, the collection belongs to the device. */
  getCollection<Value>(name: VersionedName, userId = "device"): EncryptedCollection<Value> {
    const prefix = `${ROOT_PREFIX}${name}/${userId}/`;
    const collection =
      this.collections.get(prefix) ?? new EncryptedCollection(this.dependencies, this.requireKey(), prefix);
    this.collections.set(prefix, collection);
    return collection as EncryptedCollection<Value>;
  }

  /** Returns the files that exist only on this phone: those of drafts and queued items. */
  getDurableFiles(userId: string): EncryptedDirectory {
    return this.getDirectory(this.dependencies.documentFiles, `${DURABLE_FILES_PATH}/${userId}`);
  }

  /** Returns the copies of files that the server has. */
  getCachedFiles(userId: string): EncryptedDirectory {
    return this.getDirectory(
      this.dependencies.cacheFiles,
      `${CACHED_FILES_PATH}/${userId}`,
      MAX_CACHED_FILES_SIZE_BYTES,
    );
  }

  private getDirectory(store: FileStore, path: string, maxSizeBytes?: number): EncryptedDirectory {
    const options = {
      store,
      path,
      maxSizeBytes,
      key: this.requireKey(),
      crashReporter: this.dependencies.crashReporter,
    };
    const directory = this.directories.get(path) ?? new EncryptedDirectory(options);
    this.directories.set(path, directory);
    return directory;
  }

  private requireKey(): AESEncryptionKey {
    if (this.key === null) {
      throw new Error("EncryptedStorage was used before the key was loaded");
    }
    return this.key;
  }
}

async function listStorageKeys({ asyncStorage }: StorageDependencies, prefix: string): Promise<string[]> {
  return (await asyncStorage.getAllKeys()).filter((storageKey) => storageKey.startsWith(prefix));
}

async function removeStorageKeys(dependencies: StorageDependencies, prefix: string): Promise<void> {
  const storageKeys = await listStorageKeys(dependencies, prefix);
  await Promise.all(storageKeys.map((storageKey) => dependencies.asyncStorage.removeItem(storageKey)));
}
