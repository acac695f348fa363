import { isAfter } from "date-fns";

import type { CurrentUser, Project } from "@/services/api/types";
import type { Draft } from "@/services/storage/drafts";
import type { QueueRecord } from "@/services/sync";

import type { NailIssue, NailItem, NailReport, ReportContent } from "./api";
import { type ReportValues, toReportContent } from "../editor/reportValues";

/** What this phone knows and the server's last response can lack. */
export interface LocalChanges {
  records: QueueRecord[];
  drafts: Draft<ReportValues>[];
  user: Pick<CurrentUser, "id" | "name">;
  projects: Project[];
}

export interface LocalReport extends NailReport {
  /** Absent for the server's version. `unqueued` is an editor's input. */
  syncState?: QueueRecord["syncState"] | "unqueued";
  rejectionCode?: string;
}

export type LocalIssue = Omit<NailIssue, "reportNumber" | "status"> &
  Pick<LocalReport, "syncState"> & { reportNumber: number | null };

function createDraftReport(
  id: string,
  content: ReportContent,
  updatedAt: string,
  { user, projects }: LocalChanges,
): NailReport {
  const { projectId, location, items, notes } = content;
  return {
    id,
    number: null,
    projectId,
    projectName: projects.find((project) => project.id === projectId)?.name ?? "",
    authorId: user.id,
    authorName: user.name,
    location,
    items: items.map((item) => ({ ...item, resolution: null })),
    notes,
    status: "draft",
    updatedAt,
    submittedAt: null,
  };
}

/** A rejected report becomes a draft again, until a newer version exists or a PM dismisses it. */
function applyQueueRecord(reportsById: Map<string, LocalReport>, record: QueueRecord, changes: LocalChanges): void {
  const { item, syncState, code, dismissalReason } = record;
  if (!("reportId" in item) || dismissalReason !== undefined) {
    return;
  }
  const report = reportsById.get(item.reportId);
  const isRejected = syncState === "rejected";
  if (report && (report.status === "submitted" || (isRejected && isAfter(report.updatedAt, item.deviceCreatedAt)))) {
    return;
  }

  if (item.type !== "nail_report_delete") {
    const isSubmitted = item.type === "nail_report_submit" && !isRejected;
    reportsById.set(item.reportId, {
      ...createDraftReport(item.reportId, item, item.deviceCreatedAt, changes),
      ...(isSubmitted && { status: "submitted", submittedAt: item.deviceCreatedAt }),
      syncState,
      rejectionCode: code,
    });
  } else if (!isRejected) {
    reportsById.delete(item.reportId);
  }
}

function applyQueuedResolution(nailItem: NailItem, { records, user }: LocalChanges): NailItem {
  for (const { item, syncState } of records) {
    if (item.type === "nail_issue_resolve" && item.issueId === nailItem.id && syncState !== "rejected") {
      const { note, photoIds, deviceCreatedAt: resolvedAt } = item;
      return {
        ...nailItem,
        resolution: nailItem.resolution ?? { note, photoIds, resolvedAt, resolvedByName: user.name },
      };
    }
  }
  return nailItem;
}

/** Returns `serverReports` as they will be after a sync, plus the editors' input, newest first. */
export function applyReportChanges(serverReports: NailReport[], changes: LocalChanges): LocalReport[] {
  const reportsById = new Map<string, LocalReport>(serverReports.map((report) => [report.id, report]));
  // Each item carries the whole report, so only the last one of a report counts.
  const lastRecords = new Map(
    changes.records.flatMap((record) => ("reportId" in record.item ? [[record.item.reportId, record]] : [])),
  );
  for (const record of lastRecords.values()) {
    applyQueueRecord(reportsById, record, changes);
  }
  for (const { id, values, updatedAt } of changes.drafts) {
    if (reportsById.get(id)?.status !== "submitted") {
      reportsById.set(id, {
        ...createDraftReport(id, toReportContent(values), updatedAt, changes),
        syncState: "unqueued",
      });
    }
  }
  return [...reportsById.values()]
    .map((report) => ({ ...report, items: report.items.map((item) => applyQueuedResolution(item, changes)) }))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

export function listReportIssues(report: LocalReport): LocalIssue[] {
  const {
    id: reportId,
    number: reportNumber,
    submittedAt: openedAt,
    projectId,
    projectName,
    location,
    syncState,
  } = report;
  if (openedAt === null) {
    return [];
  }
  const reportFields = { reportId, reportNumber, openedAt, projectId, projectName, location, syncState };
  return report.items.filter(({ result }) => result === "fail").map((item) => ({ ...reportFields, id: item.id, item }));
}

/** Returns `serverIssues` as they will be after a sync, newest first. */
export function applyIssueChanges(serverIssues: LocalIssue[], changes: LocalChanges): LocalIssue[] {
  const issues = [...applyReportChanges([], changes).flatMap(listReportIssues), ...serverIssues];
  return [...new Map(issues.map((issue) => [issue.id, issue])).values()]
    .map((issue) => ({ ...issue, item: applyQueuedResolution(issue.item, changes) }))
    .sort((first, second) => Date.parse(second.openedAt) - Date.parse(first.openedAt));
}
