import { RecordTime } from "@/components/pages/crew";
import type { RootScreenProps } from "@/constants/routes";

export function RecordTimeScreen({ route }: RootScreenProps<"RecordTime">) {
  return <RecordTime {...route.params} />;
}
