import type { Member } from "@lamplight/contracts";
import { useDeskPinForm } from "@/src/hooks/useDeskPinForm";
import { showToast } from "@/src/stores/toast-store";
import { FormPinField } from "../ui/form-pin-field";
import { FormSheet } from "../ui/form-sheet";
import { SubmitButton } from "../ui/submit-button";
import { Text } from "../ui/text";

export function DeskPinSheet({ member, onClose }: { member: Member; onClose(): void }) {
  const { control, setFocus, submit, isPending, error } = useDeskPinForm(member.cardNumber, () => {
    showToast("New PIN saved");
    onClose();
  });

  return (
    <FormSheet
      title="Set a new PIN"
      isDirty={false}
      busy={isPending}
      onClose={onClose}
      footer={<SubmitButton label="Save PIN" busy={isPending} error={error} onPress={submit} />}
    >
      <Text color="inkSoft">
        Check that this is {member.name}, then let them type. A new PIN signs them out on every
        phone.
      </Text>
      <FormPinField
        control={control}
        name="pin"
        label="New PIN"
        placeholder="4 to 6 digits"
        autoComplete="off"
        onNext={() => setFocus("repeatedPin")}
      />
      <FormPinField
        control={control}
        name="repeatedPin"
        label="Repeat the PIN"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </FormSheet>
  );
}
