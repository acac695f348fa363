import { FaceSettings } from "@/components/pages/face";
import type { RootScreenProps } from "@/constants/routes";

export function FaceSettingsScreen({ navigation }: RootScreenProps<"FaceSettings">) {
  return <FaceSettings onEnroll={() => navigation.navigate("FaceEnrollment")} />;
}
