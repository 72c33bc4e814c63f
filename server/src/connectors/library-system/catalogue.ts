export type CatalogueSource = Record<string, never>;
