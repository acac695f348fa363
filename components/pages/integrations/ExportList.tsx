import { useTranslation } from "react-i18next";

import { EmptyState, Text } from "@/components/common";
import { PaginatedList, ScreenContainer } from "@/components/layout";
import { useDayHeadingFormatter } from "@/services/useDayHeadingFormatter";

import { ExportRow } from "./ExportRow";
import { useGetExportsInfiniteQuery } from "./services/api";

export function ExportList() {
  const { t } = useTranslation();
  const formatDayHeading = useDayHeadingFormatter();
  const query = useGetExportsInfiniteQuery();
  const hasDownload = query.currentData?.pages.some(({ results }) =>
    results.some(({ isDownloadOnly }) => isDownloadOnly),
  );

  return (
    <ScreenContainer title={t("integrations.title")} isScrollable={false}>
      <PaginatedList
        query={query}
        header={
          hasDownload && (
            <Text variant="caption" color="textSecondary">
              {t("integrations.downloadHint")}
            </Text>
          )
        }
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
