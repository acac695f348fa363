import { act, fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { setAppState } from "@/dev/testing/appState";
import {
  FRAMING,
  listUploadedItems,
  MESA_CLINIC,
  MESA_CLINIC_FIX,
  OAK_STREET,
  renderWorkerApp,
} from "@/dev/testing/renderWorkerApp";
import { createInstant } from "@/dev/testing/systemTime";
import { createFixNearSite } from "@/dev/testing/testPhone";
import { pressButton, selectOption } from "@/dev/testing/userActions";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), notificationAsync: jest.fn() }));

const YESTERDAY_SHIFT = { inAt: createInstant(7, "07:00"), outAt: createInstant(7, "15:30") };

async function clockIn(): Promise<void> {
  await pressButton("CLOCK IN");
  await screen.findByText("On the clock");
}

test("one tap saves a clock-in with its position and face score", async () => {
  const app = await renderWorkerApp();

  await clockIn();

  expect(await listUploadedItems(app)).toMatchObject([
    {
      type: "clock_in",
      projectId: OAK_STREET.id,
      faceScore: expect.any(Number),
      ...createFixNearSite({ distanceM: 80 }),
    },
  ]);
});

test("a clock-in is confirmed on screen and by haptics before CLOCK OUT is offered", async () => {
  await renderWorkerApp();

  await pressButton("CLOCK IN");

  expect(await screen.findByText("Clocked in")).toBeOnTheScreen();
  expect(screen.queryByText("CLOCK OUT")).not.toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenLastCalledWith(NotificationFeedbackType.Success);
  expect(await screen.findByText("CLOCK OUT")).toBeOnTheScreen();
});

test("an enrolled worker is told that a face check follows", async () => {
  await renderWorkerApp();

  expect(await screen.findByText(/A quick face check follows/)).toBeOnTheScreen();
});

test("a worker with no project is not told that a face check follows", async () => {
  await renderWorkerApp({ projects: [] });

  expect(screen.queryByText(/A quick face check follows/)).not.toBeOnTheScreen();
});

test("a double tap saves one clock-in", async () => {
  const app = await renderWorkerApp();
  const button = screen.getByRole("button", { name: "CLOCK IN" });

  await fireEvent.press(button);
  await fireEvent.press(button);

  await screen.findByText("CLOCK OUT");
  expect(await listUploadedItems(app)).toHaveLength(1);
});

test("a cold start with no network can clock in", async () => {
  const { network, restartApp } = await renderWorkerApp();
  await act(() => network.setConnected(false));
  await restartApp();

  await clockIn();

  expect(await screen.findByText("1 item waiting to sync")).toBeOnTheScreen();
});

test("a failed write shows no entry, and Retry saves the punch without another face check", async () => {
  const app = await renderWorkerApp();
  app.system.getUptimeMs.mockRejectedValueOnce(new Error("write failed"));
  await pressButton("CLOCK IN");
  await screen.findByText("This was not saved");
  expect(await listUploadedItems(app)).toEqual([]);
  app.face.setCondition("nobody");

  await pressButton("Retry");

  expect(await screen.findByText("On the clock")).toBeOnTheScreen();
});

test("a failed first load offers Retry and is not shown as an empty day", async () => {
  let endFailure = () => {};
  await renderWorkerApp({ prepare: ({ server }) => (endFailure = server.failRequests("get", "/time-entries")) });
  expect(screen.queryByText("Off the clock")).not.toBeOnTheScreen();
  endFailure();

  await pressButton("Retry");

  expect(await screen.findByText("Off the clock")).toBeOnTheScreen();
});

describe("the job", () => {
  test("defaults to the nearest assigned project", async () => {
    await renderWorkerApp({
      projects: [OAK_STREET, MESA_CLINIC],
      entries: [YESTERDAY_SHIFT],
      prepare: ({ location }) => location.setFix(MESA_CLINIC_FIX),
    });

    expect(await screen.findByText("Mesa Clinic")).toBeOnTheScreen();
  });

  test("becomes the nearest project when the first fix arrives after the tap", async () => {
    const app = await renderWorkerApp({
      projects: [MESA_CLINIC, OAK_STREET],
      prepare: ({ location }) => location.setPermission("undetermined"),
    });

    await clockIn();

    expect(await listUploadedItems(app)).toMatchObject([{ projectId: OAK_STREET.id }]);
  });

  test("stays at the project that the worker picked, even if another is nearer", async () => {
    await renderWorkerApp({ projects: [OAK_STREET, MESA_CLINIC] });
    await selectOption(/Oak Street/, /Mesa Clinic/);

    await pressButton("CLOCK IN");

    expect(await screen.findByText("You are 4.9 km from the site")).toBeOnTheScreen();
  });

  test.each([
    ["closed", { status: "closed" as const }],
    ["not assigned", { assignedUserIds: [] }],
  ])("cannot be a project that is %s", async (_name, changes) => {
    await renderWorkerApp({ prepare: ({ server }) => Object.assign(server.database.projects[0]!, changes) });

    expect(screen.getByText("No project assigned")).toBeOnTheScreen();
  });

  test("takes the cost code that the worker picked", async () => {
    const app = await renderWorkerApp({ costCodes: [FRAMING] });
    await pressButton(/Oak Street/);
    await selectOption(/No cost code/, "06-110 Wall framing");
    await pressButton("Done");

    await clockIn();

    expect(await listUploadedItems(app)).toMatchObject([{ costCodeId: FRAMING.id }]);
  });

  test.each([
    ["keeps the last cost code", true, FRAMING.id],
    ["drops a last cost code that is no longer active", false, null],
  ])("%s", async (_name, isActive, expectedCostCodeId) => {
    const app = await renderWorkerApp({
      costCodes: [{ ...FRAMING, isActive }],
      entries: [{ ...YESTERDAY_SHIFT, costCodeId: FRAMING.id }],
    });

    await clockIn();

    expect(await listUploadedItems(app)).toMatchObject([{ costCodeId: expectedCostCodeId }]);
  });
});

describe("the status", () => {
  test.each([
    ["Shift starts at 7:00 AM", createInstant(8, "06:58")],
    ["Shift started at 7:00 AM", createInstant(8, "07:20")],
    ["No shift scheduled today", createInstant(10, "06:58")],
    ["Out since 3:30 PM", createInstant(7, "18:00")],
  ])("reads %j at %s", async (expectedText, now) => {
    await renderWorkerApp({ now, entries: [YESTERDAY_SHIFT] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("shows the worker on site after the permission is granted in Settings", async () => {
    const { location } = await renderWorkerApp({ prepare: (phone) => phone.location.setPermission("blocked") });
    await screen.findByText("Location is not available");

    await setAppState("background");
    location.setPermission("granted");
    await setAppState("active");

    expect(await screen.findByText("You are on site")).toBeOnTheScreen();
  });
});
