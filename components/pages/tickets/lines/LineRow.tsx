import { useTranslation } from "react-i18next";

import { Avatar, Icon, ListRow, Text } from "@/components/common";
import { formatMoney } from "@/utils/format";
import { calculateAmountCents } from "@/utils/ticketTotal";

import type { TicketLine } from "../ticket";

type LineRowProps = {
  line: TicketLine;
  /** For labor: whether verified clock time covers it, if known. */
  isCovered?: boolean;
  onPress?: () => void;
};

export function LineRow({ line, isCovered, onPress }: LineRowProps) {
  if (line.kind === "labor") {
    const classification = line.rateClass || line.trade;
    return (
      <ListRow
        leading={<Avatar name={line.name} />}
        title={line.name}
        subtitle={
          isCovered === undefined ? (
            classification
          ) : (
            <>
              {classification && `${classification} `}
              <CoverageLabel isCovered={isCovered} />
            </>
          )
        }
        trailing={<Text variant="bodyBold">{`${line.hours} h`}</Text>}
        chevron="none"
        onPress={onPress}
      />
    );
  }

  const isMaterial = line.kind === "material";
  const quantity = isMaterial ? `${line.qty} ${line.unit}`.trim() : `${line.hours} h`;
  return (
    <ListRow
      icon={isMaterial ? "cubes" : "truck-pickup"}
      title={line.item}
      subtitle={`${quantity} × ${formatMoney(isMaterial ? line.unitCostCents : line.rateCents)}`}
      trailing={<Text variant="bodyBold">{formatMoney(calculateAmountCents(line))}</Text>}
      chevron="none"
      onPress={onPress}
    />
  );
}

function CoverageLabel({ isCovered }: { isCovered: boolean }) {
  const { t } = useTranslation();
  const label = t(isCovered ? "tickets.lines.covered" : "tickets.lines.notCovered");
  const color = isCovered ? "success" : "warning";

  return (
    <Text variant="caption" color={color}>
      <Icon name={isCovered ? "circle-check" : "circle-question"} size={13} color={color} />
      {/* No-break spaces move the icon and the label to the next line together. */}
      {` ${label}`.replaceAll(" ", "\u00a0")}
    </Text>
  );
}
