import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type Action, Button, EmptyState, ListRow, StatusChip } from "@/components/common";
import { GroupedList, QueryContent, ScreenContainer } from "@/components/layout";
import { useGetCostCodesQuery } from "@/services/api/offlineQueries";
import type { CostCode } from "@/services/api/types";

import { CostCodeSheet } from "./CostCodeSheet";

export function CostCodeList() {
  const { t } = useTranslation(undefined, { keyPrefix: "company.costCodes" });
  const query = useGetCostCodesQuery();
  const [sheetProps, setSheetProps] = useState<{ costCode?: CostCode }>();
  const addAction: Action = { label: t("add"), icon: "plus", onPress: () => setSheetProps({}) };

  function renderCostCode(costCode: CostCode) {
    return (
      <ListRow
        icon="tag"
        tone={costCode.isActive ? "primary" : "neutral"}
        title={costCode.name}
        subtitle={costCode.code}
        trailing={!costCode.isActive && <StatusChip label={t("hidden")} />}
        onPress={() => setSheetProps({ costCode })}
      />
    );
  }

  return (
    <ScreenContainer
      title={t("title")}
      isScrollable={false}
      footer={Boolean(query.data?.length) && <Button {...addAction} />}
    >
      <QueryContent query={query}>
        {(costCodes) => (
          <GroupedList
            items={costCodes}
            getKey={({ id }) => id}
            renderItem={renderCostCode}
            onRefresh={query.refetch}
            emptyState={
              <EmptyState icon="tags" title={t("emptyTitle")} message={t("emptyMessage")} action={addAction} />
            }
          />
        )}
      </QueryContent>
      {sheetProps && <CostCodeSheet {...sheetProps} onClose={() => setSheetProps(undefined)} />}
    </ScreenContainer>
  );
}
