import { createUniqueEmail, expect, expectAccessiblePage, getData, readMail, test } from "./support";
import { createProjectWithShift, getPastDate, sendSignedTicket } from "./support/fieldRecords";

test("a signed ticket is priced, approved and emailed by keyboard", async ({ company, openOffice }) => {
  const { project, worker } = await createProjectWithShift(company);
  await getData(company.admin.api.POST("/rate-classes", { body: { name: "Carpenter", hourlyRateCents: 6800 } }));
  const ticketId = await sendSignedTicket(company.admin, project.id, worker, getPastDate(1));
  const page = await openOffice(company.admin, `/office/tickets/${ticketId}/`);
  await expect(page.getByRole("row", { name: "Ana Reyes" })).toContainText("8 h 03 m that day");
  await expectAccessiblePage(page);

  await page.getByRole("button", { name: "Price and approve" }).press("Enter");
  await page.getByRole("textbox", { name: "Labor" }).fill("10");
  await expect(page.getByRole("dialog").getByText("$299.30")).toBeVisible();
  await expectAccessiblePage(page);
  await page.keyboard.press("Enter");
  await expect(page.getByText("Approved by Jo Marsh")).toBeVisible();
  await expect(page.getByRole("main").getByText("$299.30")).toBeVisible();

  const customerEmail = createUniqueEmail();
  await page.getByRole("button", { name: "Email PDF" }).press("Enter");
  await page.getByLabel("Send to").fill(customerEmail);
  await page.keyboard.press("Enter");
  expect((await readMail(customerEmail, /ticket 1/)).attachments).toMatchObject([{ mimeType: "application/pdf" }]);
});

test("an old ticket is found by its age and rejected", async ({ company, openOffice }) => {
  const { project, worker } = await createProjectWithShift(company);
  await sendSignedTicket(company.admin, project.id, worker, getPastDate(40));
  await sendSignedTicket(company.admin, project.id, worker, getPastDate(1));
  const page = await openOffice(company.admin, "/office/tickets/");
  await expectAccessiblePage(page);

  await page.getByLabel("Age of the work").selectOption("30 days or older");
  await expect(page.getByRole("link", { name: "Ticket 2" })).toBeHidden();
  await page.getByRole("link", { name: "Ticket 1" }).press("Enter");
  await expect(page.getByText("No clocked time")).toBeVisible();
  await page.waitForLoadState();
  await page.getByRole("button", { name: "Reject" }).press("Enter");
  await page.getByLabel("Reason").fill("Covered by the contract");
  await page.getByRole("button", { name: "Reject ticket" }).press("Enter");

  await expect(page.getByText("Rejected by Jo Marsh")).toBeVisible();
});
