import type { Member } from "@lamplight/contracts";

export const CATEGORY_LABELS: Record<Member["category"], string> = {
  student: "Student",
  faculty: "Faculty",
  staff: "Staff",
  admin: "Administrator",
  other: "Other",
};
