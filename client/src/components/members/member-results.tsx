import { useMemberSearch } from "@/src/hooks/useMemberSearch";
import { PagedList } from "../layout/paged-list";
import { EmptyState } from "../ui/empty-state";
import { MemberRow } from "./member-row";

interface MemberResultsProps {
  query: string;
  onSelect(cardNumber: string): void;
}

export function MemberResults({ query, onSelect }: MemberResultsProps) {
  const members = useMemberSearch(query);

  return (
    <PagedList
      list={members}
      keyExtractor={(member) => member.memberId}
      renderItem={({ item }) => (
        <MemberRow member={item} onPress={() => onSelect(item.cardNumber)} />
      )}
      emptyState={
        <EmptyState
          icon="search-outline"
          title="No members found"
          message="Check the spelling, or try one part of the name or the card number."
        />
      }
    />
  );
}
