import { describe, expect, it } from "vitest";
import { emailSchema, personNameSchema } from "./person";

describe("personNameSchema", () => {
  it.each(["Kavitha", "R. Kavitha", "D'Souza", "D’Souza", "Anne-Marie", "अनिल शर्मा", "கவிதா"])(
    "keeps %s as typed",
    (name) => {
      expect(personNameSchema.parse(name)).toBe(name);
    }
  );

  it("collapses white space", () => {
    expect(personNameSchema.parse("  Anil \n Sharma ")).toBe("Anil Sharma");
  });

  it.each(["", "...", "AB1234", "<b>Anil</b>", "Anil|AB", "a".repeat(81)])("refuses %j", (name) => {
    expect(personNameSchema.safeParse(name).success).toBe(false);
  });
});

describe("emailSchema", () => {
  it("trims and lower-cases the address", () => {
    expect(emailSchema.parse(" Kavitha.R@Example.EDU ")).toBe("kavitha.r@example.edu");
  });

  it.each(["", "kavitha", "kavitha@", "a@b.in, c@d.in"])("refuses %j", (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  });
});
