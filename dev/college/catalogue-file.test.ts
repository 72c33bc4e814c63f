import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { Marc } from "marcjs";
import { afterEach, beforeEach, describe, expect, it } from "vitest";

import { type KohaStandIn, startKohaStandIn } from "../koha";
import { buildMarcRecord } from "../koha/marc";
import { readMarcRecord } from "../koha/operations/catalogue";
import { addCatalogueFile } from "./catalogue-file";

const TITLES = ["धर्मपद", "Signals & systems", "1984"];
const RECORDS = TITLES.map((title) => buildMarcRecord({ title }));
const ISO_2709_CONTENT = RECORDS.map((record) => Marc.format(record, "iso2709")).join("");

describe("addCatalogueFile", () => {
  let standIn: KohaStandIn;
  let directory: string;

  beforeEach(async () => {
    standIn = await startKohaStandIn();
    directory = await mkdtemp(join(tmpdir(), "catalogue-"));
  });
  afterEach(async () => {
    await standIn.close();
    await rm(directory, { recursive: true });
  });

  async function addContent(content: string) {
    const path = join(directory, "records");
    await writeFile(path, content);
    return addCatalogueFile(standIn, path);
  }

  function listTitles() {
    return standIn.database.biblios.rows.map(({ title }) => title);
  }

  it("reads ISO 2709", async () => {
    await addContent(ISO_2709_CONTENT);
    expect(listTitles()).toEqual(TITLES);
  });

  it("reads MARCXML", async () => {
    const elements = RECORDS.map((record) => Marc.format(record, "marcxml"));
    await addContent(`<?xml version="1.0"?>\n<collection>${elements.join("")}</collection>`);
    expect(listTitles()).toEqual(TITLES);
  });

  it("reads MARCXML with a namespace prefix and reordered attributes", async () => {
    await addContent(
      `<m:record xmlns:m="http://www.loc.gov/MARC21/slim"><m:datafield ind1="1" ind2="0" tag="245">
         <m:subfield code="a">Optics</m:subfield></m:datafield></m:record>`
    );
    expect(listTitles()).toEqual(["Optics"]);
  });

  it("gives each record two numbered copies", async () => {
    await addContent(ISO_2709_CONTENT);
    const barcodes = standIn.database.items.rows.map((item) => item.external_id);
    expect(barcodes).toEqual(["M00011", "M00012", "M00021", "M00022", "M00031", "M00032"]);
  });

  it("continues the barcodes in a second file", async () => {
    await addContent(ISO_2709_CONTENT);
    expect(await addContent(ISO_2709_CONTENT)).toEqual({ titleCount: 3, firstBarcode: "M00041" });
  });

  it("replaces another library's local fields", async () => {
    const record = buildMarcRecord({ title: "Optics", itemType: "BOOK", isSuppressed: true });
    record.fields.push(["952", "  ", "p", "31234"], ["999", "  ", "c", "777"]);
    await addContent(Marc.format(record, "iso2709"));

    const { fields } = readMarcRecord(standIn.database.biblios.getById(1));
    expect(fields.filter(([tag]) => tag?.startsWith("9"))).toEqual([
      ["942", "  ", "c", "BK"],
      ["999", "  ", "c", "1", "d", "1"],
    ]);
  });

  it("names a missing file", async () => {
    await expect(addCatalogueFile(standIn, "missing.mrc")).rejects.toThrow(
      "Cannot read the catalogue file missing.mrc: it does not exist."
    );
  });

  it.each(["", "title,author\n", "<html></html>", "binary\x1d"])("refuses %j", async (content) => {
    await expect(addContent(content)).rejects.toThrow("holds no ISO 2709 or MARCXML records");
  });
});
