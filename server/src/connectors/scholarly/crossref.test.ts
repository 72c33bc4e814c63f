import { describe, expect, it } from "vitest";
import { crossrefReplySchema } from "./crossref";

const parseWork = (message: object) => crossrefReplySchema.parse({ message });

describe("crossrefReplySchema", () => {
  it.each([
    ["CO<sub>2</sub> in <i>E. coli</i>", "CO2 in E. coli"],
    ['<mml:math display="inline"><mml:mi>p</mml:mi></mml:math>-adic', "p-adic"],
    ["Colloid &amp; Polymer Science", "Colloid & Polymer Science"],
    ["The &lt;canvas&gt; element", "The <canvas> element"],
    ["When a<b and c>d", "When a<b and c>d"],
  ])("converts the title %j to plain text", (title, expectedTitle) => {
    expect(parseWork({ title: [title] }).title).toBe(expectedTitle);
  });

  it("formats the names of people and organisations", () => {
    const author = [{ given: "E. F.", family: "Codd" }, { family: "Kavitha" }, { name: "ISRO" }];
    expect(parseWork({ author }).authors).toEqual(["E. F. Codd", "Kavitha", "ISRO"]);
  });

  it("uses the editors of a work without authors", () => {
    expect(parseWork({ editor: [{ family: "Thapar" }] }).authors).toEqual(["Thapar"]);
  });

  it("uses the journal's title for an issue without one", () => {
    expect(parseWork({ "container-title": ["Current Science"] }).title).toBe("Current Science");
  });
});
