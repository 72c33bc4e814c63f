import { listSubfields, type MarcFields } from "./marc-fields";

const YEAR = /(?<!\d)(?:1\d|20)\d\d(?!\d)/;
// A cataloguer's correction or conversion, as in "1998 [i.e. 1999]" and "1378 [1999 or 2000]".
const SUPPLIED_YEAR = /(?<=\[|i\.\s?e\.,?\s?)(?:1\d|20)\d\d(?!\d)/;
const INCOMPLETE_YEAR = /\d\d[-_?u]/;
// Positions 6 to 10 of field 008. The types left out are B.C., unknown and questionable dates.
const CODED_YEAR = /(?<=^.{6}[^bnq])(?:1\d|20)\d\d/;

/** Reads the publication year from the date statement, or else from the coded date in 008. */
export function readYear({ getFields }: MarcFields): number | null {
  const [statement = ""] = listSubfields(getFields("260", "264"), "c");
  const statedYear = SUPPLIED_YEAR.exec(statement) ?? YEAR.exec(statement);
  if (statedYear) return Number(statedYear[0]);
  if (INCOMPLETE_YEAR.test(statement)) return null;

  const codedYear = CODED_YEAR.exec(getFields("008")[0]?.value ?? "");
  return codedYear && Number(codedYear[0]);
}
