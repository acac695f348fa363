import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";

import { renderWorkerApp } from "@/dev/testing/renderWorkerApp";
import { waitUntilIdle } from "@/dev/testing/startApp";
import { createInstant } from "@/dev/testing/systemTime";
import { getUserByRole } from "@/dev/testing/testPhone";
import { pressButton } from "@/dev/testing/userActions";
import type { Schemas } from "@/services/api/types";

const NOTICE_TITLE = /Your report was answered/;
const ENTRY = { id: randomUUID(), inAt: createInstant(19, "07:00"), outAt: createInstant(19, "15:30") };

function renderWithRequests(...overrides: Partial<Schemas["CorrectionRequest"]>[]) {
  return renderWorkerApp({
    now: createInstant(21, "06:58"),
    entries: [ENTRY],
    prepare(phone) {
      const worker = getUserByRole(phone, "worker");
      phone.server.database.correctionRequests = overrides.map((fields) => ({
        id: randomUUID(),
        userId: worker.id,
        userName: worker.name,
        entryId: null,
        date: "2026-10-19",
        message: "I left at 3:30 PM",
        createdAt: createInstant(19, "17:00"),
        resolvedAt: createInstant(20, "09:00"),
        resolvedByName: "Priya Nair",
        resolutionReason: "I added the half hour",
        ...fields,
      }));
    },
  });
}

test("the notice opens the answer", async () => {
  await renderWithRequests({ resolutionReason: "It is fixed" });

  await pressButton(NOTICE_TITLE);

  expect(await screen.findByText("It is fixed")).toBeOnTheScreen();
});

test("an answer about an entry links to it", async () => {
  await renderWithRequests({ entryId: ENTRY.id });

  await pressButton(NOTICE_TITLE);
  await pressButton("See the shift");

  expect(await screen.findByRole("button", { name: "Report a problem" })).toBeOnTheScreen();
});

test("a read answer has no notice after a restart", async () => {
  const { restartApp } = await renderWithRequests({});
  await pressButton(NOTICE_TITLE);
  await pressButton("Done");

  const store = await restartApp();
  await screen.findByText("Off the clock");
  await act(() => waitUntilIdle(store));

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});

test("reading one answer leaves the notice of another", async () => {
  await renderWithRequests({}, { resolutionReason: "Friday is added" });
  await pressButton(NOTICE_TITLE);
  await pressButton("Done");

  await pressButton(NOTICE_TITLE);

  expect(await screen.findByText("Friday is added")).toBeOnTheScreen();
});

test.each([
  ["an unanswered report", null],
  ["an answer that is 15 days old", createInstant(6, "09:00")],
])("%s has no notice", async (_title, resolvedAt) => {
  const { store } = await renderWithRequests({ resolvedAt });
  await act(() => waitUntilIdle(store));

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
