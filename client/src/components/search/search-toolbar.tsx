import type { ItemType } from "@lamplight/contracts";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useIsbnScanner } from "@/src/hooks/useIsbnScanner";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import type { UpdateCriteria } from "@/src/hooks/useSearchCriteria";
import { listActiveFilters, SORT_LABELS, type SearchCriteria } from "@/src/utils/search-criteria";
import { Chip } from "../ui/chip";
import { FieldError } from "../ui/field-error";
import { IconButton } from "../ui/icon-button";
import { SearchField } from "../ui/search-field";
import { FilterSheet } from "./filter-sheet";
import { IsbnScanSheet } from "./isbn-scan-sheet";

interface SearchToolbarProps {
  criteria: SearchCriteria;
  itemTypes: ItemType[];
  busy: boolean;
  queryError: string | undefined;
  onChange: UpdateCriteria;
  onSubmit(): void;
}

export function SearchToolbar({
  criteria,
  itemTypes,
  busy,
  queryError,
  onChange,
  onSubmit,
}: SearchToolbarProps) {
  const isOnline = useIsOnline();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  // An ISBN names one book, which a leftover filter could hide.
  const scanner = useIsbnScanner((isbn) => onChange({ query: isbn, filters: {} }));

  const activeFilters = listActiveFilters(criteria.filters, itemTypes);
  const chips = activeFilters.map(({ label, remainingFilters }) => ({
    label,
    onPress: () => onChange({ filters: remainingFilters }),
  }));
  if (criteria.sort !== "relevance") {
    chips.push({
      label: `Sort: ${SORT_LABELS[criteria.sort]}`,
      onPress: () => onChange({ sort: "relevance" }),
    });
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <SearchField
          label="Search the catalogue"
          placeholder="Title, author, ISBN"
          value={criteria.query}
          busy={busy}
          editable={isOnline}
          onChangeText={(query) => onChange({ query })}
          onSubmitEditing={onSubmit}
          trailing={
            <IconButton
              icon="barcode-outline"
              color="brand"
              label="Scan ISBN"
              disabled={!isOnline}
              onPress={scanner.openScanner}
            />
          }
          className="flex-1"
        />
        <IconButton
          variant="outlined"
          icon="options-outline"
          label={activeFilters.length > 0 ? `Filters, ${activeFilters.length} active` : "Filters"}
          badgeCount={activeFilters.length}
          disabled={!isOnline}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </View>
      <FieldError message={queryError} />
      {chips.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          className="-mx-4 -mb-2"
          contentContainerClassName="gap-2 px-4"
        >
          {chips.map(({ label, onPress }) => (
            <View key={label} className="max-w-72">
              <Chip removable label={label} disabled={!isOnline} onPress={onPress} />
            </View>
          ))}
        </ScrollView>
      )}
      {isFilterSheetOpen && (
        <FilterSheet
          options={criteria}
          itemTypes={itemTypes}
          onApply={onChange}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
      {scanner.isOpen && (
        <IsbnScanSheet onScan={scanner.handleScan} onClose={scanner.closeScanner} />
      )}
    </View>
  );
}
