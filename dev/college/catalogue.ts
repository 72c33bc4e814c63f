import type { KohaDatabase } from "../koha/database/database";
import { buildMarcRecord, type TitleDescription } from "../koha/marc";
import { addBiblio, addItem } from "../koha/operations/catalogue";
import { COMPUTING_TITLES } from "./titles/computing";
import { GENERAL_TITLES, REFERENCE_TITLES } from "./titles/general";
import { SCIENCE_AND_ENGINEERING_TITLES } from "./titles/science-and-engineering";

/** A collection's titles take their numbers of copies from `copyCounts` in rotation. */
const COLLECTIONS = [
  {
    titles: COMPUTING_TITLES,
    itemType: "BK",
    location: "TEXT",
    copyCounts: [5, 4, 3, 2, 4, 3, 2, 1],
  },
  {
    titles: SCIENCE_AND_ENGINEERING_TITLES,
    itemType: "BK",
    location: "TEXT",
    copyCounts: [4, 2, 6, 3, 5],
  },
  { titles: GENERAL_TITLES, itemType: "BK", location: "GEN", copyCounts: [3, 2, 1, 2] },
  { titles: REFERENCE_TITLES, itemType: "REF", location: "REF", copyCounts: [1] },
];
const LOCATIONS = { TEXT: "Textbook section", REF: "Reference room" };
const FIRST_YEAR_TEXTBOOK = { title: "Higher engineering mathematics", copyCount: 60 };

/** A line is `class | title : subtitle | authors | publisher | year | edition | ISBN | subjects`. */
function parseTitleLine(line: string): TitleDescription & { callNumber: string } {
  const [classNumber, fullTitle = "", authors = "", publisher, year, edition, isbn, subjects] = line
    .split("|")
    .map((cell) => cell.trim());
  const [title = "", subtitle] = fullTitle.split(" : ");
  const [author, ...additionalAuthors] = authors.split("; ");
  const authorMark = (author || title).match(/\p{L}\p{M}*/gu)?.slice(0, 3) ?? [];
  return {
    title,
    subtitle,
    author,
    additionalAuthors,
    publisher,
    year: Number(year),
    edition: edition && `${edition} ed.`,
    isbn,
    subjects: subjects?.split("; "),
    callNumber: `${classNumber} ${authorMark.join("").toUpperCase()}`,
  };
}

/** "B", the title's number in three digits, and the copy's in two: B00102. */
function formatBarcode(titleNumber: number, copyNumber: number): string {
  return `B${String(titleNumber * 100 + copyNumber).padStart(5, "0")}`;
}

export function addSampleCatalogue(database: KohaDatabase): void {
  Object.assign(database.settings.locations, LOCATIONS);
  let titleNumber = 0;
  for (const { titles, itemType, location, copyCounts } of COLLECTIONS) {
    for (const [index, line] of titles.trim().split("\n").entries()) {
      titleNumber += 1;
      const { callNumber, ...description } = parseTitleLine(line);
      const biblio = addBiblio(database, buildMarcRecord({ ...description, itemType }));
      const copyCount =
        description.title === FIRST_YEAR_TEXTBOOK.title
          ? FIRST_YEAR_TEXTBOOK.copyCount
          : (copyCounts[index % copyCounts.length] ?? 1);
      for (let copyNumber = 1; copyNumber <= copyCount; copyNumber += 1) {
        const barcode = formatBarcode(titleNumber, copyNumber);
        addItem(database, biblio, { external_id: barcode, callnumber: callNumber, location });
      }
    }
  }
}
