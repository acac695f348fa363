import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ModalSheet, SheetForm, TextField } from "@/components/common";
import { useAppDispatch } from "@/services/redux/hooks";
import { pickChanges } from "@/utils/changes";

import { CategoryField } from "../CategoryField";
import type { LocalPhoto } from "../localPhotos";
import { enqueuePhotoUpdate } from "../photoChanges";
import { photoDetailsSchema } from "../photoSchemas";

type PhotoDetailsSheetProps = { photo: LocalPhoto; onClose: () => void };

export function PhotoDetailsSheet({ photo, onClose }: PhotoDetailsSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [defaultValues] = useState({ category: photo.category, note: photo.note });
  const form = useForm({ resolver: zodResolver(photoDetailsSchema), defaultValues });

  async function saveDetails(values: typeof defaultValues) {
    const changes = pickChanges(values, defaultValues);
    if (Object.keys(changes).length > 0) {
      await dispatch(enqueuePhotoUpdate({ photoId: photo.id, ...changes }));
    }
  }

  return (
    <ModalSheet isVisible title={t("photos.viewer.editTitle")} onClose={onClose}>
      <SheetForm form={form} confirmLabel={t("common.save")} onSubmit={saveDetails} onClose={onClose}>
        <CategoryField control={form.control} name="category" label={t("photos.fields.category")} />
        <TextField control={form.control} name="note" label={t("photos.fields.note")} multiline />
      </SheetForm>
    </ModalSheet>
  );
}
