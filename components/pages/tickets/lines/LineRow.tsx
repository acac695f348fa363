import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Avatar, Icon, ListRow, Text } from "@/components/common";
import { formatMoney } from "@/utils/format";
import { calculateAmountCents } from "@/utils/ticketTotal";

import type { TicketLine } from "../ticket";

/** In a narrower window, or with larger text, the name and the amount need the width of the avatar or icon. */
const MIN_WINDOW_WIDTH_FOR_ICON = 340;

type LineRowProps = {
  line: TicketLine;
  /** For labor: whether verified clock time covers it, if known. */
  isCovered?: boolean;
  onPress?: () => void;
};

export function LineRow({ line, isCovered, onPress }: LineRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width >= MIN_WINDOW_WIDTH_FOR_ICON * fontScale;

  if (line.kind === "labor") {
    const classification = line.rateClass || line.trade;
    return (
      <ListRow
        leading={hasIcon && <Avatar name={line.name} />}
        title={line.name}
        subtitle={
          isCovered === undefined ? (
            classification
          ) : (
            <>
              {classification && `${classification}\u2002`}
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
  const icon = isMaterial ? "cubes" : "truck-pickup";
  const quantity = isMaterial ? `${line.qty} ${line.unit}`.trim() : `${line.hours} h`;
  return (
    <ListRow
      icon={hasIcon ? icon : undefined}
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
      <Icon name={isCovered ? "circle-check" : "circle-question"} size={13} color={color} allowFontScaling />
      {/* No-break spaces move the icon and the label to the next line together. */}
      {` ${label}`.replaceAll(" ", "\u00a0")}
    </Text>
  );
}
