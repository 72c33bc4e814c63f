import type { Services } from "../services";
import { getCollection } from "./collection";

/** Exists while a pending or approved application has the enrolment number. */
interface EnrolmentClaimDocument {
  applicationId: string;
}

export function getEnrolmentClaimReference(services: Services, enrolmentNo: string) {
  return getCollection<EnrolmentClaimDocument>(services, "enrolmentClaims").doc(enrolmentNo);
}
