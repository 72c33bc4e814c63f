import { zodResolver } from "@hookform/resolvers/zod";
import { applicationFormSchema, type Application } from "@lamplight/contracts";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { submitApplication } from "@/src/services/applications";
import { pinConfirmationSchema } from "@/src/utils/pin-confirmation";
import { createRequestId } from "@/src/utils/request-id";
import { useFormAction } from "./useFormAction";

const formSchema = applicationFormSchema.and(pinConfirmationSchema);

export interface RegistrationFormOptions {
  /** A withdrawn or rejected application, whose details fill the form. */
  previousApplication?: Application | null;
  onSubmitted(application: Application): void;
}

export function useRegistrationForm({ previousApplication, onSubmitted }: RegistrationFormOptions) {
  // One id for every attempt, edited or not, so that a retry is never a second application.
  const [requestId] = useState(createRequestId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...previousApplication, pin: "", repeatedPin: "" },
  });
  const submission = useFormAction(form, ({ repeatedPin, ...details }) =>
    submitApplication({ ...details, requestId }).then(onSubmitted)
  );
  const { control, setFocus, formState } = form;
  const invalidFieldCount = Object.keys(formState.errors).length;
  return { ...submission, control, setFocus, invalidFieldCount };
}
