import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { PendingQueryScreen } from "@/components/layout";

import { RuleForm } from "./RuleForm";
import { useGetAlertRecipientsQuery, useGetAlertRulesQuery } from "./services/api";

type RuleEditorProps = {
  /** Undefined for a new project rule. */
  ruleId: string | undefined;
};

/** Loads the form's data, and closes the screen once the rule is deleted, here or by a colleague. */
export function RuleEditor({ ruleId }: RuleEditorProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rulesQuery = useGetAlertRulesQuery();
  const recipientsQuery = useGetAlertRecipientsQuery();
  const rule = rulesQuery.data?.find(({ id }) => id === ruleId);
  const isDeleted = ruleId !== undefined && rulesQuery.data !== undefined && rule === undefined;

  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (rulesQuery.data && recipientsQuery.data && !isDeleted) {
    return <RuleForm rule={rule} recipients={recipientsQuery.data} />;
  }
  return (
    <PendingQueryScreen
      title={t("alerts.rules.title")}
      background="surface"
      query={rulesQuery.data ? recipientsQuery : rulesQuery}
    />
  );
}
