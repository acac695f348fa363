import { t } from "i18next";
import { z } from "zod";

import { listMatchingInstants, type WallClockTime } from "@/utils/wallClock";

/**
 * Returns the instant of a `ZonedTimeField`, within a Zod transform. A skipped time is an issue of the field `name`,
 * and a repeated time with no occurrence is an issue of the field `${name}Occurrence`.
 */
export function parseWallClockInput(
  name: string,
  { date, time, occurrence }: WallClockTime,
  timeZone: string,
  context: z.RefinementCtx,
): string {
  const instants = listMatchingInstants(date, time, timeZone);
  const isRepeated = instants.length > 1;
  const instant = instants.find((_instant, index) => !isRepeated || index === occurrence);
  if (instant !== undefined) {
    return instant.toISOString();
  }
  context.addIssue({
    code: "custom",
    path: (isRepeated ? `${name}Occurrence` : name).split("."),
    message: t(isRepeated ? "errors.repeated_time" : "errors.skipped_time"),
  });
  return z.NEVER;
}
