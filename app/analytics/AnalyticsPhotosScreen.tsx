import { PeriodPhotoList } from "@/components/pages/analytics";
import type { RootScreenProps } from "@/constants/routes";

export function AnalyticsPhotosScreen({ route }: RootScreenProps<"AnalyticsPhotos">) {
  return <PeriodPhotoList {...route.params} />;
}
