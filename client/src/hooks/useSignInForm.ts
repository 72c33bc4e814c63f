import { zodResolver } from "@hookform/resolvers/zod";
import { callables, type AccountRole, type CallableRequest } from "@lamplight/contracts";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { signIn } from "@/src/services/auth";
import { useAction } from "./useAction";

export function useSignInForm() {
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
