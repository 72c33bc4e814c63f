import type { StaffRole } from "@lamplight/contracts";
import type { Services } from "../services";
import { getCollection } from "./collection";

interface StaffUserDocument {
  username: string | null;
  name: string;
  role: StaffRole;
}

export async function saveStaffUser(
  services: Services,
  staffId: string,
  staffUser: StaffUserDocument
): Promise<void> {
  await getCollection<StaffUserDocument>(services, "staffUsers").doc(staffId).set(staffUser);
}
