import { suggestionTextSchema } from "@lamplight/contracts";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { describeWork } from "./work-description";

const work = { title: "Sapiens", subtitle: "", authors: ["Yuval Noah Harari"] };

describe("describeWork", () => {
  it("appends the subtitle to the title", () => {
    const { title } = describeWork({ ...work, subtitle: "A Brief History" });
    expect(title).toBe("Sapiens: A Brief History");
  });

  it("omits a subtitle that the title already contains", () => {
    const title = "Sapiens: A Brief History";
    expect(describeWork({ ...work, title, subtitle: "A Brief History" }).title).toBe(title);
  });

  it("lists at most three authors", () => {
    expect(describeWork({ ...work, authors: ["A", "B", "C", "D"] }).author).toBe("A, B, C et al.");
  });

  it("returns text that the suggestion form accepts, whatever the provider sent", () => {
    const texts = fc.string({ unit: "binary", maxLength: 400, size: "max" });
    fc.assert(
      fc.property(texts, texts, (title, author) => {
        const fields = describeWork({ title: `T${title}`, subtitle: "", authors: [`A${author}`] });
        expect(suggestionTextSchema.safeParse(fields).error).toBeUndefined();
      })
    );
  });
});
