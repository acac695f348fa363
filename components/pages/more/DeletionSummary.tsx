import { useTranslation } from "react-i18next";

import { ListCard, ListRow, SectionHeading } from "@/components/common";
import { useCurrentUser } from "@/services/session";

export function DeletionSummary() {
  const { t } = useTranslation();
  const { company } = useCurrentUser();

  return (
    <>
      <SectionHeading title={t("more.deleteAccount.removed")} />
      <ListCard>
        <ListRow icon="key" tone="danger" title={t("more.deleteAccount.signIn")} />
        <ListRow icon="address-card" tone="danger" title={t("more.deleteAccount.contactDetails")} />
        {company && <ListRow icon="face-smile" tone="danger" title={t("more.deleteAccount.faceData")} />}
      </ListCard>
      {company && (
        <>
          <SectionHeading title={t("more.deleteAccount.kept")} />
          <ListCard>
            <ListRow
              icon="clock"
              title={t("more.deleteAccount.timeRecords")}
              subtitle={t("more.deleteAccount.retention", { companyName: company.name })}
            />
            <ListRow
              icon="clipboard-list"
              title={t("more.deleteAccount.projectRecords")}
              subtitle={t("more.deleteAccount.projectRecordsDetail")}
            />
          </ListCard>
        </>
      )}
    </>
  );
}
