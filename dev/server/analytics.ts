import type { Schemas } from "@/services/api/types";

export function createMinuteTotals(regularMinutes: number, overtimeMinutes = 0): Schemas["MinuteTotals"] {
  return { regularMinutes, overtimeMinutes, doubleTimeMinutes: 0, workedMinutes: regularMinutes + overtimeMinutes };
}

export function createCostCodeHours(rowCount: number): Schemas["CostCodeHours"][] {
  return Array.from({ length: rowCount }, (_, index) => ({
    costCode: { id: `code-${index}`, code: `06-${101 + index}`, name: `Level ${index + 1} framing`, isActive: true },
    ...createMinuteTotals(300),
  }));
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
