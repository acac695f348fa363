import { NailReportEditor } from "@/components/pages/nailReports";
import type { RootScreenProps } from "@/constants/routes";

export function NailReportEditorScreen({ route }: RootScreenProps<"NailReportEditor">) {
  return <NailReportEditor key={route.params.reportId} {...route.params} />;
}
