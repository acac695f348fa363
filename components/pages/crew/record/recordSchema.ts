import { t } from "i18next";
import { z } from "zod";

import { reasonTextSchema } from "@/components/common";
import { parseWallClockInput } from "@/services/wallClockInput";
import { toCalendarDate, toEpochMs } from "@/utils/calendar";
import { toEpochMinute } from "@/utils/workedTime";

import { type CrewMember, isOnClock, PUNCH_TYPES } from "../crewMembers";

interface RecordContext {
  member: CrewMember;
  timeZone: string;
  /** False offline, when the member can have punched on their own phone since the status was fetched. */
  isStatusCurrent: boolean;
}

const detailsSchema = z.object({ costCodeId: z.string().nullable(), reason: reasonTextSchema });

const punchSchema = z.object({
  punchType: z.enum(PUNCH_TYPES),
  date: z.string(),
  time: z.string(),
  timeOccurrence: z.number().nullable(),
});

/** The item is queued, so the phone checks what would otherwise come back later as a rejection. */
export function createRecordSchema({ member, timeZone, isStatusCurrent }: RecordContext) {
  return detailsSchema.and(
    punchSchema.transform(({ punchType, date, time, timeOccurrence }, context) => {
      const enteredAt = parseWallClockInput("time", { date, time, occurrence: timeOccurrence }, timeZone, context);
      if (context.issues.length > 0) {
        return z.NEVER;
      }
      const isClockIn = punchType === "clock_in";
      // The status covers only today's entries, and a forgotten clock-out is often reported the next morning.
      const endsEarlierShift = !isClockIn && member.inAt !== null && date < toCalendarDate(member.inAt, timeZone);
      const lastPunchAt = (isClockIn ? member.outAt : null) ?? member.lastInAt;
      const earliestAt = endsEarlierShift || lastPunchAt === null ? enteredAt : lastPunchAt;
      const isTooEarly = toEpochMinute(enteredAt) < toEpochMinute(earliestAt);
      const addTimeIssue = (message: string) => context.addIssue({ code: "custom", path: ["time"], message });

      if (toEpochMs(enteredAt) > Date.now()) {
        addTimeIssue(t("errors.future_time"));
      } else if (isClockIn && (isTooEarly || (isStatusCurrent && isOnClock(member)))) {
        addTimeIssue(t("errors.overlap"));
      } else if (isTooEarly) {
        addTimeIssue(t("crew.record.beforeClockIn"));
      }
      // A time typed as 12:00 follows a punch at 12:00:40, which is displayed and paid as the same minute.
      return { punchType, punchedAt: new Date(Math.max(toEpochMs(enteredAt), toEpochMs(earliestAt))).toISOString() };
    }),
  );
}

export type RecordedPunch = z.output<ReturnType<typeof createRecordSchema>>;
