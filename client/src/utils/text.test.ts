import { getInitials } from "./text";

it.each([
  ["Asha Rao", "AR"],
  ["Kavitha", "K"],
  ["R.Kavitha", "RK"],
  ["  maria de d'souza ", "MD"],
  ["अनिल शर्मा", "अश"],
  ["கீதா ராமன்", "கீரா"],
  ["", ""],
])("the initials of %j are %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
