import type { ScreenProps } from "@/app/routes";
import { Screen } from "@/src/components/layout/screen";
import { MemberDetail } from "@/src/components/members/member-detail";
import { ErrorState } from "@/src/components/ui/error-state";
import { Skeleton } from "@/src/components/ui/skeleton";
import { useMemberAccount } from "@/src/hooks/useMemberAccount";

export function MemberDetailScreen({ route }: ScreenProps<"MemberDetail">) {
  const accountRead = useMemberAccount(route.params.card);
  const { data, error, isRefreshing, refresh } = accountRead;
  if (data) return <MemberDetail key={data.member.memberId} {...data} accountRead={accountRead} />;

  return (
    <Screen title="Member" offlineMessage="Connect to see this member">
      {error ? (
        <ErrorState error={error} onRetry={refresh} isRetrying={isRefreshing} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
