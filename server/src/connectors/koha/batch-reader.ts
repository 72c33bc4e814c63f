import { z } from "zod";
import type { Logger } from "../../logger";
import type { Batch } from "../library-system/catalogue";
import { LibraryUnavailableError } from "../library-system/errors";
import type { RestClient } from "./rest-client";
import { assertStatus, parseReply } from "./rest-reply";

/**
 * Koha 24.05 fails a whole list with this status when it cannot serialise one row: a title with
 * invalid MARCXML, or a copy with no item type.
 */
export const UNREADABLE_ROW_STATUS = 500;

// The first size keeps a Koha worker for about half a second. The others isolate an unreadable row.
const BATCH_SIZES = [200, 40, 8, 1];
const MAX_CONSECUTIVE_UNREADABLE_ROWS = 100;

export interface BatchSource<Row> {
  path: string;
  idField: string;
  accept?: string;
  filter: object;
  /** Throws if `json` is malformed. */
  parseRow(json: object): Row;
  getId(row: Row): number;
}

/** Reads the rows that follow `afterId`, one request at a time, and skips unreadable ones. */
export async function readBatch<Row>(
  { rest, logger }: { rest: RestClient; logger: Logger },
  { path, idField, accept, filter, parseRow, getId }: BatchSource<Row>,
  afterId: number
): Promise<Batch<Row>> {
  const logSkippedRow = (previousId: number, reason: string) =>
    logger.warn("Skipped an unreadable catalogue record.", { path, previousId, reason });

  const requestRows = (idCondition: object, page: number, pageSize: number) =>
    rest.send("GET", path, {
      accept,
      filter: { ...filter, [idField]: idCondition },
      query: { _order_by: `+${idField}`, _page: page, _per_page: pageSize },
    });

  /** Returns null when the page has rows but none could be read. */
  async function readPage(page: number, pageSize: number): Promise<Batch<Row> | null> {
    const reply = await requestRows({ ">": afterId }, page, pageSize);
    if (reply.status === UNREADABLE_ROW_STATUS) return null;

    const jsonRows = parseReply(reply, z.array(z.looseObject({})));
    const rows: Row[] = [];
    let lastId = afterId;
    for (const json of jsonRows) {
      try {
        const row = parseRow(json);
        rows.push(row);
        lastId = getId(row);
      } catch (error) {
        logSkippedRow(lastId, String(error));
      }
    }
    if (jsonRows.length < pageSize) return { rows, nextAfterId: null };
    return lastId > afterId ? { rows, nextAfterId: lastId } : null;
  }

  /** An outage has the same status as an unreadable row, but it also fails an empty list. */
  async function assertKohaResponds(): Promise<void> {
    assertStatus(await requestRows({ "<": 0 }, 1, 1), 200);
  }

  async function readPageWithRetry(page: number, pageSize: number) {
    const batch = await readPage(page, pageSize);
    if (batch) return batch;
    await assertKohaResponds();
    return readPage(page, pageSize);
  }

  for (const batchSize of BATCH_SIZES) {
    const batch = await readPageWithRetry(1, batchSize);
    if (batch) return batch;
  }
  // The first row is unreadable, so its id is unknown. Only a page offset can step over it.
  for (let skippedCount = 1; skippedCount <= MAX_CONSECUTIVE_UNREADABLE_ROWS; skippedCount++) {
    logSkippedRow(afterId, `Koha cannot return the row at offset ${skippedCount - 1}.`);
    const batch = await readPageWithRetry(skippedCount + 1, 1);
    if (batch) return batch;
  }
  throw new LibraryUnavailableError(
    `Koha GET ${path} has over ${MAX_CONSECUTIVE_UNREADABLE_ROWS} unreadable rows after id ${afterId}.`
  );
}
