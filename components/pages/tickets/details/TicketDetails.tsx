import { useTranslation } from "react-i18next";

import { Card, Divider, Notice, SectionHeading, Text } from "@/components/common";
import { useDateFormatter } from "@/services/useDateFormatter";
import { joinLabels } from "@/utils/labels";

import { PricingBreakdown } from "../approval/PricingBreakdown";
import { SignatureImage } from "../signature/SignatureImage";
import { SyncNotice } from "../SyncNotice";
import type { LocalTicket } from "../ticket";
import { TotalRow } from "../TotalRow";
import { TicketSummary } from "./TicketSummary";

type TicketDetailsProps = { ticket: LocalTicket };

/** A signed, approved, rejected or voided ticket. */
export function TicketDetails({ ticket }: TicketDetailsProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { signature, pricing } = ticket;

  return (
    <>
      <SyncNotice ticket={ticket} />
      <StatusNotice ticket={ticket} />
      {pricing && (
        <Card>
          <TotalRow
            label={t("tickets.approval.grandTotal")}
            caption={t("tickets.approval.grandTotalScope")}
            cents={pricing.grandTotalCents}
          />
        </Card>
      )}
      <TicketSummary ticket={ticket} />
      {pricing && <PricingBreakdown pricing={pricing} />}
      {signature && (
        <>
          <SectionHeading title={t("tickets.signature.title")} />
          <Card>
            <SignatureImage strokes={signature.strokes} />
            <Divider />
            <Text variant="bodyMedium">{joinLabels(ticket.signerName, formatDateTime(signature.signedAt))}</Text>
            <Text variant="caption" color="textSecondary">
              {signature.statement}
            </Text>
          </Card>
        </>
      )}
    </>
  );
}

function StatusNotice({ ticket }: TicketDetailsProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "tickets.details" });
  const { formatDateTime } = useDateFormatter();
  const { status, decidedAt, decidedByName: name, signerName, rejectionReason = "" } = ticket;

  if (status === "voided") {
    return <Notice tone="neutral" icon="ban" title={t("voided")} message={t("notBilled")} />;
  }
  if (status === "rejected") {
    return <Notice tone="danger" title={t("rejectedBy", { name })} message={rejectionReason} />;
  }
  if (decidedAt) {
    return <Notice tone="success" title={t("approvedBy", { name })} message={formatDateTime(decidedAt)} />;
  }
  return <Notice icon="lock" title={t("signedBy", { name: signerName })} message={t("locked")} />;
}
