import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/common";
import { theme } from "@/constants/theme";

import { type CrewMember, type CrewPunchType, getNextBreakPunchType, isOnClock } from "../crewMembers";

type CrewModeButtonsProps = {
  projectId: string;
  workers: readonly CrewMember[];
};

export function CrewModeButtons({ projectId, workers }: CrewModeButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAnyoneOnClock = workers.some(isOnClock);
  const hasEveryoneArrived = isAnyoneOnClock && workers.every(({ state }) => state !== "not_in");
  const mainPunchType = hasEveryoneArrived ? "clock_out" : "clock_in";
  const openCrewMode = (punchType: CrewPunchType) => navigation.navigate("CrewMode", { projectId, punchType });

  return (
    <View style={styles.row}>
      {isAnyoneOnClock && (
        <View style={styles.breakButton}>
          <Button
            variant="secondary"
            label={t("crew.mode.tabs.break")}
            onPress={() => openCrewMode(getNextBreakPunchType(workers))}
          />
        </View>
      )}
      <View style={styles.mainButton}>
        <Button
          icon={isAnyoneOnClock ? undefined : "users"}
          label={t(`crew.mode.start.${mainPunchType}`)}
          onPress={() => openCrewMode(mainPunchType)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.md },
  breakButton: { flexGrow: 1 },
  mainButton: { flexGrow: 2, flexShrink: 1 },
});
