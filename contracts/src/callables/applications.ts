import { z } from "zod";
import { normalizeCode } from "../fields/characters";
import { timestampSchema } from "../fields/date";
import { documentIdSchema, requestIdSchema } from "../fields/ids";
import { mobileSchema } from "../fields/mobile";
import { emailSchema, PERSON_NAME_MAX_LENGTH, personNameSchema } from "../fields/person";
import { photoSchema } from "../fields/photo";
import { newPinSchema } from "../fields/pin";
import { createRequiredTextSchema, createTextSchema } from "../fields/text";
import { memberCategorySchema } from "../roles";

export const APPLICATION_REFUSAL_CODES = [
  "APPLICATION_DUPLICATE",
  "APPLICATION_NOT_FOUND",
  "APPLICATION_DECIDED",
  /** The library system may already hold the new member, so only approval can follow. */
  "APPROVAL_STARTED",
  "ENROLMENT_HAS_MEMBER",
] as const;

export const APPLICATION_PAGE_SIZE = 20;
export const STUDY_YEARS = [1, 2, 3, 4, 5, 6] as const;
export const REJECT_REASON_MAX_LENGTH = 300;

const COURSE_MAX_LENGTH = 80;
const ENROLMENT_MESSAGE = "An enrolment number has 6 to 15 letters and digits, and nothing else.";
const SECRET_REQUEST_ID_MIN_LENGTH = 32;

const enrolmentNumberSchema = z
  .string(ENROLMENT_MESSAGE)
  .overwrite((text) => normalizeCode(text).replace(/\s/g, ""))
  .regex(/^[A-Za-z0-9]{6,15}$/, ENROLMENT_MESSAGE)
  .toUpperCase();

/** What an applicant fills in. */
export const applicationFormSchema = z.object({
  photo: photoSchema,
  name: personNameSchema,
  enrolmentNo: enrolmentNumberSchema,
  course: createRequiredTextSchema("course", COURSE_MAX_LENGTH),
  year: z.literal(STUDY_YEARS, "Choose your year of study, from 1 to 6."),
  mobile: mobileSchema,
  email: emailSchema,
  pin: newPinSchema,
});

const applicationSchema = z.object({
  id: z.string(),
  name: z.string(),
  enrolmentNo: z.string(),
  course: z.string(),
  year: z.literal(STUDY_YEARS),
  mobile: z.string(),
  email: z.string(),
  status: z.enum(["pending", "approved", "rejected"]),
  rejectReason: z.string().nullable(),
  cardNumber: z.string().nullable(),
  /** The category that the member got. A resumed approval keeps that of its first attempt. */
  category: memberCategorySchema.nullable(),
  createdAt: timestampSchema,
});

const applicationSummarySchema = applicationSchema.pick({
  id: true,
  name: true,
  enrolmentNo: true,
  course: true,
  year: true,
  createdAt: true,
});

export type Application = z.output<typeof applicationSchema>;
export type ApplicationSummary = z.output<typeof applicationSummarySchema>;

const decisionSchema = applicationSchema.extend({
  /** The pending application to review next. Null when none is left. */
  nextId: z.string().nullable(),
});

export const applicationCallables = {
  submitApplication: {
    request: applicationFormSchema.extend({
      /** A repeat returns a token for the same application, so it must be unguessable. */
      requestId: requestIdSchema.min(
        SECRET_REQUEST_ID_MIN_LENGTH,
        `requestId must have at least ${SECRET_REQUEST_ID_MIN_LENGTH} random characters.`
      ),
    }),
    response: z.object({ token: z.string(), application: applicationSchema }),
  },
  getMyApplication: { request: z.object({}), response: applicationSchema },
  withdrawApplication: { request: z.object({}), response: z.object({}) },
  /** Pending applications, oldest first. */
  listApplications: {
    request: z.object({
      query: createTextSchema("search", PERSON_NAME_MAX_LENGTH).default(""),
      cursor: z
        .string()
        .regex(/^\d{1,13}:[a-z0-9]{1,128}$/i)
        .optional(),
    }),
    response: z.object({
      applications: z.array(applicationSummarySchema),
      nextCursor: z.string().nullable(),
    }),
  },
  getApplication: {
    request: z.object({ id: documentIdSchema }),
    response: applicationSchema.extend({
      /** A JPEG as base64. Null once the application is decided. */
      photo: z.string().nullable(),
      isApprovalStarted: z.boolean(),
    }),
  },
  approveApplication: {
    request: z.object({
      id: documentIdSchema,
      category: memberCategorySchema,
      isOnRoll: z.literal(true, "Confirm that the applicant is on the college roll."),
    }),
    response: decisionSchema.extend({ isSmsSent: z.boolean() }),
  },
  rejectApplication: {
    request: z.object({
      id: documentIdSchema,
      reason: createRequiredTextSchema("reason", REJECT_REASON_MAX_LENGTH),
    }),
    response: decisionSchema,
  },
};
