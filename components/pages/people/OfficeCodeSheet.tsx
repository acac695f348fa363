import { useTranslation } from "react-i18next";
import { Share } from "react-native";

import { Button, Card, ModalSheet, Notice, Text } from "@/components/common";
import { showErrorToast } from "@/components/layout";
import { getErrorMessage } from "@/services/i18n";
import { useDateFormatter } from "@/services/useDateFormatter";

import { type User, useIssueOfficeCodeMutation } from "./services/api";
import { getDisplayName } from "./userLabels";

const CODE_GROUP_LENGTH = 5;

type OfficeCodeSheetProps = {
  user: User;
  onClose: () => void;
};

export function OfficeCodeSheet({ user, onClose }: OfficeCodeSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const [issueOfficeCode, { data: officeCode, error, isLoading }] = useIssueOfficeCodeMutation();
  const name = getDisplayName(user);

  if (officeCode === undefined) {
    return (
      <ModalSheet isVisible title={t("people.code.title")} message={t("people.code.intro", { name })} onClose={onClose}>
        {error !== undefined && <Notice tone="danger" message={getErrorMessage(error)} />}
        <Button label={t("people.code.create")} isLoading={isLoading} onPress={() => issueOfficeCode(user.id)} />
        <Button variant="secondary" label={t("common.cancel")} onPress={onClose} />
      </ModalSheet>
    );
  }

  const code = `${officeCode.code.slice(0, CODE_GROUP_LENGTH)}-${officeCode.code.slice(CODE_GROUP_LENGTH)}`;
  const instructions = t("people.code.instructions", { name, expiresAt: formatDateTime(officeCode.expiresAt) });

  function shareCode() {
    const message = t("people.code.shareMessage", { code, lng: user.language ?? undefined });
    Share.share({ message }).catch(showErrorToast);
  }

  return (
    <ModalSheet isVisible title={t("people.code.title")} message={instructions} onClose={onClose}>
      <Card>
        <Text selectable variant="headline" color="primary" align="center">
          {code}
        </Text>
      </Card>
      <Button icon="share-nodes" label={t("people.code.share")} onPress={shareCode} />
      <Button variant="secondary" label={t("common.done")} onPress={onClose} />
    </ModalSheet>
  );
}
