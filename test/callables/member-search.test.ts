import { describe, expect, it } from "vitest";
import { createUniqueCode, createUniqueWord, isRealKoha } from "../support/fixtures";
import { setUpBackend } from "../support/setup-backend";

const backend = await setUpBackend();
const { fixtures } = backend;
const staff = await backend.createUser({ role: "staff" });

async function searchMemberIds(query: string, page?: number): Promise<string[]> {
  const { members } = await staff.call("searchMembers", { query, page });
  return members.map((member) => member.memberId);
}

describe("searchMembers", () => {
  // A real Koha keeps the namesakes that earlier runs created.
  it.skipIf(isRealKoha)('finds the same member for "Sharma, Anil" and "anil sharma"', async () => {
    const { memberId } = await fixtures.createMember({ role: "student", name: "Anil Sharma" });
    await fixtures.createMember({ role: "student", name: "Sunil Sharma" });
    expect(await searchMemberIds("Sharma, Anil")).toEqual([memberId]);
    expect(await searchMemberIds("anil sharma")).toEqual([memberId]);
  });

  it.each([
    ["Anil Sharma", "Sharma, Anil"],
    ["Anil Sharma", "  ANI   sha "],
    ["R. Kavitha", "kavitha r."],
    ["R.Kavitha", "R Kavitha"],
    ["Maria D'Souza", "d’souza"],
    ["Maria D’Souza", "d'souza"],
    ["अनिल शर्मा", "शर्मा अनिल"],
    ["Meera Rao", "Dr. Rao"],
  ])("finds %j by %j", async (name, query) => {
    const surname = createUniqueWord();
    const member = await fixtures.createMember({ role: "student", name: `${name} ${surname}` });
    expect(await searchMemberIds(`${query} ${surname}`)).toEqual([member.memberId]);
  });

  it.each(["%", "_", "\\", ",", '"', "%1"])("finds nobody for %j", async (query) => {
    expect(await staff.call("searchMembers", { query })).toEqual({ total: 0, members: [] });
  });

  it("returns only the holder of a complete card number", async () => {
    const { cardNumber, memberId } = await fixtures.createMember({ role: "student" });
    await fixtures.createMember({ role: "student", cardNumber: `${cardNumber}1` });
    expect(await searchMemberIds(` ${cardNumber.toLowerCase()} `)).toEqual([memberId]);
  });

  it("finds a member by the start of a card number", async () => {
    const prefix = createUniqueCode("S");
    const member = await fixtures.createMember({ role: "student", cardNumber: `${prefix}77` });
    expect(await searchMemberIds(prefix)).toEqual([member.memberId]);
  });

  it("returns each member once, in pages of 20", async () => {
    const name = createUniqueWord();
    for (let count = 0; count < 21; count++) await fixtures.createMember({ role: "student", name });
    const pages = [await searchMemberIds(name, 1), await searchMemberIds(name, 2)];
    expect(pages.map((page) => page.length)).toEqual([20, 1]);
    expect(new Set(pages.flat()).size).toBe(21);
  });

  it("accepts a query of the maximum length in a multi-byte script", async () => {
    const query = Array(5).fill("ழ".repeat(9)).join(" ");
    expect(await searchMemberIds(query)).toEqual([]);
  });
});
