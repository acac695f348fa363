import { expect, test } from "./support";
import { API_URL } from "./support/environment";

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

test("a wide window shows the app in a phone frame, with a toolbar whose settings survive a reload", async ({
  page,
}) => {
  await page.goto(`/?apiUrl=${API_URL}`);
  await page.getByLabel("Airplane mode").check();
  await page.getByLabel("Position").selectOption("OAK: 400 m away");

  await page.reload();

  await expect(page.locator("iframe")).toHaveCSS("width", "390px");
  await expect(page.frameLocator("iframe").getByRole("button", { name: "Send code" })).toBeVisible();
  await expect(page.getByLabel("Airplane mode")).toBeChecked();
  await expect(page.getByLabel("Position")).toHaveValue("OAK: 400 m away");
});
