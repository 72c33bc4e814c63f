import { View } from "react-native";
import { List } from "@/src/components/layout/list";
import { Screen } from "@/src/components/layout/screen";
import { AccountTiles } from "@/src/components/loans/account-tiles";
import { FinesStatement } from "@/src/components/loans/fines-statement";
import { LoanRow } from "@/src/components/loans/loan-row";
import { SavedAt } from "@/src/components/member/saved-at";
import { EmptyState } from "@/src/components/ui/empty-state";
import { ErrorNotice } from "@/src/components/ui/error-notice";
import { ErrorState } from "@/src/components/ui/error-state";
import { SectionHeading } from "@/src/components/ui/section-heading";
import { Skeleton } from "@/src/components/ui/skeleton";
import { Text } from "@/src/components/ui/text";
import { useLoans } from "@/src/hooks/useLoans";
import type { ScreenProps } from "../routes";

export function LoansScreen({ navigation }: ScreenProps<"Loans">) {
  const { account, savedAt, isStale, error, refresh, isRefreshing } = useLoans();

  if (!account || !savedAt) {
    return (
      <Screen title="Loans">
        {error ? (
          <ErrorState
            title="Could not load your loans"
            error={error}
            onRetry={refresh}
            isRetrying={isRefreshing}
          />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  return (
    <Screen title="Loans" offlineMessage="This list may be out of date" scrollable={false}>
      <List
        testID="loan-list"
        data={account.loans}
        keyExtractor={(loan) => String(loan.loanId)}
        renderItem={({ item: loan }) => (
          <LoanRow
            loan={loan}
            onPress={() => navigation.navigate("BookDetail", { biblioId: loan.biblioId })}
          />
        )}
        onRefresh={refresh}
        refreshing={isRefreshing}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <AccountTiles account={account} />
            <SavedAt savedAt={savedAt} isStale={isStale} />
            {error?.code !== "OFFLINE" && (
              <ErrorNotice error={error} onRetry={refresh} isRetrying={isRefreshing} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="book-outline"
            title="No loans"
            message="Find a book in Search, then show your card at the desk to borrow it."
          />
        }
        ListFooterComponent={
          <View className="gap-3 pt-5">
            <SectionHeading title="Fines" />
            <FinesStatement account={account} />
            {account.finesTotal > 0 && (
              <Text variant="detail" color="inkSoft" className="text-center">
                Pay at the library desk.
              </Text>
            )}
          </View>
        }
      />
    </Screen>
  );
}
