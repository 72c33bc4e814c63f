/** A book or an article, in plain text. */
export interface Work {
  title: string;
  /** Empty when the work has none. */
  subtitle: string;
  authors: string[];
}
