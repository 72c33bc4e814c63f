import { type Clock, formatDateTime, getDatePart } from "../library-time";
import type { AccountLineRow, BiblioRow, CheckoutRow, HoldRow, ItemRow, PatronRow } from "./rows";
import { type Category, createDefaultSettings } from "./settings";
import { Table } from "./table";

/** All that the stand-in stores. The functions in ../operations change it as Koha would. */
export class KohaDatabase {
  /** A change takes effect on the next request. */
  settings = createDefaultSettings();

  readonly patrons = new Table<PatronRow>("patron_id", [
    "cardnumber",
    "userid",
    "enrolment_number",
  ]);
  readonly biblios = new Table<BiblioRow>("biblio_id");
  readonly deletedBiblios = new Table<BiblioRow>("biblio_id");
  readonly items = new Table<ItemRow>("item_id", ["external_id", "biblio_id"]);
  readonly checkouts = new Table<CheckoutRow>("checkout_id", ["patron_id", "item_id"]);
  readonly finishedCheckouts = new Table<CheckoutRow>("checkout_id", ["patron_id", "item_id"]);
  readonly holds = new Table<HoldRow>("hold_id", ["patron_id", "biblio_id", "item_id"]);
  readonly accountLines = new Table<AccountLineRow>("account_line_id", [
    "patron_id",
    "checkout_id",
    "item_id",
  ]);

  constructor(readonly clock: Clock) {}

  getTimestamp(): string {
    return formatDateTime(this.clock.now());
  }

  getToday(): string {
    return getDatePart(this.getTimestamp());
  }

  getCategory(categoryId: string): Category {
    const category = this.settings.categories[categoryId];
    if (!category) throw new Error(`No category has category_id=${categoryId}.`);
    return category;
  }

  resetSettings(): void {
    this.settings = createDefaultSettings();
  }
}
