import { z } from "zod";
import type { ConnectorDependencies } from "../dependencies";
import { CURSOR_LAG_MS, type CatalogueSource } from "../library-system/catalogue";
import { LibraryUnavailableError } from "../library-system/errors";
import { readBatch, UNREADABLE_ROW_STATUS } from "./batch-reader";
import {
  CLAIMED_HOLD_STATUSES,
  COPY_DETAIL_EMBEDS,
  copyDetailSchema,
  copyRecordSchema,
} from "./copies";
import { formatFilterTime, listInBatches } from "./filters";
import { readTitleRecord } from "./marc-title";
import type { RestClient } from "./rest-client";
import { assertStatus, getTotalCount, parseReply } from "./rest-reply";

const MARC_IN_JSON = "application/marc-in-json";
// Koha takes 2.5 ms a row, so the count of changes is first asked for with a short page.
const FIRST_CHANGES_PAGE_SIZE = 25;

// Koha 24.05 sends a hold's item_id as a string.
const holdSchema = z.object({ item_id: z.coerce.number().nullable() });

const itemTypeSchema = z.object({
  item_type_id: z.string(),
  description: z.string().nullable(),
  hide_in_opac: z.coerce.boolean(),
});

export function createCatalogueSource(
  rest: RestClient,
  { settings, logger }: ConnectorDependencies
): CatalogueSource {
  function buildChangeFilter(timestampField: string, changedSince: Date | null): object {
    if (!changedSince) return {};
    const time = formatFilterTime(changedSince, settings.LIBRARY_TIME_ZONE);
    return { [timestampField]: { ">=": time } };
  }

  /** The cursor comes from the reply's Date header, because Koha's clock can differ from ours. */
  async function requestItems(filter: object, pageSize: number) {
    const startedAtMs = performance.now();
    const reply = await rest.send("GET", "/items", { filter, query: { _per_page: pageSize } });
    const durationMs = performance.now() - startedAtMs;
    const repliedAtMs = Date.parse(reply.headers.get("Date") ?? "");
    if (Number.isNaN(repliedAtMs)) {
      throw new LibraryUnavailableError(`Koha ${reply.endpoint} returned no valid Date header.`);
    }
    return { reply, cursor: new Date(repliedAtMs - durationMs - CURSOR_LAG_MS) };
  }

  async function readChangedCopies(changedSince: Date, pageSize: number) {
    const filter = buildChangeFilter("timestamp", changedSince);
    const { reply, cursor } = await requestItems(filter, pageSize);
    if (reply.status === UNREADABLE_ROW_STATUS) return { copies: [], count: Infinity, cursor };
    const copies = parseReply(reply, z.array(copyRecordSchema));
    return { copies, count: getTotalCount(reply), cursor };
  }

  return {
    async findTitle(biblioId) {
      const reply = await rest.send("GET", `/biblios/${biblioId}`, { accept: MARC_IN_JSON });
      return reply.status === 404 ? null : readTitleRecord(parseReply(reply, z.looseObject({})));
    },

    listCopyDetails: (biblioId) =>
      rest.list(`/biblios/${biblioId}/items`, copyDetailSchema, { embed: COPY_DETAIL_EMBEDS }),

    listCopies: (biblioIds) =>
      listInBatches(biblioIds, (batch) =>
        rest.list("/items", copyRecordSchema, { filter: { biblio_id: batch } })
      ),

    async listHeldItemIds() {
      const filter = { status: CLAIMED_HOLD_STATUSES };
      const holds = await rest.list("/holds", holdSchema, { filter });
      return holds.flatMap((hold) => hold.item_id ?? []);
    },

    async listItemTypes() {
      const itemTypes = await rest.list("/item_types", itemTypeSchema);
      return itemTypes
        .filter((itemType) => !itemType.hide_in_opac)
        .map(({ item_type_id: code, description }) => ({ code, name: description || code }));
    },

    readTitleBatch: ({ afterId, changedSince }) =>
      readBatch(
        { rest, logger },
        {
          path: "/biblios",
          idField: "biblio_id",
          accept: MARC_IN_JSON,
          // In Koha 24.05 an edit to a subject moves only the stored record's timestamp.
          filter: buildChangeFilter("metadata.timestamp", changedSince),
          parseRow: readTitleRecord,
          getId: (title) => title.biblioId,
        },
        afterId
      ),

    readCopyBatch: ({ afterId, changedSince }) =>
      readBatch(
        { rest, logger },
        {
          path: "/items",
          idField: "item_id",
          filter: buildChangeFilter("timestamp", changedSince),
          parseRow: (json: object) => copyRecordSchema.parse(json),
          getId: (copy) => copy.itemId,
        },
        afterId
      ),

    async getChangeCursor() {
      const { reply, cursor } = await requestItems({ item_id: 0 }, 1);
      assertStatus(reply, 200);
      return cursor;
    },

    countChangedCopies: async (changedSince) => (await readChangedCopies(changedSince, 1)).count,

    async getCopyChanges(changedSince, maxCount) {
      let changes = await readChangedCopies(changedSince, FIRST_CHANGES_PAGE_SIZE);
      if (changes.count > FIRST_CHANGES_PAGE_SIZE && changes.count <= maxCount) {
        changes = await readChangedCopies(changedSince, maxCount);
      }
      return { copies: changes.count <= maxCount ? changes.copies : null, cursor: changes.cursor };
    },
  };
}
