import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { compileLikePattern } from "../database/collation";
import type { PatronRow } from "../database/rows";
import { setUpStandIn } from "../testing/setup-stand-in";

async function listPatrons(query: Record<string, string>) {
  const { addStudent, sendRequest } = await setUpStandIn();
  addStudent({ cardnumber: "S1001", surname: "Desai", flags: 6 });
  addStudent({ cardnumber: "0042", surname: "André", mobile: "9000000001" });
  addStudent({ cardnumber: "42", surname: "100%" });
  addStudent({ cardnumber: "S1002", surname: "शर्मा", flags: 1 });
  return sendRequest("/patrons", { query });
}

async function listPatronIds(query: Record<string, string>): Promise<number[]> {
  const { body } = await listPatrons(query);
  return (body as PatronRow[]).map((patron) => patron.patron_id);
}

describe("a list route", () => {
  it.each([
    [{ cardnumber: "s1001 " }, [1]],
    [{ cardnumber: "Ś１001" }, [1]],
    [{ cardnumber: "42" }, [3]],
    [{ surname: "andre" }, [2]],
    [{ surname: { like: "शर्%" } }, [4]],
    [{ surname: { like: "%\\%" } }, [3]],
    [{ cardnumber: { "-like": "S100_" } }, [1, 4]],
    [{ mobile: null }, [1, 3, 4]],
    [{ mobile: { "!=": null } }, [2]],
    [{ flags: { "!=": 1 } }, [1]],
    [{ flags: { "&": 4 } }, [1]],
    [{ patron_id: ["3", 1, 3] }, [1, 3]],
    [{ patron_id: { "-in": [] } }, []],
    [{ patron_id: { ">": 2 } }, [3, 4]],
    [{ patron_id: { ">": 1, "<=": 3 } }, [2, 3]],
    [
      [{ cardnumber: "42" }, { surname: "Desai" }],
      [1, 3],
    ],
    [{ "-or": { cardnumber: "42", patron_id: 1 } }, [1, 3]],
    [{ "-and": [[{ patron_id: 1 }, { patron_id: 2 }], { "me.mobile": null }] }, [1]],
    [{ updated_on: { ">": "2027-01-08T01:00:00Z" } }, [1, 2, 3, 4]],
  ])("filters by q=%j", async (filter, expectedIds) => {
    expect(await listPatronIds({ q: JSON.stringify(filter) })).toEqual(expectedIds);
  });

  it("matches a plain parameter as a substring", async () => {
    expect(await listPatronIds({ cardnumber: "42" })).toEqual([2, 3]);
  });

  it("sorts before it cuts the page", async () => {
    const query = { _order_by: "-cardnumber", _per_page: "2", _page: "2" };
    expect(await listPatronIds(query)).toEqual([3, 2]);
  });

  it("gives the total on a page past the end", async () => {
    const { headers } = await listPatrons({ q: '{"patron_id":{">":1}}', _page: "99" });
    expect(headers.get("X-Total-Count")).toBe("3");
  });

  it("answers 500 to an unknown column", async () => {
    expect(await listPatrons({ q: '{"nickname":"A"}' })).toMatchObject({ status: 500 });
  });
});

describe("a LIKE pattern", () => {
  it("matches any text whose wildcards are escaped", () => {
    fc.assert(
      fc.property(fc.string(), (text) => compileLikePattern(text.replace(/[\\%_]/g, "\\$&"))(text))
    );
  });
});
