import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common";
import { PaginatedList, ScreenContainer } from "@/components/layout";
import { useDateFormatter } from "@/services/useDateFormatter";

import { ExportRow } from "./ExportRow";
import { useGetExportsInfiniteQuery } from "./services/api";

export function ExportList() {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormatter();
  const query = useGetExportsInfiniteQuery();

  return (
    <ScreenContainer title={t("integrations.title")} isScrollable={false}>
      <PaginatedList
        query={query}
        getKey={({ id }) => id}
        getSectionTitle={({ createdAt }) => formatLongDate(createdAt)}
        renderItem={(record) => <ExportRow record={record} />}
        emptyState={
          <EmptyState icon="plug" title={t("integrations.empty.title")} message={t("integrations.empty.message")} />
        }
      />
    </ScreenContainer>
  );
}
