import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";

import type { Database } from "@/dev/server/database";
import { createProject, createTimeEntry } from "@/dev/server/factories";
import { renderApp, type RenderedApp } from "@/dev/testing/renderApp";
import { waitUntilIdle } from "@/dev/testing/startApp";
import { listReceivedItems } from "@/dev/testing/syncItems";
import { createInstant, setSystemTime } from "@/dev/testing/systemTime";
import { createFixNearSite, type TestPhone } from "@/dev/testing/testPhone";
import type { CostCode, Project } from "@/services/api/types";
import type { SyncItem } from "@/services/sync";

export const OAK_STREET = createProject();
export const MESA_CLINIC_FIX = createFixNearSite({ distanceM: 5000 });
export const MESA_CLINIC = createProject({ name: "Mesa Clinic", siteLat: MESA_CLINIC_FIX.lat });
export const FRAMING: CostCode = { id: randomUUID(), code: "06-110", name: "Wall framing", isActive: true };

type EntryFields = Partial<Database["timeEntries"][number]> & { inAt: string };

interface WorkerAppOptions {
  /** Defaults to Thursday, October 8 at 06:58. */
  now?: string;
  /** The worker is assigned to each. */
  projects?: Project[];
  costCodes?: CostCode[];
  /** By default, each is the worker's and is at Oak Street. */
  entries?: EntryFields[];
  url?: string;
  prepare?: (phone: TestPhone) => unknown;
}

/** Renders the app for the worker at a fixed date, and waits until its first screen has loaded. */
export async function renderWorkerApp({
  now = createInstant(8, "06:58"),
  projects = [OAK_STREET],
  costCodes = [],
  entries = [],
  url,
  prepare,
}: WorkerAppOptions = {}): Promise<RenderedApp> {
  setSystemTime(now);
  const app = await renderApp({
    role: "worker",
    url,
    prepare({ user, ...phone }) {
      Object.assign(phone.server.database, {
        costCodes,
        projects: projects.map((project) => ({ ...project, assignedUserIds: [user.id] })),
        timeEntries: entries.map((entry) => createTimeEntry({ userId: user.id, projectId: OAK_STREET.id, ...entry })),
      });
      return prepare?.(phone);
    },
  });
  await screen.findAllByRole("heading");
  await act(() => waitUntilIdle(app.store));
  // A slow start must not move the times that a test expects.
  setSystemTime(now);
  return app;
}

export async function listUploadedItems({ server, store }: RenderedApp): Promise<SyncItem[]> {
  await act(() => waitUntilIdle(store));
  return listReceivedItems(server);
}
