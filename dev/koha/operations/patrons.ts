import { foldText } from "../database/collation";
import type { KohaDatabase } from "../database/database";
import type { PatronRow } from "../database/rows";
import { LIBRARY } from "../database/settings";
import { addDays } from "../library-time";
import { removeHold } from "./holds";

export type NewPatron = Pick<PatronRow, "surname" | "category_id"> & Partial<PatronRow>;

/** "asha.kulkarni", with the patron's id appended if that is taken. */
function generateUserid(
  database: KohaDatabase,
  patronId: number,
  { firstname, surname }: NewPatron
): string {
  const names = firstname ? [firstname, surname] : [surname];
  const userid = names.map((name) => foldText(name).replace(/\P{L}/gu, "")).join(".");
  return database.patrons.findBy("userid", userid) ? `${userid}${patronId}` : userid;
}

/** The highest numeric card plus one, or no card at all when `autoMemberNum` is off. */
function generateCardNumber(database: KohaDatabase): string | null {
  if (!database.settings.preferences.autoMemberNum) return null;
  let highestNumber = 0n;
  for (const { cardnumber } of database.patrons.rows) {
    if (cardnumber && /^\d+$/.test(cardnumber) && BigInt(cardnumber) > highestNumber) {
      highestNumber = BigInt(cardnumber);
    }
  }
  return String(highestNumber + 1n);
}

export function addPatron(database: KohaDatabase, fields: NewPatron): PatronRow {
  const patronId = database.patrons.allocateId();
  const today = database.getToday();
  return database.patrons.insert({
    patron_id: patronId,
    firstname: null,
    middle_name: null,
    library_id: LIBRARY.id,
    email: null,
    mobile: null,
    phone: null,
    sms_number: null,
    date_enrolled: today,
    expiry_date: addDays(today, database.getCategory(fields.category_id).enrolmentDays),
    restricted: false,
    patron_card_lost: false,
    incorrect_address: false,
    login_attempts: 0,
    staff_notes: "",
    updated_on: database.getTimestamp(),
    password: null,
    password_expiration_date: null,
    flags: null,
    enrolment_number: null,
    ...fields,
    cardnumber: fields.cardnumber || generateCardNumber(database),
    userid: fields.userid || generateUserid(database, patronId, fields),
  });
}

export function updatePatron(
  database: KohaDatabase,
  patron: PatronRow,
  changes: Partial<PatronRow>
): void {
  database.patrons.update(patron, { updated_on: database.getTimestamp(), ...changes });
}

/** Finished loans stay, with a null `patron_id`. */
export function deletePatron(database: KohaDatabase, patron: PatronRow): void {
  const { checkouts, finishedCheckouts, holds, patrons } = database;
  if (checkouts.findBy("patron_id", patron.patron_id)) {
    throw new Error(`Cannot delete patron_id=${patron.patron_id}: it has open checkouts.`);
  }
  for (const checkout of finishedCheckouts.findAllBy("patron_id", patron.patron_id)) {
    finishedCheckouts.update(checkout, { patron_id: null });
  }
  for (const hold of holds.findAllBy("patron_id", patron.patron_id)) removeHold(database, hold);
  patrons.delete(patron);
}

/**
 * Returns the first of `candidates` that has `password`, unless it is locked. A failure is counted
 * on the first candidate, even when the caller meant the second.
 */
export function authenticatePatron(
  database: KohaDatabase,
  candidates: PatronRow[],
  password: string
): PatronRow | undefined {
  const matchedPatron = candidates.find((candidate) => candidate.password === password);
  const patron = matchedPatron ?? candidates[0];
  const maxAttemptCount = database.settings.preferences.FailedLoginAttempts ?? Infinity;
  if (!patron || patron.login_attempts >= maxAttemptCount) return undefined;

  const attemptCount = matchedPatron ? 0 : patron.login_attempts + 1;
  database.patrons.update(patron, { login_attempts: attemptCount });
  return matchedPatron;
}

export function getFullName({ firstname, surname }: PatronRow): string {
  return firstname ? `${firstname} ${surname}` : surname;
}

/** The last word is the surname, which is the only name that Koha requires. */
export function splitFullName(fullName: string): Pick<PatronRow, "firstname" | "surname"> {
  const spaceIndex = fullName.lastIndexOf(" ");
  return {
    firstname: spaceIndex === -1 ? null : fullName.slice(0, spaceIndex),
    surname: fullName.slice(spaceIndex + 1),
  };
}
