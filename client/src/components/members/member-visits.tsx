import { useState } from "react";
import { View } from "react-native";
import type { useMemberVisits } from "@/src/hooks/useMemberVisits";
import type { ListedVisit } from "@/src/services/visits";
import { EmptyState } from "../ui/empty-state";
import { ErrorNotice } from "../ui/error-notice";
import { LoadMoreFooter } from "../ui/load-more-footer";
import { Skeleton } from "../ui/skeleton";
import { DeleteVisitSheet } from "../visits/delete-visit-sheet";
import { VisitRow } from "../visits/visit-row";

interface MemberVisitsProps {
  visits: ReturnType<typeof useMemberVisits>;
  onDeleted(): void;
}

export function MemberVisits({ visits, onDeleted }: MemberVisitsProps) {
  const [visitToDelete, setVisitToDelete] = useState<ListedVisit | null>(null);
  const { items, error } = visits;

  function handleDeleted() {
    void visits.mutate();
    onDeleted();
  }

  if (items.length === 0 && !error) {
    if (visits.isLoading) return <Skeleton rowCount={2} />;
    return (
      <EmptyState
        icon="footsteps-outline"
        title="No visits"
        message="Record a visit below, or scan the card on the Visits tab."
      />
    );
  }

  return (
    <View className="gap-3">
      <ErrorNotice error={error} onRetry={visits.refresh} isRetrying={visits.isRefreshing} />
      {items.map((visit) => (
        <VisitRow key={visit.visitId} visit={visit} variant="member" onDelete={setVisitToDelete} />
      ))}
      <LoadMoreFooter list={visits} />
      {visitToDelete && (
        <DeleteVisitSheet
          visit={visitToDelete}
          onDeleted={handleDeleted}
          onClose={() => setVisitToDelete(null)}
        />
      )}
    </View>
  );
}
