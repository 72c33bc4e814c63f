import ISBN from "isbn3";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import accounts from "../accounts.json" with { type: "json" };
import { type KohaStandIn, startKohaStandIn } from "../koha";
import type { KohaDatabase } from "../koha/database/database";
import { getBalance } from "../koha/operations/accounts";
import { getAvailability } from "../koha/operations/availability";
import { seedSampleCollege } from ".";
import { getItemByBarcode, getPatronByCard } from "./scenarios";

// A Friday afternoon, and a Monday just after midnight in the library.
describe.each(["2027-01-08T09:00:00Z", "2028-06-04T18:45:00Z"])(
  "the sample college at %s",
  (now) => {
    let standIn: KohaStandIn;
    let database: KohaDatabase;

    beforeAll(async () => {
      standIn = await startKohaStandIn({ clock: { now: () => new Date(now) } });
      database = standIn.database;
      seedSampleCollege(standIn);
    });
    afterAll(() => standIn.close());

    it("has 300 titles", () => {
      expect(database.biblios.rows).toHaveLength(300);
    });

    it('has over 25 titles that contain "network"', () => {
      const matches = database.biblios.rows.filter(({ title }) => /\bnetwork/i.test(title ?? ""));
      expect(matches.length).toBeGreaterThan(25);
    });

    it("has a title with 60 copies", () => {
      const { biblio_id } = getItemByBarcode(database, "B00401");
      expect(database.items.findAllBy("biblio_id", biblio_id)).toHaveLength(60);
    });

    it("has only valid ISBNs", () => {
      const isbns = database.biblios.rows.flatMap(({ isbn }) => isbn ?? []);
      expect(isbns.filter((isbn) => !ISBN.parse(isbn))).toEqual([]);
    });

    it("gives each account in accounts.json its PIN", () => {
      const { patrons } = database;
      const passwords = accounts.map(
        ({ identifier }) =>
          (patrons.findBy("cardnumber", identifier) ?? patrons.findBy("userid", identifier))
            ?.password
      );
      expect(passwords).toEqual(accounts.map(({ pin }) => pin));
    });

    it.each([
      ["S1001", 0, 0],
      ["S1002", 2, 6],
      ["S1003", 1, 26],
      ["S1004", 1, 150],
      ["S1005", 3, 0],
      ["F2001", 3, 0],
    ])("gives %s %i loans and a balance of %i", (card, loanCount, balance) => {
      const { patron_id } = getPatronByCard(database, card);
      expect(database.checkouts.findAllBy("patron_id", patron_id)).toHaveLength(loanCount);
      expect(getBalance(database, patron_id)).toBe(balance);
    });

    it.each([
      ["S1001", "B00101", undefined],
      ["S1001", "B00201", undefined],
      ["S1001", "B00301", undefined],
      ["S1001", "B00401", undefined],
      ["S1001", "B00104", "ITEM_LOST"],
      ["S1001", "B00105", "NOT_FOR_LOAN"],
      ["S1001", "B00204", "WTHDRAWN"],
      ["S1001", "B01501", "RESERVE_WAITING"],
      ["S1004", "B00101", "DEBT"],
      ["S1005", "B00101", "TOO_MANY"],
      ["S1007", "B00101", "EXPIRED"],
      ["S1008", "B00101", "DEBARRED"],
      ["S1009", "B00101", "CARD_LOST"],
    ])("answers an issue to %s of %s with the reason %s", (card, barcode, expectedReason) => {
      const patron = getPatronByCard(database, card);
      const availability = getAvailability(database, patron, getItemByBarcode(database, barcode));
      expect(Object.values(availability).flatMap(Object.keys)[0]).toBe(expectedReason);
    });

    it("has a term of finished loans", () => {
      expect(database.finishedCheckouts.rows.length).toBeGreaterThan(1000);
    });

    it("has no issue or return today", () => {
      const checkouts = [...database.checkouts.rows, ...database.finishedCheckouts.rows];
      const eventTimes = checkouts.map(
        (checkout) => checkout.checkin_date ?? checkout.checkout_date
      );
      expect(eventTimes.filter((time) => time >= database.getToday())).toEqual([]);
    });
  }
);
