import { z } from "zod";

import type { Schemas } from "@/services/api/types";
import { allowEmptyText, createDecimalSchema } from "@/services/formSchemas";

export const LIMIT_NAMES = ["weeklyOTHours", "dailyOTHours", "dailyDoubleTimeHours"] as const;

const dailyLimitSchema = allowEmptyText(createDecimalSchema({ min: 1, max: 24 }));

export const overtimeSchema = z.object({
  weeklyOTHours: createDecimalSchema({ min: 1, max: 168 }),
  dailyOTHours: dailyLimitSchema,
  dailyDoubleTimeHours: dailyLimitSchema,
  seventhDayRule: z.boolean(),
  effectiveFrom: z.string(),
});

export function getLimitValues(
  limits: Schemas["OvertimeLimits"],
): Omit<z.input<typeof overtimeSchema>, "effectiveFrom"> {
  return {
    weeklyOTHours: String(limits.weeklyOTHours),
    dailyOTHours: String(limits.dailyOTHours ?? ""),
    dailyDoubleTimeHours: String(limits.dailyDoubleTimeHours ?? ""),
    seventhDayRule: limits.seventhDayRule,
  };
}
