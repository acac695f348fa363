import { t } from "i18next";

import type { Tone } from "@/components/common";

import { listReportIssues, type LocalReport } from "../services/localChanges";

export function describeOutcome(report: LocalReport): { text: string; tone: Tone } {
  if (report.status === "draft") {
    return { text: t("nailReports.list.itemCount", { count: report.items.length }), tone: "neutral" };
  }
  const issues = listReportIssues(report);
  const openCount = issues.filter(({ item }) => item.resolution === null).length;
  if (openCount > 0) {
    return { text: t("nailReports.list.uncorrectedCount", { count: openCount }), tone: "danger" };
  }
  if (issues.length > 0) {
    return { text: t("nailReports.list.correctedCount", { count: issues.length }), tone: "success" };
  }
  return { text: t("nailReports.list.passedCount", { count: report.items.length }), tone: "success" };
}
