import { MEMBER_ROLES, type Application, type MemberCategory } from "@lamplight/contracts";
import { useState } from "react";
import { CATEGORY_LABELS } from "@/src/constants/category-labels";
import { useApproval, type Decision } from "@/src/hooks/useApplicationDecision";
import { Checkbox } from "../ui/checkbox";
import { ConfirmSheet } from "../ui/confirm-sheet";
import { SegmentedToggle } from "../ui/segmented-toggle";

const CATEGORY_OPTIONS = MEMBER_ROLES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));

interface ApproveSheetProps {
  application: Application;
  onDecided(decision: Decision): void;
  onClose(): void;
}

export function ApproveSheet({ application, onDecided, onClose }: ApproveSheetProps) {
  const [category, setCategory] = useState<MemberCategory>("student");
  const [isOnRoll, setIsOnRoll] = useState(false);
  const { run, isPending, error } = useApproval(application.id, onDecided);
  return (
    <ConfirmSheet
      visible
      title="Approve application"
      message={`${application.name} (${application.enrolmentNo}) becomes a member in this category.`}
      confirmLabel={error ? "Retry" : "Create member"}
      confirmDisabled={!isOnRoll}
      busy={isPending}
      error={error}
      onConfirm={() => run(category)}
      onCancel={onClose}
    >
      <SegmentedToggle<MemberCategory>
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        disabled={isPending}
        onChange={setCategory}
      />
      <Checkbox
        label="I have checked that this applicant is on the college roll"
        checked={isOnRoll}
        disabled={isPending}
        onChange={setIsOnRoll}
      />
    </ConfirmSheet>
  );
}
