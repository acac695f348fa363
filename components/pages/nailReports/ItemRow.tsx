import { useTranslation } from "react-i18next";

import { ListRow, StatusChip } from "@/components/common";

import { RESULT_APPEARANCES } from "./labels";
import type { NailResult } from "./services/api";

const UNMEASURED_APPEARANCE = { icon: "ruler", tone: "neutral" } as const;

type ItemRowProps = {
  title: string;
  subtitle?: string;
  result: NailResult | null;
  onPress?: () => void;
};

export function ItemRow({ result, ...rowProps }: ItemRowProps) {
  const { t } = useTranslation();
  const { icon, tone } = result === null ? UNMEASURED_APPEARANCE : RESULT_APPEARANCES[result];
  const chip = result !== null && <StatusChip label={t(`nailReports.results.${result}`)} tone={tone} />;

  return <ListRow {...rowProps} icon={icon} tone={tone} trailing={chip} chevron="none" />;
}
