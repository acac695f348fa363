import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, ButtonRow, ConfirmationSheet, Text } from "@/components/common";
import { showErrorToast } from "@/components/layout";
import { discardRefusedFiles } from "@/components/pages/photos";
import { getErrorCodeMessage } from "@/services/i18n";
import { useAppDispatch } from "@/services/redux/hooks";
import { useCurrentUser } from "@/services/session";
import { type QueueRecord, retryRefusedFile } from "@/services/sync";

type RefusedFileActionsProps = { record: QueueRecord; errorCode: string };

export function RefusedFileActions({ record, errorCode }: RefusedFileActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const [isConfirming, setIsConfirming] = useState(false);

  function retryUpload() {
    dispatch(retryRefusedFile(user.id, record)).catch(showErrorToast);
  }

  return (
    <>
      <Text>{getErrorCodeMessage(errorCode)}</Text>
      <Text variant="caption" color="textSecondary">
        {t("sync.refusedFile.hint")}
      </Text>
      <ButtonRow>
        <Button
          variant="dangerOutline"
          size="compact"
          label={t("common.delete")}
          onPress={() => setIsConfirming(true)}
        />
        <Button variant="secondary" size="compact" label={t("common.retry")} onPress={retryUpload} />
      </ButtonRow>
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        title={t("sync.refusedFile.deleteTitle")}
        message={t("sync.refusedFile.deleteMessage")}
        confirmLabel={t("sync.refusedFile.deleteConfirm")}
        onConfirm={() => dispatch(discardRefusedFiles(record))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
