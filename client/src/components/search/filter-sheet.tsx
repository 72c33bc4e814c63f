import { SEARCH_PAGE_SIZES, SEARCH_SORTS, type ItemType } from "@lamplight/contracts";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { useSearchOptionsForm } from "@/src/hooks/useSearchOptionsForm";
import { SORT_LABELS, type SearchOptions } from "@/src/utils/search-criteria";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { ChipGroup } from "../ui/chip-group";
import { FormField } from "../ui/form-field";
import { FormSheet } from "../ui/form-sheet";
import { SegmentedToggle } from "../ui/segmented-toggle";
import { SwitchRow } from "../ui/switch-row";
import { Text } from "../ui/text";

const SORT_OPTIONS = SEARCH_SORTS.map((sort) => ({ value: sort, label: SORT_LABELS[sort] }));
const PAGE_SIZE_OPTIONS = SEARCH_PAGE_SIZES.map((size) => ({ value: size, label: String(size) }));

interface FilterSheetProps {
  options: SearchOptions;
  itemTypes: ItemType[];
  onApply(options: SearchOptions): void;
  onClose(): void;
}

function LabelledGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
    </View>
  );
}

export function FilterSheet({ options, itemTypes, onApply, onClose }: FilterSheetProps) {
  const { control, handleSubmit, clearFilters, hasTypedText } = useSearchOptionsForm(options);
  const availableOnly = useController({ control, name: "filters.availableOnly" }).field;
  const itemType = useController({ control, name: "filters.itemType" }).field;
  const sort = useController({ control, name: "sort" }).field;
  const pageSize = useController({ control, name: "pageSize" }).field;
  const itemTypeOptions = itemTypes.map(({ code, name }) => ({ value: code, label: name }));

  const submitForm = handleSubmit((newOptions) => {
    onApply(newOptions);
    onClose();
  });

  return (
    <FormSheet
      title="Filters"
      isDirty={hasTypedText}
      busy={false}
      error={undefined}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            label="Clear"
            aria-label="Clear all filters"
            onPress={clearFilters}
            className="flex-1"
          />
          <Button label="Show results" onPress={submitForm} className="flex-[2]" />
        </View>
      }
    >
      <Card padded={false}>
        <SwitchRow
          label="Available only"
          description="On the shelf now"
          value={availableOnly.value}
          onChange={availableOnly.onChange}
        />
      </Card>
      <FormField
        control={control}
        name="filters.author"
        label="Author"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField control={control} name="filters.subject" label="Subject" />
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="filters.yearFrom"
          label="From year"
          inputMode="numeric"
          className="flex-1"
        />
        <FormField
          control={control}
          name="filters.yearTo"
          label="To year"
          inputMode="numeric"
          className="flex-1"
        />
      </View>
      <LabelledGroup label="Sort by">
        <SegmentedToggle
          label="Sort by"
          options={SORT_OPTIONS}
          value={sort.value}
          onChange={sort.onChange}
        />
      </LabelledGroup>
      <LabelledGroup label="Results per page">
        <SegmentedToggle
          label="Results per page"
          options={PAGE_SIZE_OPTIONS}
          value={pageSize.value}
          onChange={pageSize.onChange}
        />
      </LabelledGroup>
      {itemTypes.length > 0 && (
        <LabelledGroup label="Item type">
          <ChipGroup
            label="Item type"
            options={[{ value: "", label: "Any" }, ...itemTypeOptions]}
            value={itemType.value}
            onChange={itemType.onChange}
          />
        </LabelledGroup>
      )}
    </FormSheet>
  );
}
