import type { KohaDatabase } from "../database/database";
import { LIBRARY, SIP2_ACCOUNT } from "../database/settings";
import { checkInItem } from "../operations/circulation";
import { getFullName } from "../operations/patrons";
import { formatFields, formatSip2Time, parseSip2Time, readField } from "./format";

export interface Sip2Session {
  database: KohaDatabase;
  isLoggedIn: boolean;
}

export interface Sip2Command {
  name: string;
  requiresLogin: boolean;
  /** Returns the reply, or null to close the connection without one. */
  execute(session: Sip2Session, message: string): string | null;
}

function logIn(session: Sip2Session, message: string): string {
  const variablePart = message.slice(4);
  session.isLoggedIn =
    readField(variablePart, "CN") === SIP2_ACCOUNT.username &&
    readField(variablePart, "CO") === SIP2_ACCOUNT.password;
  return session.isLoggedIn ? "941" : "940";
}

function reportStatus({ database }: Sip2Session): string {
  const fields = formatFields({ AO: LIBRARY.id, BX: "YYYYYYYYYYYNYYYY" });
  return `98YYYYNN100005${formatSip2Time(database.getTimestamp())}2.00${fields}`;
}

function checkIn({ database }: Sip2Session, message: string): string | null {
  const returnedAt = parseSip2Time(message.slice(21, 39));
  const barcode = readField(message.slice(39), "AB");
  const header =
    formatSip2Time(database.getTimestamp()) +
    formatFields({ AO: readField(message.slice(39), "AO"), AB: barcode });

  const item = database.items.findBy("external_id", barcode.trim());
  if (!item) return `100NUY${header}${formatFields({ AQ: "", CV: "99", AF: "Invalid Item" })}`;

  const itemFields = {
    AQ: item.home_library_id,
    AJ: database.biblios.getById(item.biblio_id).title,
  };
  if (item.withdrawn) {
    const refusal = { CS: item.callnumber, CV: "99", AF: "Item withdrawn, return not allowed" };
    return `100YNY${header}${formatFields({ ...itemFields, ...refusal })}`;
  }

  // Koha fines by the caller's return time. Given a blank one, it returns the item, then crashes.
  const { checkout, hold } = checkInItem(database, item, returnedAt);
  if (!returnedAt) return null;

  const isOk = checkout !== undefined || database.settings.sip2.isCheckedInOk;
  const hasAlert = !isOk || hold !== undefined;
  const holder = hold && database.patrons.getById(hold.patron_id);
  const fields = formatFields({
    ...itemFields,
    AA: checkout && database.patrons.getById(checkout.patron_id).cardnumber,
    CS: item.callnumber,
    CY: holder?.cardnumber,
    CT: hold?.pickup_library_id,
    DA: holder && getFullName(holder),
    CV: hold && "01",
    AF: isOk ? undefined : "Item not checked out",
  });
  return `10${isOk ? "1" : "0"}YN${hasAlert ? "Y" : "N"}${header}${fields}`;
}

/** By the two digits that start a message. */
export const SIP2_COMMANDS: Record<string, Sip2Command> = {
  "93": { name: "login", requiresLogin: false, execute: logIn },
  "99": { name: "status", requiresLogin: true, execute: reportStatus },
  "09": { name: "checkin", requiresLogin: true, execute: checkIn },
};
