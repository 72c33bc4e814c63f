import { useState } from "react";
import { useAction } from "@/src/hooks/useAction";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { Button } from "../ui/button";
import { ConfirmSheet } from "../ui/confirm-sheet";

export function WithdrawButton({ onWithdraw }: { onWithdraw(): Promise<void> }) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useAction(onWithdraw);

  function closeSheet() {
    setIsConfirming(false);
    withdrawal.reset();
  }

  return (
    <>
      <Button
        variant="danger"
        label="Withdraw"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title="Withdraw your application?"
        message="The library deletes your details and photo. You can apply again afterwards."
        confirmLabel="Yes, withdraw"
        cancelLabel="Keep it"
        busy={withdrawal.isPending}
        error={withdrawal.error}
        onConfirm={withdrawal.run}
        onCancel={closeSheet}
      />
    </>
  );
}
