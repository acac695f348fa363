import { PhotoAnnotation } from "@/components/pages/photos";
import type { RootScreenProps } from "@/constants/routes";

export function AnnotatePhotoScreen({ route }: RootScreenProps<"AnnotatePhoto">) {
  return <PhotoAnnotation photoId={route.params.photoId} />;
}
