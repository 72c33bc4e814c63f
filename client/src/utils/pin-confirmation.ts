import { newPinSchema } from "@lamplight/contracts";
import { z } from "zod";

/** A new PIN that is typed twice. Combine it with a form's other fields by `.and()`. */
export const pinConfirmationSchema = z
  .object({ pin: newPinSchema, repeatedPin: z.string().trim() })
  .refine(({ pin, repeatedPin }) => pin === repeatedPin, {
    error: "The two PINs are not the same.",
    path: ["repeatedPin"],
  });
