import { readdir, readFile, rm } from "node:fs/promises";
import path from "node:path";

import { expect } from "@playwright/test";
import PostalMime, { type Email } from "postal-mime";

import { MAIL_DIRECTORY } from "./environment";

const INBOX_DIRECTORY = path.join(MAIL_DIRECTORY, "new");
const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

/** Messages that this worker process has parsed, by file name. `null` marks one that was already returned. */
const messages = new Map<string, Email | null>();

async function takeUnreadMail(address: string, textPattern: RegExp): Promise<Email | undefined> {
  for (const fileName of (await readdir(INBOX_DIRECTORY)).sort()) {
    if (!messages.has(fileName)) {
      messages.set(fileName, await PostalMime.parse(await readFile(path.join(INBOX_DIRECTORY, fileName))));
    }
    const message = messages.get(fileName);
    if (message?.to?.some((recipient) => recipient.address === address) && textPattern.test(message.text ?? "")) {
      messages.set(fileName, null);
      return message;
    }
  }
  return undefined;
}

/** Waits for a message to `address` whose text matches `textPattern`. Each message is returned once. */
export async function readMail(address: string, textPattern: RegExp): Promise<Email> {
  let message: Email | undefined;
  await expect
    .poll(async () => (message = await takeUnreadMail(address, textPattern)), {
      message: `unread mail for address=${address} with textPattern=${textPattern}`,
    })
    .toBeDefined();
  return message!;
}

export async function readSignInCode(address: string): Promise<string> {
  const { text } = await readMail(address, SIGN_IN_CODE_PATTERN);
  return SIGN_IN_CODE_PATTERN.exec(text!)![0];
}

/** Deletes every message. Only for runs with one worker process. */
export async function clearInbox(): Promise<void> {
  const fileNames = await readdir(INBOX_DIRECTORY);
  await Promise.all(fileNames.map((fileName) => rm(path.join(INBOX_DIRECTORY, fileName))));
}
