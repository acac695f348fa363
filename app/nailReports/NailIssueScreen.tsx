import { NailIssueDetails } from "@/components/pages/nailReports";
import type { RootScreenProps } from "@/constants/routes";

export function NailIssueScreen({ route }: RootScreenProps<"NailIssue">) {
  return <NailIssueDetails issueId={route.params.issueId} />;
}
