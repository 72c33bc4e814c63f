import { z } from "zod";

export const MEMBER_ROLES = ["student", "faculty"] as const;
export const STAFF_ROLES = ["staff", "admin"] as const;
/** Roles that have a record in the library system. An applicant has none yet. */
export const ACCOUNT_ROLES = [...MEMBER_ROLES, ...STAFF_ROLES] as const;
export const ROLES = [...ACCOUNT_ROLES, "applicant"] as const;

export const memberCategorySchema = z.enum(MEMBER_ROLES, "Choose student or faculty.");
export const roleSchema = z.enum(ROLES);

export type MemberCategory = (typeof MEMBER_ROLES)[number];
export type StaffRole = (typeof STAFF_ROLES)[number];
export type AccountRole = (typeof ACCOUNT_ROLES)[number];
export type Role = (typeof ROLES)[number];

export function isMemberRole(role: Role | null): role is MemberCategory {
  return role === "student" || role === "faculty";
}

export function isStaffRole(role: Role | null): role is StaffRole {
  return role === "staff" || role === "admin";
}
