import type { IconName } from "@/src/components/ui/icon";

export interface TabAppearance {
  icon: IconName;
  activeIcon: IconName;
  /** Shown in the bar when the route's name is too wide for one of six tabs. */
  shortLabel?: string;
}

/** A route has a tab button when its name is listed here. */
export const TABS: Record<string, TabAppearance> = {
  Card: { icon: "card-outline", activeIcon: "card" },
  Loans: { icon: "book-outline", activeIcon: "book" },
  Search: { icon: "search-outline", activeIcon: "search" },
  Suggest: { icon: "bulb-outline", activeIcon: "bulb" },
  Circulation: { icon: "barcode-outline", activeIcon: "barcode" },
  Members: { icon: "people-outline", activeIcon: "people" },
  Visits: { icon: "footsteps-outline", activeIcon: "footsteps" },
  Applications: { icon: "person-add-outline", activeIcon: "person-add", shortLabel: "Applicants" },
  Suggestions: { icon: "bulb-outline", activeIcon: "bulb", shortLabel: "Suggested" },
  Reports: { icon: "bar-chart-outline", activeIcon: "bar-chart" },
};
