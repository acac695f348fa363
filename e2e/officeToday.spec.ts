import { expect, expectAccessiblePage, test } from "./support";
import { clockIn, createAssignedWorker } from "./support/clock";

test("a punch made in the app appears on Today without a reload", async ({ company, openApp, openOffice }) => {
  const { worker } = await createAssignedWorker(company);
  const app = await openApp(worker);
  const page = await openOffice(company.admin);
  const attendance = page.getByRole("region", { name: "On site now" });
  await expect(attendance).toContainText("0 of 1");
  let loadCount = 0;
  page.on("load", () => loadCount++);

  await clockIn(app.page);

  await expect(attendance).toContainText("1 of 1");
  await expect(page.getByRole("region", { name: "Latest clock-ins" })).toContainText(worker.name);
  expect(loadCount).toBe(0);
  await expectAccessiblePage(page);

  await attendance.getByRole("link", { name: "Oak Street" }).click();
  await expect(page.getByRole("row", { name: worker.name })).toContainText("On the clock");
  await expectAccessiblePage(page);
});

test("the set-up checklist follows a new company's progress", async ({ company, openOffice }) => {
  const page = await openOffice(company.admin);
  const checklist = page.getByRole("region", { name: "Set up Hourbeam" });
  await expect(checklist).toContainText("1 of 5");
  await expectAccessiblePage(page);

  await createAssignedWorker(company);

  await expect(checklist).toContainText("4 of 5");
});

test("a chart request that failed can be retried", async ({ company, openOffice }) => {
  const page = await openOffice(company.admin, "/office/review/");
  await page.route("**/week-chart/", (route) => route.abort(), { times: 1 });
  await page.goto("/office/");

  await page.getByRole("button", { name: "Try again" }).click();

  await expect(page.getByText("No hours yet")).toBeVisible();
});
