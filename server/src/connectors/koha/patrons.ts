import { normalizeMobile, toMinorUnits } from "@lamplight/contracts";
import { z } from "zod";
import type { Settings } from "../../config/settings";
import { WriteRejectedError } from "../library-system/errors";
import type { MemberRecord, NewMember } from "../library-system/members";

export const PHONE_FIELDS = ["mobile", "sms_number", "phone"] as const;
export const NAME_FIELDS = ["firstname", "middle_name", "surname"] as const;
export const PATRON_EMBEDS = ["account_balance", "checkouts+count", "overdues+count"];

const CREATION_NOTE_PATTERN = /Added by Lamplight \(([^)]+)\)/;

const optionalText = z.string().nullable().default(null);

export const patronSchema = z.object({
  patron_id: z.int(),
  cardnumber: optionalText,
  userid: optionalText,
  firstname: optionalText,
  middle_name: optionalText,
  surname: optionalText,
  category_id: z.string(),
  mobile: optionalText,
  sms_number: optionalText,
  phone: optionalText,
  email: optionalText,
  staff_notes: optionalText,
  expiry_date: z.iso.date().nullable(),
  restricted: z.boolean(),
  patron_card_lost: z.boolean().nullable(),
  account_balance: z.coerce.number(),
  checkouts_count: z.coerce.number(),
  overdues_count: z.coerce.number(),
});

export function toMemberRecord(
  patron: z.output<typeof patronSchema>,
  settings: Settings
): MemberRecord {
  const nameParts = NAME_FIELDS.map((field) => patron[field]?.trim());
  // Staff sometimes type two numbers into one field.
  const phoneNumbers = PHONE_FIELDS.flatMap((field) => patron[field]?.split(/[,;/]/) ?? []);
  return {
    memberId: String(patron.patron_id),
    cardNumber: patron.cardnumber?.trim() ?? "",
    username: patron.userid,
    name: nameParts.filter(Boolean).join(" "),
    role: settings.KOHA_CATEGORY_ROLES.get(patron.category_id.toUpperCase()) ?? null,
    mobiles: [...new Set(phoneNumbers.flatMap((text) => normalizeMobile(text) ?? []))],
    email: patron.email || null,
    expiry: patron.expiry_date,
    isRestricted: patron.restricted,
    isCardLost: patron.patron_card_lost ?? false,
    balance: toMinorUnits(patron.account_balance),
    loanCount: patron.checkouts_count,
    overdueCount: patron.overdues_count,
    creationKey: patron.staff_notes?.match(CREATION_NOTE_PATTERN)?.[1] ?? null,
  };
}

/** The new patron gets the first category that KOHA_CATEGORY_ROLES maps to the member's role. */
export function toNewPatron(member: NewMember, settings: Settings) {
  const mapping = [...settings.KOHA_CATEGORY_ROLES].find(([, role]) => role === member.category);
  if (!mapping) {
    throw new WriteRejectedError(
      `No Koha category is set up for ${member.category} members. ` +
        "Ask the administrator to add one to KOHA_CATEGORY_ROLES."
    );
  }

  // Koha requires a surname, so a one-word name goes there.
  const nameWords = member.name.split(" ");
  return {
    firstname: nameWords.slice(0, -1).join(" "),
    surname: nameWords.at(-1),
    cardnumber: member.cardNumber,
    category_id: mapping[0],
    library_id: settings.KOHA_LIBRARY_ID,
    mobile: member.mobile,
    email: member.email,
    staff_notes: `Added by Lamplight (${member.creationKey})`,
    extended_attributes: member.enrolmentNumber
      ? [{ type: settings.KOHA_ENROLMENT_ATTRIBUTE, value: member.enrolmentNumber }]
      : [],
  };
}
