import type { ParsedRequest, TitleSummary } from "@lamplight/contracts";
import type { CopyRecord } from "../connectors/library-system/catalogue";
import { selectRows, type Database } from "./database";
import { buildWordMatch } from "./match-expression";
import { parseQuery, suggestQuery, type TermLookup } from "./query-parser";
import { buildOrder, buildSelection } from "./search-sql";
import { buildExactKey } from "./terms";

export type SearchRequest = ParsedRequest<"searchCatalogue">;

export interface TitlePage {
  total: number;
  titles: TitleSummary[];
  correctedQuery: string | null;
  suggestedQuery: string | null;
}

export type IndexReader = ReturnType<typeof createIndexReader>;

/** The reader caches the vocabulary, so the titles in `database` must no longer change. */
export function createIndexReader(database: Database) {
  let vocabulary: string[] | undefined;
  const lookup: TermLookup = {
    hasMatch: (expression) =>
      database.selectValue("SELECT 1 FROM title_terms(?) LIMIT 1", [expression]) !== undefined,
    hasExactTitle: (terms) =>
      database.selectValue(
        `SELECT 1 FROM title_terms(?) CROSS JOIN titles ON biblio_id = title_terms.rowid
         WHERE instr(title_keys, ?) LIMIT 1`,
        [buildWordMatch(terms, ["title"]), buildExactKey(terms)]
      ) !== undefined,
    // Numbers, which include every ISBN, sort before "a".
    listVocabulary: () =>
      (vocabulary ??= database
        .selectValues("SELECT term FROM vocabulary WHERE term >= 'a' ORDER BY doc DESC")
        .map(String)),
  };

  return {
    findTitles({ query, filters, sort, page, pageSize }: SearchRequest): TitlePage {
      const parsedQuery = query ? parseQuery(query, lookup) : null;
      if (query && !parsedQuery) {
        const suggestedQuery = suggestQuery(query, lookup);
        return { total: 0, titles: [], correctedQuery: null, suggestedQuery };
      }

      const selection = buildSelection(parsedQuery, filters);
      const order = buildOrder(parsedQuery, sort);
      const [count] = selectRows<{ total: number }>(
        database,
        `SELECT count(*) AS total ${selection.sql}`,
        selection.parameters
      );
      const titles = selectRows<TitleSummary>(
        database,
        `SELECT biblio_id AS biblioId, titles.title, original_title AS originalTitle,
                author, year, edition
         ${selection.sql} ORDER BY ${order.sql} LIMIT :limit OFFSET :offset`,
        {
          ...selection.parameters,
          ...order.parameters,
          ":limit": pageSize,
          ":offset": (page - 1) * pageSize,
        }
      );
      return {
        total: count?.total ?? 0,
        titles,
        correctedQuery: parsedQuery?.correctedQuery ?? null,
        suggestedQuery: null,
      };
    },

    listCopies: (biblioIds: number[]) =>
      selectRows<CopyRecord>(
        database,
        `SELECT item_id AS itemId, biblio_id AS biblioId, item_type AS itemType, status,
                due_date AS dueDate
         FROM copies WHERE biblio_id IN (SELECT value FROM json_each(:biblioIds))`,
        { ":biblioIds": JSON.stringify(biblioIds) }
      ),

    listItemTypeCodes: () =>
      database.selectValues("SELECT item_type FROM titles UNION SELECT item_type FROM copies"),
  };
}
