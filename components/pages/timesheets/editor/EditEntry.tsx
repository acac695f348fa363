import { useTranslation } from "react-i18next";

import { PendingQueryScreen } from "@/components/layout";
import { useGetTimeEntryQuery } from "@/components/pages/hours";

import { EditEntryForm } from "./EditEntryForm";

type EditEntryProps = {
  entryId: string;
};

export function EditEntry({ entryId }: EditEntryProps) {
  const { t } = useTranslation();
  const query = useGetTimeEntryQuery(entryId);

  if (query.currentData === undefined) {
    return <PendingQueryScreen title={t("timesheets.editor.editTitle")} query={query} />;
  }
  return <EditEntryForm initialEntry={query.currentData} fetchLatestEntry={() => query.refetch().unwrap()} />;
}
