import type { DeskMode } from "@lamplight/contracts";
import { memo } from "react";
import { View } from "react-native";
import { TONES } from "@/src/constants/tones";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import type { DeskEntry } from "@/src/stores/desk-state";
import type { DeskActions } from "@/src/stores/desk-store";
import { formatMemberName } from "@/src/utils/desk-text";
import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { IconButton } from "../ui/icon-button";
import { Spinner } from "../ui/spinner";
import { Text } from "../ui/text";
import { getEntryView } from "./entry-view";

interface EntryRowProps {
  entry: DeskEntry;
  mode: DeskMode;
  isPaused: boolean;
  actions: DeskActions;
}

export const EntryRow = memo(function EntryRow({ entry, mode, isPaused, actions }: EntryRowProps) {
  const { formatMoney } = useFormatters();
  const isOnline = useIsOnline();
  const { item } = entry;
  const view = getEntryView(entry, { mode, isPaused, formatMoney });
  const { color, backgroundClass } = TONES[view.tone];
  const title = item?.title ?? entry.code;
  const message = view.messages?.join("\n");
  const actionLabel = view.action === "renew" ? "Renew" : "Retry";
  const runAction = view.action === "renew" ? actions.renewEntry : actions.retryEntry;

  return (
    <View
      testID="desk-entry"
      className={`rounded-2xl border border-divider ${view.tone === "info" ? "bg-surface" : backgroundClass}`}
    >
      <View className="flex-row items-center">
        <View accessible className="flex-1 flex-row items-center gap-3 py-2 pl-3 pr-1">
          <View className="w-6 items-center">
            {view.icon ? <Icon name={view.icon} size={24} color={color} /> : <Spinner />}
          </View>
          <View className="flex-1">
            <Text weight="medium" numberOfLines={2}>
              {title}
            </Text>
            {item?.loan && (
              <Text variant="detail" color="inkSoft">
                {formatMemberName(item.loan.borrower)}
              </Text>
            )}
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="label" weight="semibold" color={color}>
                {view.status}
              </Text>
              {item && (
                <Text variant="detail" color="inkSoft" tabular className="shrink grow">
                  {item.barcode}
                </Text>
              )}
              {view.headline ? (
                <Text variant="title" tabular className="pr-2">
                  {view.headline}
                </Text>
              ) : null}
            </View>
          </View>
        </View>
        {view.isRemovable && (
          <IconButton
            icon="close"
            label={`Remove ${title}`}
            disabled={isPaused}
            onPress={() => actions.removeEntry(entry)}
          />
        )}
      </View>
      {message ? (
        <View className="flex-row items-center gap-1 border-t border-divider pl-3 pr-1">
          <Text variant="label" className="flex-1 py-2">
            {message}
          </Text>
          {view.action && (
            <Button
              variant="text"
              label={actionLabel}
              aria-label={`${actionLabel} ${title}`}
              disabled={isPaused || !isOnline}
              onPress={() => runAction(entry)}
            />
          )}
        </View>
      ) : null}
    </View>
  );
});
