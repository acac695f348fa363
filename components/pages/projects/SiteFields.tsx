import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldFrame, SectionHeading, TextField } from "@/components/common";
import { useDependencies } from "@/services/dependencies";

import { MyLocationButton } from "./MyLocationButton";
import { DEFAULT_RADIUS_M, type ProjectFieldsProps, radiusSchema } from "./projectSchema";

const FEET_PER_METER = 3.281;

export function SiteFields({ control }: ProjectFieldsProps) {
  const { t } = useTranslation();
  const { SiteMap } = useDependencies();
  const {
    field: { ref, value: pin, onChange: setPin },
    fieldState,
  } = useController({ control, name: "pin" });
  const radiusM = radiusSchema.safeParse(useWatch({ control, name: "radiusM" })).data;

  return (
    <>
      <SectionHeading title={t("projects.site.title")} />
      <FieldFrame ref={ref} error={fieldState.error?.message}>
        <SiteMap pin={pin} radiusM={radiusM ?? DEFAULT_RADIUS_M} onPinChange={setPin} />
      </FieldFrame>
      <MyLocationButton onLocate={setPin} />
      <TextField
        control={control}
        name="radiusM"
        label={t("projects.site.radius")}
        hint={radiusM ? t("projects.site.radiusHint", { feet: Math.round(radiusM * FEET_PER_METER) }) : undefined}
        inputMode="numeric"
        suffix="m"
      />
    </>
  );
}
