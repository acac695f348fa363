import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { EmailField, SectionHeading, TextField } from "@/components/common";
import { FormScreen } from "@/components/layout";
import { allowEmptyText } from "@/services/formSchemas";
import { useAppDispatch } from "@/services/redux/hooks";
import type { Strokes } from "@/services/signature";
import { enqueueSyncItem } from "@/services/sync";

import { TicketSummary } from "../details/TicketSummary";
import { getTotalCents, type LocalTicket } from "../ticket";
import { useTicketSubtitle } from "../ticketLabels";
import { SignatureStep } from "./SignatureStep";

const signerSchema = z.object({
  signerName: z.string().trim().min(1).max(120),
  signerEmail: allowEmptyText(z.email().max(254)),
});

type Signer = z.output<typeof signerSchema>;

type SignatureFormProps = { ticket: LocalTicket };

/** The signer reads the ticket and types a name, then signs on a screen of its own that does not scroll. */
export function SignatureForm(props: SignatureFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  // Fixed on opening, so that a line from another phone cannot join the ticket after the signer has read it.
  const [ticket] = useState(props.ticket);
  const subtitle = useTicketSubtitle(ticket);
  const [signer, setSigner] = useState<Signer>();
  const form = useForm({ resolver: zodResolver(signerSchema), defaultValues: { signerName: "", signerEmail: "" } });
  const statement = t("tickets.signature.statement");

  async function signTicket({ signerName, signerEmail }: Signer, strokes: Strokes) {
    const { id: ticketId, date, description, lines, photoIds } = ticket;
    const snapshot = { date, description, lines, photoIds, totalCents: getTotalCents(lines), statement };
    await dispatch(
      enqueueSyncItem({ type: "ticket_sign", ticketId, snapshot, signerName, signerEmail: signerEmail ?? "", strokes }),
    );
    navigation.goBack();
  }

  if (signer !== undefined) {
    return (
      <SignatureStep
        signerName={signer.signerName}
        lines={ticket.lines}
        statement={statement}
        onSign={(strokes) => signTicket(signer, strokes)}
        onBack={() => setSigner(undefined)}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      title={t("tickets.signature.review")}
      subtitle={subtitle}
      submitLabel={t("tickets.signature.continue")}
      onSubmit={(values) => values}
      onSuccess={setSigner}
    >
      <TicketSummary ticket={ticket} />
      <SectionHeading title={t("tickets.signature.signer")} />
      <TextField
        control={form.control}
        name="signerName"
        label={t("tickets.signature.name")}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <EmailField control={form.control} name="signerEmail" label={t("tickets.signature.email")} />
    </FormScreen>
  );
}
