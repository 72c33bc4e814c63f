import type { AccountRole, MemberCategory } from "@lamplight/contracts";

/** A person's record in the library system: a member or a staff user. */
export interface MemberRecord {
  memberId: string;
  /** Empty when the record has no card. */
  cardNumber: string;
  username: string | null;
  name: string;
  /** Null when the record's category is not mapped to a role. */
  role: AccountRole | null;
  /** Every valid number on the record, as 10 digits. */
  mobiles: string[];
  email: string | null;
  expiry: string | null;
  isRestricted: boolean;
  isCardLost: boolean;
  /** Minor units. Negative is credit. */
  balance: number;
  loanCount: number;
  overdueCount: number;
  /** The `creationKey` that the app created the record with. Null for any other record. */
  creationKey: string | null;
}

export interface NewMember {
  name: string;
  category: MemberCategory;
  mobile: string;
  email: string | null;
  /** The library system keeps card numbers unique, so a repeated create cannot add a second member. */
  cardNumber: string;
  enrolmentNumber: string | null;
  /** Stored on the record, so that a retry can tell its own member from someone else's. */
  creationKey: string;
}

export type SetPinResult = { isSaved: true } | { isSaved: false; reason: string };

export interface MemberDirectory {
  findById(memberId: string): Promise<MemberRecord | null>;
  findByCard(cardNumber: string): Promise<MemberRecord | null>;
  findByUsername(username: string): Promise<MemberRecord | null>;
  listByIds(memberIds: string[]): Promise<MemberRecord[]>;
  listByMobile(mobile: string): Promise<MemberRecord[]>;
  /** Matches the enrolment attribute, the card number or the username. */
  listByEnrolmentNumber(enrolmentNumber: string): Promise<MemberRecord[]>;
  /** Each of `words` must start a word of the name, or the card number. Pages count from 1. */
  search(
    words: string[],
    paging: { page: number; pageSize: number }
  ): Promise<{ members: MemberRecord[]; total: number }>;
  verifyPin(member: MemberRecord, pin: string): Promise<boolean>;
  setPin(memberId: string, pin: string): Promise<SetPinResult>;
  /** Whether the record may use the library system's own staff interface. */
  hasPermissions(memberId: string): Promise<boolean>;
  /**
   * Returns the new member's id, or null when the card or enrolment number is taken.
   * Throws WriteRejectedError when the record is refused for any other reason.
   */
  create(member: NewMember): Promise<string | null>;
}
