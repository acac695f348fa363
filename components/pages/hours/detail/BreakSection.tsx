import { useTranslation } from "react-i18next";

import { ListCard, ListRow, SectionHeading, Text } from "@/components/common";
import { useDateFormatter } from "@/services/useDateFormatter";
import { useNow } from "@/services/useNow";
import { type BreakTimes, countMinutes } from "@/utils/workedTime";

import { BREAK_ICONS, formatTimeRange } from "../entryLabels";

type BreakSectionProps = {
  breaks: readonly BreakTimes[];
};

export function BreakSection({ breaks }: BreakSectionProps) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const nowMs = useNow();

  if (breaks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t("hours.fields.breaks")} />
      <ListCard>
        {breaks.map(({ type, start, end }) => (
          <ListRow
            key={start}
            icon={BREAK_ICONS[type]}
            title={t(`hours.breakTypes.${type}`)}
            subtitle={formatTimeRange(start, end, formatter)}
            trailing={
              <Text variant="bodyMedium">{t("hours.minutes", { minutes: countMinutes(start, end ?? nowMs) })}</Text>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
