import type { Application } from "@lamplight/contracts";
import { View } from "react-native";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";

/** The card number or the reason for rejection. Renders nothing for a pending application. */
export function ApplicationOutcome({ application }: { application: Application }) {
  const { cardNumber, rejectReason } = application;
  if (rejectReason) return <Notice tone="danger" title="Reason" message={rejectReason} />;
  if (!cardNumber) return null;

  return (
    <View accessible className="items-center rounded-xl bg-goodWash p-4">
      <Text variant="caption" color="good">
        Card number
      </Text>
      <Text variant="title" tabular selectable>
        {cardNumber}
      </Text>
    </View>
  );
}
