import { Controller } from "react-hook-form";
import { useRegistrationForm, type RegistrationFormOptions } from "@/src/hooks/useRegistrationForm";
import { formatCount } from "@/src/utils/text";
import { FormField } from "../ui/form-field";
import { FormPinField } from "../ui/form-pin-field";
import { Notice } from "../ui/notice";
import { SectionHeading } from "../ui/section-heading";
import { SubmitButton } from "../ui/submit-button";
import { Text } from "../ui/text";
import { PhotoField } from "./photo-field";
import { YearField } from "./year-field";

export function RegistrationForm(options: RegistrationFormOptions) {
  const { control, setFocus, submit, isPending, invalidFieldCount, error } =
    useRegistrationForm(options);

  return (
    <>
      <Text variant="detail" color="inkSoft">
        For students of the college. Faculty, please ask the library staff for a card.
      </Text>
      <Controller
        control={control}
        name="photo"
        render={({ field, fieldState }) => (
          <PhotoField
            photo={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="name"
        label="Name"
        hint="As it should appear on your card."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        onNext={() => setFocus("enrolmentNo")}
      />

      <SectionHeading title="Study" />
      <FormField
        control={control}
        name="enrolmentNo"
        label="Enrolment number"
        hint="6 to 15 letters and digits."
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={() => setFocus("course")}
      />
      <FormField
        control={control}
        name="course"
        label="Course"
        placeholder="Such as B.Sc. Physics"
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="year"
        render={({ field, fieldState }) => (
          <YearField
            year={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />

      <SectionHeading title="Contact" />
      <FormField
        control={control}
        name="mobile"
        label="Mobile number"
        hint="Your card number is sent here by SMS."
        inputMode="tel"
        autoComplete="tel"
        onNext={() => setFocus("email")}
      />
      <FormField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        onNext={() => setFocus("pin")}
      />

      <SectionHeading title="PIN" />
      <FormPinField
        control={control}
        name="pin"
        label="Choose a PIN"
        hint="4 to 6 digits. You will sign in with it."
        onNext={() => setFocus("repeatedPin")}
      />
      <FormPinField control={control} name="repeatedPin" label="Repeat the PIN" />

      {invalidFieldCount > 0 && (
        <Notice
          tone="danger"
          message={`Check ${formatCount(invalidFieldCount, "detail")} marked above.`}
        />
      )}
      <SubmitButton label="Send application" busy={isPending} error={error} onPress={submit} />
    </>
  );
}
