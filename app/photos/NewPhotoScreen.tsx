import { NewPhotoForm } from "@/components/pages/photos";
import type { RootScreenProps } from "@/constants/routes";

export function NewPhotoScreen({ route }: RootScreenProps<"NewPhoto">) {
  return <NewPhotoForm {...route.params} />;
}
