import type { CallableResponse, DeskMode, ScannedItem } from "@lamplight/contracts";
import { callFunction } from "./call-function";

export type DeskAction = DeskMode | "renew";

export interface DeskWrite {
  action: DeskAction;
  /** A retry sends the same write, so the server applies it once. */
  requestId: string;
  item: ScannedItem;
  /** The member who was on screen when staff confirmed. Empty for a return. */
  card: string;
}

export type DeskReceipt =
  | { action: "issue" | "renew"; dueDate: string }
  | ({ action: "return" } & CallableResponse<"returnItem">);

export async function sendDeskWrite(write: DeskWrite): Promise<DeskReceipt> {
  const { action, requestId, card } = write;
  const { barcode, loan } = write.item;
  if (action === "return") {
    const response = await callFunction("returnItem", { barcode, requestId, loanId: loan?.loanId });
    return { action, ...response };
  }
  const name = action === "issue" ? "issueItem" : "renewItem";
  return { action, ...(await callFunction(name, { card, barcode, requestId })) };
}
