import { randomUUID } from "node:crypto";
import { submitApplication } from "@lamplight/server/controllers/registration.controller";
import { requireMemberByCard, toMember } from "@lamplight/server/domain/member";
import { tryCreateSuggestion } from "@lamplight/server/models/suggestion.model";
import { createVisitUnlessDuplicate } from "@lamplight/server/models/visit.model";
import type { Services } from "@lamplight/server/services";
import { subDays } from "date-fns/subDays";
import jpeg from "jpeg-js";

const PORTRAIT_SIZE = 240;
/** Oldest first: a visit dated before the member's latest one is ignored as a duplicate. */
const DAILY_STUDENT_VISITS = [9, 12, 7, 11, 4, 8, 10];
const FIRST_STUDENT_NUMBER = 1101;

const APPLICATIONS = [
  {
    name: "R. Kavitha",
    enrolmentNo: "PH27014",
    course: "B.Sc. Physics",
    mobile: "9000020001",
    email: "kavitha@example.edu",
  },
  {
    name: "अनिल शर्मा",
    enrolmentNo: "CS27102",
    course: "B.Tech. Computer Science",
    mobile: "9000020002",
    email: "anil@example.edu",
  },
  {
    name: "Maria D'Souza",
    enrolmentNo: "CM27033",
    course: "B.Com.",
    mobile: "9000020003",
    email: "maria@example.edu",
  },
];

const SUGGESTIONS = [
  {
    card: "S1002",
    title: "Designing Data-Intensive Applications",
    author: "Martin Kleppmann",
    reason: "For the final-year databases elective.",
  },
  {
    card: "S1101",
    title: "Crafting Interpreters",
    author: "Robert Nystrom",
    reason: "Our compilers lab follows it.",
  },
  { card: "S1102", title: "Tomb of Sand", author: "Geetanjali Shree", reason: "" },
];

/** A head and shoulders in two greys, as base64. */
function drawPortrait(): string {
  const data = Buffer.alloc(PORTRAIT_SIZE * PORTRAIT_SIZE * 4);
  for (let pixelIndex = 0; pixelIndex < PORTRAIT_SIZE ** 2; pixelIndex++) {
    const x = (pixelIndex % PORTRAIT_SIZE) / PORTRAIT_SIZE - 0.5;
    const y = pixelIndex / PORTRAIT_SIZE ** 2;
    const isFigure = Math.hypot(x, y - 0.4) < 0.2 || Math.hypot(x, y - 1.08) < 0.44;
    data.fill(isFigure ? 120 : 215, pixelIndex * 4, (pixelIndex + 1) * 4);
  }
  return jpeg
    .encode({ width: PORTRAIT_SIZE, height: PORTRAIT_SIZE, data }, 90)
    .data.toString("base64");
}

function backdateServices(services: Services, dayCount: number): Services {
  return { ...services, clock: { now: () => subDays(services.clock.now(), dayCount) } };
}

async function seedApplications(services: Services): Promise<void> {
  const photo = drawPortrait();
  for (const [index, application] of APPLICATIONS.entries()) {
    await submitApplication(
      { ...application, photo, year: 1, pin: "2580", requestId: randomUUID() },
      { ...backdateServices(services, APPLICATIONS.length - index), clientAddress: "127.0.0.1" }
    );
  }
}

async function seedSuggestions(services: Services): Promise<void> {
  for (const [index, { card, ...text }] of SUGGESTIONS.entries()) {
    const { memberId, name } = await requireMemberByCard(card, services);
    await tryCreateSuggestion(backdateServices(services, index + 1), randomUUID(), {
      ...text,
      identifier: "",
      memberId,
      cardNumber: card,
      memberName: name,
      memberCategory: "student",
    });
  }
}

async function seedVisits(services: Services): Promise<void> {
  const { memberId: staffId } = await requireMemberByCard("XDESK", services);
  for (const [dayIndex, visitCount] of DAILY_STUDENT_VISITS.entries()) {
    const pastServices = backdateServices(services, DAILY_STUDENT_VISITS.length - dayIndex);
    const studentCards = Array.from(
      { length: visitCount },
      (_, index) => `S${FIRST_STUDENT_NUMBER + index}`
    );
    for (const card of ["F2001", ...studentCards]) {
      const member = toMember(await requireMemberByCard(card, services), services);
      await createVisitUnlessDuplicate(pastServices, member, staffId);
    }
  }
}

/** Adds the part of the sample college that lives in Firestore. Today has no visits yet. */
export async function seedAppData(services: Services): Promise<void> {
  await seedApplications(services);
  await seedSuggestions(services);
  await seedVisits(services);
}
