import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type Action, Button, ButtonRow, ReasonSheet } from "@/components/common";
import { showErrorToast } from "@/components/layout";
import { useAppDispatch } from "@/services/redux/hooks";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

import { useRejectTicketMutation } from "../services/api";
import type { LocalTicket } from "../ticket";
import { copyToDraft } from "../ticketDrafts";
import { TicketMenu } from "../TicketMenu";
import { useTicketSharing } from "../useTicketSharing";
import { EmailSheet } from "./EmailSheet";

type TicketActionsProps = { ticket: LocalTicket; isMenuVisible: boolean; onCloseMenu: () => void };

/** A read-only ticket's main action, and the menu of all its actions. */
export function TicketActions({ ticket, isMenuVisible, onCloseMenu }: TicketActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const { shareAction, isSharing } = useTicketSharing(ticket);
  const [rejectTicket] = useRejectTicketMutation();
  const [visibleSheet, setVisibleSheet] = useState<"email" | "rejection">();
  // The server cannot print or decide on a signature that it has not received.
  const { id, status, hasPendingChange = false } = ticket;

  async function openCopy() {
    try {
      navigation.dispatch(
        StackActions.replace("Ticket", { ticketId: await dispatch(copyToDraft(ticket, user.id)), isNew: true }),
      );
    } catch (error) {
      showErrorToast(error);
    }
  }

  const copyAction: Action = { icon: "copy", label: t("tickets.details.copy"), onPress: openCopy };
  const emailAction: Action = {
    icon: "envelope",
    label: t("tickets.email.title"),
    onPress: () => setVisibleSheet("email"),
  };
  const pdfActions = ticket.signature ? [shareAction, emailAction] : [shareAction];
  const menuActions = hasPendingChange ? [copyAction] : [...pdfActions, copyAction];

  function renderMainAction() {
    if (status === "signed" && hasRole(user, "pm")) {
      return (
        <ButtonRow>
          <Button
            variant="dangerOutline"
            label={t("tickets.approval.reject")}
            disabled={hasPendingChange}
            onPress={() => setVisibleSheet("rejection")}
          />
          <Button
            label={t("tickets.approval.open")}
            disabled={hasPendingChange}
            onPress={() => navigation.navigate("TicketApproval", { ticketId: id })}
          />
        </ButtonRow>
      );
    }
    if (status === "rejected" || status === "voided") {
      return <Button {...copyAction} />;
    }
    return <Button {...shareAction} isLoading={isSharing} disabled={hasPendingChange} />;
  }

  return (
    <>
      {renderMainAction()}
      <TicketMenu
        isVisible={isMenuVisible}
        actions={menuActions}
        message={hasPendingChange ? t("tickets.details.pdfAfterSync") : undefined}
        onClose={onCloseMenu}
      />
      {visibleSheet === "email" && <EmailSheet ticket={ticket} onClose={() => setVisibleSheet(undefined)} />}
      <ReasonSheet
        isVisible={visibleSheet === "rejection"}
        isDestructive
        title={t("tickets.approval.rejectTitle")}
        message={t("tickets.approval.rejectMessage")}
        confirmLabel={t("tickets.approval.rejectConfirm")}
        onConfirm={(reason) => rejectTicket({ id, reason }).unwrap()}
        onClose={() => setVisibleSheet(undefined)}
      />
    </>
  );
}
