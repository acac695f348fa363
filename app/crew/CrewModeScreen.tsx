import { CrewMode } from "@/components/pages/crew";
import type { RootScreenProps } from "@/constants/routes";

export function CrewModeScreen({ route }: RootScreenProps<"CrewMode">) {
  return <CrewMode {...route.params} />;
}
