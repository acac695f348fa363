import { expect, getData, test as baseTest } from "./support";
import { clockIn, createAssignedWorker, listEntries } from "./support/clock";
import { API_URL } from "./support/environment";
import type { App } from "./support/preview";

const test = baseTest.extend<{ rejectedPunch: App & { rejectionId: string } }>({
  /** A worker who was taken off the project while offline clocks in and reconnects. */
  rejectedPunch: async ({ company, openApp }, provideFixture) => {
    const { worker, project } = await createAssignedWorker(company);
    const app = await openApp(worker);
    await expect(app.page.getByRole("button", { name: "CLOCK IN" })).toBeEnabled();
    await app.device.setConnected(false);
    await getData(
      company.admin.api.PATCH("/projects/{id}", {
        params: { path: { id: project.id } },
        body: { assignedUserIds: [] },
      }),
    );
    await clockIn(app.page);
    await app.device.setConnected(true);
    await app.page.getByText("1 item was not accepted").click();
    await expect(app.page.getByText("The worker was not assigned to this project.")).toBeVisible();
    const { results } = await getData(company.admin.api.GET("/rejected-items"));
    await provideFixture({ ...app, rejectionId: results[0]!.id });
  },
});

test("a punch whose response is lost is sent again after a restart and stored once", async ({ company, openApp }) => {
  const { worker } = await createAssignedWorker(company);
  const { page, launchAt } = await openApp(worker);
  await page.route(`${API_URL}/sync`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await clockIn(page);
  await expect(page.getByText("1 item waiting to sync")).toBeVisible();

  await page.unrouteAll({ behavior: "wait" });
  await launchAt("/sync");

  await expect(page.getByText("Everything is synced")).toBeVisible();
  expect(await listEntries(worker)).toMatchObject([{ status: "open", flags: [] }]);
});

test("a punch survives a revoked token and syncs when its worker signs in again", async ({ company, openApp }) => {
  const { worker } = await createAssignedWorker(company);
  const { page, device } = await openApp(worker);
  await expect(page.getByRole("button", { name: "CLOCK IN" })).toBeEnabled();
  await device.setConnected(false);
  await clockIn(page);
  const params = { path: { id: worker.id } };
  await company.admin.api.POST("/users/{id}/revoke-access", { params });
  await device.setConnected(true);
  await expect(page.getByText("You were signed out")).toBeVisible();

  const { code } = await getData(company.admin.api.POST("/users/{id}/sign-in-code", { params }));
  await device.signInWithToken((await getData(company.admin.api.POST("/auth/verify", { body: { code } }))).token);

  await expect.poll(() => listEntries(company.admin)).toMatchObject([{ userId: worker.id, status: "open" }]);
});

test("a rejected punch leaves the worker's list when the PM applies it", async ({ company, rejectedPunch }) => {
  const params = { path: { id: rejectedPunch.rejectionId } };

  await getData(company.admin.api.POST("/rejected-items/{id}/apply", { params, body: { reason: "She was on site" } }));

  await expect(rejectedPunch.page.getByText("Everything is synced")).toBeVisible();
});

test("the worker reads the PM's reason for dismissing a rejected punch", async ({ company, rejectedPunch }) => {
  const params = { path: { id: rejectedPunch.rejectionId } };

  await getData(company.admin.api.POST("/rejected-items/{id}/dismiss", { params, body: { reason: "Sent home" } }));

  await expect(rejectedPunch.page.getByText("Your project manager’s reason: Sent home")).toBeVisible();
});

test("an offline punch made with the clock set back is flagged although the clock is corrected before the upload", async ({
  company,
  openApp,
}) => {
  const { worker } = await createAssignedWorker(company);
  const { page, device } = await openApp(worker);
  await expect(page.getByRole("button", { name: "CLOCK IN" })).toBeEnabled();
  await device.setConnected(false);
  await page.clock.setSystemTime(Date.now() - 5 * 60_000);
  await clockIn(page);

  await page.clock.setSystemTime(Date.now());
  await device.setConnected(true);

  await expect.poll(() => listEntries(worker)).toMatchObject([{ flags: ["clock_skew"] }]);
});
