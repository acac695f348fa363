import { createFixNearSite, expect, getData, test } from "./support";
import { clockIn, clockOut, createAssignedWorker, listEntries } from "./support/clock";

test("acceptance 2: a clock-in 80 m from the site opens an entry with its position and face score", async ({
  company,
  openApp,
}) => {
  const { worker } = await createAssignedWorker(company);
  const { page, device } = await openApp(worker);
  await device.setFix(createFixNearSite({ distanceM: 80, accuracyM: 10 }));

  await clockIn(page);

  await expect.poll(() => listEntries(worker)).toMatchObject([{ status: "open", inAccuracyM: 10 }]);
  const faceScore = (await listEntries(worker))[0]!.faceScoreIn!;
  expect(faceScore).toBeGreaterThanOrEqual(0.8);
  await page.getByRole("button", { name: "My hours this week" }).click();
  await page.getByRole("button", { name: /– now.*Open/ }).click();
  await expect(page.getByText("39.73992, -104.99030")).toBeVisible();
  await expect(page.getByText("80 m (limit 150 m)")).toBeVisible();
  await expect(page.getByText(faceScore.toFixed(2), { exact: true })).toBeVisible();
});

test("acceptance 3: a clock-in 400 m from the site is blocked with the distance and alerts the PM", async ({
  company,
  openApp,
}) => {
  const { worker } = await createAssignedWorker(company);
  const pm = await company.createProjectManager();
  const pmApp = await openApp(pm, "/alerts");
  const { page, device } = await openApp(worker);
  await device.setFix(createFixNearSite({ distanceM: 400 }));

  await page.getByRole("button", { name: "CLOCK IN" }).click();

  await expect(page.getByText("You are 400 m from the site")).toBeVisible();
  await expect(pmApp.page.getByRole("button", { name: "Ana Reyes tried to clock in off site" })).toBeVisible();
  expect((await getData(pm.api.GET("/alerts"))).results).toMatchObject([{ type: "outside_fence_attempt" }]);
  expect(await listEntries(worker)).toEqual([]);
});

test("acceptance 4: a different person is refused three times and the PM gets a face mismatch alert", async ({
  company,
  openApp,
}) => {
  const { worker } = await createAssignedWorker(company);
  const pm = await company.createProjectManager();
  const pmApp = await openApp(pm, "/alerts");
  const { page, device } = await openApp(worker);
  await device.setFacePerson("hopper");

  await page.getByRole("button", { name: "CLOCK IN" }).click();
  await page.getByRole("button", { name: "Retry" }).click();
  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByRole("heading", { name: "Face check is locked" })).toBeVisible();
  await expect(pmApp.page.getByRole("button", { name: "Ana Reyes failed the face check" })).toBeVisible();
  expect((await getData(pm.api.GET("/alerts"))).results).toMatchObject([{ type: "face_mismatch" }]);
  expect(await listEntries(worker)).toEqual([]);
});

test("a full shift with a rest and a meal is stored as one closed entry", async ({ company, openApp }) => {
  const { worker } = await createAssignedWorker(company);
  const { page } = await openApp(worker);

  await clockIn(page);
  for (const breakName of ["Rest (paid)", "Meal (unpaid)"]) {
    await page.getByRole("button", { name: "Start break" }).click();
    await page.getByRole("button", { name: breakName }).click();
    await page.getByRole("button", { name: "End break" }).click();
  }
  await clockOut(page);

  const breaks = [
    { type: "rest", end: expect.any(String) },
    { type: "meal", end: expect.any(String) },
  ];
  await expect.poll(() => listEntries(worker)).toMatchObject([{ status: "closed", breaks, flags: ["short_meal"] }]);
});

test("a phone that starts with no network clocks in, restarts, clocks out and later syncs the shift", async ({
  company,
  openApp,
}) => {
  const { worker } = await createAssignedWorker(company);
  const { page, device, launchAt } = await openApp(worker);
  await expect(page.getByRole("button", { name: "CLOCK IN" })).toBeEnabled();
  await device.setConnected(false);

  await launchAt("/");
  await clockIn(page);
  await launchAt("/");
  await clockOut(page);
  await expect(page.getByText("2 items waiting to sync")).toBeVisible();
  await device.setConnected(true);

  await expect.poll(() => listEntries(worker)).toMatchObject([{ status: "closed", flags: [] }]);
});

test("Switch job closes the entry and opens the next at the same instant", async ({ company, openApp }) => {
  const { worker } = await createAssignedWorker(company);
  const clinicFix = createFixNearSite({ distanceM: 5000 });
  await company.createProject({ name: "Mesa Clinic", siteLat: clinicFix.lat, assignedUserIds: [worker.id] });
  const { page, device } = await openApp(worker);
  await clockIn(page);
  await device.setFix(clinicFix);

  await page.getByRole("button", { name: "Switch job" }).click();
  await page.getByRole("button", { name: "Oak Street" }).click();
  await page.getByRole("radio", { name: "Mesa Clinic" }).click();
  await page.getByRole("button", { name: "Switch now" }).click();

  await expect
    .poll(() => listEntries(worker))
    .toMatchObject([
      { projectName: "Oak Street", status: "closed" },
      { projectName: "Mesa Clinic", status: "open" },
    ]);
  const [firstEntry, secondEntry] = await listEntries(worker);
  expect(secondEntry!.inAt).toBe(firstEntry!.outAt);
});

test("Ask my foreman puts a worker with no face check on the crew status", async ({ company, openApp }) => {
  const worker = await company.createUser();
  const { id } = await company.createProject({ assignedUserIds: [worker.id] });
  const { page } = await openApp(worker);

  await page.getByRole("button", { name: "CLOCK IN" }).click();
  await page.getByRole("button", { name: "Ask my foreman" }).click();

  await expect(page.getByText("They can see that you first tried")).toBeVisible();
  const { members } = await getData(company.admin.api.GET("/projects/{id}/crew-status", { params: { path: { id } } }));
  expect(members[0]).toMatchObject({
    name: "Ana Reyes",
    helpRequest: { punchType: "clock_in", cause: "not_enrolled" },
  });
});
