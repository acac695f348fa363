import { useTranslation } from "react-i18next";

import { PendingQueryScreen } from "@/components/layout";

import { PersonForm } from "./PersonForm";
import { useGetUserQuery } from "./services/api";

type PersonEditorProps = {
  userId: string;
};

export function PersonEditor({ userId }: PersonEditorProps) {
  const { t } = useTranslation();
  const query = useGetUserQuery(userId);

  if (query.currentData) {
    return <PersonForm key={userId} user={query.currentData} />;
  }
  return <PendingQueryScreen title={t("people.edit")} query={query} />;
}
