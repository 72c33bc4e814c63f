import type { CallableResponse, ParsedRequest } from "@lamplight/contracts";
import {
  createItemNotFoundRefusal,
  createRefusal,
  describeNotOnLoan,
  getLockKeys,
  requireResult,
} from "../domain/circulation";
import { runOperation, type PreparedWrite } from "../domain/operation";
import type { SessionContext } from "../middleware/context";
import { Refusal } from "../refusal";
import type { Services } from "../services";

// The loan is read before the copy is locked, and a check-in ends whichever loan is open. After
// this long, another desk may have returned the copy and issued it again.
const MAX_LOOKUP_AGE_MS = 1_000;

type ReturnRequest = ParsedRequest<"returnItem">;
type ReturnResult = CallableResponse<"returnItem">;

interface ReturnSubject {
  memberId: string;
  barcode: string;
  loanId: number;
  wasLost: boolean;
}

async function requireItemOnLoan({ barcode, loanId }: ReturnRequest, { library }: Services) {
  const { circulation } = library;
  const [item, scannedLoan] = await Promise.all([
    circulation.findItemStatus(barcode),
    loanId ? circulation.findOpenLoan({ loanId }) : null,
  ]);
  if (!item) throw createItemNotFoundRefusal(barcode);
  if (scannedLoan?.itemId === item.itemId) return { item, loan: scannedLoan };

  const loan = await circulation.findOpenLoan({ itemId: item.itemId });
  if (!loan) throw createRefusal(describeNotOnLoan(item));
  if (loanId) {
    throw new Refusal("RETURN_REFUSED", "This copy has been issued again since it was scanned.");
  }
  return { item, loan };
}

async function prepareReturn(
  request: ReturnRequest,
  services: Services
): Promise<PreparedWrite<ReturnSubject, ReturnResult>> {
  const { circulation } = services.library;
  const lookedUpAt = services.clock.now();
  const { item, loan } = await requireItemOnLoan(request, services);
  const { barcode, isLost: wasLost } = item;
  return {
    lockKeys: getLockKeys(item, loan.memberId),
    subject: { memberId: loan.memberId, barcode, loanId: loan.loanId, wasLost },
    async execute() {
      if (services.clock.now().getTime() - lookedUpAt.getTime() > MAX_LOOKUP_AGE_MS) {
        await requireItemOnLoan({ ...request, loanId: loan.loanId }, services);
      }
      const returnedAt = services.clock.now();
      const routing = requireResult(await circulation.checkIn(item, returnedAt));
      // The library system fines by `returnedAt`, so a loan that is not yet due has no fine to read.
      const fine = returnedAt < loan.dueAt ? 0 : await circulation.getReturnFine(loan);
      return { fine, wasLost, ...routing };
    },
  };
}

async function recoverReturn(
  { loanId, memberId, wasLost }: ReturnSubject,
  { library }: Services
): Promise<ReturnResult | null> {
  const { circulation, members } = library;
  const [loan] = await circulation.listFinishedLoans({ loanId });
  if (!loan) return null;

  const [fine, hold] = await Promise.all([
    // A finished loan can be anonymised at once, but its fine stays with the borrower.
    circulation.getReturnFine({ ...loan, memberId }),
    circulation.findItemHold(loan.itemId),
  ]);
  const holder = hold && (await members.findById(hold.memberId));
  const reservedFor = holder && { name: holder.name, cardNumber: holder.cardNumber };
  return { fine, wasLost, reservedFor, transferTo: hold?.transferTo ?? null };
}

export function returnItem(request: ReturnRequest, context: SessionContext) {
  return runOperation(
    {
      name: "returnItem",
      request,
      prepare: () => prepareReturn(request, context),
      recover: (subject) => recoverReturn(subject, context),
    },
    context
  );
}
