import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createAlert } from "@/dev/server/alerts";
import { createTimeEntry } from "@/dev/server/factories";
import { renderApp } from "@/dev/testing/renderApp";
import { pressButton } from "@/dev/testing/userActions";

import type { Alert } from "../services/api";

function renderFeed(...alerts: Partial<Alert>[]) {
  return renderApp({
    role: "pm",
    url: "hourbeam://alerts",
    prepare: ({ server }) => server.database.alerts.push(...alerts.map(createAlert)),
  });
}

async function openAlert() {
  await userEvent.press(await screen.findByText(/Dana Whitt/));
}

test("a foreman has no Alerts tab and requests no alerts", async () => {
  const { server } = await renderApp({ role: "foreman" });
  await screen.findByRole("tab", { name: /More/ });

  expect(screen.queryByRole("tab", { name: /Alerts/ })).not.toBeOnTheScreen();
  expect(server.requests.filter(({ url }) => url.startsWith("/alert"))).toEqual([]);
});

test("an empty feed says what will appear", async () => {
  await renderFeed();

  expect(await screen.findByText("No alerts yet")).toBeOnTheScreen();
});

test("a failed request does not look like an empty feed", async () => {
  await renderApp({
    role: "pm",
    url: "hourbeam://alerts",
    prepare: ({ server }) => server.failRequests("get", "/alerts"),
  });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

test.each<[Alert["type"], Alert["parameters"], string, string]>([
  ["late_clock_in", { shiftStart: "07:00" }, "was late", "7:00 AM shift at Oak Street"],
  [
    "approaching_overtime",
    { workedMinutes: 2285, limitMinutes: 2400 },
    "is near overtime",
    "7:04 AM · 38 h 05 m of 40 h",
  ],
  [
    "approaching_overtime",
    { workedMinutes: 2285, limitMinutes: 2250 },
    "is in overtime",
    "7:04 AM · 38 h 05 m of 37.5 h",
  ],
  ["outside_fence_attempt", { distanceM: 400 }, "tried to clock in off site", "7:04 AM · 400 m from Oak Street"],
  ["face_mismatch", {}, "failed the face check", "7:04 AM · 3 tries at Oak Street"],
  ["missed_clock_out", {}, "did not clock out", "7:04 AM · Closed after 14 h"],
])("describes %s with %j", async (type, parameters, expectedTitle, expectedDetail) => {
  await renderFeed({ type, parameters, createdAt: "2026-10-05T12:04:00Z" });

  expect(await screen.findByText(`Dana Whitt ${expectedTitle}`)).toBeOnTheScreen();
  expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
});

test("groups alerts by day in the company's time zone", async () => {
  await renderFeed({}, { createdAt: "2025-10-07T04:30:00Z" });

  expect(await screen.findByText("Today")).toBeOnTheScreen();
  expect(screen.getByText("Oct 6, 2025")).toBeOnTheScreen();
});

test("an attempt that arrived on a later day shows its own date", async () => {
  await renderFeed({ occurredAt: "2026-10-05T12:04:00Z", createdAt: "2026-10-06T15:00:00Z" });

  expect(await screen.findByText(/Oct 5, 7:04 AM/)).toBeOnTheScreen();
});

test("a resolved late alert says why", async () => {
  await renderFeed({ type: "late_clock_in", resolvedAt: "2026-10-05T15:00:00Z", isUnread: false });

  expect(await screen.findByText("Dana Whitt was on time")).toBeOnTheScreen();
  expect(screen.getByText("Punch synced later")).toBeOnTheScreen();
});

test("opening an alert marks only that alert as read", async () => {
  const { server } = await renderFeed({}, { userName: "Tom Novak" });

  await openAlert();

  await waitFor(() => expect(server.database.alerts.map(({ isUnread }) => isUnread)).toEqual([false, true]));
});

test("an alert about a time entry opens that entry", async () => {
  const { server } = await renderFeed({ type: "missed_clock_out", timeEntryId: "entry-1" });

  await openAlert();

  await waitFor(() => expect(server.requests.map(({ url }) => url)).toContain("/time-entries/entry-1"));
});

test("a blocked attempt's details show that the worker clocked in afterwards", async () => {
  const { server } = await renderFeed({ userId: "user-1", createdAt: "2026-10-05T12:04:00Z" });
  server.database.timeEntries.push(
    createTimeEntry({
      userId: "user-1",
      projectId: "project-1",
      inAt: "2026-10-05T12:11:00Z",
      outAt: "2026-10-05T20:30:00Z",
    }),
  );

  await openAlert();

  expect(await screen.findByText("7:11 AM – 3:30 PM")).toBeOnTheScreen();
});

test("the details lead to the worker's timesheet, where missing time can be added", async () => {
  await renderFeed({});
  await openAlert();

  await pressButton(/Timesheet/);

  expect(await screen.findByRole("heading", { name: "Dana Whitt" })).toBeOnTheScreen();
});

test("the worker can be called from the details", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await renderFeed({ userPhone: "(303) 555-0107" });
  await openAlert();

  await pressButton("Call Dana Whitt");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:3035550107");
});

test("a device that cannot make calls shows the worker's number", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("No handler for the tel: scheme"));
  await renderFeed({ userPhone: "(303) 555-0107" });
  await openAlert();

  await pressButton("Call Dana Whitt");

  expect(await screen.findByText("This device cannot make calls. The number is (303) 555-0107.")).toBeOnTheScreen();
});

test("marking all as read clears the dots and the badge", async () => {
  await renderFeed({}, {});
  expect(await screen.findAllByLabelText("Unread")).toHaveLength(2);

  await pressButton("Mark all as read");

  await waitFor(() => expect(screen.getByRole("tab", { name: /Alerts/ })).not.toHaveTextContent(/2/));
  await waitFor(() => expect(screen.queryAllByLabelText("Unread")).toHaveLength(0));
});

test("a failure to mark all as read is shown", async () => {
  const { server } = await renderFeed({});
  server.failRequests("post", "/alerts/read-all", "network_error");

  await pressButton("Mark all as read");

  expect(await screen.findByText("Check your signal and try again.")).toBeOnTheScreen();
});
