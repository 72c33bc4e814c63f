import { zodResolver } from "@hookform/resolvers/zod";
import {
  searchFiltersSchema,
  searchPageSizeSchema,
  searchSortSchema,
  type SearchFilters,
} from "@lamplight/contracts";
import { useForm } from "react-hook-form";
import { z } from "zod";
import type { SearchOptions } from "@/src/utils/search-criteria";

const TEXT_FILTER_NAMES = ["author", "subject", "yearFrom", "yearTo"] as const;

/** Anything but four digits becomes NaN, which searchFiltersSchema refuses with its own message. */
function parseYear(text: string): number | undefined {
  const trimmedText = text.trim();
  if (trimmedText === "") return undefined;
  return /^\d{4}$/.test(trimmedText) ? Number(trimmedText) : Number.NaN;
}

const formSchema = z.object({
  filters: z
    .object({
      author: z.string(),
      subject: z.string(),
      yearFrom: z.string(),
      yearTo: z.string(),
      itemType: z.string(),
      availableOnly: z.boolean(),
    })
    .transform((values): SearchFilters => ({
      ...values,
      yearFrom: parseYear(values.yearFrom),
      yearTo: parseYear(values.yearTo),
    }))
    .pipe(searchFiltersSchema),
  sort: searchSortSchema,
  pageSize: searchPageSizeSchema,
});

function toFilterValues(filters: SearchFilters) {
  return {
    author: filters.author ?? "",
    subject: filters.subject ?? "",
    yearFrom: filters.yearFrom?.toString() ?? "",
    yearTo: filters.yearTo?.toString() ?? "",
    itemType: filters.itemType ?? "",
    availableOnly: filters.availableOnly ?? false,
  };
}

export function useSearchOptionsForm({ filters, sort, pageSize }: SearchOptions) {
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { filters: toFilterValues(filters), sort, pageSize },
  });
  const clearFilters = () =>
    reset({ ...getValues(), filters: toFilterValues({}) }, { keepDefaultValues: true });
  const hasTypedText = TEXT_FILTER_NAMES.some((name) => formState.dirtyFields.filters?.[name]);
  return { control, handleSubmit, clearFilters, hasTypedText };
}
