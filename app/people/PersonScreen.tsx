import { PersonDetails } from "@/components/pages/people";
import type { RootScreenProps } from "@/constants/routes";

export function PersonScreen({ route }: RootScreenProps<"Person">) {
  return <PersonDetails userId={route.params.userId} />;
}
