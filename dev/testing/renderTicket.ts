import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import type { Database } from "@/dev/server/database";
import { addTicket } from "@/dev/server/tickets";
import { renderApp } from "@/dev/testing/renderApp";
import type { Role } from "@/services/api/types";

/** Opens a stored draft in the ticket editor. */
export async function renderTicket(role: Role, prepareDatabase?: (database: Database) => unknown) {
  const id = randomUUID();
  const url = `hourbeam://tickets/${id}`;
  const app = await renderApp({
    role,
    url,
    prepare({ server: { database } }) {
      addTicket(database, { id });
      prepareDatabase?.(database);
    },
  });
  await screen.findByText("Concrete mix");
  const { tickets, syncItems } = app.server.database;
  return { ...app, url, ticket: tickets[0]!, listUploadedItems: () => syncItems.map(({ item }) => item) };
}
