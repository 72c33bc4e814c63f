import type { Visit } from "@lamplight/contracts";
import { useDeleteVisit } from "@/src/hooks/useDeleteVisit";
import { useFormatters } from "@/src/hooks/useFormatters";
import { showToast } from "@/src/stores/toast-store";
import { ConfirmSheet } from "../ui/confirm-sheet";
import { getVisitorName } from "./visitor-name";

interface DeleteVisitSheetProps {
  visit: Visit;
  /** Called before `onClose` when the visit has been deleted. */
  onDeleted(): void;
  onClose(): void;
}

/** Open for as long as it is mounted. */
export function DeleteVisitSheet({ visit, onDeleted, onClose }: DeleteVisitSheetProps) {
  const { formatTime } = useFormatters();
  const deletion = useDeleteVisit();

  async function handleConfirm() {
    const result = await deletion.run(visit.visitId);
    if (!result.ok) return;
    showToast("Visit deleted");
    onDeleted();
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title="Delete this visit?"
      message={`${getVisitorName(visit)}, logged at ${formatTime(visit.at)}. It will no longer be counted.`}
      confirmLabel="Delete visit"
      busy={deletion.isPending}
      error={deletion.error}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
