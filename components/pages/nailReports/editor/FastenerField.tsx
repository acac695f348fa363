import { useRef, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInputInstance, View } from "react-native";

import { FieldFrame, IconButton, type Option, OptionSheet, TextBox } from "@/components/common";
import { theme } from "@/constants/theme";

import { splitFastener } from "../labels";
import { MAX_FASTENER_LENGTH } from "../limits";
import type { ReportValues } from "./reportValues";

function toFastenerOption(fastener: string): Option<string> {
  const { name, dimensions } = splitFastener(fastener);
  return { value: fastener, label: name, description: dimensions };
}

type FastenerFieldProps = {
  control: Control<ReportValues>;
  name: `items.${number}.fastener`;
  presets: string[];
};

/** Free text that a preset can fill. */
export function FastenerField({ control, name, presets }: FastenerFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const inputRef = useRef<TextInputInstance>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const label = t("nailReports.fields.fastener");

  return (
    <FieldFrame ref={ref} label={label} error={fieldState.error?.message} inputRef={inputRef}>
      <View style={styles.box}>
        <TextBox
          ref={inputRef}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          isInvalid={fieldState.invalid}
          maxLength={MAX_FASTENER_LENGTH}
          autoCorrect={false}
          style={styles.input}
        />
        <View style={styles.button}>
          <IconButton
            icon="chevron-down"
            color="link"
            label={t("nailReports.editor.chooseFastener")}
            onPress={() => setIsPickerVisible(true)}
          />
        </View>
      </View>
      <OptionSheet
        isVisible={isPickerVisible}
        title={t("nailReports.editor.chooseFastener")}
        options={presets.map(toFastenerOption)}
        selectedValues={[value]}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  input: { marginRight: theme.heights.touchTarget - theme.spacing.xl },
  button: { position: "absolute", right: 0 },
});
