import { act, screen } from "@testing-library/react-native";

import { OAK_STREET, renderWorkerApp } from "@/dev/testing/renderWorkerApp";
import { waitUntilIdle } from "@/dev/testing/startApp";
import { createInstant } from "@/dev/testing/systemTime";
import { pressButton } from "@/dev/testing/userActions";
import type { Project } from "@/services/api/types";

const NOTICE_TITLE = /Are your hours right\?/;
const THURSDAY = 8;
const FRIDAY = 9;
const NEXT_MONDAY = 12;

function renderAfterShift(shiftDay: number, currentDay = shiftDay, schedule: Partial<Project> = {}) {
  return renderWorkerApp({
    now: createInstant(currentDay, "16:00"),
    projects: [{ ...OAK_STREET, ...schedule }],
    entries: [{ inAt: createInstant(shiftDay, "07:00"), outAt: createInstant(shiftDay, "15:00") }],
  });
}

test("Friday's notice leads to the sign-off, which ends it", async () => {
  await renderAfterShift(FRIDAY);

  await pressButton(NOTICE_TITLE);
  await pressButton("My hours are correct");
  await pressButton("Confirm");
  await screen.findByText(/Hours confirmed/);

  expect(screen.queryByText(NOTICE_TITLE, { includeHiddenElements: true })).toBeNull();
});

test("the notice appears on Thursday when Friday is a no-work date", async () => {
  await renderAfterShift(THURSDAY, THURSDAY, { noWorkDates: ["2026-10-09"] });

  expect(await screen.findByText(NOTICE_TITLE)).toBeOnTheScreen();
});

test.each([
  ["before the last workday", THURSDAY, THURSDAY],
  ["in the next week", FRIDAY, NEXT_MONDAY],
])("there is no notice %s", async (_title, shiftDay, currentDay) => {
  const { store } = await renderAfterShift(shiftDay, currentDay);
  await act(() => waitUntilIdle(store));

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
