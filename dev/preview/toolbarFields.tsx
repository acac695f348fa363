import type { PropsWithChildren } from "react";

type FieldProps<Value> = { label: string; value: Value; onChange: (value: Value) => void };

export function ToolbarPanel({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

/** `options` maps each value to its label. */
export function ToolbarSelect<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: Record<Value, string> }) {
  return (
    <label>
      {label}
      <select aria-label={label} value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function ToolbarCheckbox({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
