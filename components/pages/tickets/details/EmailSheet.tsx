import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { EmailField, ModalSheet, SheetForm, showToast } from "@/components/common";
import { useProject } from "@/services/useProjects";

import { useEmailTicketMutation } from "../services/api";
import type { LocalTicket } from "../ticket";

const emailSchema = z.object({ email: z.string().trim().pipe(z.email()) });

type EmailSheetProps = { ticket: LocalTicket; onClose: () => void };

export function EmailSheet({ ticket, onClose }: EmailSheetProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "tickets.email" });
  const project = useProject(ticket.projectId);
  const [emailTicket] = useEmailTicketMutation();
  const form = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: ticket.signature?.signerEmail || project?.customerEmail || "" },
  });

  async function sendEmail({ email }: z.output<typeof emailSchema>) {
    await emailTicket({ id: ticket.id, email }).unwrap();
    showToast(t("sent", { email }));
  }

  return (
    <ModalSheet
      isVisible
      title={t("title")}
      message={ticket.pricing ? t("includesRates") : undefined}
      onClose={onClose}
    >
      <SheetForm form={form} confirmLabel={t("send")} onSubmit={sendEmail} onClose={onClose}>
        <EmailField control={form.control} name="email" label={t("address")} />
      </SheetForm>
    </ModalSheet>
  );
}
