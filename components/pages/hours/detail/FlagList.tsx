import { useTranslation } from "react-i18next";

import { type Appearance, ListCard, ListRow } from "@/components/common";
import type { TimeEntry } from "@/services/api/types";

/** A flag that blocks bulk approval is a warning; the others only inform. */
export const FLAG_APPEARANCES: Record<TimeEntry["flags"][number], Appearance> = {
  late_clock_in: { icon: "clock", tone: "neutral" },
  late_sync: { icon: "cloud-arrow-up", tone: "neutral" },
  clock_skew: { icon: "clock-rotate-left", tone: "warning" },
  mock_location: { icon: "location-crosshairs", tone: "warning" },
  outside_fence_clock_out: { icon: "location-dot", tone: "warning" },
  recorded_by_foreman: { icon: "user-pen", tone: "warning" },
  auto_closed: { icon: "hourglass-end", tone: "warning" },
  open_break: { icon: "mug-hot", tone: "warning" },
  short_meal: { icon: "utensils", tone: "warning" },
};

type FlagListProps = Pick<TimeEntry, "flags">;

export function FlagList({ flags }: FlagListProps) {
  const { t } = useTranslation();
  const warningFlags = flags.filter((flag) => FLAG_APPEARANCES[flag].tone === "warning");
  const otherFlags = flags.filter((flag) => !warningFlags.includes(flag));

  return (
    <ListCard>
      {[...warningFlags, ...otherFlags].map((flag) => (
        <ListRow
          key={flag}
          {...FLAG_APPEARANCES[flag]}
          title={t(`hours.flags.${flag}.title`)}
          subtitle={t(`hours.flags.${flag}.description`)}
        />
      ))}
    </ListCard>
  );
}
