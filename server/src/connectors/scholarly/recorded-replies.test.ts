import { readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, it } from "vitest";
import { crossrefReplySchema } from "./crossref";
import { openLibraryReplySchema } from "./open-library";

/** An optional directory of replies that were recorded from the real providers. */
const recordingsDirectory = process.env.SCHOLARLY_RECORDINGS ?? "";

function readRecording(fileName: string) {
  return JSON.parse(readFileSync(join(recordingsDirectory, fileName), "utf8"));
}

describe.skipIf(!recordingsDirectory)("recorded replies", () => {
  it.each([
    ["crossref-article.json", "Human bladder cancer cells", ["Stravopodis"]],
    ["crossref-conference-paper.json", "Accurate and explicit", ["V. Arya", "T. Turletti"]],
    ["crossref-item-book-chapter.json", "The influence of capillarity", ["B. J. Carroll"]],
    ["crossref-item-markup-title.json", "Wärmen cp – Cv im flüssigen Zustande", ["W. Herz"]],
  ])("parses %s", (fileName, expectedTitlePart, expectedAuthors) => {
    const recording = readRecording(fileName);
    const work = crossrefReplySchema.parse({ message: recording.message ?? recording });
    expect(work.title).toContain(expectedTitlePart);
    expect(work.authors).toEqual(expectedAuthors);
  });

  it("parses openlibrary-books-api.json", () => {
    expect(openLibraryReplySchema.parse(readRecording("openlibrary-books-api.json"))).toEqual({
      title: "Les ombres errantes",
      subtitle: "",
      authors: ["Pascal Quignard"],
    });
  });
});
