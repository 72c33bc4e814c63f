import { describe, expect, it } from "vitest";
import { openLibraryReplySchema } from "./open-library";

const parseEdition = (edition: object) => openLibraryReplySchema.parse({ "ISBN:1": edition });

describe("openLibraryReplySchema", () => {
  it("parses an empty reply as a miss", () => {
    expect(openLibraryReplySchema.parse({})).toBeNull();
  });

  it("uses by_statement when the edition has no linked authors", () => {
    const work = parseEdition({ title: "Godan", by_statement: "Premchand" });
    expect(work?.authors).toEqual(["Premchand"]);
  });

  it("accepts an edition that has only a title", () => {
    expect(parseEdition({ title: "Godan" })).toEqual({ title: "Godan", subtitle: "", authors: [] });
  });
});
