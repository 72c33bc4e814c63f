/**
 * Rows use the field names and formats of Koha's REST API: dates are `YYYY-MM-DD`, date-times are
 * in library time, and money is in major units. Change a row only through `Table.update`.
 */

export type PatronRow = Readonly<{
  patron_id: number;
  cardnumber: string | null;
  userid: string;
  firstname: string | null;
  middle_name: string | null;
  surname: string;
  category_id: string;
  library_id: string;
  email: string | null;
  mobile: string | null;
  phone: string | null;
  sms_number: string | null;
  date_enrolled: string;
  expiry_date: string | null;
  restricted: boolean;
  patron_card_lost: boolean;
  incorrect_address: boolean;
  login_attempts: number;
  staff_notes: string | null;
  updated_on: string;
  // The API never shows the remaining fields as they are stored.
  password: string | null;
  password_expiration_date: string | null;
  /** Permission bits: 1 is superlibrarian, 2 is circulate, 4 is catalogue. */
  flags: number | null;
  /** The value of the one extended attribute type that the library defines. */
  enrolment_number: string | null;
}>;

export type BiblioRow = Readonly<{
  biblio_id: number;
  title: string | null;
  subtitle: string | null;
  author: string | null;
  isbn: string | null;
  publisher: string | null;
  edition_statement: string | null;
  copyright_date: number | null;
  item_type: string | null;
  creation_date: string;
  timestamp: string;
  /** The `MarcRecord` as JSON text, which takes less memory than its arrays. */
  metadata: string;
  metadata_timestamp: string;
}>;

export type ItemRow = Readonly<{
  item_id: number;
  biblio_id: number;
  /** The barcode. */
  external_id: string | null;
  callnumber: string | null;
  item_type_id: string | null;
  location: string | null;
  home_library_id: string;
  holding_library_id: string;
  /** The due date of the open loan, despite its name. */
  checked_out_date: string | null;
  lost_status: number;
  withdrawn: number;
  damaged_status: number;
  not_for_loan_status: number;
  timestamp: string;
}>;

export type CheckoutRow = Readonly<{
  checkout_id: number;
  /** Null on a finished loan whose patron was deleted. */
  patron_id: number | null;
  /** Null on a finished loan whose item was deleted. */
  item_id: number | null;
  library_id: string;
  checkout_date: string;
  due_date: string;
  checkin_date: string | null;
  last_renewed_date: string | null;
  renewals_count: number;
  timestamp: string;
}>;

export type HoldRow = Readonly<{
  hold_id: number;
  patron_id: number;
  biblio_id: number;
  item_id: number | null;
  item_level: boolean;
  pickup_library_id: string;
  /** The position in the title's queue, or 0 once a copy is waiting. */
  priority: number;
  status: "W" | null;
  suspended: boolean;
  hold_date: string;
  waiting_date: string | null;
  expiration_date: string | null;
  timestamp: string;
}>;

export type AccountLineRow = Readonly<{
  account_line_id: number;
  patron_id: number;
  /** Positive for a debit, negative for a credit. */
  amount: number;
  amount_outstanding: number;
  debit_type: string | null;
  credit_type: string | null;
  payment_type: string | null;
  status: "UNRETURNED" | "RETURNED" | "RENEWED" | null;
  checkout_id: number | null;
  item_id: number | null;
  library_id: string | null;
  user_id: number | null;
  description: string;
  internal_note: string;
  interface: "api" | "cron" | "intranet" | "sip";
  date: string;
  timestamp: string;
}>;
