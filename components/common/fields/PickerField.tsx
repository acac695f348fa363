import { type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { theme } from "@/constants/theme";

import { useFillStyle } from "../Card";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { FieldFrame, type FieldProps } from "./FieldFrame";
import { fieldStyles } from "./fieldStyles";

type PickerState<Value> = {
  value: Value;
  onChange: (value: Value) => void;
  isVisible: boolean;
  onClose: () => void;
};

type PickerFieldProps<Values extends FieldValues, Output, Value> = FieldProps<Values, Output> & {
  icon: IconName;
  placeholder?: string;
  /** Returns an empty string when nothing is selected. */
  formatValue: (value: Value) => string;
  renderPicker: (state: PickerState<Value>) => ReactNode;
};

/** A form field that shows its value as text and opens a picker when pressed. */
export function PickerField<Values extends FieldValues, Output, Value>({
  control,
  name,
  label,
  hint,
  disabled,
  icon,
  placeholder,
  formatValue,
  renderPicker,
}: PickerFieldProps<Values, Output, Value>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isVisible, setIsVisible] = useState(false);
  const fillStyle = useFillStyle();
  const valueText = formatValue(value);
  const displayText = valueText || (placeholder ?? t("common.choose"));

  return (
    <>
      <FieldFrame ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
        <Touchable
          aria-label={`${label}: ${displayText}`}
          aria-expanded={isVisible}
          disabled={disabled}
          onPress={() => setIsVisible(true)}
          style={[fieldStyles.box, fillStyle, fieldState.invalid && fieldStyles.invalidBox]}
        >
          <Text color={valueText ? "text" : "textSecondary"} numberOfLines={3} style={styles.value}>
            {displayText}
          </Text>
          <Icon name={icon} size={16} color="link" />
        </Touchable>
      </FieldFrame>
      {isVisible && renderPicker({ value, onChange, isVisible, onClose: () => setIsVisible(false) })}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, marginVertical: theme.spacing.sm },
});
