import { WorkerHoursList } from "@/components/pages/analytics";
import type { RootScreenProps } from "@/constants/routes";

export function AnalyticsHoursScreen({ route }: RootScreenProps<"AnalyticsHours">) {
  return <WorkerHoursList {...route.params} />;
}
