import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { pickPerson } from "../support";
import { getLastWeekInstant, getLastWeekShift } from "../support/clock";
import { openDialog, submitDialog, submitInvalidDialog } from "../support/office";
import { expect, test } from "../support/screenshots";
import { sendItems } from "../support/sync";

const PATH = "/office/review/";

async function submitReason(page: Page, reason: string): Promise<void> {
  await page.locator("#id_reason").fill(reason);
  await submitDialog(page);
  await expect(page.locator(".toast")).toBeVisible();
}

test("flagged entries", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", PATH);
  await saveScreenshot(page, "entries");

  await page.locator("[hx-confirm]").click();
  await saveScreenshot(page, "approval-confirmation");
  await page.keyboard.press("Escape");

  await pickPerson(page.locator("#filter_person"), "Frank Doyle");
  await expect(page.locator(".empty-state")).toBeVisible();
  await saveScreenshot(page, "no-match");
});

test("own flagged entry", async ({ company, language, openOffice, saveScreenshot }) => {
  const pm = await company.createUser({ role: "pm", language });
  const page = await openOffice(pm, PATH);
  await saveScreenshot(page, "entries-empty");

  const project = await company.createProject();
  const breaks = [{ start: getLastWeekInstant(0, "12:00"), end: getLastWeekInstant(0, "12:15") }];
  await company.createEntry({ userId: pm.id, projectId: project.id, ...getLastWeekShift(0, "15:15"), breaks });
  await expect(page.getByRole("article")).toBeVisible();
  await saveScreenshot(page, "own-entry");
});

test("rejected records", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", `${PATH}rejections/`);
  await saveScreenshot(page, "rejections");

  await openDialog(page, "/apply/");
  await submitInvalidDialog(page);
  await saveScreenshot(page, "rejection-accept");
  await page.keyboard.press("Escape");

  await openDialog(page, "/dismiss/");
  await saveScreenshot(page, "rejection-dismiss");

  await submitReason(page, "Picked the wrong project after the shift");
  await saveScreenshot(page, "rejections-empty");

  await page.goto(`${PATH}rejections/?state=decided`);
  await saveScreenshot(page, "rejections-decided");
});

test("rejected record that is not a punch", async ({ company, openOffice, saveScreenshot }) => {
  const foreman = await company.createUser({ role: "foreman" });
  const note = "Added nails at 4 in on center along the bottom plate";
  await sendItems(foreman.api, { type: "nail_issue_resolve", issueId: randomUUID(), note, photoIds: [] });
  await saveScreenshot(await openOffice(company.admin, `${PATH}rejections/`), "rejection-field-record");
});

test("reported problems", async ({ openDemoOffice, saveScreenshot }) => {
  const page = await openDemoOffice("pm", `${PATH}requests/`);
  await saveScreenshot(page, "requests");

  await openDialog(page, "/answer/");
  await saveScreenshot(page, "request-answer");

  await submitReason(page, "I removed the meal break. Thank you for finishing the deck.");
  await saveScreenshot(page, "requests-empty");

  await page.goto(`${PATH}requests/?state=decided`);
  await saveScreenshot(page, "requests-decided");
});
