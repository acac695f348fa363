import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { useDraftForm } from "@/components/layout";
import { useAppDispatch } from "@/services/redux/hooks";
import { useCurrentUser } from "@/services/session";
import { enqueueSyncItem } from "@/services/sync";
import { useToday } from "@/services/useNow";

import { pickContent, type LocalTicket, type TicketContent, type TicketLine } from "../ticket";
import {
  DRAFT_KIND,
  hasUnsavedChange,
  listDraftItems,
  type OpenSheet,
  rebaseDraft,
  type TicketDraft,
} from "../ticketDrafts";

const draftSchema = z.object({
  id: z.string(),
  projectId: z.string().min(1),
  date: z.string(),
  description: z.string().max(2000),
  photoIds: z.array(z.string()),
  // Each line was validated by its sheet.
  lines: z.custom<TicketLine[]>(),
  base: z.custom<TicketContent | null>(),
  sourceTicketId: z.string().optional(),
  openSheet: z.custom<OpenSheet | null>(),
});

export type TicketFormOptions = {
  ticketId: string;
  /** Omitted for a new ticket, and for unsaved changes to one that the user can no longer read. */
  ticket?: LocalTicket;
  /** The preselected project of a new ticket. */
  projectId?: string;
};

export function useTicketForm({ ticketId, ticket, projectId = "" }: TicketFormOptions) {
  const dispatch = useAppDispatch();
  const userId = useCurrentUser().id;
  const today = useToday();
  const base = ticket ? pickContent(ticket) : null;
  const { form, discardDraft } = useDraftForm<TicketDraft>(
    { kind: DRAFT_KIND, id: ticketId },
    {
      resolver: zodResolver(draftSchema),
      defaultValues: {
        id: ticketId,
        projectId,
        date: today,
        description: "",
        photoIds: [],
        lines: [],
        ...base,
        base,
        openSheet: null,
      },
    },
  );
  const draft = useWatch({ control: form.control }) as TicketDraft;

  const rebaseForm = useEffectEvent(() => {
    if (base !== null && JSON.stringify(base) !== JSON.stringify(form.getValues("base"))) {
      form.setValues(rebaseDraft(form.getValues(), base, userId));
    }
  });
  useEffect(() => rebaseForm(), [ticket]);

  // A rebase stores the form even when the user has changed nothing.
  const discardUnchangedDraft = useEffectEvent(() => {
    if (!hasUnsavedChange(form.getValues())) {
      void discardDraft();
    }
  });
  useEffect(() => () => discardUnchangedDraft(), []);

  async function enqueueDraft(values: TicketDraft): Promise<void> {
    for (const item of listDraftItems(values)) {
      await dispatch(enqueueSyncItem(item));
    }
    await discardDraft();
  }

  return { form, draft, enqueueDraft, discardDraft };
}
