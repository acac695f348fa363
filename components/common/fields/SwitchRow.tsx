import { Pressable, StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { theme } from "@/constants/theme";

import { ListRow } from "../ListRow";

type SwitchRowProps = {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  return (
    <View style={styles.row}>
      {/* The label extends the touch target; screen readers use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <ListRow title={label} subtitle={hint} />
      </Pressable>
      {/* Unlike View, the native switch does not translate aria-* props. */}
      <Switch
        accessible
        accessibilityLabel={label}
        accessibilityState={{ checked: value }}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={theme.spacing.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.md },
  label: { flex: 1 },
});
