import { libraryDateSchema } from "@lamplight/contracts";
import { z } from "zod";
import type { CopyDetail, CopyRecord } from "../library-system/catalogue";

/** A hold has claimed its copy when it is waiting, in transit or in processing. */
export const CLAIMED_HOLD_STATUSES = ["W", "T", "P"];

const itemSchema = z.object({
  item_id: z.int(),
  biblio_id: z.int(),
  effective_item_type_id: z.string().nullable(),
  /** Despite its name, this is the due date. */
  checked_out_date: libraryDateSchema.nullable(),
  lost_status: z.int().nullable(),
  withdrawn: z.int().nullable(),
  effective_not_for_loan_status: z.int().nullable(),
});

const labelSchema = z.object({ str: z.string().nullable() }).optional();

function getStatus(item: z.output<typeof itemSchema>): CopyRecord["status"] {
  if (item.withdrawn) return "withdrawn";
  if (item.lost_status) return "lost";
  if (item.checked_out_date) return "onLoan";
  return item.effective_not_for_loan_status ? "notForLoan" : "available";
}

function toCopyRecord(item: z.output<typeof itemSchema>): CopyRecord {
  const status = getStatus(item);
  return {
    itemId: item.item_id,
    biblioId: item.biblio_id,
    itemType: item.effective_item_type_id,
    status,
    dueDate: status === "onLoan" ? item.checked_out_date : null,
  };
}

export const copyRecordSchema = itemSchema.transform(toCopyRecord);

export const COPY_DETAIL_EMBEDS = ["first_hold", "+strings"];

export const copyDetailSchema = itemSchema
  .extend({
    external_id: z.string().nullable(),
    callnumber: z.string().nullable(),
    location: z.string().nullable(),
    first_hold: z.object({ status: z.string().nullable() }).nullish(),
    _strings: z.object({ location: labelSchema, holding_library_id: labelSchema }),
  })
  .transform((item): CopyDetail => {
    const { itemId, status, dueDate } = toCopyRecord(item);
    const isHeld = CLAIMED_HOLD_STATUSES.includes(item.first_hold?.status ?? "");
    const labels = item._strings;
    return {
      itemId,
      barcode: item.external_id ?? "",
      callNumber: item.callnumber?.trim() || null,
      location: labels.location?.str || item.location || labels.holding_library_id?.str || "",
      status: status === "available" && isHeld ? "onHold" : status,
      dueDate,
    };
  });
