import { expect, it } from "vitest";
import { listUtcOffsets } from "./library-profile";

const NOW = new Date("2027-01-15T10:20:30Z");

it("lists one offset for a time zone without daylight saving", () => {
  expect(listUtcOffsets("Asia/Kolkata", NOW)).toEqual([
    { startsAt: "1970-01-01T00:00:00.000Z", minutes: 330 },
  ]);
});

it("lists the instant of each daylight saving change", () => {
  const offsets = listUtcOffsets("Europe/London", NOW);

  expect(offsets.filter(({ startsAt }) => startsAt.startsWith("2027"))).toEqual([
    { startsAt: "2027-03-28T01:00:00.000Z", minutes: 60 },
    { startsAt: "2027-10-31T01:00:00.000Z", minutes: 0 },
  ]);
});
