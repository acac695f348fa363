import { EMAIL_CODE } from "@/dev/server/session";
import { startSignedInApp } from "@/dev/testing/startApp";
import { signIn, signOut } from "@/services/session";
import { saveUserRecord, selectUserRecord } from "@/services/storage/userRecords";

const RECORD_NAME = "draft.v1";
const DRAFT = { note: "Level 2" };

async function startWithDraft() {
  const app = await startSignedInApp();
  await app.store.dispatch(saveUserRecord(RECORD_NAME, DRAFT));
  return app;
}

test("a record survives a restart", async () => {
  const { restartApp } = await startWithDraft();

  expect(selectUserRecord((await restartApp()).getState(), RECORD_NAME)).toEqual(DRAFT);
});

test("saving undefined removes the record", async () => {
  const { store, restartApp } = await startWithDraft();

  await store.dispatch(saveUserRecord(RECORD_NAME, undefined));

  expect(selectUserRecord((await restartApp()).getState(), RECORD_NAME)).toBeUndefined();
});

test.each([
  ["its owner has the record", "ana@example.com", DRAFT],
  ["another user does not have the record", "frank@example.com", undefined],
])("after a sign-out, %s", async (_description, email, expectedValue) => {
  const { store } = await startWithDraft();
  await store.dispatch(signOut());

  await store.dispatch(signIn({ email, code: EMAIL_CODE }));

  expect(selectUserRecord(store.getState(), RECORD_NAME)).toEqual(expectedValue);
});
