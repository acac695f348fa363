import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet, type SheetVisibilityProps } from "@/components/common";
import { useCloseEditor } from "@/components/pages/fieldRecords";
import { useAppDispatch } from "@/services/redux/hooks";
import { enqueueSyncItem } from "@/services/sync";

import type { LocalTicket } from "../ticket";
import { type MenuAction, TicketMenu } from "../TicketMenu";
import { useTicketSharing } from "../useTicketSharing";

type EditorMenuProps = SheetVisibilityProps & {
  /** The saved ticket, if the user may share and void it. */
  ticket?: LocalTicket;
  hasUnsavedChange: boolean;
  discardDraft: () => Promise<unknown>;
};

export function EditorMenu({ ticket, hasUnsavedChange, discardDraft, ...sheetProps }: EditorMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const closeEditor = useCloseEditor();
  const { shareAction } = useTicketSharing(ticket);
  const [confirmation, setConfirmation] = useState<"discard" | "void">();

  async function discardAndClose() {
    await discardDraft();
    navigation.goBack();
  }

  async function voidTicket(ticketId: string) {
    await dispatch(enqueueSyncItem({ type: "ticket_void", ticketId }));
    await discardDraft();
    closeEditor(t("tickets.details.voided"));
  }

  const actions: MenuAction[] = [];
  if (hasUnsavedChange) {
    actions.push({
      icon: "rotate-left",
      label: t("tickets.editor.discard"),
      onPress: () => setConfirmation("discard"),
    });
  } else if (ticket && !ticket.hasPendingChange) {
    actions.push(shareAction);
  }
  if (ticket) {
    actions.push({
      icon: "ban",
      tone: "danger",
      label: t("tickets.editor.void"),
      onPress: () => setConfirmation("void"),
    });
  }

  return (
    <>
      <TicketMenu {...sheetProps} actions={actions} />
      <ConfirmationSheet
        isVisible={confirmation === "discard"}
        isDestructive
        title={t("common.discard.title")}
        message={t("tickets.editor.discardMessage")}
        confirmLabel={t("common.discard.confirm")}
        cancelLabel={t("common.discard.cancel")}
        onConfirm={discardAndClose}
        onClose={() => setConfirmation(undefined)}
      />
      {ticket && (
        <ConfirmationSheet
          isVisible={confirmation === "void"}
          isDestructive
          title={t("tickets.editor.voidTitle")}
          message={t("tickets.editor.voidMessage")}
          confirmLabel={t("tickets.editor.void")}
          onConfirm={() => voidTicket(ticket.id)}
          onClose={() => setConfirmation(undefined)}
        />
      )}
    </>
  );
}
