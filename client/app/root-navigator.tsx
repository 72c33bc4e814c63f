import { isStaffRole } from "@lamplight/contracts";
import { useSessionStore } from "@/src/stores/session-store";
import { AuthNavigator } from "./auth/auth-navigator";
import { MemberNavigator } from "./member/member-navigator";
import { StaffNavigator } from "./staff/staff-navigator";

export function RootNavigator() {
  const role = useSessionStore((state) => state.session?.user.role);
  if (!role) return <AuthNavigator />;
  return isStaffRole(role) ? <StaffNavigator /> : <MemberNavigator />;
}
