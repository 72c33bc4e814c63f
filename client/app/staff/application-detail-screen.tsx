import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { ApplicationProfile } from "@/src/components/applications/application-profile";
import { DecisionButtons } from "@/src/components/applications/decision-buttons";
import { DecisionNotice } from "@/src/components/applications/decision-notice";
import { Screen } from "@/src/components/layout/screen";
import { Button } from "@/src/components/ui/button";
import { EmptyState } from "@/src/components/ui/empty-state";
import { ErrorState } from "@/src/components/ui/error-state";
import { Skeleton } from "@/src/components/ui/skeleton";
import type { Decision } from "@/src/hooks/useApplicationDecision";
import { useCallable } from "@/src/hooks/useCallable";
import type { ScreenProps } from "../routes";

interface ApplicationDetailProps {
  id: string;
  lastDecision: Decision | null;
  onDecided(decision: Decision): void;
}

function ApplicationDetail({ id, lastDecision, onDecided }: ApplicationDetailProps) {
  const navigation = useNavigation();
  const { data, error, refresh, isRefreshing, mutate } = useCallable("getApplication", { id });
  const isWithdrawn = error?.code === "APPLICATION_NOT_FOUND";

  function applyDecision(decision: Decision) {
    void mutate({ ...decision, photo: null, isApprovalStarted: false }, { revalidate: false });
    onDecided(decision);
  }

  function renderContent() {
    if (isWithdrawn) return <EmptyState icon="person-remove-outline" title={error.message} />;
    if (data) return <ApplicationProfile application={data} />;
    if (error) return <ErrorState error={error} onRetry={refresh} isRetrying={isRefreshing} />;
    return <Skeleton rowCount={2} />;
  }

  function renderFooter() {
    if (isWithdrawn || (data && data.status !== "pending")) {
      return <Button variant="secondary" label="Back to the list" onPress={navigation.goBack} />;
    }
    // A decision that was refused and then cancelled can mean that the application has changed.
    return (
      data && <DecisionButtons application={data} onDecided={applyDecision} onCancelled={mutate} />
    );
  }

  return (
    <Screen
      title="Application"
      offlineMessage="Connect to approve or reject"
      footer={renderFooter()}
    >
      {lastDecision && <DecisionNotice decision={lastDecision} />}
      {renderContent()}
    </Screen>
  );
}

export function ApplicationDetailScreen({ route, navigation }: ScreenProps<"ApplicationDetail">) {
  const { applicationId } = route.params;
  const [lastDecision, setLastDecision] = useState<Decision | null>(null);

  useEffect(() => navigation.addListener("blur", () => setLastDecision(null)), [navigation]);

  function showNextApplication(decision: Decision) {
    setLastDecision(decision);
    if (decision.nextId) navigation.setParams({ applicationId: decision.nextId });
  }

  return (
    <ApplicationDetail
      key={applicationId}
      id={applicationId}
      lastDecision={lastDecision}
      onDecided={showNextApplication}
    />
  );
}
