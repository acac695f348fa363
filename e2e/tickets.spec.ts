import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { createUniqueEmail, expect, getData, readMail, test as baseTest, type TestUser } from "./support";
import { createProjectWithShift, getPastDate, sendSignedTicket } from "./support/fieldRecords";
import { clickButton } from "./support/forms";
import { drawSignature } from "./support/tickets";

const LIST_PATH = "/reports?section=tickets";

const test = baseTest.extend<{ crew: { foreman: TestUser; worker: TestUser } }>({
  crew: async ({ company }, provideFixture) => {
    const foreman = await company.createUser({ role: "foreman", firstName: "Frank", lastName: "Doyle" });
    const worker = await company.createUser({ trade: "Carpenter" });
    await company.createProject({ assignedUserIds: [foreman.id, worker.id] });
    await provideFixture({ foreman, worker });
  },
});

async function startTicket(page: Page) {
  await clickButton(page, "New ticket");
  await page.getByLabel("Work done").fill("Patch slab at stair 2");
}

async function addLine(page: Page, buttonName: string, fields: Record<string, string>) {
  await clickButton(page, buttonName);
  for (const [label, text] of Object.entries(fields)) {
    await page.getByRole("textbox", { name: label, exact: true }).fill(text);
  }
  await clickButton(page, "Add");
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

async function addBagsAndMixer(page: Page) {
  await addLine(page, "Add material", { Item: "Concrete mix", Quantity: "3", Unit: "bags", "Unit cost": "$12.50" });
  await addLine(page, "Add equipment", { Item: "Mixer", Hours: "2", "Rate per hour": "40" });
}

async function addLabor(page: Page) {
  await clickButton(page, "Add labor");
  await clickButton(page, /^Worker/);
  await page.getByRole("radio", { name: "Ana Reyes" }).click();
  await page.getByLabel("Hours").fill("3,5");
  await clickButton(page, "Add");
}

async function signTicket(page: Page) {
  await clickButton(page, /Customer signature/);
  await page.getByLabel("Full name").fill("Morgan Ellis");
  await clickButton(page, "Continue to sign");
  await drawSignature(page);
  await clickButton(page, "Sign ticket");
  await expectLockedTicket(page);
}

async function expectLockedTicket(page: Page) {
  await expect(page.getByText("Signed by Morgan Ellis")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await expect(page.getByRole("button", { name: /^Add|Concrete mix|Mixer|Save draft|Submit/ })).toHaveCount(0);
}

async function listTickets(user: TestUser) {
  return (await getData(user.api.GET("/tickets"))).results;
}

test("acceptance 8: a ticket totals $117.50 and is read-only after signing", async ({ crew, openApp }) => {
  const { page } = await openApp(crew.foreman, LIST_PATH);
  await startTicket(page);
  await clickButton(page, "Save draft");
  await clickButton(page, /Ticket 1/);

  await addBagsAndMixer(page);
  await expect(page.getByText("$117.50").last()).toBeVisible();
  await signTicket(page);

  await expect
    .poll(() => listTickets(crew.foreman))
    .toMatchObject([{ number: 1, status: "signed", totalCents: 11750, signerName: "Morgan Ellis" }]);
});

test("acceptance 8: a ticket signed offline stays locked after a restart and syncs", async ({ crew, openApp }) => {
  const { page, device, launchAt } = await openApp(crew.foreman, LIST_PATH);
  await expect(page.getByText("No tickets yet")).toBeVisible();
  await page.waitForLoadState("networkidle");
  await device.setConnected(false);

  await startTicket(page);
  await addLabor(page);
  await addBagsAndMixer(page);
  await expect(page.getByText("$117.50").last()).toBeVisible();
  await clickButton(page, "Add photo");
  await clickButton(page, "Take photo");
  await expect(page.getByRole("button", { name: "Remove photo 1" })).toBeVisible();
  await signTicket(page);

  await launchAt(LIST_PATH);
  await expect(page.getByText("2 items waiting to sync").last()).toBeVisible();
  await clickButton(page, /Patch slab/);
  await expectLockedTicket(page);
  await device.setConnected(true);

  await expect(page.getByRole("heading", { name: "Ticket 1" })).toBeVisible();
  await expect
    .poll(() => listTickets(crew.foreman))
    .toMatchObject([
      {
        status: "signed",
        totalCents: 11750,
        labor: [{ hours: 3.5, trade: "Carpenter" }],
        photoIds: [expect.any(String)],
      },
    ]);
});

test("a worker's hours join the foreman's open editor without replacing unsaved lines", async ({ crew, openApp }) => {
  const { page } = await openApp(crew.foreman, LIST_PATH);
  await startTicket(page);
  await clickButton(page, "Save draft");
  await clickButton(page, /Ticket 1/);
  await addBagsAndMixer(page);

  const { page: workerPage } = await openApp(crew.worker, LIST_PATH);
  await clickButton(workerPage, /Ticket 1/);
  await addLine(workerPage, "Add labor", { Hours: "3.5" });
  await clickButton(workerPage, "Save");
  await expect(page.getByRole("button", { name: "Ana Reyes" })).toBeVisible();
  await clickButton(page, "Submit");

  await expect
    .poll(() => listTickets(crew.foreman))
    .toMatchObject([{ status: "submitted", totalCents: 11750, labor: [{ authorId: crew.worker.id, hours: 3.5 }] }]);
  await expect(workerPage.getByText("No open tickets")).toBeVisible();
});

test("approval needs a priced rate class and freezes the grand total", async ({ company, crew, openApp }) => {
  const { page } = await openApp(await company.createProjectManager(), LIST_PATH);
  await startTicket(page);
  await addLabor(page);
  await addBagsAndMixer(page);
  await signTicket(page);
  await clickButton(page, "Approve");
  await expect(page.getByText("Every labor line needs a rate class with a rate.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Approve ticket" })).toBeDisabled();

  await clickButton(page, "Edit rate classes");
  await clickButton(page, "Add rate class");
  await page.getByLabel("Name").fill("Carpenter");
  await page.getByLabel("Rate per hour").fill("68");
  await clickButton(page, "Save");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await clickButton(page, "Back");
  await page.getByRole("textbox", { name: "Labor markup" }).fill("10");
  await expect(page.getByText("$379.30")).toBeVisible();
  await clickButton(page, "Approve ticket");

  await expect(page.getByText("Approved by Priya Nair")).toBeVisible();
  expect(await listTickets(company.admin)).toMatchObject([{ pricing: { grandTotalCents: 37930 } }]);
  expect(await listTickets(crew.foreman)).toMatchObject([{ status: "approved", pricing: null }]);
});

test("approval is disabled until a grand total that failed to load is retried", async ({ company, openApp }) => {
  const { worker, project } = await createProjectWithShift(company);
  await getData(company.admin.api.POST("/rate-classes", { body: { name: "Carpenter", hourlyRateCents: 6800 } }));
  const ticketId = await sendSignedTicket(company.admin, project.id, worker, getPastDate(1));
  const { page } = await openApp(company.admin, `/tickets/${ticketId}`);
  const approveButton = page.getByRole("button", { name: "Approve ticket" });
  await clickButton(page, "Approve");
  await expect(approveButton).toBeEnabled();

  await page.route("**/pricing-preview", (route) => route.abort());
  await page.getByRole("textbox", { name: "Labor markup" }).fill("10");
  await expect(page.getByText("The total did not load")).toBeVisible();
  await expect(approveButton).toBeDisabled();

  await page.unroute("**/pricing-preview");
  await clickButton(page, /The total did not load/);
  await expect(page.getByText("$299.30")).toBeVisible();
  await expect(approveButton).toBeEnabled();
});

test("a rejected ticket is copied to a new draft", async ({ company, crew, openApp }) => {
  const { page } = await openApp(company.admin, LIST_PATH);
  await startTicket(page);
  await addBagsAndMixer(page);
  await signTicket(page);

  await clickButton(page, "Reject");
  await page.getByRole("textbox", { name: "Reason" }).fill("The mixer is ours");
  await clickButton(page, "Reject ticket");
  await clickButton(page, "Copy to new ticket");
  await clickButton(page, /Mixer/);
  await clickButton(page, "Remove line");
  await clickButton(page, "Save draft");

  await expect
    .poll(() => listTickets(crew.foreman))
    .toMatchObject([
      { number: 2, status: "draft", totalCents: 3750 },
      { number: 1, status: "rejected", totalCents: 11750, rejectionReason: "The mixer is ours" },
    ]);
});

test("a signed ticket's PDF is shared and emailed", async ({ crew, openApp }) => {
  const { page } = await openApp(crew.foreman, LIST_PATH);
  const email = createUniqueEmail();
  await startTicket(page);
  await addBagsAndMixer(page);
  await signTicket(page);

  const [download] = await Promise.all([page.waitForEvent("download"), clickButton(page, "Share PDF")]);
  await clickButton(page, "Ticket options");
  await clickButton(page, "Email PDF");
  await page.getByLabel("Send to").fill(email);
  await clickButton(page, "Send");

  expect(await readFile(await download.path(), "latin1")).toMatch(/^%PDF/);
  expect((await readMail(email, /Morgan Ellis signed it/)).attachments).toMatchObject([
    { mimeType: "application/pdf" },
  ]);
});
