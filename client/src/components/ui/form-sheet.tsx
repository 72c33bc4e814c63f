import { useState, type ReactNode } from "react";
import { ConfirmSheet } from "./confirm-sheet";
import { ErrorNotice } from "./error-notice";
import { Sheet } from "./sheet";

interface FormSheetProps {
  title: string;
  /** While true, closing asks for confirmation first. */
  isDirty: boolean;
  /** While true, the sheet cannot be closed, so that the result is not missed. */
  busy: boolean;
  /** Shown above `footer`, so that it is visible at any scroll position. */
  error?: { message: string };
  onClose(): void;
  footer: ReactNode;
  children: ReactNode;
}

/** A Sheet for a form. Mount it to open it, so that each opening starts with a new form. */
export function FormSheet({
  title,
  isDirty,
  busy,
  error,
  onClose,
  footer,
  children,
}: FormSheetProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (busy) return;
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={requestClose}
      footer={
        <>
          <ErrorNotice error={error} />
          {footer}
        </>
      }
    >
      {children}
      <ConfirmSheet
        visible={isConfirmingDiscard}
        destructive
        title="Discard what you typed?"
        message="It has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
