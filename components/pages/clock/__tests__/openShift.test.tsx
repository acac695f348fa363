import { randomUUID } from "node:crypto";

import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  FRAMING,
  listUploadedItems,
  MESA_CLINIC,
  MESA_CLINIC_FIX,
  OAK_STREET,
  renderWorkerApp,
} from "@/dev/testing/renderWorkerApp";
import { createInstant, setSystemTime } from "@/dev/testing/systemTime";
import type { TestPhone } from "@/dev/testing/testPhone";
import { pressButton, selectOption } from "@/dev/testing/userActions";

const OPEN_ENTRY = { id: randomUUID(), inAt: createInstant(8, "06:58") };
const OPEN_SHIFT = { now: createInstant(8, "11:10"), entries: [OPEN_ENTRY] };

async function switchJob(fieldName: RegExp, optionName: RegExp): Promise<void> {
  await pressButton("Switch job");
  await selectOption(fieldName, optionName);
  await pressButton("Switch now");
}

test("today's total and the week's progress count the open entry as time passes", async () => {
  const mondayShift = { inAt: createInstant(5, "07:00"), outAt: createInstant(5, "15:00") };
  await renderWorkerApp({ ...OPEN_SHIFT, entries: [mondayShift, OPEN_ENTRY] });
  expect(screen.getByText("4 h 12 m")).toBeOnTheScreen();

  setSystemTime(createInstant(8, "11:11"));

  expect(await screen.findByText("4 h 13 m")).toBeOnTheScreen();
  expect(screen.getByText("12 h 13 m of 40 h")).toBeOnTheScreen();
});

test("an offline phone offers CLOCK IN again after 14 hours", async () => {
  const { network } = await renderWorkerApp(OPEN_SHIFT);
  await act(() => network.setConnected(false));

  setSystemTime(createInstant(9, "06:55"));
  await screen.findByText("Your last shift had no clock-out");
  await pressButton("CLOCK IN");

  expect(await screen.findByText("In since 6:55 AM")).toBeOnTheScreen();
});

test("a denied camera names the clock-out that needs it", async () => {
  await renderWorkerApp({ ...OPEN_SHIFT, prepare: ({ face }) => face.setPermission("blocked") });

  await pressButton("CLOCK OUT");

  expect(await screen.findByText("Camera needed to clock out")).toBeOnTheScreen();
});

describe("breaks", () => {
  test.each([
    ["Meal", "4 h 12 m"],
    ["Rest", "4 h 22 m"],
  ])("after 10 minutes of a %s break, today's total is %s", async (breakName, expectedTotal) => {
    await renderWorkerApp(OPEN_SHIFT);
    await pressButton("Start break");
    await pressButton(new RegExp(breakName));
    await screen.findByText("On break");

    setSystemTime(createInstant(8, "11:20"));

    await screen.findByText(`${breakName} since 11:10 AM · 10 min`);
    expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
  });

  test("a double tap on End break saves one punch", async () => {
    const breaks = [{ type: "meal" as const, start: createInstant(8, "10:40"), end: null }];
    const app = await renderWorkerApp({ ...OPEN_SHIFT, entries: [{ ...OPEN_ENTRY, breaks }] });
    const button = screen.getByRole("button", { name: "End break" });

    // One `act`, so that both presses arrive before the next render.
    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });

    await screen.findByText("On the clock");
    expect(await listUploadedItems(app)).toMatchObject([{ type: "break_end", entryId: OPEN_ENTRY.id }]);
  });
});

describe("a clock-out", () => {
  test("away from the site is saved with its position", async () => {
    const app = await renderWorkerApp({ ...OPEN_SHIFT, prepare: ({ location }) => location.setFix(MESA_CLINIC_FIX) });

    await pressButton("CLOCK OUT");

    await screen.findByText("Out since 11:10 AM");
    expect(await listUploadedItems(app)).toMatchObject([
      { type: "clock_out", entryId: OPEN_ENTRY.id, ...MESA_CLINIC_FIX },
    ]);
  });

  test.each<[string, (phone: TestPhone) => void]>([
    ["the permission is blocked", ({ location }) => location.setPermission("blocked")],
    ["location is off", ({ location }) => location.setServiceEnabled(false)],
    ["no fix arrives", ({ location }) => location.setFix(null)],
  ])("is saved with no position when %s", async (_name, prepare) => {
    const app = await renderWorkerApp({ ...OPEN_SHIFT, prepare });

    await pressButton("CLOCK OUT");

    await screen.findByText("Off the clock");
    expect((await listUploadedItems(app))[0]).not.toHaveProperty("lat");
  });

  test("by another person is refused, and the foreman is asked for a clock-out", async () => {
    const app = await renderWorkerApp({ ...OPEN_SHIFT, prepare: ({ face }) => face.setPerson("hopper") });

    await pressButton("CLOCK OUT");
    await pressButton("Ask my foreman");

    await screen.findByText("Your foreman can record your time");
    expect(await listUploadedItems(app)).toMatchObject([{ type: "help_request", punchType: "clock_out" }]);
  });
});

describe("Switch job", () => {
  const twoProjectShift = { ...OPEN_SHIFT, projects: [OAK_STREET, MESA_CLINIC] };

  test("is not offered when there is no other project or cost code", async () => {
    await renderWorkerApp(OPEN_SHIFT);

    expect(screen.getByText("Start break")).toBeOnTheScreen();
    expect(screen.queryByText("Switch job")).not.toBeOnTheScreen();
  });

  test("cannot be confirmed until something differs", async () => {
    await renderWorkerApp(twoProjectShift);

    await pressButton("Switch job");

    expect(await screen.findByRole("button", { name: "Switch now" })).toBeDisabled();
  });

  test("to a new cost code needs neither a fix nor a face check", async () => {
    const app = await renderWorkerApp({
      ...OPEN_SHIFT,
      costCodes: [FRAMING],
      prepare: ({ location }) => location.setFix(null),
    });
    app.face.setCondition("nobody");

    await switchJob(/No cost code/, /Wall framing/);

    await screen.findByText("In since 11:10 AM");
    expect(await listUploadedItems(app)).toMatchObject([{ type: "switch_job", costCodeId: FRAMING.id }]);
  });

  test("to a new project is refused until the worker is there", async () => {
    await renderWorkerApp(twoProjectShift);

    await switchJob(/Project/, /Mesa Clinic/);

    expect(await screen.findByText("You are 4.9 km from the site")).toBeOnTheScreen();
  });

  test("to a new project saves the position and face score on arrival", async () => {
    const app = await renderWorkerApp({
      ...twoProjectShift,
      prepare: ({ location }) => location.setFix(MESA_CLINIC_FIX),
    });

    await switchJob(/Project/, /Mesa Clinic/);

    await screen.findByText("In since 11:10 AM");
    expect(await listUploadedItems(app)).toMatchObject([
      { type: "switch_job", projectId: MESA_CLINIC.id, faceScore: expect.any(Number), ...MESA_CLINIC_FIX },
    ]);
  });
});
