import { type FieldValues, useController } from "react-hook-form";

import type { Option } from "../options";
import { SegmentedControl } from "../SegmentedControl";
import type { FieldProps } from "./FieldFrame";

type SegmentedFieldProps<Values extends FieldValues, Output> = Pick<FieldProps<Values, Output>, "control" | "name"> & {
  options: readonly Option[];
};

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  options,
}: SegmentedFieldProps<Values, Output>) {
  const {
    field: { value, onChange },
  } = useController({ control, name });

  return <SegmentedControl<string> options={options} value={value} onChange={onChange} />;
}
