import type { Topic } from "@/services/api/baseApi";
import type { SyncItem } from "@/services/sync/types";

interface SyncItemType {
  /** Whether the banner counts the item and the sync list shows it. */
  isListed: boolean;
  /** The cache tags that are stale once the item has synced. */
  topics: Topic[];
  /** Pending items with the same result, such as a photo and its edits, are listed and counted once. */
  getSubjectId?: (item: SyncItem) => string | undefined;
}

const PUNCH: SyncItemType = { isListed: true, topics: ["timeEntries"] };
const LOGGED_ATTEMPT: SyncItemType = { isListed: false, topics: ["alerts"] };
const PHOTO: SyncItemType = {
  isListed: true,
  topics: ["photos"],
  getSubjectId: (item) => ("photoId" in item ? item.photoId : undefined),
};
const NAIL_REPORT: SyncItemType = {
  isListed: true,
  topics: ["nailReports"],
  getSubjectId: (item) => ("reportId" in item ? item.reportId : undefined),
};
const TICKET: SyncItemType = {
  isListed: true,
  topics: ["tickets"],
  getSubjectId: (item) => ("ticketId" in item ? item.ticketId : undefined),
};

export const SYNC_ITEM_TYPES: Record<SyncItem["type"], SyncItemType> = {
  clock_in: PUNCH,
  clock_out: PUNCH,
  break_start: PUNCH,
  break_end: PUNCH,
  switch_job: PUNCH,
  crew_clock_in: PUNCH,
  crew_clock_out: PUNCH,
  crew_break_start: PUNCH,
  crew_break_end: PUNCH,
  foreman_clock_in: PUNCH,
  foreman_clock_out: PUNCH,
  outside_fence_attempt: LOGGED_ATTEMPT,
  face_mismatch: LOGGED_ATTEMPT,
  help_request: LOGGED_ATTEMPT,
  photo_create: PHOTO,
  photo_update: PHOTO,
  photo_discard: PHOTO,
  ticket_create: TICKET,
  ticket_update: TICKET,
  ticket_line_save: TICKET,
  ticket_line_delete: TICKET,
  ticket_submit: TICKET,
  ticket_void: TICKET,
  ticket_sign: TICKET,
  nail_report_save: NAIL_REPORT,
  nail_report_submit: NAIL_REPORT,
  nail_report_delete: NAIL_REPORT,
  nail_issue_resolve: NAIL_REPORT,
};

/** Returns the time that a foreman entered, or else the time at which `item` was queued. */
export function getOccurredAt(item: SyncItem): string {
  return ("punchedAt" in item && item.punchedAt) || item.deviceCreatedAt;
}
