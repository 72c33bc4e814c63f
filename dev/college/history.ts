import type { KohaStandIn } from "../koha";
import type { KohaDatabase } from "../koha/database/database";
import type { ItemRow, PatronRow } from "../koha/database/rows";
import { addDays } from "../koha/library-time";
import { addCredit, getBalance } from "../koha/operations/accounts";
import { getAvailability } from "../koha/operations/availability";
import { checkInItem, checkOutItem } from "../koha/operations/circulation";
import { createSeededRandom } from "../seeded-random";
import { runAt } from "./run-at";
import { SCENARIO_BARCODES, SCENARIO_DAY_COUNT } from "./scenarios";

const TERM_DAY_COUNT = 120;
const ISSUE_ATTEMPTS_PER_DAY = 26;
/** An hour is repeated to make it busier: the lunch break and the end of classes. */
const WEIGHTED_HOURS = [9, 10, 10, 11, 11, 12, 13, 13, 13, 13, 14, 15, 16, 16, 16, 17];

interface PlannedReturn {
  patron: PatronRow;
  item: ItemRow;
  date: string;
}

function isSunday(date: string): boolean {
  return new Date(date).getUTCDay() === 0;
}

function canBorrow(database: KohaDatabase, patron: PatronRow, item: ItemRow): boolean {
  const { blockers, confirms } = getAvailability(database, patron, item);
  return Object.keys({ ...blockers, ...confirms }).length === 0;
}

function returnAndPay(database: KohaDatabase, { patron, item }: PlannedReturn): void {
  checkInItem(database, item);
  const amount = getBalance(database, patron.patron_id);
  if (amount > 0)
    addCredit(database, { patron_id: patron.patron_id, amount, payment_type: "CASH" });
}

/** Simulates a term at the desk, up to yesterday, so that today's report starts from zero. */
export function addTermHistory(standIn: KohaStandIn, borrowers: PatronRow[]): void {
  const { database } = standIn;
  const today = database.getToday();
  const scenarioStartDate = addDays(today, -SCENARIO_DAY_COUNT);
  const plannedReturns: PlannedReturn[] = [];
  const drawRandom = createSeededRandom(1);

  function drawInteger(upperBound: number): number {
    return Math.floor(drawRandom() * upperBound);
  }

  function drawTime(): string {
    const parts = [WEIGHTED_HOURS[drawInteger(WEIGHTED_HOURS.length)], drawInteger(60), 0];
    return parts.map((part) => String(part).padStart(2, "0")).join(":");
  }

  function attemptIssue(date: string): void {
    const patron = borrowers[drawInteger(borrowers.length)];
    // Squaring favours the start of the catalogue, where the textbooks are.
    const item = database.items.rows[Math.floor(drawRandom() ** 2 * database.items.rows.length)];
    if (!patron || !item || !canBorrow(database, patron, item)) return;

    const { loanDays } = database.getCategory(patron.category_id);
    const drawnDate = addDays(date, 3 + drawInteger(loanDays + 1));
    const returnDate = isSunday(drawnDate) ? addDays(drawnDate, 1) : drawnDate;
    if (SCENARIO_BARCODES.has(item.external_id ?? "") && returnDate >= scenarioStartDate) return;

    runAt(standIn, date, drawTime(), () => checkOutItem(database, patron, item));
    plannedReturns.push({ patron, item, date: returnDate });
  }

  for (let date = addDays(today, -TERM_DAY_COUNT); date < today; date = addDays(date, 1)) {
    if (isSunday(date)) continue;
    for (let attempt = 0; attempt < ISSUE_ATTEMPTS_PER_DAY; attempt += 1) attemptIssue(date);
    for (const plannedReturn of plannedReturns.filter((candidate) => candidate.date === date)) {
      runAt(standIn, date, drawTime(), () => returnAndPay(database, plannedReturn));
    }
  }
}
