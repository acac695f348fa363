import { PhotoViewer } from "@/components/pages/photos";
import type { RootScreenProps } from "@/constants/routes";

export function PhotoViewerScreen({ route }: RootScreenProps<"PhotoViewer">) {
  const { photoId, photoIds } = route.params;
  // A deep link's query parameter is a string.
  return <PhotoViewer key={photoId} photoId={photoId} photoIds={Array.isArray(photoIds) ? photoIds : undefined} />;
}
