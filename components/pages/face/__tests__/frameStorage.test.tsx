import { act, screen, userEvent } from "@testing-library/react-native";
import { AESEncryptionKey } from "expo-crypto";

import { type RenderedApp, renderApp } from "@/dev/testing/renderApp";
import { waitUntilIdle } from "@/dev/testing/startApp";
import type { TestPhone } from "@/dev/testing/testPhone";
import { pressButton } from "@/dev/testing/userActions";
import { decryptJson } from "@/services/storage/cipher";

const TEMPLATE_LENGTH = 128;

/** Spies also record a write that is deleted later. */
function spyOnWrites({ asyncStorage, cacheFiles, documentFiles }: TestPhone): void {
  jest.spyOn(asyncStorage, "setItem");
  jest.spyOn(cacheFiles, "writeFile");
  jest.spyOn(documentFiles, "writeFile");
}

async function runEnrollment(): Promise<RenderedApp> {
  const app = await renderApp({ role: "worker", url: "hourbeam://face", prepare: spyOnWrites });
  await pressButton("Set up my face again");
  await pressButton("I agree");
  await screen.findByText("Face is set up");
  await act(() => waitUntilIdle(app.store));
  return app;
}

async function runMismatchAndMatch(): Promise<RenderedApp> {
  const app = await renderApp({ role: "worker", prepare: spyOnWrites });
  app.face.setPerson("hopper");
  await userEvent.press(await screen.findByRole("button", { name: "CLOCK IN", disabled: false }));
  await screen.findByText("Face did not match");
  app.face.setPerson("collins");
  await pressButton("Retry");
  await screen.findByText("On the clock");
  await act(() => waitUntilIdle(app.store));
  return app;
}

async function decryptWrittenValues({ asyncStorage, keychain }: TestPhone): Promise<unknown[]> {
  const key = await AESEncryptionKey.import(keychain.values.get("encryptionKey.v1")!, "base64");
  const writes = jest.mocked(asyncStorage.setItem).mock.calls;
  return Promise.all(
    writes.map(([storageKey, value]) =>
      storageKey.startsWith("encrypted/") ? decryptJson(value, key, storageKey) : value,
    ),
  );
}

/** Returns the length of the longest string, array or object in `value`. An image in any encoding needs a long one. */
function getMaxSequenceLength(value: unknown): number {
  if (typeof value === "string") {
    return value.length;
  }
  const childLengths = Object.values(value ?? {}).map(getMaxSequenceLength);
  return childLengths.reduce((maxLength, length) => Math.max(maxLength, length), childLengths.length);
}

describe.each([
  ["an enrollment", runEnrollment],
  ["a clock-in with a mismatch and a match", runMismatchAndMatch],
])("%s", (_title, runCaptures) => {
  test("writes no file", async () => {
    const { cacheFiles, documentFiles } = await runCaptures();

    expect(cacheFiles.writeFile).not.toHaveBeenCalled();
    expect(documentFiles.writeFile).not.toHaveBeenCalled();
  });

  test("stores nothing longer than the template", async () => {
    const values = await decryptWrittenValues(await runCaptures());

    expect(Math.max(...values.map(getMaxSequenceLength))).toBe(TEMPLATE_LENGTH);
  });
});
