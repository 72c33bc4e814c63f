import { useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { Button } from "./button";
import { ErrorNotice } from "./error-notice";
import { Notice } from "./notice";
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

function DiscardQuestion({ onDiscard, onCancel }: { onDiscard(): void; onCancel(): void }) {
  return (
    <>
      <Notice tone="warning" title="Discard what you typed?" message="It has not been saved." />
      <View className="flex-row flex-wrap gap-2">
        <Button variant="danger" label="Discard" onPress={onDiscard} className="grow" />
        <Button label="Keep editing" onPress={onCancel} className="grow" />
      </View>
    </>
  );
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
    Keyboard.dismiss();
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  function renderFooter() {
    if (isConfirmingDiscard && isDirty && !busy) {
      return <DiscardQuestion onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />;
    }
    return (
      <>
        <ErrorNotice error={error} />
        {footer}
      </>
    );
  }

  return (
    <Sheet visible title={title} onClose={requestClose} footer={renderFooter()}>
      {children}
    </Sheet>
  );
}
