import { useTranslation } from "react-i18next";

import { PendingQueryScreen } from "@/components/layout";
import { SignatureForm, useTicketQuery } from "@/components/pages/tickets";
import type { RootScreenProps } from "@/constants/routes";

export function TicketSignatureScreen({ route }: RootScreenProps<"TicketSignature">) {
  const { t } = useTranslation();
  const query = useTicketQuery(route.params.ticketId);

  if (query.currentData !== undefined) {
    return <SignatureForm ticket={query.currentData} />;
  }
  return <PendingQueryScreen title={t("tickets.signature.review")} query={query} />;
}
