import { useTranslation } from "react-i18next";

import { AccessDeniedState, PendingQueryScreen } from "@/components/layout";
import type { RootStackParamList } from "@/constants/routes";

import { useSaveCrewProject } from "../offlineCrews";
import { useCrew } from "../useCrew";
import { RecordTimeForm } from "./RecordTimeForm";

export function RecordTime(params: RootStackParamList["RecordTime"]) {
  const { t } = useTranslation();
  const { query, members } = useCrew(params.projectId);
  const member = members.find(({ userId }) => userId === params.userId);
  useSaveCrewProject(params.projectId);

  if (member === undefined) {
    return (
      <PendingQueryScreen title={t("crew.record.title")} query={query}>
        <AccessDeniedState />
      </PendingQueryScreen>
    );
  }
  return <RecordTimeForm {...params} member={member} isStatusCurrent={query.error === undefined} />;
}
