declare module "marcjs" {
  export const Marc: {
    parse(raw: Buffer, format: "iso2709"): { leader: string; fields: string[][] };
    format(record: { leader: string; fields: string[][] }, format: "iso2709" | "marcxml"): string;
  };
}
