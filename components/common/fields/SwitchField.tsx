import { type FieldValues, useController } from "react-hook-form";

import { FieldFrame, type FieldProps } from "./FieldFrame";
import { SwitchRow } from "./SwitchRow";

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <FieldFrame ref={ref} error={fieldState.error?.message}>
      <SwitchRow {...rowProps} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
