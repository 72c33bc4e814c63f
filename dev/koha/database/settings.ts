export const LIBRARY = { id: "MAIN", name: "College Library" };
export const ENROLMENT_ATTRIBUTE = "ENROL";
export const API_CLIENT = { id: "lamplight", secret: "stand-in-secret", patronId: 1 };
export const SIP2_ACCOUNT = { username: "appsip", password: "stand-in-password" };
export const CATEGORY_BY_ROLE = {
  student: "ST",
  faculty: "FAC",
  staff: "S",
  admin: "ADM",
} as const;
/** Has no role in the app, and keeps Koha's default password policy. */
export const UNMAPPED_CATEGORY = "PT";

export type Permission =
  "catalogue" | "borrowers" | "circulate" | "updatecharges" | "reserveforothers" | "parameters";

/** Koha's system preferences, under their own names. */
export interface Preferences {
  AllFinesNeedOverride: boolean;
  AllowFineOverride: boolean;
  AllowTooManyOverride: boolean;
  autoMemberNum: boolean;
  FailedLoginAttempts: number | null;
  finesMode: "production" | "off";
  IssueLostItem: "alert" | "confirm" | "nothing";
  noissuescharge: number;
  ReservesMaxPickUpDelay: number;
}

/** A patron category with its password policy and circulation rules. */
const STUDENT_CATEGORY = {
  name: "Student",
  enrolmentDays: 365,
  minPasswordLength: 4,
  requiresStrongPassword: false,
  maxLoanCount: 3,
  loanDays: 14,
  maxRenewalCount: 1,
  finePerDay: 2,
  graceDays: 0,
};

export type Category = typeof STUDENT_CATEGORY;
type DefaultCategoryId =
  (typeof CATEGORY_BY_ROLE)[keyof typeof CATEGORY_BY_ROLE] | typeof UNMAPPED_CATEGORY;

export interface KohaSettings {
  preferences: Preferences;
  categories: Record<DefaultCategoryId, Category> & Record<string, Category>;
  itemTypes: Record<string, { description: string; isNotForLoan: boolean }>;
  /** Shelving locations, by code. */
  locations: Record<string, string>;
  apiPermissions: Set<Permission>;
  /** The time between an issue's checks and its write, in which a second issue also passes. */
  checkoutCommitDelayMs: number;
  sip2: {
    terminator: "\r\n" | "\r";
    /** Koha's `checked_in_ok`: the check-in of an item that is not on loan reports success. */
    isCheckedInOk: boolean;
    loginTimeoutMs: number;
    idleTimeoutMs: number;
  };
}

/** Koha's defaults, with the circulation rules of the library that was recorded. */
export function createDefaultSettings(): KohaSettings {
  return {
    preferences: {
      AllFinesNeedOverride: true,
      AllowFineOverride: false,
      AllowTooManyOverride: true,
      autoMemberNum: false,
      FailedLoginAttempts: null,
      finesMode: "production",
      IssueLostItem: "alert",
      noissuescharge: 100,
      ReservesMaxPickUpDelay: 7,
    },
    categories: {
      ST: { ...STUDENT_CATEGORY },
      FAC: {
        ...STUDENT_CATEGORY,
        name: "Faculty",
        enrolmentDays: 1826,
        maxLoanCount: 10,
        loanDays: 30,
      },
      S: { ...STUDENT_CATEGORY, name: "Staff" },
      ADM: { ...STUDENT_CATEGORY, name: "Library administrator" },
      PT: {
        ...STUDENT_CATEGORY,
        name: "Patron",
        minPasswordLength: 8,
        requiresStrongPassword: true,
      },
    },
    itemTypes: {
      BK: { description: "Books", isNotForLoan: false },
      CF: { description: "Computer Files", isNotForLoan: false },
      CR: { description: "Continuing Resources", isNotForLoan: false },
      MP: { description: "Maps", isNotForLoan: false },
      MU: { description: "Music", isNotForLoan: false },
      MX: { description: "Mixed Materials", isNotForLoan: false },
      REF: { description: "Reference", isNotForLoan: true },
      VM: { description: "Visual Materials", isNotForLoan: false },
    },
    locations: { GEN: "General stacks" },
    apiPermissions: new Set([
      "catalogue",
      "borrowers",
      "circulate",
      "updatecharges",
      "reserveforothers",
    ]),
    checkoutCommitDelayMs: 15,
    sip2: {
      terminator: "\r\n",
      isCheckedInOk: false,
      loginTimeoutMs: 60_000,
      idleTimeoutMs: 600_000,
    },
  };
}
