import { act, screen } from "@testing-library/react-native";

import { createTimeEntry } from "@/dev/server/factories";
import { renderApp, type RenderedApp } from "@/dev/testing/renderApp";
import { waitUntilIdle } from "@/dev/testing/startApp";
import { createInstant, setSystemTime } from "@/dev/testing/systemTime";
import { getUserByRole, type TestPhone } from "@/dev/testing/testPhone";
import type { CurrentUser, Role, TimeEntry } from "@/services/api/types";

export interface SupervisorAppOptions {
  role?: Exclude<Role, "worker">;
  /** Defaults to Thursday, October 8 at 07:30. */
  now?: string;
  /** By default, each is the worker's. */
  entries?: (Partial<TimeEntry> & { inAt: string })[];
  url?: string;
  prepare?: (context: TestPhone & { worker: CurrentUser }) => unknown;
}

/** Renders the app at a fixed date for someone who manages the worker Ana Reyes: by default, her foreman. */
export async function renderSupervisorApp({
  role = "foreman",
  now = createInstant(8, "07:30"),
  entries = [],
  url,
  prepare,
}: SupervisorAppOptions = {}): Promise<RenderedApp & { worker: CurrentUser }> {
  setSystemTime(now);
  const app = await renderApp({
    role,
    url,
    prepare(phone) {
      const { database } = phone.server;
      const worker = getUserByRole(phone, "worker");
      const projectId = database.projects[0]!.id;
      database.timeEntries = entries.map((entry) => createTimeEntry({ userId: worker.id, projectId, ...entry }));
      return prepare?.({ ...phone, worker });
    },
  });
  await screen.findAllByRole("heading");
  // The crews load only after the projects.
  await act(() => waitUntilIdle(app.store));
  await act(() => waitUntilIdle(app.store));
  setSystemTime(now);
  return { ...app, worker: getUserByRole(app, "worker") };
}
