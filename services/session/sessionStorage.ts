import { randomUUID } from "expo-crypto";

import type { CurrentUser } from "@/services/api/types";
import type { ThunkContext } from "@/services/redux/thunkContext";
import type { Session, SignInNoticeCode } from "@/services/session/sessionSlice";
import type { EncryptedCollection } from "@/services/storage/encryptedStorage";

const TOKEN_KEY = "token.v1";
const DEVICE_ID_KEY = "deviceId.v1";
// Stored, because the background task can end a session while no screen is open.
const SIGN_IN_NOTICE_KEY = "signInNotice.v1";
const USER_RECORD_ID = "user";

function getSessionCollection({ encryptedStorage }: ThunkContext): EncryptedCollection<CurrentUser> {
  return encryptedStorage.getCollection("session.v1");
}

/** Loads the encryption key. It is missing on a first start, and after a backup is restored to another phone. */
export async function unlockStorage({ asyncStorage, encryptedStorage }: ThunkContext): Promise<void> {
  if (await encryptedStorage.loadKey()) {
    return;
  }
  if (await encryptedStorage.hasValues()) {
    await asyncStorage.setItem(SIGN_IN_NOTICE_KEY, "keyLost" satisfies SignInNoticeCode);
  }
  await encryptedStorage.createKey();
}

export async function readSession(context: ThunkContext): Promise<Session | null> {
  const token = await context.keychain.getItem(TOKEN_KEY);
  const user = await getSessionCollection(context).readValue(USER_RECORD_ID);
  return token !== null && user !== undefined ? { token, user } : null;
}

export function writeSessionUser(context: ThunkContext, user: CurrentUser): Promise<void> {
  return getSessionCollection(context).writeValue(USER_RECORD_ID, user);
}

/** The order of the writes ensures that a crash never pairs one user with another's token. */
export async function writeSession(context: ThunkContext, { token, user }: Session): Promise<void> {
  await context.keychain.removeItem(TOKEN_KEY);
  await writeSessionUser(context, user);
  await context.keychain.setItem(TOKEN_KEY, token);
  await context.asyncStorage.removeItem(SIGN_IN_NOTICE_KEY);
}

/** Removes the token, the read cache, the cached files and the user. The queue and the user records stay. */
export async function removeSession(context: ThunkContext): Promise<void> {
  await context.keychain.removeItem(TOKEN_KEY);
  const collection = getSessionCollection(context);
  const user = await collection.readValue(USER_RECORD_ID);
  if (user !== undefined) {
    await context.readCache.removeAllQueries(user.id);
    await context.encryptedStorage.getCachedFiles(user.id).removeAllFiles();
    await collection.removeValue(USER_RECORD_ID);
  }
}

export async function readSignInNotice({ asyncStorage }: ThunkContext): Promise<SignInNoticeCode | null> {
  return (await asyncStorage.getItem(SIGN_IN_NOTICE_KEY)) as SignInNoticeCode | null;
}

export function writeSignInNotice({ asyncStorage }: ThunkContext, notice: SignInNoticeCode): Promise<void> {
  return asyncStorage.setItem(SIGN_IN_NOTICE_KEY, notice);
}

/** Neither platform exposes a hardware id, so the id is random and kept in the keychain. */
export async function getOrCreateDeviceId({ keychain }: ThunkContext): Promise<string> {
  const storedDeviceId = await keychain.getItem(DEVICE_ID_KEY);
  if (storedDeviceId !== null) {
    return storedDeviceId;
  }
  const deviceId = randomUUID();
  await keychain.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
