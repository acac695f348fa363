import { createTestPhone } from "@/dev/testing/testPhone";
import { EncryptedStorage } from "@/services/storage/encryptedStorage";

async function createStorageWithValue() {
  const phone = createTestPhone();
  const storage = new EncryptedStorage(phone);
  await storage.createKey();
  await storage.getCollection("notes.v1", "ana").writeValue("first", { text: "Peña 🔨 crack" });
  return { phone, storage, ciphertext: phone.asyncStorage.values.get("encrypted/notes.v1/ana/first") ?? "" };
}

test("a value is read back with the key from the keychain", async () => {
  const { phone } = await createStorageWithValue();
  const storage = new EncryptedStorage(phone);

  await storage.loadKey();

  expect(await storage.getCollection("notes.v1", "ana").readValue("first")).toEqual({ text: "Peña 🔨 crack" });
});

test("the stored value does not contain the plaintext", async () => {
  const { ciphertext } = await createStorageWithValue();

  expect(ciphertext).toMatch(/^[\w+/=]+$/);
  expect(Buffer.from(ciphertext, "base64").includes("crack")).toBe(false);
});

test("a value copied to another user's key does not decrypt", async () => {
  const { phone, storage, ciphertext } = await createStorageWithValue();

  await phone.asyncStorage.setItem("encrypted/notes.v1/frank/first", ciphertext);

  expect(await storage.getCollection("notes.v1", "frank").readValue("first")).toBeUndefined();
});

test("a corrupt value is reported and does not hide the others", async () => {
  const { phone, storage } = await createStorageWithValue();
  await phone.asyncStorage.setItem("encrypted/notes.v1/ana/second", "corrupt");

  const valuesById = await storage.getCollection("notes.v1", "ana").readAllValues();

  expect([...valuesById.keys()]).toEqual(["first"]);
  expect(phone.crashReporter.recordError).toHaveBeenCalledTimes(1);
});

test("a removal is not overtaken by an earlier write that is still encrypting", async () => {
  const { storage } = await createStorageWithValue();
  const collection = storage.getCollection("notes.v1", "ana");

  await Promise.all([collection.writeValue("first", "draft"), collection.removeValue("first")]);

  expect(await collection.readValue("first")).toBeUndefined();
});
