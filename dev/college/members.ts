import accounts from "../accounts.json" with { type: "json" };
import type { KohaDatabase } from "../koha/database/database";
import type { PatronRow } from "../koha/database/rows";
import { CATEGORY_BY_ROLE } from "../koha/database/settings";
import { addDays } from "../koha/library-time";
import { addPatron, splitFullName } from "../koha/operations/patrons";

interface Profile extends Partial<PatronRow> {
  name: string;
  daysUntilExpiry?: number;
}

/** By the label in accounts.json. */
const PROFILES: Record<string, Profile> = {
  student: { name: "Asha Kulkarni" },
  "student-overdue": { name: "Rohan Desai" },
  "student-with-fines": { name: "R. Kavitha" },
  "student-over-fine-limit": { name: "Kabir Malhotra" },
  "student-at-loan-limit": { name: "Maria D'Souza" },
  "student-expiring": { name: "अनन्या शर्मा", daysUntilExpiry: 12 },
  "student-expired": { name: "Dev Patel", daysUntilExpiry: -40 },
  "student-blocked": { name: "Nikhil Bose", restricted: true },
  "student-card-lost": { name: "Tara Mehta", patron_card_lost: true },
  faculty: { name: "Lakshmi Iyer", daysUntilExpiry: 1400 },
  staff: { name: "Meera Nair", daysUntilExpiry: 1400 },
  admin: { name: "Vikram Joshi", daysUntilExpiry: 1400 },
};
const DEFAULT_DAYS_UNTIL_EXPIRY = 540;

const FIRST_NAMES =
  "Aarav Aditi Anil Arjun Deepa Divya Farhan Gurpreet Imran Ishita Joseph Karthik Neha Pooja Rahul Sana Senthil Sneha Varun Zoya";
const SURNAMES =
  "Banerjee Fernandes Gupta Khan Menon Patil Rao Reddy Sharma Singh Subramanian Verma";
const MEMBERS_PER_FACULTY_MEMBER = 13;

function formatEnrolmentNumber(cardNumber: string): string {
  return `EN${cardNumber.slice(1)}`;
}

/** Adds the accounts of accounts.json. Staff sign in by username, and members by card number. */
export function addSampleAccounts(database: KohaDatabase): void {
  const categoryIds: Record<string, string> = CATEGORY_BY_ROLE;
  for (const { label, role, identifier, pin, mobile } of accounts) {
    const profile = PROFILES[label];
    const categoryId = categoryIds[role];
    if (!profile || !categoryId) {
      throw new Error(`accounts.json has an unknown label=${label} or role=${role}.`);
    }
    const { name, daysUntilExpiry = DEFAULT_DAYS_UNTIL_EXPIRY, ...fields } = profile;
    const isStaff = role === "staff" || role === "admin";
    addPatron(database, {
      ...fields,
      ...splitFullName(name),
      category_id: categoryId,
      cardnumber: isStaff ? `X${identifier.toUpperCase()}` : identifier,
      userid: isStaff ? identifier : undefined,
      enrolment_number: role === "student" ? formatEnrolmentNumber(identifier) : null,
      expiry_date: addDays(database.getToday(), daysUntilExpiry),
      password: pin,
      mobile,
    });
  }
}

/** Adds the rest of the college. They have no PIN yet, like members who are new to the app. */
export function addOtherMembers(database: KohaDatabase): PatronRow[] {
  const names = SURNAMES.split(" ").flatMap((surname) =>
    FIRST_NAMES.split(" ").map((firstname) => ({ firstname, surname }))
  );
  return names.map((name, index) => {
    const isFaculty = (index + 1) % MEMBERS_PER_FACULTY_MEMBER === 0;
    const cardNumber = isFaculty ? `F${2101 + index}` : `S${1101 + index}`;
    return addPatron(database, {
      ...name,
      category_id: isFaculty ? CATEGORY_BY_ROLE.faculty : CATEGORY_BY_ROLE.student,
      cardnumber: cardNumber,
      enrolment_number: isFaculty ? null : formatEnrolmentNumber(cardNumber),
      expiry_date: addDays(database.getToday(), DEFAULT_DAYS_UNTIL_EXPIRY),
      mobile: String(9000011101 + index),
    });
  });
}
