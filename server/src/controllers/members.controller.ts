import { MEMBER_PAGE_SIZE, type ParsedRequest } from "@lamplight/contracts";
import { requireMemberByCard, toMember } from "../domain/member";
import { setMemberPin } from "../domain/member-pin";
import { getSearchWords } from "../domain/member-query";
import { runOperation } from "../domain/operation";
import type { SessionContext } from "../middleware/context";

async function findMemberPage(
  { query, page }: ParsedRequest<"searchMembers">,
  { library }: SessionContext
) {
  // A complete card number finds its holder alone, although it may be a prefix of other cards.
  const cardHolder = /\d/.test(query) ? await library.members.findByCard(query) : null;
  if (cardHolder) return { total: 1, members: page === 1 ? [cardHolder] : [] };

  const words = getSearchWords(query);
  if (words.length === 0) return { total: 0, members: [] };
  return library.members.search(words, { page, pageSize: MEMBER_PAGE_SIZE });
}

export async function searchMembers(
  request: ParsedRequest<"searchMembers">,
  context: SessionContext
) {
  const { total, members } = await findMemberPage(request, context);
  return { total, members: members.map((record) => toMember(record, context)) };
}

export function resetMemberPin(request: ParsedRequest<"resetMemberPin">, context: SessionContext) {
  return runOperation(
    {
      name: "resetMemberPin",
      request,
      async prepare() {
        const record = await requireMemberByCard(request.card, context);
        return {
          lockKeys: [`member:${record.memberId}`],
          subject: { memberId: record.memberId },
          async execute() {
            await setMemberPin(record, request.newPin, context);
            return {};
          },
        };
      },
      // Setting a PIN is idempotent, so a retry repeats it.
      recover: () => Promise.resolve(null),
    },
    context
  );
}
