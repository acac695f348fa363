import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StatTile } from "@/components/common";
import { theme } from "@/constants/theme";

import type { CrewMember } from "../crewMembers";

const TILES = [
  { state: "working", color: "success" },
  { state: "on_break", color: "warning" },
  { state: "not_in", color: "danger" },
] as const;

type CrewCountsProps = {
  members: readonly CrewMember[];
};

export function CrewCounts({ members }: CrewCountsProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {TILES.map(({ state, color }) => {
        const count = members.filter((member) => member.state === state).length;
        return (
          <StatTile
            key={state}
            value={count}
            label={t(`crew.states.${state}`)}
            color={count > 0 ? color : "textSecondary"}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.md },
});
