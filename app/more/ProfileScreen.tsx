import { ProfileForm } from "@/components/pages/more";
import type { RootScreenProps } from "@/constants/routes";

export function ProfileScreen({ navigation }: RootScreenProps<"Profile">) {
  return <ProfileForm onSaved={navigation.goBack} onDeleteAccountPress={() => navigation.navigate("DeleteAccount")} />;
}
