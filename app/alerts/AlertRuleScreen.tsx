import { RuleEditor } from "@/components/pages/alerts";
import type { RootScreenProps } from "@/constants/routes";

export function AlertRuleScreen({ route }: RootScreenProps<"AlertRule">) {
  return <RuleEditor ruleId={route.params?.ruleId} />;
}
