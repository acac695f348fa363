import { useTranslation } from "react-i18next";

import { TextBox } from "./TextBox";

type SearchInputProps = {
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchInput({ value, onChangeText }: SearchInputProps) {
  const { t } = useTranslation();

  return (
    <TextBox
      role="searchbox"
      icon="magnifying-glass"
      aria-label={t("common.search")}
      placeholder={t("common.search")}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
    />
  );
}
