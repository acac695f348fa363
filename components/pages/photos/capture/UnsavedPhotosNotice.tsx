import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/common";
import { useDependencies } from "@/services/dependencies";
import { useAppDispatch, useAppSelector } from "@/services/redux/hooks";

import { recoverPhotoDrafts, selectPhotoDrafts } from "./photoDrafts";

type UnsavedPhotosNoticeProps = { isHidden: boolean; onOpen: (photoId: string) => void };

export function UnsavedPhotosNotice({ isHidden, onOpen }: UnsavedPhotosNoticeProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { crashReporter } = useDependencies();
  const isFocused = useIsFocused();
  const drafts = useAppSelector(selectPhotoDrafts);
  const photoId = drafts[0]?.id;

  useEffect(() => {
    dispatch(recoverPhotoDrafts()).catch(crashReporter.recordError);
  }, [crashReporter, dispatch]);

  if (photoId === undefined || isHidden || !isFocused) {
    return null;
  }
  return (
    <Notice
      icon="camera"
      message={t("photos.unsavedCount", { count: drafts.length })}
      onPress={() => onOpen(photoId)}
    />
  );
}
