import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow, StatusChip } from "@/components/common";

import { useGetReviewCountQuery } from "./services/api";

export function TimesheetsMenuRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewCount = useGetReviewCountQuery().data?.totalCount ?? 0;

  return (
    <ListRow
      icon="clipboard-check"
      title={t("timesheets.title")}
      trailing={
        reviewCount > 0 && (
          <StatusChip tone="warning" label={t("timesheets.statuses.toReview", { number: reviewCount })} />
        )
      }
      onPress={() => navigation.navigate("Timesheets")}
    />
  );
}
