import type { BiblioItem, ParsedRequest } from "@lamplight/contracts";
import { summarizeAvailability } from "../catalogue/availability";
import type { CopyDetail, CopyStatus } from "../connectors/library-system/catalogue";
import type { SessionContext } from "../middleware/context";
import { Refusal } from "../refusal";

/** The copy that a reader can have soonest comes first. */
const STATUS_ORDER: CopyStatus[] = [
  "available",
  "notForLoan",
  "onLoan",
  "onHold",
  "lost",
  "withdrawn",
];

function compareCopies(first: CopyDetail, second: CopyDetail): number {
  return (
    STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
    (first.dueDate ?? "").localeCompare(second.dueDate ?? "") ||
    first.barcode.localeCompare(second.barcode, "en", { numeric: true })
  );
}

function toBiblioItem({ status, ...copy }: CopyDetail): BiblioItem {
  return status === "onHold" || status === "withdrawn"
    ? { ...copy, status: "notForLoan", statusReason: status }
    : { ...copy, status, statusReason: null };
}

export function searchCatalogue(
  request: ParsedRequest<"searchCatalogue">,
  { catalogue }: SessionContext
) {
  return catalogue.search(request);
}

export async function getBiblio(
  { biblioId }: ParsedRequest<"getBiblio">,
  { library }: SessionContext
) {
  const title = await library.catalogue.findTitle(biblioId);
  if (!title || title.isSuppressed) {
    throw new Refusal("TITLE_NOT_FOUND", "This book is not in the catalogue.");
  }
  const copies = (await library.catalogue.listCopyDetails(biblioId)).toSorted(compareCopies);
  return {
    ...title,
    ...summarizeAvailability(copies),
    isbn: title.isbns[0] ?? null,
    callNumber: copies.find((copy) => copy.callNumber)?.callNumber ?? null,
    items: copies.map(toBiblioItem),
  };
}
