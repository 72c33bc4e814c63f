import { formatHour, getAxisTicks, selectChartHours } from "./hourly-chart";

describe("formatHour", () => {
  it.each([
    [0, "12 am"],
    [11, "11 am"],
    [12, "12 pm"],
    [23, "11 pm"],
    [24, "12 am"],
  ])("formats %i as %s", (hour, expected) => {
    expect(formatHour(hour)).toBe(expected);
  });
});

describe("selectChartHours", () => {
  it.each([
    { activeHour: 12, expectedRange: [8, 18] },
    { activeHour: 0, expectedRange: [0, 18] },
    { activeHour: 23, expectedRange: [8, 23] },
  ])("spans $expectedRange for a return in hour $activeHour", ({ activeHour, expectedRange }) => {
    const hours = Array.from({ length: 24 }, (_, hour) => ({
      hour,
      issues: 0,
      returns: hour === activeHour ? 1 : 0,
    }));

    const selected = selectChartHours(hours);

    expect([selected.at(0)?.hour, selected.at(-1)?.hour]).toEqual(expectedRange);
  });
});

describe("getAxisTicks", () => {
  it.each([
    [1, [0, 1]],
    [4, [0, 1, 2, 3, 4]],
    [5, [0, 2, 4, 6]],
    [22, [0, 10, 20, 30]],
    [249, [0, 100, 200, 300]],
  ])("covers %i with %j", (maxCount, expected) => {
    expect(getAxisTicks(maxCount)).toEqual(expected);
  });
});
