import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAppDispatch } from "@/services/redux/hooks";

import { enqueuePhotoUpdate } from "../photoChanges";
import { PhotoLoadingScreen } from "../PhotoLoadingScreen";
import { usePhotoQuery } from "../usePhotos";
import { AnnotationEditor } from "./AnnotationEditor";

type PhotoAnnotationProps = { photoId: string };

/** Edits the shapes of a saved photo. */
export function PhotoAnnotation({ photoId }: PhotoAnnotationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const query = usePhotoQuery(photoId, { skipIfListed: true });

  if (query.currentData === undefined) {
    return <PhotoLoadingScreen title={t("photos.annotation.title")} query={query} />;
  }
  return (
    <AnnotationEditor
      photoId={photoId}
      initialShapes={query.currentData.shapes}
      onSave={(annotation) => annotation && dispatch(enqueuePhotoUpdate({ photoId }, annotation))}
      onClose={navigation.goBack}
    />
  );
}
