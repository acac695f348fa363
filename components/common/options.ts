export type OptionValue = string | number | null;

export type Option<Value extends OptionValue = string> = {
  value: Value;
  label: string;
  description?: string;
};

export type SingleChoiceProps<Value extends OptionValue> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
};

export function toOption({ id, name }: { id: string; name: string }): Option {
  return { value: id, label: name };
}

/** Matches labels and descriptions, ignoring case and diacritics. */
export function filterOptions<Value extends OptionValue>(
  options: readonly Option<Value>[],
  searchText: string,
): Option<Value>[] {
  const searchTerm = normalizeText(searchText.trim());
  return options.filter(({ label, description = "" }) => normalizeText(`${label} ${description}`).includes(searchTerm));
}

function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}
