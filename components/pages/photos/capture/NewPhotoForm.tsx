import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet, SelectField, showToast, TextField } from "@/components/common";
import { FormScreen, useDraftForm } from "@/components/layout";
import { useAppDispatch } from "@/services/redux/hooks";

import { CategoryField } from "../CategoryField";
import { newPhotoSchema } from "../photoSchemas";
import { useActiveProjects } from "../useActiveProjects";
import { DraftPreview } from "./DraftPreview";
import { DETAILS_DRAFT_KIND, discardPhotoDraft, submitPhotoDraft } from "./photoDrafts";
import { useDefaultProjectId } from "./useDefaultProjectId";

type NewPhotoFormProps = {
  photoId: string;
  /** Preselected unless the user is clocked in. */
  projectId?: string;
};

export function NewPhotoForm({ photoId, projectId }: NewPhotoFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const projectOptions = useActiveProjects().map(({ id, name }) => ({ value: id, label: name }));
  const defaultProjectId = useDefaultProjectId(photoId, projectId);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const { form } = useDraftForm(
    { kind: DETAILS_DRAFT_KIND, id: photoId },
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
    navigation.navigate("AnnotateNewPhoto", { photoId, ...details }),
  );

  return (
    <FormScreen
      form={form}
      title={t("photos.newPhoto")}
      headerAction={{ icon: "trash", label: t("photos.discard.confirm"), onPress: () => setIsDiscarding(true) }}
      confirmsDiscard={false}
      secondaryAction={{ label: t("photos.annotation.title"), icon: "pen", onPress: openAnnotationEditor }}
      submitLabel={t("photos.savePhoto")}
      onSubmit={(details) => dispatch(submitPhotoDraft(photoId, details))}
      onSuccess={() => {
        showToast(t("photos.saved"));
        navigation.goBack();
      }}
    >
      <DraftPreview photoId={photoId} />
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
        title={t("photos.discard.title")}
        message={t("photos.discard.message")}
        confirmLabel={t("photos.discard.confirm")}
        onConfirm={() => dispatch(discardPhotoDraft(photoId)).then(() => navigation.goBack())}
        onClose={() => setIsDiscarding(false)}
      />
    </FormScreen>
  );
}
