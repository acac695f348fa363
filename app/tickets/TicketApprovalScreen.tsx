import { useTranslation } from "react-i18next";

import { PendingQueryScreen } from "@/components/layout";
import { ApprovalForm, useGetPricingPreviewQuery, useTicketQuery } from "@/components/pages/tickets";
import type { RootScreenProps } from "@/constants/routes";

export function TicketApprovalScreen({ route }: RootScreenProps<"TicketApproval">) {
  const { t } = useTranslation();
  const { currentData: ticket } = useTicketQuery(route.params.ticketId);
  const pricingQuery = useGetPricingPreviewQuery({ id: route.params.ticketId }, { refetchOnMountOrArgChange: true });

  if (ticket !== undefined && pricingQuery.currentData !== undefined) {
    return <ApprovalForm ticket={ticket} defaultPricing={pricingQuery.currentData} />;
  }
  return <PendingQueryScreen title={t("tickets.approval.confirm")} query={pricingQuery} />;
}
