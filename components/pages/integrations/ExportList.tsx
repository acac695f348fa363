import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/common";
import { PaginatedList, ScreenContainer } from "@/components/layout";
import { useDayHeadingFormatter } from "@/services/useDayHeadingFormatter";

import { ExportRow } from "./ExportRow";
import { useGetExportsInfiniteQuery } from "./services/api";

export function ExportList() {
  const { t } = useTranslation();
  const formatDayHeading = useDayHeadingFormatter();
  const query = useGetExportsInfiniteQuery();

  return (
    <ScreenContainer title={t("integrations.title")} isScrollable={false}>
      <PaginatedList
        query={query}
        getKey={({ id }) => id}
        getSectionTitle={({ createdAt }) => formatDayHeading(createdAt)}
        renderItem={(record) => <ExportRow record={record} />}
        emptyState={
          <EmptyState icon="plug" title={t("integrations.empty.title")} message={t("integrations.empty.message")} />
        }
      />
    </ScreenContainer>
  );
}
