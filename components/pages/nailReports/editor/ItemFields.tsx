import { useEffect } from "react";
import { type UseFormReturn, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ButtonRow, FieldFrame, Notice, SegmentedControl, TextField } from "@/components/common";
import { PhotoField } from "@/components/pages/photos";

import { MAX_ITEM_NOTE_LENGTH, MAX_PHOTO_COUNT } from "../limits";
import { FastenerField } from "./FastenerField";
import { ASSEMBLIES, SPACING_TYPES } from "./reportSchema";
import { getItemResult, getSuggestedResult, type ItemValues, type ReportValues } from "./reportValues";
import { ResultButtons } from "./ResultButtons";
import { usePresets } from "./usePresets";

type ItemFieldsProps = {
  form: UseFormReturn<ReportValues>;
  index: number;
};

export function ItemFields({ form: { control, getFieldState, getValues, setValue, trigger }, index }: ItemFieldsProps) {
  const { t } = useTranslation();
  const path = `items.${index}` as const;
  const [projectId, item] = useWatch({ control, name: ["projectId", path] });
  const { isSubmitted } = useFormState({ control });
  const { fasteners, getSpacingText } = usePresets(projectId);
  const result = getItemResult(item);

  // The form validates only the changed field again, and the photo rule depends on the result.
  useEffect(() => {
    if (isSubmitted) {
      void trigger(`${path}.photoIds`);
    }
  }, [isSubmitted, path, result, trigger]);

  /** The specified spacing follows the position until the author has typed a spacing. */
  function changePosition({ assembly, spacingType }: ItemValues) {
    if (item.observedSpacingIn === "" && !getFieldState(`${path}.specSpacingIn`).isTouched) {
      const similarItem = getValues("items").findLast(
        (other) => other.assembly === assembly && other.spacingType === spacingType,
      );
      setValue(`${path}.specSpacingIn`, similarItem?.specSpacingIn ?? getSpacingText({ assembly, spacingType }));
    }
    setValue(`${path}.assembly`, assembly);
    setValue(`${path}.spacingType`, spacingType);
  }

  function renderSpacingField(name: "specSpacingIn" | "observedSpacingIn") {
    return (
      <TextField
        control={control}
        name={`${path}.${name}`}
        label={t(`nailReports.fields.${name}`)}
        suffix={t("nailReports.inchUnit")}
        // The decimal keypad has no space or slash.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        selectTextOnFocus
      />
    );
  }

  return (
    <>
      <FieldFrame label={t("nailReports.fields.assembly")}>
        <SegmentedControl
          options={ASSEMBLIES.map((value) => ({ value, label: t(`nailReports.assemblies.${value}`) }))}
          value={item.assembly}
          onChange={(assembly) => changePosition({ ...item, assembly })}
        />
      </FieldFrame>
      <FieldFrame label={t("nailReports.fields.spacingType")}>
        <SegmentedControl
          options={SPACING_TYPES.map((value) => ({ value, label: t(`nailReports.spacingTypes.${value}`) }))}
          value={item.spacingType}
          onChange={(spacingType) => changePosition({ ...item, spacingType })}
        />
      </FieldFrame>
      <FastenerField control={control} name={`${path}.fastener`} presets={fasteners} />
      <ButtonRow>
        {renderSpacingField("specSpacingIn")}
        {renderSpacingField("observedSpacingIn")}
      </ButtonRow>
      <ResultButtons value={result} onChange={(chosenResult) => setValue(`${path}.chosenResult`, chosenResult)} />
      {result === "pass" && getSuggestedResult(item) === "fail" && (
        <Notice tone="warning" message={t("nailReports.editor.widerThanSpecified")} />
      )}
      <PhotoField
        control={control}
        name={`${path}.photoIds`}
        label={t("nailReports.fields.photos")}
        hint={result === "fail" ? t("nailReports.editor.photoHint") : undefined}
        projectId={projectId}
        category={result === "fail" ? "issue" : "progress"}
        maxCount={MAX_PHOTO_COUNT}
      />
      <TextField
        control={control}
        name={`${path}.note`}
        label={t("nailReports.fields.itemNote")}
        placeholder={t("nailReports.editor.itemNotePlaceholder")}
        maxLength={MAX_ITEM_NOTE_LENGTH}
      />
    </>
  );
}
