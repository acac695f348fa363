import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, DateField, ListCard, ListRow, Notice, TextField } from "@/components/common";
import { ScreenContainer } from "@/components/layout";
import { PhotoField, PhotoStrip } from "@/components/pages/photos";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";
import { useToday } from "@/services/useNow";

import { WorkDescription } from "../details/WorkDescription";
import { SyncNotice } from "../SyncNotice";
import { getTotalCents, isLocked } from "../ticket";
import { hasUnsavedChange } from "../ticketDrafts";
import { formatTicketTitle, useTicketSubtitle } from "../ticketLabels";
import { TotalRow } from "../TotalRow";
import { EditorMenu } from "./EditorMenu";
import { LinesField } from "./LinesField";
import { ProjectField } from "./ProjectField";
import { useEditorActions } from "./useEditorActions";
import { type TicketFormOptions, useTicketForm } from "./useTicketForm";

const MAX_PHOTO_COUNT = 20;

type TicketEditorProps = TicketFormOptions & { isAccessDenied: boolean };

export function TicketEditor(props: TicketEditorProps) {
  const { ticket } = props;
  const { t } = useTranslation();
  const isForeman = hasRole(useCurrentUser(), "foreman");
  const today = useToday();
  const subtitle = useTicketSubtitle(ticket);
  const ticketForm = useTicketForm(props);
  const { form, draft, discardDraft } = ticketForm;
  const { isSubmitting, errorMessage, saveTicket, submitTicket, openSignature } = useEditorActions(ticketForm);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const isSubmitted = ticket?.status === "submitted";
  // A worker loses access to a ticket once it is submitted.
  const isClosed = ticket === undefined ? draft.base !== null && props.isAccessDenied : isLocked(ticket);
  const canManage = isForeman && !isClosed;
  const nextAction = isSubmitted
    ? { label: t("tickets.editor.getSignature"), onPress: openSignature }
    : { label: t("reports.submit"), onPress: submitTicket };
  const managedTicket = canManage ? ticket : undefined;
  const isUnsaved = hasUnsavedChange(draft);
  const menuAction = { icon: "ellipsis", label: t("tickets.details.actions"), onPress: () => setIsMenuVisible(true) };

  const footer = (
    <>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <TotalRow label={t("tickets.total")} caption={t("tickets.laborPricedLater")} cents={getTotalCents(draft.lines)} />
      <ButtonRow>
        <Button
          variant={canManage ? "secondary" : "primary"}
          label={t(canManage && !isSubmitted ? "reports.saveDraft" : "common.save")}
          disabled={isSubmitting}
          onPress={saveTicket}
        />
        {canManage && <Button {...nextAction} disabled={isSubmitting} />}
      </ButtonRow>
    </>
  );

  return (
    <ScreenContainer
      title={isClosed ? t("tickets.title") : formatTicketTitle(ticket?.number)}
      subtitle={subtitle}
      background="surface"
      headerAction={isUnsaved || managedTicket ? menuAction : undefined}
      footer={footer}
    >
      {ticket && !isSubmitting && <SyncNotice ticket={ticket} />}
      {isSubmitted && !isSubmitting && <Notice icon="signature" message={t("tickets.editor.awaitingSignature")} />}
      {isClosed && <Notice tone="warning" message={t("tickets.editor.closed")} />}
      {draft.base === null && <ProjectField form={form} draft={draft} />}
      {isForeman ? (
        <>
          <TextField
            control={form.control}
            name="description"
            label={t("tickets.description")}
            placeholder={t("tickets.descriptionPlaceholder")}
            multiline
          />
          <DateField control={form.control} name="date" label={t("tickets.date")} maxDate={today} />
        </>
      ) : (
        <WorkDescription description={draft.description} />
      )}
      <LinesField form={form} draft={draft} />
      {isForeman ? (
        <PhotoField
          control={form.control}
          name="photoIds"
          label={t("tickets.photos")}
          projectId={draft.projectId}
          maxCount={MAX_PHOTO_COUNT}
        />
      ) : (
        <PhotoStrip photoIds={draft.photoIds} />
      )}
      {canManage && (
        <ListCard>
          <ListRow
            icon="signature"
            title={t("tickets.signature.title")}
            subtitle={t("tickets.signature.notSigned")}
            onPress={isSubmitting ? undefined : openSignature}
          />
        </ListCard>
      )}
      <EditorMenu
        isVisible={isMenuVisible}
        ticket={managedTicket}
        hasUnsavedChange={isUnsaved}
        discardDraft={discardDraft}
        onClose={() => setIsMenuVisible(false)}
      />
    </ScreenContainer>
  );
}
