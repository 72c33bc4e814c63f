import { describe, expect, it } from "vitest";
import { newPinSchema, pinSchema } from "./pin";

describe("pinSchema", () => {
  it.each(["123", "1234567", "12a4", 1234])("refuses %j", (pin) => {
    expect(pinSchema.safeParse(pin).error?.issues[0]?.message).toBe("A PIN has 4 to 6 digits.");
  });

  it("accepts a weak PIN that already exists", () => {
    expect(pinSchema.parse("1111")).toBe("1111");
  });
});

describe("newPinSchema", () => {
  it.each(["0000", "999999", "1234", "456789", "7890", "4321", "543210"])("refuses %s", (pin) => {
    expect(newPinSchema.safeParse(pin).success).toBe(false);
  });

  it.each(["0842", "1235", "112233"])("accepts %s", (pin) => {
    expect(newPinSchema.parse(pin)).toBe(pin);
  });
});
