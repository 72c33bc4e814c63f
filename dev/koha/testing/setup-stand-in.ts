import { onTestFinished } from "vitest";

import { startKohaStandIn } from "..";
import { buildMarcRecord } from "../marc";
import { addBiblio, addItem } from "../operations/catalogue";
import { addPatron, type NewPatron } from "../operations/patrons";
import { createRestClient } from "./clients";

/** Starts an empty stand-in for one test, with its clock stopped on the day of the recordings. */
export async function setUpStandIn() {
  const clock = { now: () => new Date("2027-01-08T01:25:00+05:30") };
  const standIn = await startKohaStandIn({ clock });
  onTestFinished(standIn.close);
  const { database, environment } = standIn;

  return {
    ...standIn,
    sendRequest: await createRestClient(environment),
    addStudent: (fields: Partial<NewPatron> = {}) =>
      addPatron(database, { surname: "Rao", category_id: "ST", ...fields }),
    addCopy: (barcode: string) =>
      addItem(database, addBiblio(database, buildMarcRecord({ title: "Optics" })), {
        external_id: barcode,
      }),
  };
}
