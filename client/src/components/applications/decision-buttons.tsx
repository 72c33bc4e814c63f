import type { Application } from "@lamplight/contracts";
import { useState } from "react";
import { View } from "react-native";
import type { Decision } from "@/src/hooks/useApplicationDecision";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { Button } from "../ui/button";
import { ApproveSheet } from "./approve-sheet";
import { RejectSheet } from "./reject-sheet";

interface DecisionButtonsProps {
  application: Application;
  onDecided(decision: Decision): void;
  onCancelled(): void;
}

export function DecisionButtons({ onCancelled, ...sheetProps }: DecisionButtonsProps) {
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<"approve" | "reject" | null>(null);

  function closeSheet() {
    setOpenSheet(null);
    onCancelled();
  }

  return (
    <>
      <View className="flex-row gap-3">
        <Button
          variant="danger"
          label="Reject"
          disabled={!isOnline}
          onPress={() => setOpenSheet("reject")}
          className="flex-1"
        />
        <Button
          label="Approve"
          disabled={!isOnline}
          onPress={() => setOpenSheet("approve")}
          className="flex-1"
        />
      </View>
      {openSheet === "approve" && <ApproveSheet {...sheetProps} onClose={closeSheet} />}
      {openSheet === "reject" && <RejectSheet {...sheetProps} onClose={closeSheet} />}
    </>
  );
}
