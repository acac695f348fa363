import { aesDecryptAsync, aesEncryptAsync, type AESEncryptionKey, AESSealedData } from "expo-crypto";

import type { CrashReporter } from "@/services/device";
import type { FileStore } from "@/services/files";
import { createSerialRunner } from "@/services/taskRunners";

/** Listing a large directory is slow, so its size is checked at the first write and then after this share of the limit. */
const SIZE_CHECK_FRACTION = 0.1;

interface EncryptedDirectoryOptions {
  store: FileStore;
  path: string;
  key: AESEncryptionKey;
  crashReporter: CrashReporter;
  /** Above this size the oldest files are evicted. Without it none is. */
  maxSizeBytes?: number;
}

/** Files encrypted with AES-GCM, with their relative path as additional data. Operations take effect in call order. */
export class EncryptedDirectory {
  private readonly runSerially = createSerialRunner();
  private uncheckedSizeBytes = Infinity;

  constructor(private readonly options: EncryptedDirectoryOptions) {}

  readBytes(name: string): Promise<Uint8Array | undefined> {
    return this.readFile(name, (data, additionalData) => aesDecryptAsync(data, this.options.key, { additionalData }));
  }

  readBase64(name: string): Promise<string | undefined> {
    return this.readFile(name, (data, additionalData) =>
      aesDecryptAsync(data, this.options.key, { additionalData, output: "base64" }),
    );
  }

  /** A string `content` is base64. */
  writeFile(name: string, content: Uint8Array | string): Promise<void> {
    const { store, key } = this.options;
    const path = this.getFilePath(name);
    return this.runSerially(async () => {
      const sealedData = await aesEncryptAsync(content, key, { additionalData: new TextEncoder().encode(path) });
      await this.evictOldestFiles();
      await store.writeFile(path, await sealedData.combined());
      this.uncheckedSizeBytes += sealedData.combinedSize;
    });
  }

  removeFile(name: string): Promise<void> {
    return this.runSerially(() => this.options.store.removeFile(this.getFilePath(name)));
  }

  removeAllFiles(): Promise<void> {
    return this.runSerially(() => this.options.store.removeDirectory(this.options.path));
  }

  private getFilePath(name: string): string {
    return `${this.options.path}/${name}`;
  }

  /** A corrupt file is reported and treated as missing. */
  private readFile<Content>(
    name: string,
    decryptData: (data: AESSealedData, additionalData: Uint8Array) => Promise<Content>,
  ): Promise<Content | undefined> {
    const { store, crashReporter } = this.options;
    const path = this.getFilePath(name);
    return this.runSerially(async () => {
      const ciphertext = await store.readFile(path);
      if (ciphertext === null) {
        return undefined;
      }
      try {
        return await decryptData(AESSealedData.fromCombined(ciphertext), new TextEncoder().encode(path));
      } catch (cause) {
        crashReporter.recordError(new Error(`Decryption failed for path=${path}`, { cause }));
        return undefined;
      }
    });
  }

  private async evictOldestFiles(): Promise<void> {
    const { store, path, maxSizeBytes } = this.options;
    if (maxSizeBytes === undefined || this.uncheckedSizeBytes < maxSizeBytes * SIZE_CHECK_FRACTION) {
      return;
    }
    this.uncheckedSizeBytes = 0;
    const newestFirst = (await store.listFiles(path)).sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
    let totalSizeBytes = 0;
    for (const { name, sizeBytes } of newestFirst) {
      totalSizeBytes += sizeBytes;
      if (totalSizeBytes > maxSizeBytes) {
        await store.removeFile(this.getFilePath(name));
      }
    }
  }
}
