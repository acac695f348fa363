import { tz } from "@date-fns/tz";
import { addMinutes, getISODay, subDays } from "date-fns";

import type { Company } from "@/services/api/types";

import { COMPANY_TIME_ZONE, expect, getData, test, TestCompany } from "./support";
import { sendOffSiteAttempt } from "./support/alerts";
import { clockIn, clockOut, createAssignedWorker } from "./support/clock";

test("acceptance 6: a clock-in at 38 h 05 m sends the PM a single overtime alert", async ({ openApp }) => {
  // The week began five days ago, so the hours fit into it on any weekday, even if the test crosses midnight.
  const weekStartDay = getISODay(subDays(Date.now(), 5), { in: tz(COMPANY_TIME_ZONE) }) as Company["weekStartDay"];
  const company = await TestCompany.create({ weekStartDay });
  const pm = await company.createProjectManager();
  const { worker } = await createAssignedWorker(company);
  // The earlier hours are on a project whose rule is off, so that only the clock-in can fire the alert.
  const { id: projectId } = await company.createProject({ name: "Elm Street" });
  await getData(pm.api.POST("/alert-rules", { body: { type: "approaching_overtime", projectId, enabled: false } }));
  for (const [index, minutes] of [600, 600, 600, 485].entries()) {
    const inAt = subDays(Date.now(), index + 1);
    const outAt = addMinutes(inAt, minutes);
    await company.createEntry({ userId: worker.id, projectId, inAt: inAt.toISOString(), outAt: outAt.toISOString() });
  }
  const { page: pmPage } = await openApp(pm, "/alerts");
  const { page: workerPage } = await openApp(worker);
  await expect(pmPage.getByText("No alerts yet")).toBeVisible();

  await clockIn(workerPage);

  const alertRow = pmPage.getByRole("button", { name: "Ana Reyes is near overtime" });
  await expect(alertRow).toContainText(/38 h 0[56] m of 40 h/);
  await expect(pmPage.getByRole("tab", { name: "Alerts" })).toContainText("1");
  await clockOut(workerPage);
  await alertRow.click();
  await expect(pmPage).toHaveURL(/\/entries\//);
  await expect
    .poll(async () => (await getData(pm.api.GET("/alerts"))).results)
    .toMatchObject([{ type: "approaching_overtime", readBy: [pm.id] }]);
});

test("a new alert shows a banner on another tab, which opens its details", async ({ company, openApp }) => {
  const { worker, project } = await createAssignedWorker(company);
  const { page } = await openApp(company.admin, "/alerts");
  await expect(page.getByText("No alerts yet")).toBeVisible();
  await page.getByRole("tab", { name: "More" }).click();

  await sendOffSiteAttempt(worker.api, project.id);

  await page.getByTestId("toastAnimatedContainer").getByText("Ana Reyes tried to clock in off site").click();
  await expect(page.getByText("No punch received")).toBeVisible();
});

test("a project rule sends that project's alerts only to its recipients", async ({ company, openApp }) => {
  const { worker, project } = await createAssignedWorker(company);
  const pm = await company.createProjectManager();
  const { page } = await openApp(company.admin, "/alerts");
  await page.getByRole("radio", { name: "Rules" }).click();
  await page.getByRole("button", { name: "Project rule" }).click();
  await page.getByRole("button", { name: "Project:" }).click();
  await page.getByRole("radio", { name: project.name }).click();
  await page.getByRole("button", { name: "Alert type:" }).click();
  await page.getByRole("radio", { name: "Off-site clock-in" }).click();
  await page.getByRole("button", { name: "Send to:" }).click();
  await page.getByRole("checkbox", { name: pm.name }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Save rule" }).click();
  await expect(page.getByText("Only to Priya Nair")).toBeVisible();

  await sendOffSiteAttempt(worker.api, project.id);

  expect((await getData(pm.api.GET("/alerts"))).results).toHaveLength(1);
  expect((await getData(company.admin.api.GET("/alerts"))).results).toEqual([]);
});
