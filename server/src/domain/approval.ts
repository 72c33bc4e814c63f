import { isMemberRole, type MemberCategory } from "@lamplight/contracts";
import type { MemberRecord } from "../connectors/library-system/members";
import type { SessionContext } from "../middleware/context";
import { markApprovalStarted, markApproved } from "../models/application-lifecycle.model";
import type { StoredApplication } from "../models/application.model";
import { deletePendingPin, findPendingPin } from "../models/pending-pin.model";
import { Refusal } from "../refusal";
import type { Services } from "../services";
import {
  assertPending,
  createConflictRefusal,
  findCreatedMember,
  isCreatedFor,
  requireApplication,
} from "./application";
import { setMemberPin } from "./member-pin";
import { runOperation } from "./operation";

function createEnrolmentTakenRefusal({ enrolmentNo }: StoredApplication): Refusal {
  const message = `The library system already has a member with the enrolment number ${enrolmentNo}.`;
  return new Refusal("ENROLMENT_HAS_MEMBER", message);
}

/** Returns the member that an interrupted approval created. Refuses if only other members match. */
async function findResumableMember(application: StoredApplication, { library }: Services) {
  const records = await library.members.listByEnrolmentNumber(application.enrolmentNo);
  const createdMember = records.find((record) => isCreatedFor(record, application));
  if (!createdMember && records.length > 0) throw createEnrolmentTakenRefusal(application);
  return createdMember;
}

async function createMember(
  application: StoredApplication,
  category: MemberCategory,
  services: Services
): Promise<MemberRecord> {
  const { id, name, mobile, email, enrolmentNo } = application;
  await services.library.members.create({
    name,
    category,
    mobile,
    email,
    cardNumber: enrolmentNo,
    enrolmentNumber: enrolmentNo,
    creationKey: id,
  });
  // A conflict can come from this application's earlier attempt, so the record decides.
  const member = await findCreatedMember(application, services);
  if (!member) throw createEnrolmentTakenRefusal(application);
  return member;
}

async function activateMember(member: MemberRecord, id: string, context: SessionContext) {
  const pin = await findPendingPin(context, id);
  if (pin) await setMemberPin(member, pin, context);
  await deletePendingPin(context, id);

  const { memberId, cardNumber, role } = member;
  const category = isMemberRole(role) ? role : null;
  const application = await requireApplication(id, context);
  // Sent before the last write, so a crash can repeat the SMS but cannot lose it.
  const isSmsSent = await context.sms.sendCardNumber(application.mobile, cardNumber);
  const outcome = { memberId, cardNumber, category, isSmsSent };
  if (!(await markApproved(context, application, outcome))) throw createConflictRefusal();
}

/** Checks that the application can be approved, and returns the writes that remain to be done. */
async function prepareWrites(id: string, category: MemberCategory, context: SessionContext) {
  const application = await requireApplication(id, context);
  if (application.status === "approved") return async () => ({});
  assertPending(application);
  const resumableMember = await findResumableMember(application, context);

  return async () => {
    if (!(await markApprovalStarted(context, application))) throw createConflictRefusal();
    const member = resumableMember ?? (await createMember(application, category, context));
    await activateMember(member, id, context);
    return {};
  };
}

/** Makes the applicant a member. A call after an interruption resumes, from any staff user's phone. */
export async function runApproval(
  id: string,
  category: MemberCategory,
  context: SessionContext
): Promise<void> {
  await runOperation(
    {
      name: "approveApplication",
      request: { requestId: `approval:${id}` },
      prepare: async () => ({
        lockKeys: [`application:${id}`],
        subject: { applicationId: id, category },
        execute: await prepareWrites(id, category, context),
      }),
      // Every write is safe to repeat, so `execute` is also the recovery.
      recover: async () => null,
    },
    context
  );
}
