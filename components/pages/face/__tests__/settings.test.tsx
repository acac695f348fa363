import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { renderApp } from "@/dev/testing/renderApp";
import { pressButton } from "@/dev/testing/userActions";
import { offlineApi } from "@/services/api/offlineQueries";

const SETTINGS_URL = "hourbeam://face";

async function withdrawConsent(): Promise<void> {
  await pressButton("Withdraw consent");
  await pressButton("Delete my face data");
}

test("More opens the face settings with the enrollment date", async () => {
  await renderApp({ role: "worker" });

  await userEvent.press(await screen.findByRole("tab", { name: "More" }));
  await pressButton("Face check");

  expect(await screen.findByText("Since Jan 5, 2026")).toBeOnTheScreen();
});

test("after withdrawing consent, a worker needs the office to enroll again", async () => {
  await renderApp({ role: "worker", url: SETTINGS_URL });

  await withdrawConsent();

  expect(await screen.findByText("Ask your office to allow face setup")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Set up my face/ })).not.toBeOnTheScreen();
});

test("after withdrawing consent, an admin can enroll again", async () => {
  await renderApp({ role: "admin", url: SETTINGS_URL });

  await withdrawConsent();

  expect(await screen.findByRole("button", { name: "Set up my face" })).toBeOnTheScreen();
});

test("withdrawing consent removes the phone's template even when the refetch fails", async () => {
  const { server, store } = await renderApp({ role: "worker", url: SETTINGS_URL });
  await screen.findByText("Since Jan 5, 2026");
  server.failRequests("get", "/users/{id}/face-profile", "network_error");

  await withdrawConsent();

  await waitFor(() => expect(offlineApi.endpoints.getOwnFaceProfile.select()(store.getState()).data).toBeNull());
});
