import { screen, userEvent } from "@testing-library/react-native";

import { HttpError } from "@/dev/server/route";
import { renderSupervisorApp } from "@/dev/testing/renderSupervisorApp";
import { createInstant } from "@/dev/testing/systemTime";
import { getUserByRole } from "@/dev/testing/testPhone";
import { fillField, pressButton } from "@/dev/testing/userActions";

import type { RejectedItem } from "../services/api";

const url = "hourbeam://timesheets";
const SHIFT = { id: "entry-1", inAt: createInstant(7, "07:00"), outAt: createInstant(7, "15:30") };
const REVIEW_ITEM = {
  id: "item-1",
  userId: "worker-1",
  userName: "Ana Reyes",
  createdAt: SHIFT.inAt,
  entryId: null,
  resolvedAt: null,
  resolvedByName: null,
  resolutionReason: "",
};

async function renderRejection(fields: Partial<RejectedItem> = {}) {
  const item: RejectedItem = {
    ...REVIEW_ITEM,
    itemId: "punch-1",
    type: "clock_in",
    code: "outside_fence",
    detail: "",
    payload: "{}",
    workerId: REVIEW_ITEM.userId,
    workerName: REVIEW_ITEM.userName,
    projectId: null,
    projectName: "Mesa Clinic",
    distanceM: 400,
    faceScore: 0.91,
    occurredAt: SHIFT.inAt,
    deviceCreatedAt: SHIFT.inAt,
    canApply: true,
    resolution: null,
    ...fields,
  };
  const app = await renderSupervisorApp({
    role: "pm",
    url,
    prepare: ({ server }) => server.database.rejectedItems.push(item),
  });
  return { ...app, item };
}

function renderRequest() {
  return renderSupervisorApp({
    role: "pm",
    url,
    prepare: ({ server, worker }) =>
      server.database.correctionRequests.push({
        ...REVIEW_ITEM,
        userId: worker.id,
        date: "2026-10-06",
        message: "Tuesday is missing",
      }),
  });
}

test("approving a flagged entry takes it off the list", async () => {
  await renderSupervisorApp({ role: "pm", url, entries: [{ ...SHIFT, flags: ["short_meal"], needsReview: true }] });
  await pressButton(/Ana Reyes.*Short meal/);

  await pressButton("Approve");
  await screen.findByText("Approved");
  await pressButton("Back");

  expect(await screen.findByText("Nothing to review")).toBeOnTheScreen();
});

test("a voided entry keeps the reason and offers no more actions", async () => {
  const { server } = await renderSupervisorApp({ role: "pm", url: `hourbeam://entries/${SHIFT.id}`, entries: [SHIFT] });
  await pressButton("Void");
  await fillField("Reason", "Entered twice");

  await pressButton("Void entry");

  expect(await screen.findByText("Voided")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit" })).not.toBeOnTheScreen();
  expect(server.database.timeEntries[0]?.editReason).toBe("Entered twice");
});

test.each([
  ["pm", "Report a problem"],
  ["admin", "Approve"],
] as const)("on their own entry, a %s is offered %j", async (role, expectedLabel) => {
  await renderSupervisorApp({
    role,
    url: `hourbeam://entries/${SHIFT.id}`,
    entries: [SHIFT],
    prepare: (phone) => (phone.server.database.timeEntries[0]!.userId = getUserByRole(phone, role).id),
  });

  expect(await screen.findByRole("button", { name: expectedLabel })).toBeOnTheScreen();
});

test("a rejected punch shows its cause and evidence", async () => {
  await renderRejection();

  expect(await screen.findByText("It was made outside the site.")).toBeOnTheScreen();
  expect(screen.getByText("400 m from the site · Face score 0.91")).toBeOnTheScreen();
});

test.each([
  ["Accept", "applied"],
  ["Dismiss", "dismissed"],
])("%s resolves a rejected punch with a reason", async (label, resolution) => {
  const { item } = await renderRejection();
  await pressButton(label);
  await fillField("Reason", "Asked the foreman");

  await pressButton(label);

  await screen.findByText("Nothing to review");
  expect(item).toMatchObject({ resolution, resolutionReason: "Asked the foreman" });
});

test("an Accept that would overlap shows the error and keeps the reason", async () => {
  const { server } = await renderRejection();
  server.failRequests("post", "/rejected-items/{id}/apply", new HttpError(409, "overlap", { inAt: "overlap" }));
  await pressButton("Accept");
  await fillField("Reason", "Asked the foreman");

  await pressButton("Accept");

  expect(await screen.findByText("This overlaps other hours of this person.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Asked the foreman");
});

test("a malformed item can only be dismissed", async () => {
  await renderRejection({ type: "", code: "unknown_item_type", canApply: false });

  expect(await screen.findByRole("button", { name: "Dismiss" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Accept" })).not.toBeOnTheScreen();
});

test("a request about missing time opens Add time for that worker and day", async () => {
  await renderRequest();
  await screen.findByText("Tuesday is missing");

  // The first button of this name is in the header.
  await userEvent.press(screen.getAllByRole("button", { name: "Add time" })[1]!);

  expect(await screen.findByRole("button", { name: "Person: Ana Reyes" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Day: Oct 6, 2026" })).toBeOnTheScreen();
});

test("an answer closes a request", async () => {
  const { server } = await renderRequest();
  await pressButton("Answer");
  await fillField("Your answer", "Added 8 hours");

  await pressButton("Send answer");

  await screen.findByText("Nothing to review");
  expect(server.database.correctionRequests[0]?.resolutionReason).toBe("Added 8 hours");
});

test("a foreman is denied access", async () => {
  await renderSupervisorApp({ url });

  expect(await screen.findByText("Access denied")).toBeOnTheScreen();
});
