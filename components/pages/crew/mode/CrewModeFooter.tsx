import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/common";
import { PunchConfirmation, type PunchSteps } from "@/components/pages/clock";

import type { CrewMember } from "../crewMembers";

type CrewModeFooterProps = {
  flow: PunchSteps;
  members: readonly CrewMember[];
};

export function CrewModeFooter({ flow: { step, resetFlow }, members }: CrewModeFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (step.name !== "confirmed") {
    return <Button variant="secondary" label={t("common.done")} onPress={navigation.goBack} />;
  }
  const { item, savedAt } = step;
  const name = members.find(({ userId }) => "userId" in item && userId === item.userId)?.name;
  return (
    <PunchConfirmation title={t(`clock.confirmations.${item.type}`, { name })} savedAt={savedAt} onFinish={resetFlow} />
  );
}
