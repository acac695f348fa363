import { screen, userEvent } from "@testing-library/react-native";

import { createAlertRule } from "@/dev/server/alerts";
import { HttpError } from "@/dev/server/route";
import { renderApp } from "@/dev/testing/renderApp";
import { fillField, pressButton, pressCheckbox, pressRadio, selectOption } from "@/dev/testing/userActions";

import type { AlertRule } from "../services/api";

async function renderRules(rule: Partial<AlertRule> = {}) {
  const app = await renderApp({
    role: "pm",
    url: "hourbeam://alerts",
    prepare: ({ server }) => server.database.alertRules.push(createAlertRule(rule)),
  });
  await pressRadio("Rules");
  return app;
}

async function renderRuleEditor(rule: Partial<AlertRule> = {}) {
  const app = await renderRules(rule);
  await pressButton(/Near overtime/);
  return app;
}

async function saveThreshold(text: string) {
  await fillField("Warn before the weekly limit", text);
  await pressButton("Save rule");
}

test("the list shows a saved threshold", async () => {
  await renderRuleEditor();

  await saveThreshold("90");

  expect(await screen.findByText("90 min before overtime")).toBeOnTheScreen();
});

test.each(["", "1.5", "-5", "2401"])("the threshold %j is refused beside its field", async (text) => {
  await renderRuleEditor();

  await saveThreshold(text);

  expect(await screen.findByText(/from 0 to 2,?400/)).toBeOnTheScreen();
});

test("a rule can be turned off", async () => {
  await renderRuleEditor();

  await userEvent.press(await screen.findByText("Send this alert"));
  await pressButton("Save rule");

  expect(await screen.findByText("Off")).toBeOnTheScreen();
});

test("the list names a rule's chosen recipients", async () => {
  await renderRuleEditor();

  await pressButton(/^Send to/);
  await pressCheckbox("Jo Marsh");
  await pressButton("Done");
  await pressButton("Save rule");

  expect(await screen.findByText(/Only to Jo Marsh/)).toBeOnTheScreen();
});

test("saving drops a recipient who has left", async () => {
  const { server } = await renderRuleEditor({ recipientIds: ["former-pm"] });

  await pressButton("Save rule");
  await screen.findByText("Rule saved");

  expect(server.database.alertRules[0]?.recipientIds).toEqual([]);
});

test("a new project rule starts with its type's default threshold", async () => {
  const { server } = await renderRules();

  await pressButton("Project rule");
  await selectOption(/^Project:/, /Oak Street/);
  await selectOption(/^Alert type:/, "Near overtime");
  await pressButton("Save rule");
  await screen.findByText("Rule saved");

  expect(server.database.alertRules[1]).toMatchObject({
    type: "approaching_overtime",
    projectId: server.database.projects[0]?.id,
    thresholdMin: 120,
  });
});

test("a new rule needs a project", async () => {
  await renderRules();

  await pressButton("Project rule");
  await pressButton("Save rule");

  expect(await screen.findByText("This is required.")).toBeOnTheScreen();
});

test("a duplicate project rule is explained", async () => {
  const { server } = await renderRules();
  const conflict = new HttpError(409, "alert_rule_exists", { projectId: "alert_rule_exists" });
  server.failRequests("post", "/alert-rules", conflict);

  await pressButton("Project rule");
  await selectOption(/^Project:/, /Oak Street/);
  await pressButton("Save rule");

  expect(await screen.findByText(/already has a rule of this type/)).toBeOnTheScreen();
});

test("deleting a project rule returns to the list, even with unsaved changes", async () => {
  await renderRuleEditor({ projectId: "project-1", projectName: "Oak Street" });
  await userEvent.press(await screen.findByText("Send this alert"));

  await pressButton("Delete rule");
  await pressButton("Delete");

  expect(await screen.findByRole("button", { name: "Project rule" })).toBeOnTheScreen();
  expect(screen.queryByText("Near overtime")).not.toBeOnTheScreen();
});

test("the company's rule cannot be deleted", async () => {
  await renderRuleEditor();
  await screen.findByRole("button", { name: "Save rule" });

  expect(screen.queryByRole("button", { name: "Delete rule" })).not.toBeOnTheScreen();
});
