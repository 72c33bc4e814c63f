import type { CallableResponse, ParsedRequest } from "@lamplight/contracts";
import { getLockKeys, requireMemberAndItem, requireResult } from "../domain/circulation";
import { runOperation, type PreparedWrite } from "../domain/operation";
import type { SessionContext } from "../middleware/context";
import { Refusal } from "../refusal";
import type { Services } from "../services";

type RenewalRequest = ParsedRequest<"renewItem">;
type RenewalResult = CallableResponse<"renewItem">;

interface RenewalSubject {
  memberId: string;
  barcode: string;
  loanId: number;
  /** Before the write. */
  renewalCount: number;
}

async function prepareRenewal(
  request: RenewalRequest,
  services: Services
): Promise<PreparedWrite<RenewalSubject, RenewalResult>> {
  const { circulation } = services.library;
  const { member, item } = await requireMemberAndItem(request, services);
  const loan = await circulation.findOpenLoan({ itemId: item.itemId });
  if (loan?.memberId !== member.memberId) {
    throw new Refusal("ITEM_NOT_ON_LOAN", "This copy is not on loan to this member.");
  }

  const { memberId, loanId, renewalCount } = loan;
  return {
    lockKeys: getLockKeys(item, memberId),
    subject: { memberId, barcode: item.barcode, loanId, renewalCount },
    async execute() {
      const renewedLoan = requireResult(await circulation.renew(loanId));
      return { dueDate: renewedLoan.dueDate };
    },
  };
}

async function recoverRenewal(
  { loanId, renewalCount }: RenewalSubject,
  { library }: Services
): Promise<RenewalResult | null> {
  const loan = await library.circulation.findOpenLoan({ loanId });
  return loan && loan.renewalCount > renewalCount ? { dueDate: loan.dueDate } : null;
}

export function renewItem(request: RenewalRequest, context: SessionContext) {
  return runOperation(
    {
      name: "renewItem",
      request,
      prepare: () => prepareRenewal(request, context),
      recover: (subject) => recoverRenewal(subject, context),
    },
    context
  );
}
