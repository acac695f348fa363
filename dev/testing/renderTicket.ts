import { randomUUID } from "node:crypto";

import { screen } from "@testing-library/react-native";

import type { Database } from "@/dev/server/database";
import { addTicket } from "@/dev/server/tickets";
import { renderApp } from "@/dev/testing/renderApp";
import { listReceivedItems } from "@/dev/testing/syncItems";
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
  return {
    ...app,
    url,
    ticket: app.server.database.tickets[0]!,
    listUploadedItems: () => listReceivedItems(app.server),
  };
}
