import type { ParsedRequest } from "@lamplight/contracts";
import { foldIdentifier } from "../domain/identifier";
import { runOperation } from "../domain/operation";
import type { SessionContext } from "../middleware/context";
import { Refusal } from "../refusal";

type FacultyRequest = ParsedRequest<"addFacultyMember">;

function createCardTakenRefusal(card: string): Refusal {
  return new Refusal("CARD_TAKEN", `Another member already has the number ${card}.`, {
    field: "card",
  });
}

async function assertIsNewMember({ name, card, mobile }: FacultyRequest, context: SessionContext) {
  const { members } = context.library;
  const [numberHolders, mobileHolders] = await Promise.all([
    // A card number that is another member's username would make sign-in ambiguous.
    members.listByEnrolmentNumber(card),
    members.listByMobile(mobile),
  ]);
  if (numberHolders.length > 0) throw createCardTakenRefusal(card);

  // Relatives can share a mobile number, so the name must match too.
  const duplicate = mobileHolders.find(
    (record) => record.name.toLowerCase() === name.toLowerCase()
  );
  if (duplicate) {
    const message = `${duplicate.name} is already a member, with the card ${duplicate.cardNumber}.`;
    throw new Refusal("DUPLICATE_MEMBER", message);
  }
}

async function createFacultyMember(request: FacultyRequest, context: SessionContext) {
  await assertIsNewMember(request, context);
  const memberId = await context.library.members.create({
    name: request.name,
    category: "faculty",
    mobile: request.mobile,
    email: request.email ?? null,
    cardNumber: request.card,
    enrolmentNumber: null,
    creationKey: request.requestId,
  });
  if (!memberId) throw createCardTakenRefusal(request.card);
  return { memberId, cardNumber: request.card };
}

export function addFacultyMember(request: FacultyRequest, context: SessionContext) {
  return runOperation(
    {
      name: "addFacultyMember",
      request,
      prepare: async () => ({
        lockKeys: [`card:${foldIdentifier(request.card)}`],
        subject: { cardNumber: request.card },
        execute: () => createFacultyMember(request, context),
      }),
      async recover({ cardNumber }) {
        const record = await context.library.members.findByCard(cardNumber);
        if (record?.creationKey !== request.requestId) return null;
        return { memberId: record.memberId, cardNumber };
      },
    },
    context
  );
}
