import { act, screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "@/dev/testing/renderApp";
import { renderTicket } from "@/dev/testing/renderTicket";
import { fillField, pressButton, pressRadio } from "@/dev/testing/userActions";

const LIST_URL = "hourbeam://reports?section=tickets";

async function addOwnHours() {
  await pressButton("Add labor");
  await fillField("Hours", "3.5");
  await pressButton("Add");
}

test("queues only the line that changed", async () => {
  const { ticket, listUploadedItems } = await renderTicket("foreman");
  await pressButton(/Concrete mix/);
  await fillField("Quantity", "4");
  await pressButton("Save");

  await pressButton("Save draft");

  const line = { id: ticket.materials[0]!.id, qty: 4 };
  await waitFor(() => expect(listUploadedItems()).toMatchObject([{ type: "ticket_line_save", line }]));
});

test("refuses to submit a ticket with no lines", async () => {
  const { listUploadedItems } = await renderTicket("foreman");
  await pressButton(/Concrete mix/);
  await pressButton("Remove line");

  await pressButton("Submit");

  expect(await screen.findByText("Add at least one labor, material or equipment line.")).toBeOnTheScreen();
  expect(listUploadedItems()).toEqual([]);
});

test("states that a submitted ticket is waiting for a signature", async () => {
  await renderTicket("foreman", ({ tickets }) => Object.assign(tickets[0]!, { status: "submitted" }));

  expect(screen.getByText("Submitted, waiting for a signature")).toBeOnTheScreen();
});

test("fills the unit and cost of a recent material", async () => {
  await renderTicket("foreman");
  await pressButton("Add material");

  await pressRadio("Concrete mix");

  expect(screen.getByLabelText("Unit")).toHaveDisplayValue("bags");
  expect(screen.getByLabelText("Unit cost")).toHaveDisplayValue("12.50");
});

test("offers a worker neither another author's line nor submission nor signing", async () => {
  await renderTicket("worker");

  expect(screen.queryByRole("button", { name: /Concrete mix|Submit|Customer signature/ })).not.toBeOnTheScreen();
});

test("keeps a worker's unsaved hours after the ticket has left their list", async () => {
  const { server, pushGateway, listUploadedItems } = await renderTicket("worker");
  await addOwnHours();
  server.database.tickets = [];
  await act(() => pushGateway.emitMessage({ type: "change", topic: "tickets" }));
  await screen.findByText(/no longer open/);

  await pressButton("Save");

  await waitFor(() => expect(listUploadedItems()).toMatchObject([{ type: "ticket_line_save", line: { hours: 3.5 } }]));
});

test("restores a new ticket from the list after the app is killed", async () => {
  const { restartApp } = await renderApp({ role: "foreman", url: LIST_URL });
  await pressButton("New ticket");
  await fillField("Work done", "Patch slab");

  await restartApp(LIST_URL);
  await pressButton(/Not saved/);

  expect(await screen.findByLabelText("Work done")).toHaveDisplayValue("Patch slab");
});

test("does not restore discarded changes", async () => {
  const { restartApp, url } = await renderTicket("foreman");
  await fillField("Work done", "Other work");

  await pressButton("Ticket options");
  await pressButton("Discard changes");
  await pressButton("Discard");
  await restartApp(url);

  expect(await screen.findByLabelText("Work done")).toHaveDisplayValue("Patch slab at stair 2");
});

test("lists a voided ticket under its number before the change syncs", async () => {
  const { restartApp, server } = await renderTicket("foreman");
  server.failRequests("post", "/sync", "network_error");

  await pressButton("Ticket options");
  await pressButton("Void ticket");
  await pressButton("Void ticket");
  await restartApp(LIST_URL);
  await pressButton(/Ticket 1.*Voided/);

  expect(await screen.findByText("This ticket will not be billed.")).toBeOnTheScreen();
});

test("restores an open line sheet after the app is killed", async () => {
  const { restartApp } = await renderApp({ role: "foreman", url: LIST_URL });
  await pressButton("New ticket");
  await pressButton("Add material");
  await fillField("Item", "Rebar");

  await restartApp(LIST_URL);
  await pressButton(/Not saved/);

  expect(await screen.findByLabelText("Item")).toHaveDisplayValue("Rebar");
});

test("does not restore a canceled line sheet", async () => {
  const { restartApp } = await renderApp({ role: "foreman", url: LIST_URL });
  await pressButton("New ticket");
  await pressButton("Add material");
  await fillField("Item", "Rebar");

  await pressButton("Cancel");
  await restartApp(LIST_URL);

  expect(await screen.findByText("No tickets yet")).toBeOnTheScreen();
});

test("counts all of a ticket's offline changes as one waiting item", async () => {
  const { network } = await renderTicket("foreman");
  await fillField("Work done", "Other work");
  await act(() => network.setConnected(false));

  await pressButton("Submit");

  expect(await screen.findByText("1 item waiting to sync")).toBeOnTheScreen();
});
