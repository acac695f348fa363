import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet, SelectField, showToast, TextField, toOption } from "@/components/common";
import { FormScreen, useDraftForm } from "@/components/layout";
import { useAppDispatch } from "@/services/redux/hooks";
import { useActiveProjects } from "@/services/useProjects";

import { CategoryField } from "../CategoryField";
import { newPhotoSchema } from "../photoSchemas";
import { DraftPreview } from "./DraftPreview";
import { DraftStrip } from "./DraftStrip";
import { DETAILS_DRAFT_KIND, discardPhotoDrafts, submitPhotoDrafts } from "./photoDrafts";
import { useDefaultProjectId } from "./useDefaultProjectId";

type NewPhotoFormProps = {
  /** One or more drafts, which all get the form's values. */
  photoIds: string[];
  /** Preselected unless the user is clocked in. */
  projectId?: string;
};

export function NewPhotoForm({ photoIds, projectId }: NewPhotoFormProps) {
  const [firstPhotoId = ""] = photoIds;
  const count = photoIds.length;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const projectOptions = useActiveProjects().map(toOption);
  const defaultProjectId = useDefaultProjectId(firstPhotoId, projectId);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const { form } = useDraftForm(
    { kind: DETAILS_DRAFT_KIND, id: firstPhotoId },
    {
      resolver: zodResolver(newPhotoSchema),
      defaultValues: { category: "", projectId: defaultProjectId ?? "", note: "" },
    },
  );

  // The fix that identifies the site can arrive after the form has opened.
  useEffect(() => {
    if (defaultProjectId !== undefined && form.getValues("projectId") === "") {
      form.setValue("projectId", defaultProjectId, { shouldValidate: true });
    }
  }, [defaultProjectId, form]);

  const openAnnotationEditor = form.handleSubmit((details) =>
    navigation.navigate("AnnotateNewPhoto", { photoId: firstPhotoId, ...details }),
  );

  return (
    <FormScreen
      form={form}
      title={t("photos.newPhoto", { count })}
      headerAction={{
        icon: "trash",
        label: t("photos.discard.confirm", { count }),
        onPress: () => setIsDiscarding(true),
      }}
      confirmsDiscard={false}
      secondaryAction={
        count === 1 ? { label: t("photos.annotation.title"), icon: "pen", onPress: openAnnotationEditor } : undefined
      }
      submitLabel={t("photos.savePhoto", { count })}
      onSubmit={(details) => dispatch(submitPhotoDrafts(photoIds, details))}
      onSuccess={() => {
        showToast(t("photos.saved", { count }));
        navigation.goBack();
      }}
    >
      {count === 1 ? <DraftPreview photoId={firstPhotoId} /> : <DraftStrip photoIds={photoIds} />}
      <CategoryField control={form.control} name="category" label={t("photos.fields.category")} />
      <SelectField
        control={form.control}
        name="projectId"
        label={t("photos.fields.project")}
        options={projectOptions}
      />
      <TextField control={form.control} name="note" label={t("photos.fields.note")} multiline />
      <ConfirmationSheet
        isVisible={isDiscarding}
        isDestructive
        title={t("photos.discard.title", { count })}
        message={t("photos.discard.message", { count })}
        confirmLabel={t("photos.discard.confirm", { count })}
        onConfirm={() => dispatch(discardPhotoDrafts(photoIds)).then(() => navigation.goBack())}
        onClose={() => setIsDiscarding(false)}
      />
    </FormScreen>
  );
}
