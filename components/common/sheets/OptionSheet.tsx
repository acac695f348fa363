import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { theme } from "@/constants/theme";

import { Button } from "../Button";
import { Divider } from "../Divider";
import { SearchInput } from "../fields/SearchInput";
import { ListCard } from "../ListCard";
import { ListRow } from "../ListRow";
import { filterOptions, type Option, type OptionValue } from "../options";
import { SelectionIndicator } from "../SelectionIndicator";
import { Text } from "../Text";
import { ModalSheet } from "./ModalSheet";
import { SheetFrame, type SheetVisibilityProps } from "./SheetFrame";

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;
const SEARCHABLE_SNAP_POINTS = ["90%"];

type OptionSheetProps<Value extends OptionValue> = SheetVisibilityProps & {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly (OptionValue | undefined)[];
  onSelect: (value: NoInfer<Value>) => void;
  /** Keeps the sheet open after a selection. */
  isMultiple?: boolean;
};

export function OptionSheet<Value extends OptionValue>({
  isVisible,
  onClose,
  title,
  options,
  selectedValues,
  onSelect,
  isMultiple = false,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();

  function renderOption({ value, label, description }: Option<Value>) {
    const isSelected = selectedValues.includes(value);
    const role = isMultiple ? "checkbox" : "radio";
    return (
      <ListRow
        key={value}
        role={role}
        aria-checked={isSelected}
        title={label}
        subtitle={description}
        trailing={<SelectionIndicator type={role} isSelected={isSelected} />}
        isTrailingStacked={false}
        chevron="none"
        onPress={() => {
          if (!isMultiple) {
            onClose();
          }
          onSelect(value);
        }}
      />
    );
  }

  if (!isVisible) {
    return null;
  }
  const footer = isMultiple && <Button label={t("common.done")} onPress={onClose} />;
  if (options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <SheetFrame label={title} snapPoints={SEARCHABLE_SNAP_POINTS} onClose={onClose}>
        <SearchableOptions title={title} options={options} renderOption={renderOption} footer={footer} />
      </SheetFrame>
    );
  }
  return (
    <ModalSheet
      isVisible
      onClose={onClose}
      title={title}
      message={options.length === 0 ? t("common.noOptions") : undefined}
    >
      <ListCard>{options.map(renderOption)}</ListCard>
      {footer}
    </ModalSheet>
  );
}

type SearchableOptionsProps<Value extends OptionValue> = {
  title: string;
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
  footer: ReactNode;
};

function SearchableOptions<Value extends OptionValue>({
  title,
  options,
  renderOption,
  footer,
}: SearchableOptionsProps<Value>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState("");

  return (
    <View style={[styles.searchableOptions, { paddingBottom: insets.bottom + theme.spacing.lg }]}>
      <View>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
      </View>
      <SearchInput value={searchText} onChangeText={setSearchText} />
      <BottomSheetFlatList<Option<Value>>
        data={filterOptions(options, searchText)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="textSecondary" align="center">
            {t("common.noMatches")}
          </Text>
        }
        keyboardShouldPersistTaps="handled"
      />
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  searchableOptions: { flex: 1, gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg },
});
