import type { CallableResponse } from "@lamplight/contracts";
import { View } from "react-native";
import { useFormatters } from "@/src/hooks/useFormatters";
import { toJpegUri } from "@/src/utils/photo-uri";
import { Avatar } from "../ui/avatar";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";
import { ApplicationFacts } from "./application-facts";
import { ApplicationOutcome } from "./application-outcome";
import { ApplicationStatusBadge } from "./application-status-badge";

interface ApplicationProfileProps {
  application: CallableResponse<"getApplication">;
}

export function ApplicationProfile({ application }: ApplicationProfileProps) {
  const { formatDateTime } = useFormatters();
  const { name, photo, status, createdAt, isApprovalStarted } = application;
  return (
    <>
      {status === "pending" && isApprovalStarted && (
        <Notice tone="warning" message="An approval was started. Approve again to finish it." />
      )}
      <View className="items-center gap-2">
        {photo ? <Avatar name={name} photoUri={toJpegUri(photo)} size={160} /> : null}
        <Text role="heading" variant="title" className="text-center">
          {name}
        </Text>
        <View className="flex-row flex-wrap items-center justify-center gap-2">
          <ApplicationStatusBadge status={status} />
          <Text variant="caption" color="inkSoft" className="shrink text-center">
            Applied {formatDateTime(createdAt)}
          </Text>
        </View>
      </View>
      <ApplicationOutcome application={application} />
      <ApplicationFacts application={application} />
    </>
  );
}
