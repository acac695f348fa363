import { type FieldValues, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { theme } from "@/constants/theme";

import { ListRow } from "../ListRow";
import { Touchable } from "../Touchable";
import { FieldFrame, type FieldProps } from "./FieldFrame";

/** The whole row is the control. The native switch only displays the value. */
export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  disabled,
}: FieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <FieldFrame ref={ref} error={fieldState.error?.message}>
      <Touchable
        role="switch"
        aria-label={label}
        accessibilityHint={hint}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={styles.labels}>
          <ListRow title={label} subtitle={hint} />
        </View>
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} focusable={false} />
        </View>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: theme.spacing.md },
  labels: { flex: 1 },
  indicator: { pointerEvents: "none" },
});
