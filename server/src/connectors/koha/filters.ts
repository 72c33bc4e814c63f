import { TZDate } from "@date-fns/tz";
import { formatISO } from "date-fns/formatISO";

// Keeps a request line below Apache's default limit of 8,190 bytes.
const IDS_PER_REQUEST = 200;

/** Makes `text` match itself in a `like` filter. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, "\\$&");
}

/** Koha 24.05 ignores the offset of a date-time in a filter, so the digits must be library time. */
export function formatFilterTime(instant: Date, timeZone: string): string {
  return formatISO(new TZDate(instant, timeZone));
}

/** Calls `listBatch` for each batch of distinct `ids`, one request at a time. */
export async function listInBatches<Id, Row>(
  ids: Id[],
  listBatch: (batch: Id[]) => Promise<Row[]>
): Promise<Row[]> {
  const distinctIds = [...new Set(ids)];
  const rows: Row[] = [];
  for (let offset = 0; offset < distinctIds.length; offset += IDS_PER_REQUEST) {
    rows.push(...(await listBatch(distinctIds.slice(offset, offset + IDS_PER_REQUEST))));
  }
  return rows;
}
