// marcjs ships no types.
declare module "marcjs" {
  /** A control field has `value`. A data field has the indicators and `subf`. */
  export interface Field {
    tag: string;
    value?: string;
    ind1?: string;
    ind2?: string;
    subf?: [code: string, value: string][];
  }

  export class Record {
    leader: string;
    fields: string[][];
    get(tagPattern: RegExp | string): Field[];
  }

  type Format = "iso2709" | "marcxml" | "mij";

  export const Marc: {
    /** For "mij", `source` may be the parsed JSON. */
    parse(source: Buffer | string | object, format: Format): Record;
    format(record: Pick<Record, "leader" | "fields">, format: Format): string;
  };
}
