import { ReportProblemForm } from "@/components/pages/hours";
import type { RootScreenProps } from "@/constants/routes";

export function ReportProblemScreen({ route }: RootScreenProps<"ReportProblem">) {
  return <ReportProblemForm {...route.params} />;
}
