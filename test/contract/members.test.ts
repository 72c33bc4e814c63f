import { describe, expect, it } from "vitest";
import { createUniqueCode, createUniqueMobile, createUniqueWord } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { fixtures } = backend;
const { members } = backend.getServices().library;

const FIRST_PAGE = { page: 1, pageSize: 20 };

function getIds(records: { memberId: string }[]): string[] {
  return records.map((record) => record.memberId).sort();
}

function createNewMember(name = "Priya Bansal") {
  const cardNumber = createUniqueCode("E");
  const category = "student" as const;
  return {
    name,
    category,
    mobile: "9000000001",
    email: null,
    cardNumber,
    enrolmentNumber: cardNumber,
    creationKey: "application-1",
  };
}

describe("finding one member", async () => {
  const student = await fixtures.createMember({
    role: "student",
    name: "Asha Kulkarni",
    expiry: "2099-01-01",
  });

  it("reads the record with its balance and loan counts", async () => {
    await fixtures.createLoan({ member: student, item: await fixtures.createItem() });
    await fixtures.createLoan({ member: student, item: await fixtures.createItem(), daysLate: 1 });
    await fixtures.addCharge({ member: student, amount: 4050 });

    expect(await members.findById(student.memberId)).toMatchObject({
      cardNumber: student.cardNumber,
      name: "Asha Kulkarni",
      role: "student",
      mobiles: [student.mobile],
      expiry: "2099-01-01",
      isRestricted: false,
      balance: 4050,
      loanCount: 2,
      overdueCount: 1,
    });
  });

  it("finds a card in any letter case", async () => {
    const record = await members.findByCard(student.cardNumber.toLowerCase());
    expect(record?.memberId).toBe(student.memberId);
  });

  it("finds a username", async () => {
    expect((await members.findByUsername(student.username))?.memberId).toBe(student.memberId);
  });

  it.each(["%", '"', "a&b=c#d+e", "கவிதா", "📚"])("treats the card %s as text", async (card) => {
    expect(await members.findByCard(card)).toBeNull();
  });
});

describe("listing members", () => {
  it("skips an id that has no record", async () => {
    const { memberId } = await fixtures.createMember({ role: "student" });
    expect(getIds(await members.listByIds([memberId, "99999999"]))).toEqual([memberId]);
  });

  it("finds a mobile number in any spelling and any phone field", async () => {
    const mobile = createUniqueMobile();
    const expected = [
      await fixtures.createMember({
        role: "student",
        mobile: `+91 ${mobile.slice(0, 5)} ${mobile.slice(5)}`,
      }),
      await fixtures.createMember({ role: "student", phone: `0${mobile}` }),
      await fixtures.createMember({ role: "student", smsNumber: `91${mobile}` }),
      await fixtures.createMember({ role: "student", phone: `${mobile} / 9000000002` }),
    ];
    await fixtures.createMember({ role: "student", mobile: `+44${mobile}` });
    expect(getIds(await members.listByMobile(mobile))).toEqual(getIds(expected));
  });

  it.each(["enrolmentNumber", "cardNumber", "username"])(
    "finds an enrolment number held as %s",
    async (field) => {
      const enrolmentNumber = createUniqueCode("E");
      const { memberId } = await fixtures.createMember({
        role: "student",
        [field]: enrolmentNumber.toLowerCase(),
      });
      expect(getIds(await members.listByEnrolmentNumber(enrolmentNumber))).toEqual([memberId]);
    }
  );
});

describe("searching members", async () => {
  const surname = createUniqueWord();
  const anil = await fixtures.createMember({ role: "student", name: `Anil Kumar ${surname}` });
  const bina = await fixtures.createMember({ role: "student", name: `Bina ${surname}` });

  it("matches the start of each word in any order", async () => {
    const page = await members.search([surname, "kum", "anil"], FIRST_PAGE);
    expect(getIds(page.members)).toEqual([anil.memberId]);
  });

  it("returns one page with the full total", async () => {
    const page = await members.search([surname], { page: 2, pageSize: 1 });
    expect(page).toMatchObject({ total: 2, members: [{ memberId: bina.memberId }] });
  });

  it.each(["%", "_", "\\"])("gives %s no wildcard meaning", async (word) => {
    expect((await members.search([word], FIRST_PAGE)).total).toBe(0);
  });
});

describe("PINs", () => {
  async function verifyPin(memberId: string, pin: string) {
    const [record] = await members.listByIds([memberId]);
    return members.verifyPin(record, pin);
  }

  it("accepts the right PIN", async () => {
    const { memberId, pin } = await fixtures.createMember({ role: "student" });
    expect(await verifyPin(memberId, pin)).toBe(true);
  });

  it("replaces the old PIN with the new one", async () => {
    const { memberId } = await fixtures.createMember({ role: "student", pin: "1357" });
    expect(await members.setPin(memberId, "0842")).toEqual({ isSaved: true });
    expect([await verifyPin(memberId, "1357"), await verifyPin(memberId, "0842")]).toEqual([
      false,
      true,
    ]);
  });

  it("names the setting when the password policy refuses a PIN", async () => {
    const { memberId } = await fixtures.createMember({ role: "student" });
    expect(await members.setPin(memberId, "123")).toEqual({
      isSaved: false,
      reason: expect.stringContaining("minPasswordLength"),
    });
  });

  it.each([true, false])("reports hasPermissions as %s", async (hasPermissions) => {
    const { memberId } = await fixtures.createMember({ role: "faculty", hasPermissions });
    expect(await members.hasPermissions(memberId)).toBe(hasPermissions);
  });
});

describe("creating a member", () => {
  it.each(["Kavitha", "R. Kavitha", "D'Souza", "अनिल शर्मा"])(
    "keeps the name %s as typed",
    async (name) => {
      const newMember = createNewMember(name);
      const memberId = await members.create(newMember);
      expect(await members.findByCard(newMember.cardNumber)).toMatchObject({
        memberId,
        name,
        role: "student",
      });
    }
  );

  it("stores the creation key on the record", async () => {
    const newMember = createNewMember();
    await members.create(newMember);
    expect((await members.findByCard(newMember.cardNumber))?.creationKey).toBe("application-1");
  });

  it("returns null for a card number that is taken", async () => {
    const { cardNumber } = await fixtures.createMember({ role: "student" });
    expect(await members.create({ ...createNewMember(), cardNumber })).toBeNull();
  });

  it("returns null for an enrolment number that is taken", async () => {
    const newMember = createNewMember();
    await fixtures.createMember({ role: "student", enrolmentNumber: newMember.enrolmentNumber });
    expect(await members.create(newMember)).toBeNull();
  });
});
