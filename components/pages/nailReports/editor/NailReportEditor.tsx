import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "react-redux";

import { NoProjectScreen } from "@/components/pages/fieldRecords";
import type { RootState } from "@/services/redux/store";
import { useActiveProjects } from "@/services/useProjects";

import { ReportForm } from "./ReportForm";
import { toReportValues } from "./reportValues";
import { usePresets } from "./usePresets";
import { selectReport } from "../services/selectors";

type NailReportEditorProps = {
  /** The id of a draft in the list, or a new id. */
  reportId: string;
  projectId?: string;
};

export function NailReportEditor({ reportId, projectId }: NailReportEditorProps) {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  // Read once, because each keystroke changes the selected report.
  const [report] = useState(() => selectReport(store.getState(), reportId));
  const projects = useActiveProjects(report?.projectId);
  const defaultProjectId = projects.find(({ id }) => id === projectId || projects.length === 1)?.id ?? "";
  const { createItem } = usePresets(defaultProjectId);

  if (report === undefined && projects.length === 0) {
    return <NoProjectScreen title={t("nailReports.title")} />;
  }

  const defaultValues = report
    ? toReportValues(report)
    : { projectId: defaultProjectId, location: "", items: defaultProjectId ? [createItem()] : [], notes: "" };
  return (
    <ReportForm
      reportId={reportId}
      defaultValues={defaultValues}
      projects={projects}
      rejectionCode={report?.rejectionCode}
    />
  );
}
