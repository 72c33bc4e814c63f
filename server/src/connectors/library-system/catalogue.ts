import type { ItemType, TitleSummary } from "@lamplight/contracts";

export interface TitleRecord extends TitleSummary {
  /** `title` without its subtitle. */
  mainTitle: string;
  /** `title` without its leading article. */
  filingTitle: string;
  /** Uniform, variant and series titles. */
  otherTitles: string[];
  /** Every part of the record that is also given in its own script. */
  originalScriptTexts: string[];
  /** Every named person or body, `author` first. */
  authors: string[];
  /** Names as the title page gives them, and in their own script. */
  authorVariants: string[];
  /** Headings, with their subdivisions joined by SUBJECT_SEPARATOR. */
  subjects: string[];
  /** Digits and "X" only. */
  isbns: string[];
  /** Misprinted numbers and those of other formats, which a reader may still search for. */
  otherIsbns: string[];
  publisher: string | null;
  itemType: string | null;
  /** The library hides the record from readers. */
  isSuppressed: boolean;
}

export const SUBJECT_SEPARATOR = " — ";

export type CopyStatus = "available" | "onLoan" | "onHold" | "notForLoan" | "lost" | "withdrawn";

export interface CopyRecord {
  itemId: number;
  biblioId: number;
  itemType: string | null;
  /** A hold does not count as a change to its copy, so listHeldItemIds reports those. */
  status: Exclude<CopyStatus, "onHold">;
  dueDate: string | null;
}

export interface CopyDetail {
  itemId: number;
  barcode: string;
  callNumber: string | null;
  location: string;
  status: CopyStatus;
  dueDate: string | null;
}

export interface BatchRequest {
  afterId: number;
  /** By the library system's clock. Null selects every record. */
  changedSince: Date | null;
}

export interface Batch<Row> {
  /** In order of id. An unreadable record is logged and left out. */
  rows: Row[];
  /** The `afterId` of the next batch. Null after the last. */
  nextAfterId: number | null;
}

export interface CopyChanges {
  /** Null when there are too many to list, or one of them is unreadable. */
  copies: CopyRecord[] | null;
  /** The `changedSince` that selects every later change. */
  cursor: Date;
}

/** How far a cursor lags the library system's clock, to cover writes that are being committed. */
export const CURSOR_LAG_MS = 3000;

export interface CatalogueSource {
  /** Null when there is no such title. */
  findTitle(biblioId: number): Promise<TitleRecord | null>;
  listCopyDetails(biblioId: number): Promise<CopyDetail[]>;
  listCopies(biblioIds: number[]): Promise<CopyRecord[]>;
  /** The copies that are set aside for a hold. */
  listHeldItemIds(): Promise<number[]>;
  /** The item types that the library shows to readers. */
  listItemTypes(): Promise<ItemType[]>;

  readTitleBatch(request: BatchRequest): Promise<Batch<TitleRecord>>;
  readCopyBatch(request: BatchRequest): Promise<Batch<CopyRecord>>;

  /** The `changedSince` that selects every change from now on. */
  getChangeCursor(): Promise<Date>;
  countChangedCopies(changedSince: Date): Promise<number>;
  getCopyChanges(changedSince: Date, maxCount: number): Promise<CopyChanges>;
}
