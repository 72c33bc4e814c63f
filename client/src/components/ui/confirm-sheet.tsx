import type { ReactNode } from "react";
import { Button } from "./button";
import { ErrorNotice } from "./error-notice";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** While true, the sheet cannot be closed, so that the result is not missed. */
  busy?: boolean;
  confirmDisabled?: boolean;
  error?: { message: string };
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive = false,
  busy = false,
  confirmDisabled,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps) {
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={() => !busy && onCancel()}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            variant={destructive ? "danger" : "primary"}
            label={confirmLabel}
            busy={busy}
            disabled={confirmDisabled}
            onPress={onConfirm}
          />
          <Button variant="text" label={cancelLabel} disabled={busy} onPress={onCancel} />
        </>
      }
    >
      <Text color="inkSoft">{message}</Text>
      {children}
    </Sheet>
  );
}
