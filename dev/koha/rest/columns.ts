import type {
  AccountLineRow,
  BiblioRow,
  CheckoutRow,
  HoldRow,
  ItemRow,
  PatronRow,
} from "../database/rows";
import { ENROLMENT_ATTRIBUTE } from "../database/settings";
import type { ColumnName } from "../database/table";
import type { Column, ColumnType } from "./filter-compiler";
import type { Scalar } from "./filter-parser";
import type { RouteRequest } from "./route";

/** The names that `q` and `_order_by` may use. Any other is an SQL error, and so a 500. */
export type Columns<Row> = Record<string, Column<Row> | undefined>;

export function defineColumn<Row extends Record<string, Scalar>>(
  field: ColumnName<Row>,
  type: ColumnType
): Column<Row> {
  return { field, type, readValue: (row) => row[field] ?? null };
}

/** Defines each field under its own name and as `me.<name>`. */
export function defineColumns<Row extends Record<string, Scalar>>(
  types: Partial<Record<ColumnName<Row>, ColumnType>>
): Columns<Row> {
  const columns: Columns<Row> = {};
  for (const [field, type] of Object.entries(types)) {
    if (type) columns[field] = columns[`me.${field}`] = defineColumn<Row>(field, type);
  }
  return columns;
}

const PATRON_COLUMNS = defineColumns<PatronRow>({
  patron_id: "number",
  cardnumber: "text",
  userid: "text",
  firstname: "text",
  middle_name: "text",
  surname: "text",
  category_id: "text",
  library_id: "text",
  email: "text",
  mobile: "text",
  phone: "text",
  sms_number: "text",
  staff_notes: "text",
  date_enrolled: "text",
  expiry_date: "text",
  login_attempts: "number",
  flags: "number",
  updated_on: "date-time",
});

const ATTRIBUTE_TYPE_COLUMN: Column<PatronRow> = {
  type: "text",
  readValue: (patron) => (patron.enrolment_number === null ? null : ENROLMENT_ATTRIBUTE),
};
const ATTRIBUTE_VALUE_COLUMN = defineColumn<PatronRow>("enrolment_number", "text");

export function getPatronColumns({ embeds }: RouteRequest): Columns<PatronRow> {
  if (!embeds.includes("extended_attributes")) return PATRON_COLUMNS;
  return {
    ...PATRON_COLUMNS,
    // Ambiguous without `me.`: the attributes table has the same column.
    patron_id: undefined,
    "extended_attributes.type": ATTRIBUTE_TYPE_COLUMN,
    "extended_attributes.code": ATTRIBUTE_TYPE_COLUMN,
    "extended_attributes.value": ATTRIBUTE_VALUE_COLUMN,
    "extended_attributes.attribute": ATTRIBUTE_VALUE_COLUMN,
  };
}

export const BIBLIO_COLUMNS: Columns<BiblioRow> = {
  ...defineColumns<BiblioRow>({
    biblio_id: "number",
    title: "text",
    subtitle: "text",
    author: "text",
    isbn: "text",
    publisher: "text",
    item_type: "text",
    copyright_date: "number",
    creation_date: "text",
    timestamp: "date-time",
  }),
  // Ambiguous without `me.`: Koha joins a second table that has a timestamp.
  timestamp: undefined,
};

/** Koha joins the stored record only when the reply is MARC. */
export const MARC_BIBLIO_COLUMNS: Columns<BiblioRow> = {
  ...BIBLIO_COLUMNS,
  "metadata.timestamp": defineColumn<BiblioRow>("metadata_timestamp", "date-time"),
};

export const DELETED_BIBLIO_COLUMNS = defineColumns<BiblioRow>({ biblio_id: "number" });

export const ITEM_COLUMNS = defineColumns<ItemRow>({
  item_id: "number",
  biblio_id: "number",
  external_id: "text",
  callnumber: "text",
  item_type_id: "text",
  location: "text",
  home_library_id: "text",
  holding_library_id: "text",
  checked_out_date: "text",
  lost_status: "number",
  withdrawn: "number",
  damaged_status: "number",
  not_for_loan_status: "number",
  timestamp: "date-time",
});

export const CHECKOUT_COLUMNS = defineColumns<CheckoutRow>({
  checkout_id: "number",
  patron_id: "number",
  item_id: "number",
  library_id: "text",
  renewals_count: "number",
  checkout_date: "date-time",
  due_date: "date-time",
  checkin_date: "date-time",
  last_renewed_date: "date-time",
  timestamp: "date-time",
});

export const HOLD_COLUMNS = defineColumns<HoldRow>({
  hold_id: "number",
  patron_id: "number",
  biblio_id: "number",
  item_id: "number",
  pickup_library_id: "text",
  priority: "number",
  status: "text",
  suspended: "number",
  hold_date: "text",
  waiting_date: "text",
  timestamp: "date-time",
});

export const ACCOUNT_LINE_COLUMNS = defineColumns<AccountLineRow>({
  account_line_id: "number",
  patron_id: "number",
  checkout_id: "number",
  item_id: "number",
  amount: "number",
  amount_outstanding: "number",
  status: "text",
  description: "text",
  internal_note: "text",
  date: "date-time",
  timestamp: "date-time",
});

/** Embedding `biblio` joins its table, which makes the names that both tables have ambiguous. */
export function joinEmbeddedBiblio<Row extends { biblio_id: number }>(
  { database, embeds }: RouteRequest,
  ownColumns: Columns<Row>
): Columns<Row> {
  if (!embeds.includes("biblio")) return ownColumns;
  const columns: Columns<Row> = { ...ownColumns, biblio_id: undefined, timestamp: undefined };
  for (const [name, column] of Object.entries(BIBLIO_COLUMNS)) {
    columns[`biblio.${name}`] = column && {
      type: column.type,
      readValue: (row) => column.readValue(database.biblios.getById(row.biblio_id)),
    };
  }
  return columns;
}
