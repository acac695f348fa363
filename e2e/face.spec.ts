import type { Page } from "@playwright/test";

import { expect, getData, test } from "./support";

async function enrollFace(page: Page, buttonName: string): Promise<void> {
  await page.getByRole("button", { name: buttonName }).click();
  await page.getByRole("button", { name: "I agree" }).click();
}

test("a worker consents and enrolls with three selfies", async ({ company, openApp }) => {
  const worker = await company.createUser();
  const { page } = await openApp(worker, "/face");

  await enrollFace(page, "Set up my face");

  await expect(page.getByText("Face is set up")).toBeVisible();
  const profile = await getData(worker.api.GET("/users/{id}/face-profile", { params: { path: { id: worker.id } } }));
  expect(profile.sampleCount).toBe(3);
  expect(profile.templateVector).toHaveLength(128);
});

test("a worker enrolls their own face again", async ({ company, openApp }) => {
  const { page } = await openApp(await company.createUser({ face: "collins" }), "/face");

  await enrollFace(page, "Set up my face again");

  await expect(page.getByText("Face is set up")).toBeVisible();
});

test("a worker cannot enroll a friend's face over their own", async ({ company, openApp }) => {
  const { page, device } = await openApp(await company.createUser({ face: "collins" }), "/face");
  await device.setFacePerson("hopper");

  await enrollFace(page, "Set up my face again");

  await expect(page.getByText("This is not the face on file")).toBeVisible();
});

test("withdrawing consent deletes the template", async ({ company, openApp }) => {
  const worker = await company.createUser({ face: "collins" });
  const { page } = await openApp(worker, "/face");

  await page.getByRole("button", { name: "Withdraw consent" }).click();
  await page.getByRole("button", { name: "Delete my face data" }).click();

  await expect(page.getByText("Ask your office to allow face setup")).toBeVisible();
  expect((await getData(worker.api.GET("/face-profiles"))).results).toEqual([]);
});

test("a worker consents in Spanish on the admin's phone and can then clock in on their own", async ({
  company,
  openApp,
}) => {
  const worker = await company.createUser();
  await company.createProject({ assignedUserIds: [worker.id] });
  const { page: adminPage } = await openApp(company.admin, `/people/${worker.id}`);

  await adminPage.getByRole("button", { name: "Set up face on this phone" }).click();
  await adminPage.getByRole("button", { name: "Español" }).click();
  await expect(adminPage.getByText("firmas este consentimiento como Ana Reyes")).toBeVisible();
  await adminPage.getByRole("button", { name: "Acepto" }).click();
  await expect(adminPage.getByText("Rostro registrado")).toBeVisible();

  const { page: workerPage } = await openApp(worker);
  await workerPage.getByRole("button", { name: "CLOCK IN" }).click();
  await expect(workerPage.getByRole("button", { name: "CLOCK OUT" })).toBeVisible();
});
