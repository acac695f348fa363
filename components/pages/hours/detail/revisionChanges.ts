import { t } from "i18next";

import type { Schemas } from "@/services/api/types";
import { type DateFormatter, formatDuration } from "@/utils/format";

import { formatTimeRange } from "../entryLabels";

const FIELDS = ["project", "costCode", "clock_in", "clock_out", "breaks", "hours"] as const;

export type Revision = Schemas["TimeEntryRevision"];
type Field = (typeof FIELDS)[number];

interface FieldChange {
  field: Field;
  /** Undefined for an entry that the revision added. */
  before: string | undefined;
  after: string;
}

function describeSnapshot(
  snapshot: Revision["after"],
  entryDate: string,
  formatter: DateFormatter,
): Record<Field, string> {
  const { formatDate, formatDateTime, formatTime } = formatter;
  const formatInstant = (instant: string) =>
    formatDate(instant) === entryDate ? formatTime(instant) : formatDateTime(instant);
  const breaks = snapshot.breaks.map(
    ({ type, start, end }) => `${t(`hours.breakTypes.${type}`)} ${formatTimeRange(start, end, formatter)}`,
  );
  const none = t("hours.history.none");

  return {
    project: snapshot.projectName,
    costCode: snapshot.costCodeName ?? none,
    clock_in: formatInstant(snapshot.inAt),
    clock_out: snapshot.outAt === null ? none : formatInstant(snapshot.outAt),
    breaks: breaks.length === 0 ? none : breaks.join(", "),
    hours: formatDuration(snapshot.workedMinutes),
  };
}

/** Returns, in words, each value that `revision` changed. */
export function listRevisionChanges(revision: Revision, formatter: DateFormatter): FieldChange[] {
  const entryDate = formatter.formatDate(revision.after.inAt);
  const before = revision.before && describeSnapshot(revision.before, entryDate, formatter);
  const after = describeSnapshot(revision.after, entryDate, formatter);
  return FIELDS.map((field) => ({ field, before: before?.[field], after: after[field] })).filter(
    (change) => change.before !== change.after,
  );
}
