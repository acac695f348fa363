import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, ListRow, StatusChip } from "@/components/common";
import { GroupedList, QueryContent, ScreenContainer } from "@/components/layout";

import { formatRate } from "./formatRate";
import { RateClassSheet } from "./RateClassSheet";
import { type RateClass, useGetRateClassesQuery } from "../services/api";

export function RateClassList() {
  const { t } = useTranslation(undefined, { keyPrefix: "tickets.rateClasses" });
  const query = useGetRateClassesQuery();
  const [editedRateClass, setEditedRateClass] = useState<Partial<RateClass>>();

  return (
    <ScreenContainer
      title={t("title")}
      isScrollable={false}
      footer={<Button label={t("add")} icon="plus" onPress={() => setEditedRateClass({})} />}
    >
      <QueryContent query={query}>
        {(rateClasses) => (
          <GroupedList
            items={rateClasses}
            getKey={({ id }) => id}
            renderItem={(rateClass) => (
              <ListRow
                icon="helmet-safety"
                tone={rateClass.hourlyRateCents === null ? "warning" : "primary"}
                title={rateClass.name}
                subtitle={formatRate(rateClass)}
                trailing={!rateClass.isActive && <StatusChip label={t("hidden")} />}
                onPress={() => setEditedRateClass(rateClass)}
              />
            )}
            onRefresh={query.refetch}
            emptyState={<EmptyState icon="helmet-safety" title={t("emptyTitle")} message={t("emptyMessage")} />}
          />
        )}
      </QueryContent>
      {editedRateClass && <RateClassSheet rateClass={editedRateClass} onClose={() => setEditedRateClass(undefined)} />}
    </ScreenContainer>
  );
}
