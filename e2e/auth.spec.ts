import { createUniqueEmail, expect, getData, requestToken, test } from "./support";
import { requestEmailCode, signInByEmail } from "./support/signIn";

test("an invited user joins the inviting company, at the link that they opened", async ({ company, openApp }) => {
  const { email } = await company.createUser({ trade: "Carpenter" });
  const { page } = await openApp(null, "/profile");

  await signInByEmail(page, email);

  await expect(page.getByRole("heading", { name: "Profile" })).toBeVisible();
  await expect(page.getByText("Carpenter")).toBeVisible();
});

test("a wrong code can be corrected", async ({ openApp }) => {
  const { page } = await openApp(null);
  const code = await requestEmailCode(page, createUniqueEmail());

  await page.getByLabel("6-digit code").fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByText("That code is not right")).toBeVisible();
  await page.getByLabel("6-digit code").fill(code);

  await expect(page.getByRole("heading", { name: "Create company" })).toBeVisible();
});

test("a worker signs in with an office code typed in lowercase", async ({ company, openApp }) => {
  const { id } = await company.createUser();
  const { code } = await getData(company.admin.api.POST("/users/{id}/sign-in-code", { params: { path: { id } } }));
  const { page } = await openApp(null);

  await page.getByRole("button", { name: "I have a code from my office" }).click();
  await page.getByLabel("10-character code").fill(code.toLowerCase());
  await page.getByRole("tab", { name: "More" }).click();

  await expect(page.getByText("Worker · Test Build Co")).toBeVisible();
});

test("a user who is invited after signing in joins without a new code", async ({ company, openApp }) => {
  const email = createUniqueEmail();
  const { page } = await openApp({ token: await requestToken(email) });
  await expect(page.getByLabel("Company name")).toBeVisible();
  await getData(
    company.admin.api.POST("/users", { body: { firstName: "Ana", lastName: "Reyes", role: "worker", email } }),
  );

  await page.getByRole("button", { name: "Joining a crew instead?" }).click();

  await expect(page.getByText("You joined Test Build Co")).toBeVisible();
});

test("a form scrolls to its first error", async ({ openApp }) => {
  const { page } = await openApp({ token: await requestToken(createUniqueEmail()) });
  await page.setViewportSize({ width: 320, height: 400 });
  await page.getByLabel("Last name").fill("Marsh");
  await expect(page.getByText("Company name")).not.toBeInViewport();

  await page.getByRole("button", { name: "Create company" }).click();

  await expect(page.getByText("Company name")).toBeInViewport();
  await expect(page.getByLabel("Company name")).toBeFocused();
});

test("a deactivated worker is told so at the next start", async ({ company, openApp }) => {
  const worker = await company.createUser();
  const { page, launchAt } = await openApp(worker);
  await getData(company.admin.api.POST("/users/{id}/deactivate", { params: { path: { id: worker.id } } }));

  await launchAt("/");

  await expect(page.getByText("Your account is deactivated")).toBeVisible();
});
