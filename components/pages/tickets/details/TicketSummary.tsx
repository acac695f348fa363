import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import { Card, ListCard, SectionHeading } from "@/components/common";
import { PhotoStrip } from "@/components/pages/photos";

import { LineRow } from "../lines/LineRow";
import { useClockedTime } from "../lines/useClockedTime";
import { getTotalCents, LINE_KINDS, type LocalTicket } from "../ticket";
import { TotalRow } from "../TotalRow";
import { WorkDescription } from "./WorkDescription";

type TicketSummaryProps = { ticket: LocalTicket };

export function TicketSummary({ ticket }: TicketSummaryProps) {
  const { t } = useTranslation();
  const { isCovered } = useClockedTime(ticket);
  const { description, lines, photoIds } = ticket;

  return (
    <>
      <WorkDescription description={description} />
      {LINE_KINDS.filter((kind) => lines.some((line) => line.kind === kind)).map((kind) => (
        <Fragment key={kind}>
          <SectionHeading title={t(`tickets.lines.${kind}.title`)} />
          <ListCard>
            {lines
              .filter((line) => line.kind === kind)
              .map((line) => (
                <LineRow key={line.id} line={line} isCovered={line.kind === "labor" ? isCovered(line) : undefined} />
              ))}
          </ListCard>
        </Fragment>
      ))}
      <Card>
        <TotalRow label={t("tickets.total")} caption={t("tickets.totalScope")} cents={getTotalCents(lines)} />
      </Card>
      {photoIds.length > 0 && <SectionHeading title={t("tickets.photos")} />}
      <PhotoStrip photoIds={photoIds} />
    </>
  );
}
