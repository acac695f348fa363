import { screen } from "@testing-library/react-native";

import type { Database } from "@/dev/server/database";
import { renderApp } from "@/dev/testing/renderApp";
import { renderTicket } from "@/dev/testing/renderTicket";
import { fillField, pressButton, pressCheckbox } from "@/dev/testing/userActions";

function createClockedTime(name: string, clockedMinutes: number, verifiedMinutes: number) {
  const worker = { userId: name, name, trade: "Carpenter" };
  return { worker, clockedMinutes, verifiedMinutes, isClockedIn: false, claims: [] };
}

function addClockedTime(database: Database) {
  database.clockedTimes = [createClockedTime("Ana Reyes", 224, 224), createClockedTime("Luis Ortega", 120, 0)];
}

function addPartlyBilledTime(database: Database) {
  const claims = [{ ticketId: "other-ticket", minutes: 300 }];
  database.clockedTimes = [{ ...createClockedTime("Ana Reyes", 480, 480), claims }];
}

async function fillLabor() {
  await pressButton("Fill from clocked time");
  await pressButton("Done");
}

test("fills labor from clocked time, rounded down, and marks what is verified", async () => {
  await renderTicket("foreman", addClockedTime);

  await fillLabor();

  expect(screen.getByRole("button", { name: /Ana Reyes/ })).toHaveTextContent(/Clocked on site3\.5 h/);
  expect(screen.getByRole("button", { name: /Luis Ortega/ })).toHaveTextContent(/Not verified2 h/);
});

test("leaves a deselected worker off the filled labor", async () => {
  await renderTicket("foreman", addClockedTime);
  await pressButton("Fill from clocked time");

  await pressCheckbox(/Luis Ortega/);
  await pressButton("Done");

  expect(screen.queryByText("Luis Ortega")).not.toBeOnTheScreen();
});

test("fills only the hours that no other ticket bills", async () => {
  await renderTicket("foreman", addPartlyBilledTime);

  await fillLabor();

  expect(screen.getByRole("button", { name: /Ana Reyes/ })).toHaveTextContent(/Clocked on site3 h/);
});

test("does not verify hours that an earlier ticket bills", async () => {
  await renderTicket("foreman", addPartlyBilledTime);
  await fillLabor();

  await pressButton(/Ana Reyes/);
  await fillField("Hours", "4");
  await pressButton("Save");

  expect(screen.getByRole("button", { name: /Ana Reyes/ })).toHaveTextContent(/Not verified4 h/);
});

test("does not offer the hours of a ticket that is waiting to sync", async () => {
  const { server } = await renderApp({
    role: "foreman",
    url: "hourbeam://reports?section=tickets",
    prepare: ({ server: { database } }) => addClockedTime(database),
  });
  server.failRequests("post", "/sync", "network_error");
  await pressButton("New ticket");
  await fillLabor();
  await pressButton(/Luis Ortega/);
  await pressButton("Remove line");
  await pressButton("Save draft");

  await pressButton("New ticket");
  await fillLabor();

  expect(screen.queryByText("Ana Reyes")).not.toBeOnTheScreen();
});
