import { act, screen } from "@testing-library/react-native";
import { randomUUID } from "expo-crypto";

import { renderApp, type RenderedApp } from "@/dev/testing/renderApp";
import { pressButton } from "@/dev/testing/userActions";
import { enqueueSyncItem } from "@/services/sync";

async function addPendingItem({ server, store }: RenderedApp) {
  server.failRequests("post", "/sync", "network_error");
  await act(() => store.dispatch(enqueueSyncItem({ type: "clock_out", entryId: randomUUID(), faceScore: 0.9 })));
}

async function confirmDeletion() {
  await pressButton("Delete my account");
  await pressButton("Delete permanently");
}

test("signing out warns about pending items first", async () => {
  await addPendingItem(await renderApp({ role: "worker", url: "hourbeam://more" }));

  await pressButton("Sign out");
  expect(await screen.findByText("1 item has not synced yet")).toBeOnTheScreen();
  await pressButton("Sign out anyway");

  expect(await screen.findByLabelText("Work email")).toBeOnTheScreen();
});

test("signing out tells a user without an email that they will need an office code", async () => {
  await renderApp({ role: "worker", url: "hourbeam://more", prepare: ({ user }) => (user.email = null) });

  await pressButton("Sign out");

  expect(await screen.findByText(/a new code from your office/)).toBeOnTheScreen();
});

test("the deletion screen says that time records are retained by law", async () => {
  await renderApp({ role: "worker", url: "hourbeam://delete-account" });

  expect(await screen.findByText(/The law requires .* to keep them/)).toBeOnTheScreen();
});

test("deleting the account signs out", async () => {
  const { server, user } = await renderApp({ role: "worker", url: "hourbeam://delete-account" });

  await confirmDeletion();

  expect(await screen.findByLabelText("Work email")).toBeOnTheScreen();
  expect(server.database.users).not.toContain(user);
});

test("a failed deletion shows its reason", async () => {
  const { server } = await renderApp({ role: "worker", url: "hourbeam://delete-account" });
  server.failRequests("delete", "/me", "network_error");

  await confirmDeletion();

  expect(await screen.findByText("Check your signal and try again.")).toBeOnTheScreen();
});

test("the account cannot be deleted while items are pending", async () => {
  await addPendingItem(await renderApp({ role: "worker", url: "hourbeam://delete-account" }));

  expect(await screen.findByRole("button", { name: "Delete my account" })).toBeDisabled();
});
