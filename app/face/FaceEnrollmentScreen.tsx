import { FaceEnrollment } from "@/components/pages/face";
import type { RootScreenProps } from "@/constants/routes";

export function FaceEnrollmentScreen({ navigation, route }: RootScreenProps<"FaceEnrollment">) {
  return <FaceEnrollment {...route.params} onClose={navigation.goBack} />;
}
