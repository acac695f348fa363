import { act, screen, userEvent, within } from "@testing-library/react-native";

import { createAlert } from "@/dev/server/alerts";
import { setAppState } from "@/dev/testing/appState";
import { renderApp, type RenderedApp } from "@/dev/testing/renderApp";

const NEW_ALERT_TITLE = "Luis Ortega failed the face check";

async function renderWithOneAlert(url: string) {
  const app = await renderApp({
    role: "pm",
    url,
    prepare: ({ server }) => server.database.alerts.push(createAlert({ createdAt: "2026-10-05T12:04:00Z" })),
  });
  await waitForUnreadCount(1);
  return app;
}

async function waitForUnreadCount(count: number) {
  await within(await screen.findByRole("tab", { name: /Alerts/ })).findByText(String(count));
}

function storeNewAlert({ server }: RenderedApp) {
  server.database.alerts.unshift(
    createAlert({ type: "face_mismatch", userName: "Luis Ortega", createdAt: "2026-10-05T12:05:00Z" }),
  );
}

async function deliverNewAlert(app: RenderedApp) {
  storeNewAlert(app);
  await act(app.pushGateway.emitAlert);
  await waitForUnreadCount(2);
}

test("a new alert appears in the open feed without a banner", async () => {
  const app = await renderWithOneAlert("hourbeam://alerts");

  await deliverNewAlert(app);

  expect(await screen.findAllByText(NEW_ALERT_TITLE)).toHaveLength(1);
});

test("on another screen, a new alert shows a banner that opens it", async () => {
  const app = await renderWithOneAlert("hourbeam://more");
  await deliverNewAlert(app);

  await userEvent.press(await screen.findByText(NEW_ALERT_TITLE));

  expect(await screen.findByText("Time that day")).toBeOnTheScreen();
});

test("an alert that was unread at launch shows no banner", async () => {
  await renderWithOneAlert("hourbeam://more");

  expect(screen.queryByText(/Dana Whitt/)).not.toBeOnTheScreen();
});

test("a reconnect fetches the alerts that were missed", async () => {
  const app = await renderWithOneAlert("hourbeam://alerts");
  storeNewAlert(app);

  await act(() => app.pushGateway.emitMessage({ type: "subscribed" }));

  expect(await screen.findByText(NEW_ALERT_TITLE)).toBeOnTheScreen();
});

test("delivery stops in the background and resumes in the foreground", async () => {
  const { pushGateway, server } = await renderWithOneAlert("hourbeam://more");
  const [token] = server.database.userIdsByToken.keys();

  await setAppState("background");
  expect(pushGateway.getRegisteredToken()).toBeNull();

  await setAppState("active");
  expect(pushGateway.getRegisteredToken()).toBe(token);
});

test("a revoked user is signed out and delivery stops", async () => {
  const { pushGateway, server } = await renderWithOneAlert("hourbeam://more");
  server.database.userIdsByToken.clear();

  await act(() => pushGateway.emitMessage({ type: "change", topic: "users" }));

  expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
  expect(pushGateway.getRegisteredToken()).toBeNull();
});
