import { describeOverpayment, type ParsedRequest } from "@lamplight/contracts";
import { requireMemberByCard } from "../domain/member";
import { runOperation } from "../domain/operation";
import type { SessionContext } from "../middleware/context";
import { Refusal } from "../refusal";

/** The library system would accept an overpayment and leave the member in credit. */
function assertAmountIsOwed(amount: number, balance: number, currency: string): void {
  if (amount <= balance) return;
  const message = describeOverpayment(balance, currency);
  throw new Refusal("PAYMENT_EXCEEDS_BALANCE", message, { field: "amount" });
}

/** The library system attributes every payment to the API user, so the note names the staff user. */
function formatPaymentNote(note: string, staffName: string): string {
  const attribution = `Received by ${staffName} in Lamplight.`;
  return note ? `${attribution} ${note}` : attribution;
}

export function recordPayment(request: ParsedRequest<"recordPayment">, context: SessionContext) {
  const { card, amount, requestId } = request;
  const { accounts } = context.library;
  const note = formatPaymentNote(request.note, context.session.name);
  const getBalance = async (memberId: string) => (await accounts.getAccount(memberId)).balance;

  return runOperation(
    {
      name: "recordPayment",
      request,
      async prepare() {
        const { memberId } = await requireMemberByCard(card, context);
        return {
          lockKeys: [`member:${memberId}`],
          subject: { memberId, amount },
          async execute() {
            const balance = await getBalance(memberId);
            assertAmountIsOwed(amount, balance, context.settings.LIBRARY_CURRENCY);
            await accounts.recordPayment(memberId, { amount, note, reference: requestId });
            return { finesTotal: await getBalance(memberId) };
          },
        };
      },
      async recover({ memberId }) {
        const isPaid = await accounts.hasPayment(memberId, requestId);
        return isPaid ? { finesTotal: await getBalance(memberId) } : null;
      },
    },
    context
  );
}
