import { ListRow } from "@/components/common";

import { useCostCodeLabel } from "./costCodes";

type JobRowProps = {
  projectName: string;
  costCodeId: string | null;
  /** Opens a picker. */
  onPress?: () => void;
};

export function JobRow({ projectName, costCodeId, onPress }: JobRowProps) {
  const costCodeLabel = useCostCodeLabel(costCodeId);
  return (
    <ListRow
      icon="helmet-safety"
      title={projectName}
      subtitle={costCodeLabel}
      chevron={onPress ? "down" : "none"}
      onPress={onPress}
    />
  );
}
