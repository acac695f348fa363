import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { type App, expect, getData, test as baseTest, type TestUser } from "./support";
import { clickButton } from "./support/forms";

const test = baseTest.extend<{ foremanApp: App & Pick<TestUser, "api"> }>({
  foremanApp: async ({ company, openApp }, provideFixture) => {
    const foreman = await company.createUser({ firstName: "Frank", lastName: "Doyle", role: "foreman" });
    await company.createProject({ assignedUserIds: [foreman.id] });
    const app = await openApp(foreman);
    await app.page.getByRole("tab", { name: "Reports" }).click();
    await expect(app.page.getByText("No nail reports yet")).toBeVisible();
    await provideFixture({ ...app, api: foreman.api });
  },
});

async function startFailedReport(page: Page) {
  await clickButton(page, "New report");
  await page.getByLabel("Location").fill("Level 2, grid C4");
  await page.getByLabel("Observed spacing").fill("5 1/2");
  await page.getByRole("radio", { name: "Fail" }).click();
}

async function addPhoto(page: Page) {
  await clickButton(page, /^Add photo/);
  await clickButton(page, "Take photo");
  await expect(page.getByRole("button", { name: "Remove photo 1" })).toBeVisible();
}

async function submitFailedReport(page: Page) {
  await startFailedReport(page);
  await addPhoto(page);
  await clickButton(page, "Submit");
  await clickButton(page, "Submit and lock");
  await expect(page.getByText("Submitted and locked")).toBeVisible();
}

for (const isConnected of [true, false]) {
  test(`acceptance 9: submitting a failed item with no photo asks for one, ${isConnected ? "online" : "offline"}`, async ({
    foremanApp: { page, device },
  }) => {
    await device.setConnected(isConnected);
    await startFailedReport(page);

    await clickButton(page, "Submit");

    await expect(page.getByText("A failed item needs a photo.")).toBeInViewport();
    await expect(page.getByRole("button", { name: "Submit and lock" })).toHaveCount(0);
  });
}

test("a submitted report is locked and opens an issue", async ({ foremanApp: { page, api } }) => {
  await submitFailedReport(page);

  await expect(page.getByRole("heading", { name: "Nail report 1" })).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);
  expect((await getData(api.GET("/nail-issues"))).results).toMatchObject([
    { status: "open", location: "Level 2, grid C4", item: { observedSpacingIn: 5.5 } },
  ]);
});

test("a submitted report is shared as a PDF", async ({ foremanApp: { page } }) => {
  await submitFailedReport(page);

  const [download] = await Promise.all([page.waitForEvent("download"), clickButton(page, "Share PDF")]);

  expect(download.suggestedFilename()).toBe("Nail report 1.pdf");
  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF-/);
});

test("a report is submitted and its issue resolved offline, and both sync after a restart", async ({
  foremanApp: { page, device, launchAt, api },
}) => {
  await device.setConnected(false);
  await submitFailedReport(page);
  await clickButton(page, "Resolve issue");
  await page.getByLabel("How was it fixed?").fill("Added nails");
  await addPhoto(page);
  await clickButton(page, "Mark resolved");
  await expect(page.getByText("Issue resolved")).toBeVisible();

  await launchAt("/reports");
  await expect(page.getByText("4 items waiting to sync")).toBeVisible();
  await device.setConnected(true);

  await expect(page.getByRole("button", { name: /Report 1.*1 corrected/ })).toBeVisible();
  await expect(page.getByText(/waiting to sync/)).toHaveCount(0);
  expect((await getData(api.GET("/nail-issues"))).results).toMatchObject([
    { status: "resolved", item: { resolution: { note: "Added nails", resolvedByName: "Frank Doyle" } } },
  ]);
});

test("an unsaved report keeps its text and photo through an offline restart", async ({
  foremanApp: { page, device, launchAt },
}) => {
  await device.setConnected(false);
  await startFailedReport(page);
  await addPhoto(page);

  await launchAt("/reports");
  await clickButton(page, /grid C4/);

  await expect(page.getByLabel("Observed spacing")).toHaveValue("5 1/2");
  await expect(page.getByRole("button", { name: "Remove photo 1" })).toBeVisible();
});

test("a rejected report stays deleted once its author deletes it", async ({ company, foremanApp }) => {
  const { page, device, launchAt } = foremanApp;
  const [project] = (await getData(company.admin.api.GET("/projects"))).results;
  await device.setConnected(false);
  await startFailedReport(page);
  await clickButton(page, "Save draft");
  await company.admin.api.PATCH("/projects/{id}", {
    params: { path: { id: project!.id } },
    body: { assignedUserIds: [] },
  });
  await device.setConnected(true);

  await clickButton(page, /grid C4.*Not accepted/);
  await clickButton(page, "Delete draft");
  await clickButton(page, "Delete");
  await expect(page.getByText("Draft deleted")).toBeVisible();
  await launchAt("/reports");

  await expect(page.getByText("No nail reports yet")).toBeVisible();
  await expect(page.getByText(/waiting to sync|not accepted/i)).toHaveCount(0);
  await expect(page.getByText("grid C4")).toHaveCount(0);
});
