import { z } from "zod";
import { listInBatches } from "./filters";
import type { RestClient } from "./rest-client";
import { embeddedBiblioSchema } from "./titles";

const itemTitleSchema = z
  .object({
    item_id: z.int(),
    biblio_id: z.int(),
    external_id: z.string().nullable(),
    biblio: embeddedBiblioSchema,
  })
  .transform((item) => ({
    itemId: item.item_id,
    biblioId: item.biblio_id,
    barcode: item.external_id ?? "",
    ...item.biblio,
  }));

/** Koha 24.05 cannot embed the item in a checkout, so titles take a second request. */
export async function getItemTitles(rest: RestClient, itemIds: number[]) {
  const items = await listInBatches(itemIds, (batch) =>
    rest.list("/items", itemTitleSchema, { filter: { "me.item_id": batch }, embed: ["biblio"] })
  );
  return new Map(items.map(({ itemId, ...item }) => [itemId, item]));
}
