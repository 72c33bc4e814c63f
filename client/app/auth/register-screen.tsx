import { Screen } from "@/src/components/layout/screen";
import { OwnApplication } from "@/src/components/registration/own-application";
import { RegistrationForm } from "@/src/components/registration/registration-form";
import { ErrorNotice } from "@/src/components/ui/error-notice";
import { ErrorState } from "@/src/components/ui/error-state";
import { Skeleton } from "@/src/components/ui/skeleton";
import { useOwnApplication } from "@/src/hooks/useOwnApplication";

export function RegisterScreen() {
  const {
    application,
    previousApplication,
    setApplication,
    withdraw,
    applyAgain,
    error,
    refresh,
    isRefreshing,
  } = useOwnApplication();

  // The keys give the form and the status a scroll position each.
  if (application === null) {
    return (
      <Screen key="form" title="Register" offlineMessage="Connect to send your application">
        <RegistrationForm previousApplication={previousApplication} onSubmitted={setApplication} />
      </Screen>
    );
  }
  if (application) {
    return (
      <Screen key="status" title="Your application" onRefresh={refresh} refreshing={isRefreshing}>
        <ErrorNotice error={error} onRetry={refresh} isRetrying={isRefreshing} />
        <OwnApplication application={application} onWithdraw={withdraw} onApplyAgain={applyAgain} />
      </Screen>
    );
  }
  return (
    <Screen title="Register">
      {error ? (
        <ErrorState error={error} onRetry={refresh} isRetrying={isRefreshing} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
