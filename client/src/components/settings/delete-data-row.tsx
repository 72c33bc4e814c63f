import { useState } from "react";
import { useDeleteMyData } from "@/src/hooks/useDeleteMyData";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { ConfirmSheet } from "../ui/confirm-sheet";
import { IconDisc } from "../ui/icon-disc";
import { ListRow } from "../ui/list-row";
import { Notice } from "../ui/notice";

export function DeleteDataRow() {
  const isOnline = useIsOnline();
  const deletion = useDeleteMyData();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <ListRow
        title="Delete my app data"
        subtitle="Your photo, suggestions and application."
        leading={<IconDisc icon="trash-outline" tone="danger" />}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title="Delete your app data?"
        message="This removes your photo, suggestions and application, unlinks your visits from you, and signs you out on every phone. It cannot be undone."
        confirmLabel="Yes, delete my data"
        busy={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.run}
        onCancel={closeSheet}
      >
        <Notice message="Your library record, loans and fines stay. To close your record, ask at the desk." />
      </ConfirmSheet>
    </>
  );
}
