import type { KohaDatabase } from "../database/database";
import type { BiblioRow, CheckoutRow, HoldRow, ItemRow, PatronRow } from "../database/rows";
import { ENROLMENT_ATTRIBUTE, LIBRARY } from "../database/settings";
import { getBalance } from "../operations/accounts";
import { isItemTypeNotForLoan } from "../operations/catalogue";

interface Context {
  database: KohaDatabase;
  embeds: string[];
}

export const LIBRARY_BODY = { library_id: LIBRARY.id, name: LIBRARY.name, pickup_location: true };
const LIBRARY_LABEL = { str: LIBRARY.name, type: "library" };

/** Merges the fields of each embed that the request names. "a.b" implies "a". */
function buildEmbeds({ embeds }: Context, builders: Record<string, () => object>): object {
  const fields = {};
  for (const [name, buildFields] of Object.entries(builders)) {
    if (embeds.some((embed) => embed.split(".")[0] === name)) Object.assign(fields, buildFields());
  }
  return fields;
}

/** The context of an embedded object: "checkout.patron" becomes "patron" inside "checkout". */
function getNestedContext({ database, embeds }: Context, name: string): Context {
  const prefix = `${name}.`;
  const nestedEmbeds = embeds.filter((embed) => embed.startsWith(prefix));
  return { database, embeds: nestedEmbeds.map((embed) => embed.slice(prefix.length)) };
}

function embedPatron(context: Context, patronId: number | null): object {
  const patron = context.database.patrons.findById(patronId);
  return { patron: patron ? serializePatron(getNestedContext(context, "patron"), patron) : null };
}

export function serializeAttributes({ patron_id, enrolment_number }: PatronRow): object[] {
  if (enrolment_number === null) return [];
  return [{ extended_attribute_id: patron_id, type: ENROLMENT_ATTRIBUTE, value: enrolment_number }];
}

export function serializePatron(context: Context, patron: PatronRow): object {
  const { database } = context;
  const { password, password_expiration_date, flags, enrolment_number, ...fields } = patron;
  const checkouts = database.checkouts.findAllBy("patron_id", patron.patron_id);
  const isOverdue = (checkout: CheckoutRow) => checkout.due_date < database.getTimestamp();
  return {
    ...fields,
    anonymized: false,
    ...buildEmbeds(context, {
      extended_attributes: () => ({ extended_attributes: serializeAttributes(patron) }),
      account_balance: () => ({ account_balance: getBalance(database, patron.patron_id) }),
      "checkouts+count": () => ({ checkouts_count: checkouts.length }),
      "overdues+count": () => ({ overdues_count: checkouts.filter(isOverdue).length }),
      library: () => ({ library: LIBRARY_BODY }),
      "+strings": () => ({
        _strings: {
          category_id: {
            str: database.getCategory(patron.category_id).name,
            type: "patron_category",
          },
          library_id: LIBRARY_LABEL,
        },
      }),
    }),
  };
}

export function serializeBiblio({ metadata, metadata_timestamp, ...fields }: BiblioRow): object {
  return { ...fields, part_name: null, part_number: null, publication_year: null };
}

function buildItemLabels({ settings }: KohaDatabase, item: ItemRow): object {
  return {
    home_library_id: LIBRARY_LABEL,
    holding_library_id: LIBRARY_LABEL,
    item_type_id: {
      str: settings.itemTypes[item.item_type_id ?? ""]?.description ?? null,
      type: "item_type",
    },
    location: {
      category: "LOC",
      str: item.location ? (settings.locations[item.location] ?? null) : "",
      type: "av",
    },
    lost_status: { category: "LOST", str: item.lost_status ? "Lost" : null, type: "av" },
  };
}

export function serializeItem(context: Context, item: ItemRow): object {
  const { database } = context;
  return {
    ...item,
    permanent_location: item.location,
    collection_code: null,
    restricted_status: null,
    effective_item_type_id: item.item_type_id,
    effective_not_for_loan_status:
      item.not_for_loan_status || Number(isItemTypeNotForLoan(database, item)),
    ...buildEmbeds(context, {
      "+strings": () => ({ _strings: buildItemLabels(database, item) }),
      biblio: () => ({ biblio: serializeBiblio(database.biblios.getById(item.biblio_id)) }),
      home_library: () => ({ home_library: LIBRARY_BODY }),
      holding_library: () => ({ holding_library: LIBRARY_BODY }),
      checkout: () => {
        const checkout = database.checkouts.findBy("item_id", item.item_id);
        const nestedContext = getNestedContext(context, "checkout");
        return { checkout: checkout ? serializeCheckout(nestedContext, checkout) : null };
      },
      first_hold: () => {
        const hold = database.holds.findBy("item_id", item.item_id);
        const nestedContext = getNestedContext(context, "first_hold");
        return { first_hold: hold ? serializeHold(nestedContext, hold) : null };
      },
    }),
  };
}

export function serializeCheckout(context: Context, checkout: CheckoutRow): object {
  return {
    ...checkout,
    auto_renew: false,
    issuer_id: null,
    onsite_checkout: false,
    ...buildEmbeds(context, {
      issuer: () => ({ issuer: null }),
      library: () => ({ library: LIBRARY_BODY }),
      patron: () => embedPatron(context, checkout.patron_id),
      item: () => {
        const item = context.database.items.findById(checkout.item_id);
        return { item: item ? serializeItem(getNestedContext(context, "item"), item) : null };
      },
    }),
  };
}

export function serializeHold(context: Context, hold: HoldRow): object {
  return {
    ...hold,
    ...buildEmbeds(context, {
      biblio: () => ({ biblio: serializeBiblio(context.database.biblios.getById(hold.biblio_id)) }),
      patron: () => embedPatron(context, hold.patron_id),
      pickup_library: () => ({ pickup_library: LIBRARY_BODY }),
    }),
  };
}
