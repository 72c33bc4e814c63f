import type { DeskMember, ParsedRequest, ScannedItem } from "@lamplight/contracts";
import { describeNotOnLoan } from "../domain/circulation";
import { toMember } from "../domain/member";
import { findPhotoVersion } from "../models/photo.model";
import type { Services } from "../services";

async function findDeskMember(card: string, services: Services): Promise<DeskMember | null> {
  const record = await services.library.members.findByCard(card);
  if (!record) return null;
  const photoVersion = await findPhotoVersion(services, record.memberId);
  return { ...toMember(record, services), photoVersion };
}

async function checkItemForIssue(
  barcode: string,
  card: string | undefined,
  { library }: Services
): Promise<ScannedItem | null> {
  const [item, member] = await Promise.all([
    library.circulation.findItem(barcode),
    card ? library.circulation.findBorrower(card) : null,
  ]);
  if (!item) return null;
  const refusal = member && (await library.circulation.findIssueRefusal(member, item));
  return { ...item, refusal, loan: null };
}

async function checkItemForReturn(
  barcode: string,
  { library }: Services
): Promise<ScannedItem | null> {
  const item = await library.circulation.findItem(barcode);
  if (!item) return null;

  const loan = await library.circulation.findOpenLoan({ itemId: item.itemId });
  const borrower = loan && (await library.members.findById(loan.memberId));
  if (!loan || !borrower) return { ...item, refusal: describeNotOnLoan(item), loan: null };
  return { ...item, refusal: null, loan: { ...loan, borrower } };
}

export async function checkScan(
  { mode, code, card }: ParsedRequest<"checkScan">,
  services: Services
) {
  const [item, member] = await Promise.all([
    mode === "issue" ? checkItemForIssue(code, card, services) : checkItemForReturn(code, services),
    findDeskMember(code, services),
  ]);
  return { member, item };
}
