import { useTranslation } from "react-i18next";

import { SegmentedControl } from "@/components/common";
import { ProjectFilterScreen, SyncBanner } from "@/components/layout";
import { NailReportList, NewReportButton } from "@/components/pages/nailReports";
import { NewTicketButton, TicketList } from "@/components/pages/tickets";
import type { TabParamList } from "@/constants/routes";
import { hasRole } from "@/services/roles";
import { useCurrentUser } from "@/services/session";

const SECTIONS = ["nailReports", "tickets"] as const;

const SECTION_COMPONENTS = {
  nailReports: { List: NailReportList, NewButton: NewReportButton },
  tickets: { List: TicketList, NewButton: NewTicketButton },
};

type ReportsFilter = NonNullable<TabParamList["Reports"]>;

type ReportsProps = ReportsFilter & {
  onChange: (changes: ReportsFilter) => void;
};

export function Reports({ section: requestedSection, projectId, onChange }: ReportsProps) {
  const { t } = useTranslation();
  const isForeman = hasRole(useCurrentUser(), "foreman");
  // A deep link can request any string as the section.
  const section = isForeman && requestedSection !== "tickets" ? "nailReports" : "tickets";
  const { List, NewButton } = SECTION_COMPONENTS[section];

  return (
    <ProjectFilterScreen
      title={isForeman ? t("reports.title") : t("reports.sections.tickets")}
      projectId={projectId}
      onProjectChange={(value) => onChange({ projectId: value })}
      banner={<SyncBanner />}
      floatingAction={isForeman && <NewButton projectId={projectId} />}
      isScrollable={false}
    >
      {isForeman && (
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`reports.sections.${value}`) }))}
          value={section}
          onChange={(value) => onChange({ section: value })}
        />
      )}
      <List projectId={projectId} />
    </ProjectFilterScreen>
  );
}
