import { useTranslation } from "react-i18next";

import { StatusChip } from "@/components/common";
import { useAppSelector } from "@/services/redux/hooks";
import { selectUploadProgress } from "@/services/sync";

import { CATEGORY_APPEARANCES } from "./categories";
import type { LocalPhoto } from "./localPhotos";

type PhotoStatusChipProps = { photo: LocalPhoto; hasIcon?: boolean };

/** Shows the sync state, or the category once the photo has synced. */
export function PhotoStatusChip({ photo, hasIcon = true }: PhotoStatusChipProps) {
  const { t } = useTranslation();
  const progress = useAppSelector((state) => selectUploadProgress(state, photo.unsyncedItemId));
  const { category, shapes, syncState } = photo;

  if (syncState === "rejected") {
    return <StatusChip tone="danger" label={t("photos.syncStates.rejected")} />;
  }
  if (syncState === "pending") {
    const label = progress === undefined ? t("photos.syncStates.pending") : `${Math.round(progress * 100)}%`;
    return <StatusChip tone="warning" icon={hasIcon ? "cloud-arrow-up" : undefined} label={label} />;
  }
  const icon = hasIcon && shapes.length > 0 ? "pen" : undefined;
  return (
    <StatusChip tone={CATEGORY_APPEARANCES[category].tone} icon={icon} label={t(`photos.categories.${category}`)} />
  );
}
