import { zodResolver } from "@hookform/resolvers/zod";
import { facultyFormSchema } from "@lamplight/contracts";
import { useForm } from "react-hook-form";
import { callFunction } from "@/src/services/call-function";
import { useFormAction } from "./useFormAction";
import { useRequestId } from "./useRequestId";

export function useAddFacultyForm(onAdded: (cardNumber: string) => void) {
  const form = useForm({
    resolver: zodResolver(facultyFormSchema),
    defaultValues: { name: "", card: "", mobile: "", email: "" },
  });
  const getRequestId = useRequestId();
  const action = useFormAction(form, async (values) => {
    const request = { ...values, requestId: getRequestId(values) };
    onAdded((await callFunction("addFacultyMember", request)).cardNumber);
  });

  const { control, setFocus, formState } = form;
  return { ...action, control, setFocus, isDirty: formState.isDirty };
}
