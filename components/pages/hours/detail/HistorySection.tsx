import { useTranslation } from "react-i18next";

import { type Appearance, DetailRow, ListCard, ListRow, SectionHeading } from "@/components/common";
import { useDateFormatter } from "@/services/useDateFormatter";

import { listRevisionChanges, type Revision } from "./revisionChanges";

const ACTION_APPEARANCES: Record<Revision["action"], Appearance> = {
  added: { icon: "plus", tone: "primary" },
  edited: { icon: "pen", tone: "primary" },
  voided: { icon: "ban", tone: "danger" },
  approved: { icon: "check", tone: "success" },
  auto_closed: { icon: "hourglass-end", tone: "warning" },
  auto_close_replaced: { icon: "cloud-arrow-up", tone: "primary" },
  punch_applied: { icon: "check", tone: "primary" },
};

type HistorySectionProps = {
  /** Oldest first. */
  revisions: readonly Revision[];
};

export function HistorySection({ revisions }: HistorySectionProps) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();

  if (revisions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t("hours.history.title")} />
      {[...revisions].reverse().map((revision) => (
        <ListCard key={revision.id}>
          <ListRow
            {...ACTION_APPEARANCES[revision.action]}
            title={t(`hours.history.actions.${revision.action}`, { name: revision.changedByName })}
            subtitle={formatter.formatDateTime(revision.createdAt)}
          />
          {revision.reason !== "" && <DetailRow label={t("common.reason")} value={revision.reason} />}
          {listRevisionChanges(revision, formatter).map(({ field, before, after }) => (
            <DetailRow
              key={field}
              label={t(`hours.fields.${field}`)}
              value={before === undefined ? after : t("hours.history.change", { before, after })}
            />
          ))}
        </ListCard>
      ))}
    </>
  );
}
