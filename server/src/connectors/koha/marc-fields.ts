import { Marc, type Field } from "marcjs";

export const LINKED_FIELD_TAG = "880";

/** Returns the values of the subfields whose code is one of the characters of `codes`. */
export function getSubfields(field: Field | undefined, codes: string): string[] {
  return (field?.subf ?? []).filter(([code]) => codes.includes(code)).map(([, value]) => value);
}

export function listSubfields(fields: Field[], codes: string): string[] {
  return fields.flatMap((field) => getSubfields(field, codes));
}

export type MarcFields = ReturnType<typeof parseMarcFields>;

export function parseMarcFields(marcInJson: object) {
  const fields = Marc.parse(marcInJson, "mij").get(/./);
  const getFields = (...tags: string[]) =>
    tags.flatMap((tag) => fields.filter((field) => field.tag === tag));

  return {
    /** In the order of `tags`. */
    getFields,
    /** The original-script forms of `tags`. Subfield 6 of an 880 starts with the tag it mirrors. */
    getLinkedFields: (...tags: string[]) =>
      getFields(LINKED_FIELD_TAG).filter((field) =>
        tags.some((tag) => getSubfields(field, "6")[0]?.startsWith(tag))
      ),
  };
}
