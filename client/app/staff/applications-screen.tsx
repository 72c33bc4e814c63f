import { PERSON_NAME_MAX_LENGTH } from "@lamplight/contracts";
import { useState } from "react";
import { Keyboard } from "react-native";
import { ApplicationRow } from "@/src/components/applications/application-row";
import { PagedList } from "@/src/components/layout/paged-list";
import { Screen } from "@/src/components/layout/screen";
import { EmptyState } from "@/src/components/ui/empty-state";
import { SearchField } from "@/src/components/ui/search-field";
import { useDebouncedQuery } from "@/src/hooks/useDebouncedQuery";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { usePendingApplications } from "@/src/hooks/usePendingApplications";
import type { ScreenProps } from "../routes";

const EMPTY_QUEUE_STATE = (
  <EmptyState
    icon="person-add-outline"
    title="No pending applications"
    message="Students who register in the app appear here, oldest first."
  />
);
const NO_MATCH_STATE = (
  <EmptyState
    icon="search"
    title="No application matches"
    message="Try the start of a name, or any part of an enrolment number."
  />
);

export function ApplicationsScreen({ navigation }: ScreenProps<"Applications">) {
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState("");
  const query = useDebouncedQuery(searchText);
  const applications = usePendingApplications(query);

  function openApplication(applicationId: string) {
    Keyboard.dismiss();
    navigation.navigate("ApplicationDetail", { applicationId });
  }

  return (
    <Screen
      title="Applications"
      scrollable={false}
      offlineMessage="Connect to review applications"
      toolbar={
        <SearchField
          label="Name or enrolment number"
          value={searchText}
          maxLength={PERSON_NAME_MAX_LENGTH}
          editable={isOnline}
          busy={query !== "" && applications.isLoading}
          onChangeText={setSearchText}
        />
      }
    >
      <PagedList
        list={applications}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ApplicationRow application={item} onPress={() => openApplication(item.id)} />
        )}
        emptyState={query ? NO_MATCH_STATE : EMPTY_QUEUE_STATE}
      />
    </Screen>
  );
}
