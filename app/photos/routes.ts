import type { FeatureRoutes } from "@/app/featureRoutes";
import { PhotoGallery } from "@/components/pages/photos";

import { AnnotateNewPhotoScreen } from "./AnnotateNewPhotoScreen";
import { AnnotatePhotoScreen } from "./AnnotatePhotoScreen";
import { NewPhotoScreen } from "./NewPhotoScreen";
import { PhotoViewerScreen } from "./PhotoViewerScreen";

// On iOS a horizontal drag would otherwise go back.
const DRAGGABLE_CONTENT_OPTIONS = { gestureEnabled: false };

export const photoRoutes: FeatureRoutes = {
  tab: { name: "Photos", component: PhotoGallery, labelKey: "photos.title", icon: "camera", path: "photos" },
  screens: [
    { name: "NewPhoto", component: NewPhotoScreen },
    { name: "AnnotateNewPhoto", component: AnnotateNewPhotoScreen, options: DRAGGABLE_CONTENT_OPTIONS },
    { name: "AnnotatePhoto", component: AnnotatePhotoScreen, options: DRAGGABLE_CONTENT_OPTIONS },
    { name: "PhotoViewer", component: PhotoViewerScreen, path: "photos/:photoId", options: DRAGGABLE_CONTENT_OPTIONS },
  ],
};
