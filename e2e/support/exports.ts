import { addCalendarDays } from "@/utils/calendar";

import { type ApiClient, getData } from "./api";
import { getLastWeekStart } from "./clock";

export async function exportLastWeek(api: ApiClient, target: "payroll" | "accounting" | "pm"): Promise<void> {
  const periodStart = getLastWeekStart();
  await getData(api.POST("/exports", { body: { target, periodStart, periodEnd: addCalendarDays(periodStart, 6) } }));
}
