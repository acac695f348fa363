import { act, screen, waitFor } from "@testing-library/react-native";

import { createNailReport } from "@/dev/server/nailReports";
import { renderApp, type RenderedApp } from "@/dev/testing/renderApp";
import { waitUntilIdle } from "@/dev/testing/startApp";
import { fillField, pressButton } from "@/dev/testing/userActions";
import type { Schemas } from "@/services/api/types";
import { selectQueueRecords, type SyncItem } from "@/services/sync";

/** Opens the foreman's Reports tab. Each of `reports` defaults to their own, on their project. */
export async function renderReportList(...reports: Partial<Schemas["NailReport"]>[]): Promise<RenderedApp> {
  const app = await renderApp({
    role: "foreman",
    url: "hourbeam://reports",
    prepare({ server: { database }, user }) {
      const projectId = database.projects[0]!.id;
      database.nailReports = reports.map((report) => createNailReport({ projectId, authorId: user.id, ...report }));
    },
  });
  await screen.findAllByText(reports.length === 0 ? "No nail reports yet" : /Dana Whitt/);
  await act(() => waitUntilIdle(app.store));
  return app;
}

/** Starts a report for "Level 3" whose one item is specified at 6 in. */
export async function startReport(observedSpacing: string): Promise<void> {
  await pressButton("New report");
  await fillField("Location", "Level 3");
  await fillField("Observed spacing", observedSpacing);
}

export async function addPhoto(): Promise<void> {
  await pressButton(/^Add photo/);
  await pressButton("Take photo");
  await screen.findByRole("button", { name: "Remove photo 1" });
}

export async function submitReport(): Promise<void> {
  await pressButton("Submit");
  await pressButton("Submit and lock");
  await screen.findByText("Submitted and locked");
}

/** Waits for the queue to drain, and returns the last item that the server received. */
export async function waitForLastSyncItem({ server, store }: RenderedApp): Promise<SyncItem | undefined> {
  await waitFor(() => expect(server.database.syncItems).not.toEqual([]));
  await waitFor(() => expect(selectQueueRecords(store.getState())).toEqual([]));
  return server.database.syncItems.at(-1)?.item;
}
