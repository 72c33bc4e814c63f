import type { Application } from "@lamplight/contracts";

export const PHOTO_BASE64 = "/9j/AAAA";

export function buildApplication(overrides: Partial<Application> = {}): Application {
  return {
    id: "application1",
    name: "Meera Nair",
    enrolmentNo: "AB1234",
    course: "B.Sc. Physics",
    year: 2,
    mobile: "9000000001",
    email: "meera@example.edu",
    status: "pending",
    rejectReason: null,
    cardNumber: null,
    category: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
