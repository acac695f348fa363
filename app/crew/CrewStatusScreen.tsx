import { CrewStatus } from "@/components/pages/crew";
import type { RootScreenProps } from "@/constants/routes";

export function CrewStatusScreen({ route }: RootScreenProps<"CrewStatus">) {
  return <CrewStatus {...route.params} />;
}
