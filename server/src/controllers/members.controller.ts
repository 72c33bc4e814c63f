import { MEMBER_PAGE_SIZE, type ParsedRequest } from "@lamplight/contracts";
import { toMember } from "../domain/member";
import { getSearchWords } from "../domain/member-query";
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
