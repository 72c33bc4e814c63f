import { LIBRARY } from "../../../test/screens/support/test-data";
import { formatDateTime } from "./dates";

const LONDON_OFFSETS = [
  { startsAt: "1970-01-01T00:00:00.000Z", minutes: 0 },
  { startsAt: "2027-03-28T01:00:00.000Z", minutes: 60 },
];

it.each([
  ["2027-01-14T18:29:59Z", "11:59 pm, 14 Jan 2027"],
  ["2027-01-14T18:30:00Z", "12:00 am, 15 Jan 2027"],
])("%s is %s in India", (timestamp, expected) => {
  expect(formatDateTime(timestamp, LIBRARY.utcOffsets)).toBe(expected);
});

it.each([
  ["2027-03-28T00:59:00Z", "12:59 am, 28 Mar 2027"],
  ["2027-03-28T01:00:00Z", "2:00 am, 28 Mar 2027"],
])("%s is %s across a daylight saving change", (timestamp, expected) => {
  expect(formatDateTime(timestamp, LONDON_OFFSETS)).toBe(expected);
});
