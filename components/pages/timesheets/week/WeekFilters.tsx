import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card, IconButton, OptionSheet, SearchInput, toOption } from "@/components/common";
import { WeekNavigator } from "@/components/pages/hours";
import { theme } from "@/constants/theme";
import { useGetProjectsQuery } from "@/services/api/offlineQueries";
import type { CalendarDate } from "@/utils/calendar";

export interface WeekSelection {
  weekStart: CalendarDate;
  search: string;
  projectId?: string;
}

type WeekFiltersProps = {
  selection: WeekSelection;
  onChange: (changes: Partial<WeekSelection>) => void;
};

export function WeekFilters({ selection: { weekStart, search, projectId }, onChange }: WeekFiltersProps) {
  const { t } = useTranslation();
  const { data: projects = [] } = useGetProjectsQuery();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = () => setIsPickerVisible(true);

  return (
    <>
      <Card>
        <WeekNavigator weekStart={weekStart} onChange={(nextWeekStart) => onChange({ weekStart: nextWeekStart })} />
      </Card>
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchInput value={search} onChangeText={(text) => onChange({ search: text })} />
        </View>
        {projects.length > 1 && (
          <IconButton icon="filter" color="primary" label={t("common.filterByProject")} onPress={openPicker} />
        )}
      </View>
      <OptionSheet
        isVisible={isPickerVisible}
        title={t("common.filterByProject")}
        options={[{ value: null, label: t("common.allProjects") }, ...projects.map(toOption)]}
        selectedValues={[projectId ?? null]}
        onSelect={(selectedId) => onChange({ projectId: selectedId ?? undefined })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.xs },
  search: { flex: 1 },
});
