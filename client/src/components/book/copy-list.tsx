import type { Biblio, BiblioItem } from "@lamplight/contracts";
import { useState } from "react";
import { View } from "react-native";
import { useToday } from "@/src/hooks/useToday";
import { describeDueDate, getCopyStatus, summarizeCopyStatuses } from "@/src/utils/copy-status";
import { Badge } from "../ui/badge";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";
import { RowCard } from "../ui/row-card";
import { SectionHeading } from "../ui/section-heading";
import { Text } from "../ui/text";

const COLLAPSED_COPY_COUNT = 6;

interface CopyRowProps {
  item: BiblioItem;
  /** A copy shows its own call number only when it differs from this one. */
  bookCallNumber: string | null;
  today: string;
}

function CopyRow({ item, bookCallNumber, today }: CopyRowProps) {
  const ownCallNumber = item.callNumber === bookCallNumber ? null : item.callNumber;
  const shelf = [item.location, ownCallNumber].filter(Boolean).join(" · ");
  return (
    <View accessible testID="copy-row" className="flex-row items-center gap-3 px-4 py-2.5">
      <View className="flex-1">
        <Text weight="medium" tabular>
          {item.barcode || "No barcode"}
        </Text>
        {shelf ? (
          <Text variant="detail" color="inkSoft">
            {shelf}
          </Text>
        ) : null}
      </View>
      <View className="max-w-[50%] items-end gap-0.5">
        <Badge {...getCopyStatus(item)} />
        {item.dueDate ? (
          <Text variant="caption" color="inkSoft" tabular className="text-right">
            {describeDueDate(item.dueDate, today)}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function CopyList({ book }: { book: Biblio }) {
  const { items, callNumber } = book;
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0)
    return <Notice message="The library has no copy of this book. Ask at the desk." />;

  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_COPY_COUNT);
  return (
    <View className="gap-2">
      <View>
        <SectionHeading title="Copies" />
        <Text variant="detail" color="inkSoft" tabular>
          {summarizeCopyStatuses(items)}
        </Text>
      </View>
      <RowCard>
        {shownItems.map((item) => (
          <CopyRow key={item.itemId} item={item} bookCallNumber={callNumber} today={today} />
        ))}
        {shownItems.length < items.length && (
          <Button
            variant="text"
            icon="chevron-down"
            label={`Show all ${items.length} copies`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowCard>
    </View>
  );
}
