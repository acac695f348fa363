import { useTranslation } from "react-i18next";

import { QueryContent, ScreenContainer } from "@/components/layout";
import { SignatureForm, useTicketQuery } from "@/components/pages/tickets";
import type { RootScreenProps } from "@/constants/routes";

export function TicketSignatureScreen({ route }: RootScreenProps<"TicketSignature">) {
  const { t } = useTranslation();
  const query = useTicketQuery(route.params.ticketId);

  if (query.currentData !== undefined) {
    return <SignatureForm ticket={query.currentData} />;
  }
  return (
    <ScreenContainer title={t("tickets.signature.review")}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </ScreenContainer>
  );
}
