import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet, type SheetVisibilityProps } from "@/components/common";
import { useAppDispatch } from "@/services/redux/hooks";
import { enqueueSyncItem } from "@/services/sync";

import type { Ticket } from "../ticket";
import { type MenuAction, TicketMenu } from "../TicketMenu";
import { usePdfSharing } from "../usePdfSharing";

type EditorMenuProps = SheetVisibilityProps & {
  /** The saved ticket, if the user may share and delete it. */
  ticket?: Ticket;
  hasUnsavedChange: boolean;
  discardDraft: () => Promise<unknown>;
};

export function EditorMenu({ ticket, hasUnsavedChange, discardDraft, ...sheetProps }: EditorMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { createShareAction } = usePdfSharing();
  const [confirmation, setConfirmation] = useState<"discard" | "delete">();

  async function discardAndClose() {
    await discardDraft();
    navigation.goBack();
  }

  async function deleteTicket(ticketId: string) {
    await dispatch(enqueueSyncItem({ type: "ticket_delete", ticketId }));
    await discardAndClose();
  }

  const actions: MenuAction[] = [];
  if (hasUnsavedChange) {
    actions.push({
      icon: "rotate-left",
      label: t("tickets.editor.discard"),
      onPress: () => setConfirmation("discard"),
    });
  } else if (ticket && !ticket.hasPendingChange) {
    actions.push(createShareAction(ticket));
  }
  if (ticket) {
    actions.push({
      icon: "trash",
      tone: "danger",
      label: t("tickets.editor.delete"),
      onPress: () => setConfirmation("delete"),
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
          isVisible={confirmation === "delete"}
          isDestructive
          title={t("tickets.editor.deleteTitle")}
          message={t("tickets.editor.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={() => deleteTicket(ticket.id)}
          onClose={() => setConfirmation(undefined)}
        />
      )}
    </>
  );
}
