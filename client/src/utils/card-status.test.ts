import { buildMember } from "../../../test/screens/support/test-data";
import { getCardWarning } from "./card-status";

const TODAY = "2027-01-15";

it.each([
  [null, undefined],
  ["2027-02-15", undefined],
  ["2027-02-14", "Expires in 30 days"],
  ["2027-01-16", "Expires in 1 day"],
  ["2027-01-15", "Expires today"],
  ["2027-01-14", "Expired"],
])("a card cached as active with expiry %s has the warning %s", (expiry, expected) => {
  expect(getCardWarning(buildMember({ expiry }), TODAY)?.label).toBe(expected);
});

it("a block takes precedence over an expiry warning", () => {
  const member = buildMember({ status: "blocked", blockReason: "cardLost", expiry: TODAY });

  expect(getCardWarning(member, TODAY)?.label).toBe("Blocked: reported lost");
});
