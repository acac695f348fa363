import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import type { Database } from "@/dev/server/database";
import { renderApp } from "@/dev/testing/renderApp";
import { renderTicket } from "@/dev/testing/renderTicket";
import { fillField, pressButton } from "@/dev/testing/userActions";

const LIST_URL = "hourbeam://reports?section=tickets";

function addClockedTime(database: Database) {
  const createClockedTime = (name: string, clockedMinutes: number, verifiedMinutes: number) => ({
    worker: { userId: name, name, trade: "Carpenter" },
    clockedMinutes,
    verifiedMinutes,
    isClockedIn: false,
  });
  database.clockedTimes = [createClockedTime("Ana Reyes", 224, 224), createClockedTime("Luis Ortega", 120, 0)];
}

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

test("fills the unit and cost of a recent material", async () => {
  await renderTicket("foreman");
  await pressButton("Add material");

  await userEvent.press(await screen.findByRole("radio", { name: "Concrete mix" }));

  expect(screen.getByLabelText("Unit")).toHaveDisplayValue("bags");
  expect(screen.getByLabelText("Unit cost")).toHaveDisplayValue("12.50");
});

test("fills labor from clocked time, rounded down, and marks what is verified", async () => {
  await renderTicket("foreman", addClockedTime);

  await pressButton("Fill from clocked time");
  await pressButton("Done");

  expect(screen.getByRole("button", { name: /Ana Reyes/ })).toHaveTextContent(/Clocked on site3\.5 h/);
  expect(screen.getByRole("button", { name: /Luis Ortega/ })).toHaveTextContent(/Not verified2 h/);
});

test("leaves a deselected worker off the filled labor", async () => {
  await renderTicket("foreman", addClockedTime);
  await pressButton("Fill from clocked time");

  await userEvent.press(screen.getByRole("checkbox", { name: /Luis Ortega/ }));
  await pressButton("Done");

  expect(screen.queryByText("Luis Ortega")).not.toBeOnTheScreen();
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

test("removes a deleted ticket from the list before the deletion syncs", async () => {
  const { restartApp, server } = await renderTicket("foreman");
  server.failRequests("post", "/sync", "network_error");

  await pressButton("Ticket options");
  await pressButton("Delete ticket");
  await pressButton("Delete");
  await restartApp(LIST_URL);

  expect(await screen.findByText("No tickets yet")).toBeOnTheScreen();
});

test("counts all of a ticket's offline changes as one waiting item", async () => {
  const { network } = await renderTicket("foreman", addClockedTime);
  await pressButton("Fill from clocked time");
  await pressButton("Done");
  await act(() => network.setConnected(false));

  await pressButton("Submit");

  expect(await screen.findByText("1 item waiting to sync")).toBeOnTheScreen();
});
