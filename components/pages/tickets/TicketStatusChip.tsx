import { useTranslation } from "react-i18next";

import { type IconName, StatusChip, type Tone } from "@/components/common";

import type { TicketStatus } from "./ticket";

const STATUS_APPEARANCES: Record<TicketStatus, { tone: Tone; icon?: IconName }> = {
  draft: { tone: "neutral" },
  submitted: { tone: "warning" },
  signed: { tone: "primary", icon: "signature" },
  approved: { tone: "success", icon: "check" },
  rejected: { tone: "danger" },
  voided: { tone: "neutral", icon: "ban" },
};

type TicketStatusChipProps = { status: TicketStatus };

export function TicketStatusChip({ status }: TicketStatusChipProps) {
  const { t } = useTranslation();
  return <StatusChip label={t(`tickets.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
