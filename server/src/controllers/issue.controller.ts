import type { CallableResponse, ParsedRequest } from "@lamplight/contracts";
import { getLockKeys, requireMemberAndItem, requireResult } from "../domain/circulation";
import { runOperation, type PreparedWrite } from "../domain/operation";
import type { SessionContext } from "../middleware/context";
import type { Services } from "../services";

type IssueRequest = ParsedRequest<"issueItem">;
type IssueResult = CallableResponse<"issueItem">;

interface IssueSubject {
  memberId: string;
  itemId: number;
  barcode: string;
  /** A loan that started after this time did not exist before the write. */
  itemChangedAt: string;
}

async function prepareIssue(
  request: IssueRequest,
  services: Services
): Promise<PreparedWrite<IssueSubject, IssueResult>> {
  const { member, item } = await requireMemberAndItem(request, services);
  return {
    lockKeys: getLockKeys(item, member.memberId),
    subject: {
      memberId: member.memberId,
      itemId: item.itemId,
      barcode: item.barcode,
      itemChangedAt: item.changedAt.toISOString(),
    },
    async execute() {
      const loan = requireResult(await services.library.circulation.issue(member, item));
      return { dueDate: loan.dueDate };
    },
  };
}

async function recoverIssue(
  { memberId, itemId, itemChangedAt }: IssueSubject,
  { library }: Services
): Promise<IssueResult | null> {
  const openLoan = await library.circulation.findOpenLoan({ itemId });
  if (openLoan?.memberId === memberId) return { dueDate: openLoan.dueDate };

  // The copy may have been returned since. A retry must not issue it again.
  const finishedLoans = await library.circulation.listFinishedLoans({ itemId });
  const finishedLoan = finishedLoans.find(
    (loan) => loan.memberId === memberId && loan.issuedAt > new Date(itemChangedAt)
  );
  return finishedLoan ? { dueDate: finishedLoan.dueDate } : null;
}

export function issueItem(request: IssueRequest, context: SessionContext) {
  return runOperation(
    {
      name: "issueItem",
      request,
      prepare: () => prepareIssue(request, context),
      recover: (subject) => recoverIssue(subject, context),
    },
    context
  );
}
