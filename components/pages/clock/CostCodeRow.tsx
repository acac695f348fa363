import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, OptionSheet } from "@/components/common";
import { useCostCodeLabel, useCostCodeOptions } from "@/components/pages/hours";

type CostCodeRowProps = {
  costCodeId: string | null;
  onChange: (costCodeId: string | null) => void;
};

export function CostCodeRow({ costCodeId, onChange }: CostCodeRowProps) {
  const { t } = useTranslation();
  const options = useCostCodeOptions();
  const label = useCostCodeLabel(costCodeId);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="tag"
        title={label ?? t("clock.job.noCostCode")}
        subtitle={t(label ? "clock.job.costCode" : "clock.job.chooseCostCode")}
        chevron="down"
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionSheet
        isVisible={isPickerVisible}
        title={t("clock.job.costCode")}
        options={options}
        selectedValues={[costCodeId]}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
