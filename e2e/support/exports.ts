import { addCalendarDays } from "@/utils/calendar";

import { type ApiClient, getData } from "./api";
import { createAssignedWorker, getLastWeekShift, getLastWeekStart } from "./clock";
import type { TestCompany, TestUser } from "./company";

/** Returns a new worker who has one approved 8-hour entry in last week. */
export async function createApprovedDay(company: TestCompany): Promise<TestUser> {
  const { worker, project } = await createAssignedWorker(company);
  const { id } = await company.createEntry({
    userId: worker.id,
    projectId: project.id,
    ...getLastWeekShift(0, "15:30"),
  });
  await getData(company.admin.api.POST("/time-entries/approve", { body: { ids: [id] } }));
  return worker;
}

export async function exportLastWeek(api: ApiClient, target: "payroll" | "accounting" | "pm"): Promise<void> {
  const periodStart = getLastWeekStart();
  await getData(api.POST("/exports", { body: { target, periodStart, periodEnd: addCalendarDays(periodStart, 6) } }));
}
