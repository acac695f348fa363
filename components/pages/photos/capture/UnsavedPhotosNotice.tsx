import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";
import { useAppSelector } from "@/services/redux/hooks";

import { selectPhotoDrafts } from "./photoDrafts";

type UnsavedPhotosNoticeProps = { isHidden: boolean; onOpen: (photoIds: string[]) => void };

export function UnsavedPhotosNotice({ isHidden, onOpen }: UnsavedPhotosNoticeProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const drafts = useAppSelector(selectPhotoDrafts);

  function openOldestBatch() {
    const oldestFirst = [...drafts].sort((first, second) => first.updatedAt.localeCompare(second.updatedAt));
    const batchId = oldestFirst[0]?.values.batchId;
    onOpen(oldestFirst.filter(({ values }) => values.batchId === batchId).map(({ id }) => id));
  }

  if (drafts.length === 0 || isHidden || !isFocused) {
    return null;
  }
  return (
    <Notice icon="camera" message={t("photos.unsavedCount", { count: drafts.length })} onPress={openOldestBatch} />
  );
}
