import { expect, getData, test, TestCompany } from "./support";
import { createAssignedWorker, getLastWeekInstant, getLastWeekShift, getLastWeekStart } from "./support/clock";

async function createWorkerWithEntry(company: TestCompany) {
  const { worker, project } = await createAssignedWorker(company);
  const entry = await company.createEntry({
    userId: worker.id,
    projectId: project.id,
    ...getLastWeekShift(0, "15:30"),
  });
  return { worker, entry };
}

test("acceptance 10: a worker who opens a colleague's entry by deep link is denied access", async ({
  company,
  openApp,
}) => {
  const { entry } = await createWorkerWithEntry(company);
  const colleague = await company.createUser({ firstName: "Luis", lastName: "Ortega" });

  const { page } = await openApp(colleague, `/entries/${entry.id}`);

  await expect(page.getByText("Access denied")).toBeVisible();
  await expect(page.getByText("7:00 AM – 3:30 PM")).toBeHidden();
});

test("the admin of another company is denied access to an entry", async ({ company, openApp }) => {
  const { entry } = await createWorkerWithEntry(company);
  const otherCompany = await TestCompany.create({ name: "Other Build Co" });

  const { page } = await openApp(otherCompany.admin, `/entries/${entry.id}`);

  await expect(page.getByText("Access denied")).toBeVisible();
});

test("My hours shows the same total and overtime as the server's timesheet", async ({ company, openApp }) => {
  const { worker, project } = await createAssignedWorker(company);
  for (const dayIndex of [0, 1, 2, 3, 4]) {
    await company.createEntry({ userId: worker.id, projectId: project.id, ...getLastWeekShift(dayIndex, "16:00") });
  }
  const { page } = await openApp(worker, "/hours");

  await page.getByRole("button", { name: "Previous week" }).click();

  await expect(page.getByRole("heading", { name: "Week total: 42 h 30 m" })).toBeVisible();
  await expect(page.getByText("2 h 30 m overtime")).toBeVisible();
  const query = { weekStart: getLastWeekStart() };
  const timesheets = await getData(worker.api.GET("/timesheets", { params: { query } }));
  expect(timesheets.results).toMatchObject([{ regularMinutes: 2400, overtimeMinutes: 150 }]);
});

test("an edit clears the worker's sign-off and appears in the entry's history", async ({ company, openApp }) => {
  const { worker, entry } = await createWorkerWithEntry(company);
  const { page } = await openApp(worker, "/hours");
  await page.getByRole("button", { name: "Previous week" }).click();
  await page.getByRole("button", { name: "My hours are correct" }).click();
  await page.getByRole("button", { name: "Confirm" }).click();
  await expect(page.getByText("Hours confirmed")).toBeVisible();

  const body = { ...entry, outAt: getLastWeekInstant(0, "16:00"), editReason: "Stayed to unload" };
  await getData(company.admin.api.PUT("/time-entries/{id}", { params: { path: { id: entry.id } }, body }));

  await expect(page.getByRole("button", { name: "My hours are correct" })).toBeVisible();
  await page.getByRole("button", { name: "Edited" }).click();
  await expect(page.getByText("Edited by Jo Marsh")).toBeVisible();
  await expect(page.getByText("4:00 PM (was 3:30 PM)")).toBeVisible();
});

test("a reported problem reaches the office, whose answer returns to the worker", async ({ company, openApp }) => {
  const { worker, entry } = await createWorkerWithEntry(company);
  const { page } = await openApp(worker, `/entries/${entry.id}`);
  await page.getByRole("button", { name: "Report a problem" }).click();
  await page.getByLabel("What is wrong?").fill("I left at 4:00 PM");
  await page.getByRole("button", { name: "Send" }).click();
  await expect(page.getByText("No answer yet")).toBeVisible();

  const { results } = await getData(company.admin.api.GET("/correction-requests"));
  expect(results).toMatchObject([{ entryId: entry.id, message: "I left at 4:00 PM" }]);
  const params = { path: { id: results[0]!.id } };
  await getData(company.admin.api.POST("/correction-requests/{id}/resolve", { params, body: { reason: "Fixed" } }));

  await expect(page.getByText("Jo Marsh: Fixed")).toBeVisible();
});
