import type { Schemas } from "@/services/api/types";

export function createMinuteTotals(regularMinutes: number, overtimeMinutes = 0): Schemas["MinuteTotals"] {
  return { regularMinutes, overtimeMinutes, doubleTimeMinutes: 0, workedMinutes: regularMinutes + overtimeMinutes };
}

/** Defaults to a project with no records. */
export function createProjectSummary(overrides: Partial<Schemas["ProjectSummary"]> = {}): Schemas["ProjectSummary"] {
  return {
    startDate: "2026-09-09",
    endDate: "2026-10-08",
    totals: createMinuteTotals(0),
    weeks: [],
    costCodes: [],
    laborCostCents: 0,
    isLaborCostWithheld: false,
    unratedMinutes: 0,
    billedCents: 0,
    photoCount: 0,
    openIssueCount: 0,
    overtimeShare: null,
    onTimeRate: null,
    ...overrides,
  };
}
