import type { MemberAccounts } from "./accounts";
import type { CatalogueSource } from "./catalogue";
import type { CirculationDesk } from "./circulation";
import type { LoanHistory } from "./history";
import type { MemberDirectory } from "./members";

/**
 * The source of truth for members, titles, copies, loans and fines. Dates are YYYY-MM-DD in the
 * library's time zone. Every method throws LibraryUnavailableError when it gets no usable reply.
 */
export interface LibrarySystem {
  members: MemberDirectory;
  accounts: MemberAccounts;
  catalogue: CatalogueSource;
  circulation: CirculationDesk;
  history: LoanHistory;
}
