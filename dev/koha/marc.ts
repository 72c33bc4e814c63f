/** As marcjs has it: `[tag, value]`, or `[tag, indicators, code, value, code, value, ...]`. */
export type MarcField = string[];

export interface MarcRecord {
  leader: string;
  fields: MarcField[];
}

export interface TitleDescription {
  title: string;
  subtitle?: string;
  /** As catalogued: "Tanenbaum, Andrew S." */
  author?: string;
  additionalAuthors?: string[];
  /** The title and author in their own script, when `title` and `author` are romanised. */
  originalScript?: { title: string; author?: string };
  /** Text is kept as written, such as "c1999." or "[19--]". */
  year?: number | string;
  isbn?: string;
  subjects?: string[];
  edition?: string;
  publisher?: string;
  /** An item type code. Default: "BK". */
  itemType?: string;
  isSuppressed?: boolean;
}

/** Returns no field when every subfield is empty. */
function buildDataField(
  tag: string,
  indicators: string,
  subfields: Record<string, string | undefined>
): MarcField[] {
  const content = Object.entries(subfields).flatMap(([code, value]) =>
    value ? [code, value] : []
  );
  return content.length > 0 ? [[tag, indicators, ...content]] : [];
}

/** Builds a MARC 21 record, with the punctuation that cataloguers put between title subfields. */
export function buildMarcRecord(description: TitleDescription): MarcRecord {
  const { title, subtitle, author, originalScript, year } = description;
  const titleEnding = author ? " /" : "";
  const dateCode = typeof year === "number" ? `s${String(year).padStart(4, "0")}` : "nuuuu";
  return {
    leader: "00000nam a2200000 a 4500",
    fields: [
      ["008", `260101${dateCode}    ii            000 0 eng d`],
      ...buildDataField("020", "  ", { a: description.isbn }),
      ...buildDataField("100", "1 ", { 6: originalScript?.author && "880-01", a: author }),
      ...buildDataField("245", "10", {
        6: originalScript && "880-02",
        a: title + (subtitle ? " :" : titleEnding),
        b: subtitle && subtitle + titleEnding,
        c: author,
      }),
      ...buildDataField("250", "  ", { a: description.edition }),
      ...buildDataField("260", "  ", { b: description.publisher, c: year?.toString() }),
      ...(description.subjects ?? []).flatMap((subject) =>
        buildDataField("650", " 0", { a: subject })
      ),
      ...(description.additionalAuthors ?? []).flatMap((name) =>
        buildDataField("700", "1 ", { a: name })
      ),
      ...buildDataField("880", "1 ", {
        6: originalScript?.author && "100-01",
        a: originalScript?.author,
      }),
      ...buildDataField("880", "10", { 6: originalScript && "245-02", a: originalScript?.title }),
      ...buildDataField("942", "  ", {
        c: description.itemType ?? "BK",
        n: description.isSuppressed ? "1" : undefined,
      }),
    ],
  };
}

function listSubfields(field: MarcField): { code: string; value: string }[] {
  const subfields = [];
  for (let index = 2; index < field.length; index += 2) {
    subfields.push({ code: field[index] ?? "", value: field[index + 1] ?? "" });
  }
  return subfields;
}

export function findSubfield(record: MarcRecord, tag: string, code: string): string | null {
  const subfields = record.fields.filter((field) => field[0] === tag).flatMap(listSubfields);
  return subfields.find((subfield) => subfield.code === code)?.value ?? null;
}

export function convertToMarcInJson({ leader, fields }: MarcRecord): object {
  return {
    leader,
    fields: fields.map((field) => {
      const [tag = "", content = ""] = field;
      if (tag < "010") return { [tag]: content };
      const subfields = listSubfields(field).map(({ code, value }) => ({ [code]: value }));
      return { [tag]: { ind1: content[0] ?? " ", ind2: content[1] ?? " ", subfields } };
    }),
  };
}
