import { randomUUID } from "expo-crypto";
import type { FieldValues } from "react-hook-form";

import type { AppThunk, RootState } from "@/services/redux/store";
import { saveDraft, selectDraft, selectDrafts } from "@/services/storage/drafts";
import type { SyncItemInput } from "@/services/sync";

import { type LineKind, pickContent, type LocalTicket, type TicketContent, type TicketLine } from "./ticket";
import { applyChange, listChanges } from "./ticketChanges";

export const DRAFT_KIND = "ticket.v1";

export type OpenSheet = {
  kind: LineKind;
  /** Omitted for a new line. */
  line?: TicketLine;
  /** The sheet's unvalidated form values, once the user has changed one. */
  input?: FieldValues;
};

/** The editor's values, which stay on the phone until they are saved to the sync queue. */
export type TicketDraft = TicketContent & {
  id: string;
  /** The content that the edits started from; null for a ticket that has never been saved. */
  base: TicketContent | null;
  sourceTicketId?: string;
  openSheet: OpenSheet | null;
};

export function listDraftItems(draft: TicketDraft): SyncItemInput[] {
  const { id: ticketId, base, projectId, date, description, sourceTicketId } = draft;
  if (base !== null) {
    return listChanges(ticketId, base, draft);
  }
  return [
    { type: "ticket_create", ticketId, projectId, date, description, sourceTicketId },
    ...listChanges(ticketId, { ...draft, photoIds: [], lines: [] }, draft),
  ];
}

export function hasUnsavedChange(draft: TicketDraft): boolean {
  const base = draft.base ?? { ...draft, description: "", photoIds: [], lines: [] };
  return draft.openSheet?.input !== undefined || listChanges(draft.id, base, draft).length > 0;
}

/** Replays the unsaved edits on `content`, so that the editor also shows what other phones have added. */
export function rebaseDraft(draft: TicketDraft, content: TicketContent, userId: string): TicketDraft {
  const changes = listChanges(draft.id, draft.base ?? { ...content, photoIds: [], lines: [] }, draft);
  const editedContent = changes.reduce((result, change) => applyChange(result, change, userId), content);
  return { ...draft, ...editedContent, base: content };
}

/** Resolves to the id of an unsaved copy of `source`. */
export function copyToDraft(source: LocalTicket, authorId: string): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const id = randomUUID();
    const lines = source.lines.map((line) => ({ ...line, id: randomUUID(), authorId }));
    const draft: TicketDraft = {
      ...pickContent(source),
      id,
      lines,
      base: null,
      openSheet: null,
      sourceTicketId: source.id,
    };
    await dispatch(saveDraft({ kind: DRAFT_KIND, id }, draft));
    return id;
  };
}

export function selectTicketDrafts(state: RootState) {
  return selectDrafts<TicketDraft>(state, DRAFT_KIND);
}

export function selectHasUnsavedChange(state: RootState, ticketId: string): boolean {
  const draft = selectDraft<TicketDraft>(state, { kind: DRAFT_KIND, id: ticketId });
  return draft !== undefined && hasUnsavedChange(draft.values);
}
