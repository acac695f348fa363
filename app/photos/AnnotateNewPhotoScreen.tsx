import { AnnotationEditor, submitPhotoDraft } from "@/components/pages/photos";
import type { RootScreenProps } from "@/constants/routes";
import { useAppDispatch } from "@/services/redux/hooks";

export function AnnotateNewPhotoScreen({ navigation, route }: RootScreenProps<"AnnotateNewPhoto">) {
  const dispatch = useAppDispatch();
  const { photoId, ...details } = route.params;

  return (
    <AnnotationEditor
      photoId={photoId}
      initialShapes={[]}
      onSave={(annotation) => dispatch(submitPhotoDraft(photoId, details, annotation))}
      onClose={() => navigation.popToTop()}
    />
  );
}
