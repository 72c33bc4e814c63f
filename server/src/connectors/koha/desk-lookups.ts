import { toMinorUnits } from "@lamplight/contracts";
import { z } from "zod";
import type { CirculationDesk, ItemStatus } from "../library-system/circulation";
import { patronSchema } from "./patrons";
import type { RestClient } from "./rest-client";
import { embeddedBiblioSchema } from "./titles";

const itemSchema = z.object({
  item_id: z.int(),
  external_id: z.string(),
  checked_out_date: z.string().nullable(),
  lost_status: z.coerce.number(),
  withdrawn: z.coerce.number(),
  timestamp: z.coerce.date(),
});
const titledItemSchema = itemSchema.extend({ biblio: embeddedBiblioSchema });
const borrowerSchema = patronSchema.pick({
  patron_id: true,
  expiry_date: true,
  account_balance: true,
});

function toItemStatus(item: z.output<typeof itemSchema>): ItemStatus {
  return {
    itemId: item.item_id,
    barcode: item.external_id,
    isOnLoan: item.checked_out_date !== null,
    isLost: item.lost_status !== 0,
    isWithdrawn: item.withdrawn !== 0,
    changedAt: item.timestamp,
  };
}

export function createDeskLookups(
  rest: RestClient
): Pick<CirculationDesk, "findItem" | "findItemStatus" | "findBorrower"> {
  return {
    async findItem(barcode) {
      const filter = { "me.external_id": barcode };
      const [item] = await rest.list("/items", titledItemSchema, { filter, embed: ["biblio"] });
      return item ? { ...toItemStatus(item), title: item.biblio.title } : null;
    },

    async findItemStatus(barcode) {
      const filter = { "me.external_id": barcode };
      const [item] = await rest.list("/items", itemSchema, { filter });
      return item ? toItemStatus(item) : null;
    },

    async findBorrower(cardNumber) {
      const [patron] = await rest.list("/patrons", borrowerSchema, {
        filter: { "me.cardnumber": cardNumber },
        embed: ["account_balance"],
      });
      if (!patron) return null;
      return {
        memberId: String(patron.patron_id),
        expiry: patron.expiry_date,
        balance: toMinorUnits(patron.account_balance),
      };
    },
  };
}
