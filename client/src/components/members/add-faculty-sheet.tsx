import { useAddFacultyForm } from "@/src/hooks/useAddFacultyForm";
import { FormField } from "../ui/form-field";
import { FormSheet } from "../ui/form-sheet";
import { SubmitButton } from "../ui/submit-button";

interface AddFacultySheetProps {
  onAdded(cardNumber: string): void;
  onClose(): void;
}

export function AddFacultySheet({ onAdded, onClose }: AddFacultySheetProps) {
  const { control, setFocus, isDirty, submit, isPending, error } = useAddFacultyForm(onAdded);

  return (
    <FormSheet
      title="Add a faculty member"
      isDirty={isDirty}
      busy={isPending}
      onClose={onClose}
      footer={<SubmitButton label="Add member" busy={isPending} error={error} onPress={submit} />}
    >
      <FormField
        control={control}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus("card")}
      />
      <FormField
        control={control}
        name="card"
        label="Card number"
        hint="From a new card, or their employee number."
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={() => setFocus("mobile")}
      />
      <FormField
        control={control}
        name="mobile"
        label="Mobile number"
        hint="Forgot PIN sends its code here."
        inputMode="tel"
      />
      <FormField
        control={control}
        name="email"
        label="E-mail (optional)"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
