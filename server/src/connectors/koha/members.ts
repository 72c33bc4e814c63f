import { z } from "zod";
import type { ConnectorDependencies } from "../dependencies";
import { WriteRejectedError } from "../library-system/errors";
import type { MemberDirectory } from "../library-system/members";
import { escapeLikePattern, listInBatches } from "./filters";
import {
  NAME_FIELDS,
  PATRON_EMBEDS,
  PHONE_FIELDS,
  patronSchema,
  toMemberRecord,
  toNewPatron,
} from "./patrons";
import type { RestClient } from "./rest-client";
import { assertStatus, getTotalCount, parseReply } from "./rest-reply";

const PASSWORD_POLICY_REASON =
  "Koha's password policy refused the PIN. Its administrator must give this patron category a " +
  "minimum password length of 4 (minPasswordLength) and turn off strong passwords " +
  "(RequireStrongPassword).";

/** By a text in the body of Koha's status 400 reply to a new patron. */
const CREATION_REMEDIES = Object.entries({
  invalid_attribute_type: "check that KOHA_ENROLMENT_ATTRIBUTE is a patron attribute type",
  missing_mandatory_attribute: "make the mandatory patron attribute types optional",
  category_id: "check the category codes in KOHA_CATEGORY_ROLES",
  library_id: "check the library code in KOHA_LIBRARY_ID",
});

const patronIdSchema = z.object({ patron_id: z.int().transform(String) });

function createWordFilter(word: string) {
  // Names are stored as typed, so "_" stands for either form of the apostrophe in "D'Souza".
  const prefix = `${escapeLikePattern(word).replace(/(?<=.)['’]/g, "_")}%`;
  const nameFilters = NAME_FIELDS.flatMap((field) =>
    // "% " and "%." find a later word of the field, as in "Anil Kumar" and "R.Kavitha".
    [prefix, `% ${prefix}`, `%.${prefix}`].map((like) => ({ [`me.${field}`]: { like } }))
  );
  return [...nameFilters, { "me.cardnumber": { like: prefix } }];
}

function createRejectionError(replyText: string): WriteRejectedError {
  const remedy = CREATION_REMEDIES.find(([cause]) => replyText.includes(cause))?.[1];
  return new WriteRejectedError(
    `Koha refused to add this member. Ask the administrator to ${remedy ?? "add them in Koha"}.`
  );
}

export function createMemberDirectory(
  rest: RestClient,
  { settings }: ConnectorDependencies
): MemberDirectory {
  async function listMembers(filter: object, embed = PATRON_EMBEDS) {
    const patrons = await rest.list("/patrons", patronSchema, { filter, embed });
    return patrons.map((patron) => toMemberRecord(patron, settings));
  }

  async function findMember(filter: object) {
    const [member] = await listMembers(filter);
    return member ?? null;
  }

  return {
    findById: (memberId) => findMember({ "me.patron_id": Number(memberId) }),
    findByCard: (cardNumber) => findMember({ "me.cardnumber": cardNumber }),
    findByUsername: (username) => findMember({ "me.userid": username }),

    listByIds: (memberIds) =>
      listInBatches(memberIds, (batch) => listMembers({ "me.patron_id": batch.map(Number) })),

    async listByMobile(mobile) {
      // Koha keeps numbers as typed, so allow anything between the digits and then compare.
      const like = `%${[...mobile].join("%")}%`;
      const candidates = await listMembers(
        PHONE_FIELDS.map((field) => ({ [`me.${field}`]: { like } }))
      );
      return candidates.filter((member) => member.mobiles.includes(mobile));
    },

    listByEnrolmentNumber: (enrolmentNumber) =>
      listMembers(
        [
          { "me.cardnumber": enrolmentNumber },
          { "me.userid": enrolmentNumber },
          {
            "extended_attributes.type": settings.KOHA_ENROLMENT_ATTRIBUTE,
            "extended_attributes.value": enrolmentNumber,
          },
        ],
        [...PATRON_EMBEDS, "extended_attributes"]
      ),

    async search(words, { page, pageSize }) {
      const reply = await rest.send("GET", "/patrons", {
        filter: { "-and": words.map(createWordFilter) },
        query: { _page: page, _per_page: pageSize, _order_by: "surname,firstname,patron_id" },
        embed: PATRON_EMBEDS,
      });
      const patrons = parseReply(reply, z.array(patronSchema));
      return {
        members: patrons.map((patron) => toMemberRecord(patron, settings)),
        total: getTotalCount(reply),
      };
    },

    async verifyPin(member, pin) {
      // Koha tries `identifier` as a userid first, which can be another patron's. Send the
      // patron's own userid when there is one, and check whom the reply names.
      const login = member.username
        ? { userid: member.username }
        : { identifier: member.cardNumber };
      const reply = await rest.send("POST", "/auth/password/validation", {
        body: { ...login, password: pin },
      });
      if (reply.status === 400) return false;
      return parseReply(reply, patronIdSchema, 201).patron_id === member.memberId;
    },

    async setPin(memberId, pin) {
      const reply = await rest.send("POST", `/patrons/${memberId}/password`, {
        body: { password: pin, password_2: pin },
      });
      if (reply.status === 400) return { isSaved: false, reason: PASSWORD_POLICY_REASON };
      assertStatus(reply, 200);
      return { isSaved: true };
    },

    async hasPermissions(memberId) {
      // Koha 24.05 hides the flags column from replies, but accepts it in a filter.
      const filter = { patron_id: Number(memberId), flags: { ">": 0 } };
      const patrons = await rest.list("/patrons", patronIdSchema, { filter });
      return patrons.length > 0;
    },

    async create(member) {
      const reply = await rest.send("POST", "/patrons", { body: toNewPatron(member, settings) });
      const isEnrolmentTaken = reply.status === 400 && reply.text.includes("attribute_not_unique");
      if (reply.status === 409 || isEnrolmentTaken) return null;
      if (reply.status === 400) throw createRejectionError(reply.text);
      return parseReply(reply, patronIdSchema, 201).patron_id;
    },
  };
}
