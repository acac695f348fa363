import { NailReportDetails } from "@/components/pages/nailReports";
import type { RootScreenProps } from "@/constants/routes";

export function NailReportScreen({ route }: RootScreenProps<"NailReport">) {
  return <NailReportDetails reportId={route.params.reportId} />;
}
