import type { Application } from "@lamplight/contracts";
import { useNavigation } from "@react-navigation/native";
import { ApplicationFacts } from "../applications/application-facts";
import { ApplicationOutcome } from "../applications/application-outcome";
import { ApplicationStatusBadge } from "../applications/application-status-badge";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Text } from "../ui/text";
import { WithdrawButton } from "./withdraw-button";

const STATUS_MESSAGES: Record<Application["status"], string> = {
  pending:
    "The library has your application. Once it is approved, you get your card number here and by SMS.",
  approved: "Welcome to the library. Sign in with this card number and the PIN you chose.",
  rejected: "The library could not accept your application. You can correct it and apply again.",
};

interface OwnApplicationProps {
  application: Application;
  onWithdraw(): Promise<void>;
  onApplyAgain(): void;
}

export function OwnApplication({ application, onWithdraw, onApplyAgain }: OwnApplicationProps) {
  const navigation = useNavigation();
  const { name, status, cardNumber } = application;
  return (
    <>
      <Card className="gap-3">
        <ApplicationStatusBadge status={status} />
        <Text variant="title">{name}</Text>
        <Text color="inkSoft">{STATUS_MESSAGES[status]}</Text>
        <ApplicationOutcome application={application} />
        {status === "approved" && cardNumber !== null && (
          <Button
            label="Go to sign in"
            onPress={() => navigation.navigate("Login", { cardNumber })}
          />
        )}
        {status === "rejected" && <Button label="Apply again" onPress={onApplyAgain} />}
      </Card>
      <ApplicationFacts application={application} />
      {status === "pending" && <WithdrawButton onWithdraw={onWithdraw} />}
    </>
  );
}
