import { LateArrivalList } from "@/components/pages/analytics";
import type { RootScreenProps } from "@/constants/routes";

export function AnalyticsLateArrivalsScreen({ route }: RootScreenProps<"AnalyticsLateArrivals">) {
  return <LateArrivalList {...route.params} />;
}
