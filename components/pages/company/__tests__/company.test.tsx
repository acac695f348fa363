import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { renderApp } from "@/dev/testing/renderApp";
import { fillField, pressButton, pressRadio } from "@/dev/testing/userActions";

async function openOvertimeEditor() {
  const app = await renderApp({ role: "admin", url: "hourbeam://company/overtime" });
  await pressButton("Change rules");
  return app;
}

test("hides the settings and overtime rules from a PM", async () => {
  await renderApp({ role: "pm", url: "hourbeam://company" });

  expect(await screen.findByText("Cost codes")).toBeOnTheScreen();
  expect(screen.queryByText(/Overtime rules|Company settings/)).not.toBeOnTheScreen();
});

test("saves the grace period", async () => {
  const { server } = await renderApp({ role: "admin", url: "hourbeam://company/settings" });
  await fillField("Grace period", "10");

  await pressButton("Save");

  expect(server.database.company.lateGraceMin).toBe(10);
});

test("disables the time zone and week start after the first payroll export", async () => {
  await renderApp({
    role: "admin",
    url: "hourbeam://company/settings",
    prepare: ({ server }) => (server.database.company.calendarLockedAt = "2026-10-05T12:00:00Z"),
  });

  expect(await screen.findByRole("button", { name: /Time zone/ })).toBeDisabled();
  expect(screen.getByRole("button", { name: /Workweek starts on/ })).toBeDisabled();
});

test("saves the limits of a preset as a new rule", async () => {
  const { server } = await openOvertimeEditor();

  await pressRadio("California");
  await pressButton("Save rules");

  expect(await screen.findByText("Earlier")).toBeOnTheScreen();
  expect(server.database.company.overtimeRules[1]).toMatchObject({
    dailyOTHours: 8,
    dailyDoubleTimeHours: 12,
    seventhDayRule: true,
  });
});

test("marks the preset that matches the typed limits", async () => {
  await openOvertimeEditor();

  await fillField("Daily overtime after", "8");

  expect(screen.getByRole("radio", { name: "Alaska" })).toBeChecked();
});

test("asks before discarding a chosen preset", async () => {
  await openOvertimeEditor();
  await pressRadio("California");

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("removes a scheduled rule", async () => {
  await openOvertimeEditor();
  await pressButton(/First week/);
  await pressRadio(/Next week/);
  await pressButton("Save rules");

  await pressButton("Remove this change");
  await pressButton("Remove");

  await waitFor(() => expect(screen.queryByText("Scheduled")).not.toBeOnTheScreen());
});

test("adds the first cost code from the empty state", async () => {
  await renderApp({ role: "pm", url: "hourbeam://company/cost-codes" });
  await pressButton("Add cost code");
  await fillField("Code", "06-100");
  await fillField("Type of work", "Framing");

  await pressButton("Save");

  expect(await screen.findByRole("button", { name: /Framing/ })).toBeOnTheScreen();
});

test("marks a cost code that is no longer offered as hidden", async () => {
  await renderApp({
    role: "pm",
    url: "hourbeam://company/cost-codes",
    prepare: ({ server }) =>
      server.database.costCodes.push({ id: "1", code: "06-100", name: "Framing", isActive: true }),
  });
  await pressButton(/Framing/);

  await userEvent.press(screen.getByRole("switch", { name: "Offer when clocking in" }));
  await pressButton("Save");

  expect(await screen.findByText("Hidden")).toBeOnTheScreen();
});
