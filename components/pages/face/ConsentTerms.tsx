import { useTranslation } from "react-i18next";

import { ListCard, ListRow } from "@/components/common";
import { PrivacyPolicyRow } from "@/components/pages/more";
import { useCompany } from "@/services/session";

/** Stored with each consent. Increment it whenever the meaning of the `face.consent` texts changes. */
export const CONSENT_VERSION = 1;

const TERMS = [
  { key: "collected", icon: "face-smile" },
  { key: "purpose", icon: "clock" },
  { key: "storage", icon: "lock" },
  { key: "retention", icon: "calendar-xmark" },
  { key: "choice", icon: "hand" },
] as const;

export function ConsentTerms() {
  const { t } = useTranslation();
  const companyName = useCompany().name;

  return (
    <ListCard>
      {TERMS.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`face.consent.${key}.title`)}
          subtitle={t(`face.consent.${key}.text`, { companyName })}
        />
      ))}
      <PrivacyPolicyRow />
    </ListCard>
  );
}
