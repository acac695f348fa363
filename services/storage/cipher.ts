import { aesDecryptAsync, aesEncryptAsync, type AESEncryptionKey, AESSealedData } from "expo-crypto";

/** Returns `value` as base64 AES-GCM data that decrypts only with the same `key` and `storageKey`. */
export async function encryptJson(value: unknown, key: AESEncryptionKey, storageKey: string): Promise<string> {
  const encoder = new TextEncoder();
  const additionalData = encoder.encode(storageKey);
  const sealedData = await aesEncryptAsync(encoder.encode(JSON.stringify(value)), key, { additionalData });
  return sealedData.combined("base64");
}

export async function decryptJson(ciphertext: string, key: AESEncryptionKey, storageKey: string): Promise<unknown> {
  const additionalData = new TextEncoder().encode(storageKey);
  const plaintext = await aesDecryptAsync(AESSealedData.fromCombined(ciphertext), key, { additionalData });
  return JSON.parse(new TextDecoder().decode(plaintext));
}
