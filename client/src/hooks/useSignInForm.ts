import { zodResolver } from "@hookform/resolvers/zod";
import { callables, type AccountRole, type CallableRequest } from "@lamplight/contracts";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { signIn } from "@/src/services/auth";
import { useAction } from "./useAction";

/** Each new `prefill` object restarts the form with its card number. */
export function useSignInForm(prefill: { cardNumber: string } | undefined) {
  const { control, handleSubmit, setFocus, setValue, clearErrors } = useForm<
    CallableRequest<"signIn">
  >({
    resolver: zodResolver(callables.signIn.request),
    defaultValues: { role: "student", identifier: "", pin: "" },
  });
  const [role, identifier] = useWatch({ control, name: ["role", "identifier"] });
  const { run, reset, isPending, error } = useAction(signIn);

  // A refusal or a lock belongs to the account that was tried.
  useEffect(reset, [reset, role, identifier]);

  function selectRole(selectedRole: AccountRole) {
    setValue("role", selectedRole);
    clearErrors();
  }

  useEffect(() => {
    if (!prefill) return;
    setValue("identifier", prefill.cardNumber);
    setValue("pin", "");
    clearErrors();
    reset();
  }, [prefill, clearErrors, reset, setValue]);

  return {
    control,
    role,
    selectRole,
    focusPin: () => setFocus("pin"),
    submit: handleSubmit((credentials) => void run(credentials)),
    isPending,
    error,
  };
}
