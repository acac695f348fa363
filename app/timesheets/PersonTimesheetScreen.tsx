import { PersonTimesheet } from "@/components/pages/timesheets";
import type { RootScreenProps } from "@/constants/routes";

export function PersonTimesheetScreen({ route }: RootScreenProps<"PersonTimesheet">) {
  return <PersonTimesheet {...route.params} />;
}
