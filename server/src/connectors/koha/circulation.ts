import { z } from "zod";
import type { ConnectorDependencies } from "../dependencies";
import type { CirculationDesk } from "../library-system/circulation";
import { createIssueDesk } from "./issues";
import { createLoanReader } from "./loans";
import { createRenewalDesk } from "./renewals";
import type { RestClient } from "./rest-client";
import { createReturnDesk } from "./returns";
import { embeddedBiblioSchema } from "./titles";

const itemSchema = z
  .object({
    item_id: z.int(),
    external_id: z.string(),
    checked_out_date: z.string().nullable(),
    lost_status: z.coerce.number(),
    withdrawn: z.coerce.number(),
    timestamp: z.coerce.date(),
    biblio: embeddedBiblioSchema,
  })
  .transform((item) => ({
    itemId: item.item_id,
    barcode: item.external_id,
    title: item.biblio.title,
    isOnLoan: item.checked_out_date !== null,
    isLost: item.lost_status !== 0,
    isWithdrawn: item.withdrawn !== 0,
    changedAt: item.timestamp,
  }));

export function createCirculationDesk(
  rest: RestClient,
  { settings }: ConnectorDependencies
): CirculationDesk {
  const loans = createLoanReader(rest, settings.LIBRARY_TIME_ZONE);
  return {
    ...loans,
    ...createIssueDesk(rest, loans, settings),
    ...createRenewalDesk(rest, settings.LIBRARY_TIME_ZONE),
    ...createReturnDesk(rest, settings),

    async findItem(barcode) {
      const [item] = await rest.list("/items", itemSchema, {
        filter: { "me.external_id": barcode },
        embed: ["biblio"],
      });
      return item ?? null;
    },
  };
}
