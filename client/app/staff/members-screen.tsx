import { MEMBER_QUERY_MAX_LENGTH } from "@lamplight/contracts";
import { useState } from "react";
import { Keyboard } from "react-native";
import type { ScreenProps } from "@/app/routes";
import { Screen } from "@/src/components/layout/screen";
import { AddFacultySheet } from "@/src/components/members/add-faculty-sheet";
import { MemberResults } from "@/src/components/members/member-results";
import { Button } from "@/src/components/ui/button";
import { EmptyState } from "@/src/components/ui/empty-state";
import { IconButton } from "@/src/components/ui/icon-button";
import { SearchField } from "@/src/components/ui/search-field";
import { useDebouncedQuery } from "@/src/hooks/useDebouncedQuery";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { showToast } from "@/src/stores/toast-store";

export function MembersScreen({ navigation }: ScreenProps<"Members">) {
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState("");
  const [isAddingFaculty, setIsAddingFaculty] = useState(false);
  const query = useDebouncedQuery(searchText);

  function openMember(card: string) {
    Keyboard.dismiss();
    navigation.navigate("MemberDetail", { card });
  }

  function handleFacultyAdded(card: string) {
    setIsAddingFaculty(false);
    showToast("Member added. Next, let them set a PIN.");
    openMember(card);
  }

  return (
    <Screen
      title="Members"
      scrollable={query === ""}
      offlineMessage="Connect to look up members"
      headerActions={
        <IconButton
          variant="outlined"
          icon="add"
          label="Add a faculty member"
          disabled={!isOnline}
          onPress={() => setIsAddingFaculty(true)}
        />
      }
      toolbar={
        <SearchField
          label="Name or card number"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MEMBER_QUERY_MAX_LENGTH}
          editable={isOnline}
        />
      }
    >
      {query === "" ? (
        <EmptyState
          icon="people-outline"
          title="Look up a member"
          message="Type a name in any order, or a card number, to see loans, fines and visits."
        >
          <Button
            variant="text"
            icon="add"
            label="Add faculty"
            disabled={!isOnline}
            onPress={() => setIsAddingFaculty(true)}
          />
        </EmptyState>
      ) : (
        <MemberResults key={query} query={query} onSelect={openMember} />
      )}
      {isAddingFaculty && (
        <AddFacultySheet onAdded={handleFacultyAdded} onClose={() => setIsAddingFaculty(false)} />
      )}
    </Screen>
  );
}
