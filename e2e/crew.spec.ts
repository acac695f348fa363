import type { Page } from "@playwright/test";

import { expect, test, type TestCompany } from "./support";
import { clockIn, listEntries } from "./support/clock";

async function createCrew(company: TestCompany) {
  const foreman = await company.createUser({ role: "foreman", firstName: "Frank", lastName: "Doyle" });
  const ana = await company.createUser({ face: "collins" });
  const luis = await company.createUser({ firstName: "Luis", lastName: "Ortega", face: "hopper" });
  const unenrolledWorker = await company.createUser({ firstName: "Eli", lastName: "Brandt" });
  await company.createProject({ assignedUserIds: [foreman.id, ana.id, luis.id, unenrolledWorker.id] });
  return { foreman, ana, unenrolledWorker };
}

async function punchWorker(page: Page, name: string, direction: "in" | "out"): Promise<void> {
  await page.getByRole("button", { name: `${name} Clock ${direction}` }).click();
  await expect(page.getByText(`${name} is ${direction}`)).toBeVisible();
}

test("a worker's punch appears on an open Crew status", async ({ company, openApp }) => {
  const { foreman, ana } = await createCrew(company);
  const { page } = await openApp(foreman);
  await page.getByRole("button", { name: "Crew status" }).click();
  const row = page.getByRole("button", { name: "Ana Reyes" });
  await expect(row).toContainText("No punch received");

  await clockIn((await openApp(ana)).page);

  await expect(row).toContainText("Working");
});

test("crew mode clocks in two workers, each with their own face check", async ({ company, openApp }) => {
  const { foreman } = await createCrew(company);
  const { page, device } = await openApp(foreman, "/crew");
  await page.getByRole("button", { name: "Clock in my crew" }).click();

  await punchWorker(page, "Ana Reyes", "in");
  await device.setFacePerson("hopper");
  await punchWorker(page, "Luis Ortega", "in");

  await expect
    .poll(() => listEntries(foreman))
    .toMatchObject([
      { userName: "Ana Reyes", status: "open", flags: [] },
      { userName: "Luis Ortega", status: "open", flags: [] },
    ]);
});

test("crew mode records a whole shift across cold starts with no network", async ({ company, openApp }) => {
  const { foreman } = await createCrew(company);
  const { page, device, launchAt } = await openApp(foreman, "/crew");
  const crewModeButton = page.getByRole("button", { name: "Clock in my crew" });
  await crewModeButton.click();
  await expect(page.getByText("Tap a name")).toBeVisible();
  await device.setConnected(false);

  for (const direction of ["in", "out"] as const) {
    await launchAt("/crew");
    await crewModeButton.click();
    await page.getByRole("radio", { name: `Clock ${direction}` }).click();
    await punchWorker(page, "Ana Reyes", direction);
  }
  await expect(page.getByRole("button", { name: "2 items waiting to sync" })).toBeVisible();
  await device.setConnected(true);

  await expect.poll(() => listEntries(foreman)).toMatchObject([{ userName: "Ana Reyes", status: "closed", flags: [] }]);
});

test("crew mode records the meal of a worker with no phone, with no network", async ({ company, openApp }) => {
  const { foreman } = await createCrew(company);
  const { page, device } = await openApp(foreman, "/crew");
  await page.getByRole("button", { name: "Clock in my crew" }).click();
  await expect(page.getByText("Tap a name")).toBeVisible();
  await device.setConnected(false);
  await punchWorker(page, "Ana Reyes", "in");

  await page.getByRole("radio", { name: "Break", exact: true }).click();
  await page.getByRole("button", { name: "Ana Reyes Meal" }).click();
  await page.getByRole("radio", { name: "End break" }).click();
  await page.getByRole("button", { name: "Ana Reyes End" }).click();
  await expect(page.getByText("Ana Reyes is back")).toBeVisible();
  await device.setConnected(true);

  await expect
    .poll(() => listEntries(foreman))
    .toMatchObject([{ breaks: [{ type: "meal", end: expect.any(String) }] }]);
});

test("crew mode refuses another worker's face, and the foreman records the time", async ({ company, openApp }) => {
  const { foreman } = await createCrew(company);
  const { page } = await openApp(foreman, "/crew");
  await page.getByRole("button", { name: "Clock in my crew" }).click();
  await page.getByRole("button", { name: "Luis Ortega Clock in" }).click();
  await expect(page.getByText("Face did not match")).toBeVisible();

  await page.getByRole("button", { name: "Record time" }).click();
  await page.getByRole("button", { name: "Record clock-in" }).click();

  await expect
    .poll(() => listEntries(foreman))
    .toMatchObject([{ userName: "Luis Ortega", flags: ["recorded_by_foreman"] }]);
});

test("Ask my foreman, then Record time, puts the worker on the clock", async ({ company, openApp }) => {
  const { foreman, unenrolledWorker } = await createCrew(company);
  const { page: foremanPage } = await openApp(foreman, "/crew");
  const { page: workerPage } = await openApp(unenrolledWorker);
  await workerPage.getByRole("button", { name: "CLOCK IN" }).click();
  await workerPage.getByRole("button", { name: "Ask my foreman" }).click();

  await foremanPage.getByRole("button", { name: "Record time for Eli Brandt" }).click();
  await foremanPage.getByRole("button", { name: "Record clock-in" }).click();

  await expect(workerPage.getByText("On the clock")).toBeVisible();
  await expect(foremanPage.getByRole("button", { name: /Eli Brandt.*Working/ })).toBeVisible();
  await expect(foremanPage.getByText("Needs attention")).toBeHidden();
});
