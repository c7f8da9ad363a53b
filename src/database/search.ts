import {getSearchPrefixes, type CollectionName, type Records} from '@cratewell/domain';

import type {SqlValue} from '../services/types';
import type {SqlReader} from './Database';
import {isDelimitedInSortKey, tags} from './recordIndex';
import {getRecords} from './records';

/** Counting index entries stops here: a rarer term is the better one to scan, and any commoner one will do. */
const SELECTIVITY_PROBE_LIMIT = 15_000;
/** Two common words fill a page early in either range, so a longer count would cost more than it saves. */
const TWO_WORD_PROBE_LIMIT = 2000;
const MAX_SEARCH_WORDS = 8;
/** Sorts after every character that can follow a prefix. */
const MAX_CHARACTER = '\u{10ffff}';

export interface SearchFilter {
  text?: string;
  /** Values of `tags` that a record must all have. Without `text` the first is scanned, so it should be the rarest. */
  tags?: readonly string[];
}

export interface OffsetPage {
  limit: number;
  offset: number;
}

export type SqlClause = [condition: string, ...parameters: SqlValue[]];

interface TermRange {
  from: string;
  to: string;
  /** A substring of the `terms` JSON of each record in the range. */
  needle: string;
}

export function joinClauses(clauses: readonly SqlClause[]): {condition: string; parameters: SqlValue[]} {
  return {
    condition: clauses.map(([condition]) => condition).join(' AND ') || 'true',
    parameters: clauses.flatMap(([, ...parameters]) => parameters),
  };
}

/** Returns a range for each word of `text`. The longest comes first, because it is likely to be the rarest. */
export function getWordRanges(text = ''): TermRange[] {
  return getSearchPrefixes(text)
    .slice(0, MAX_SEARCH_WORDS)
    .sort((a, b) => b.length - a.length)
    .map(prefix => ({from: prefix, to: prefix + MAX_CHARACTER, needle: `"${prefix}`}));
}

export function getTagRange(tag: string): TermRange {
  return {from: tag, to: tag, needle: JSON.stringify(tag)};
}

/** Returns the range with the fewest index entries, or null when each has at least `entryLimit`. */
export async function findRareRange(
  sql: SqlReader,
  collection: CollectionName,
  ranges: readonly TermRange[],
  entryLimit = SELECTIVITY_PROBE_LIMIT,
): Promise<TermRange | null> {
  let rarestRange: TermRange | null = null;
  let entryCount = entryLimit;
  for (const range of ranges) {
    const [row] = await sql.query<{entryCount: number}>(
      'SELECT COUNT(*) AS entryCount FROM (SELECT 1 FROM record_terms WHERE collection = ? AND term BETWEEN ? AND ? LIMIT ?)',
      [collection, range.from, range.to, entryCount],
    );
    if (row && row.entryCount < entryCount) {
      rarestRange = range;
      entryCount = row.entryCount;
    }
  }
  return rarestRange;
}

/** Returns a condition that the sort key of each record with a word that starts with `prefix` meets. */
function buildSortKeyClause(prefix: string): SqlClause {
  // A prefix has only letters, digits and marks, so none of GLOB's special characters.
  return isDelimitedInSortKey(prefix)
    ? ['(t.sort_key GLOB ? OR t.sort_key GLOB ? OR t.sort_key GLOB ?)', `${prefix}*`, `* ${prefix}*`, `*\n${prefix}*`]
    : ['instr(t.sort_key, ?)', prefix];
}

/**
 * Returns the conditions on `record_terms t` for the entries of `scannedRange` that may match all `wordRanges`.
 * They read no record, which costs far more than an index entry.
 */
export function listEntryClauses(
  collection: CollectionName,
  scannedRange: TermRange,
  wordRanges: readonly TermRange[],
): SqlClause[] {
  return [
    ['t.collection = ? AND t.term BETWEEN ? AND ?', collection, scannedRange.from, scannedRange.to],
    ...wordRanges.filter(range => range !== scannedRange).map(range => buildSortKeyClause(range.from)),
  ];
}

/** Builds a statement that selects the `id` of each match by scanning one range, in the index's own order. */
async function buildSearchStatement(
  sql: SqlReader,
  collection: CollectionName,
  filter: SearchFilter,
): Promise<{statement: string; parameters: SqlValue[]}> {
  const wordRanges = getWordRanges(filter.text);
  const ranges = [...wordRanges, ...(filter.tags ?? []).map(getTagRange)];
  const entryLimit = wordRanges.length === 2 ? TWO_WORD_PROBE_LIMIT : undefined;
  const rareRange = wordRanges.length > 1 ? await findRareRange(sql, collection, wordRanges, entryLimit) : null;
  const scannedRange = rareRange ?? ranges[0] ?? getTagRange(tags.all);
  const otherRanges = ranges.filter(range => range !== scannedRange);
  const join = otherRanges.length > 0 ? 'CROSS JOIN records r ON r.collection = t.collection AND r.id = t.id' : '';
  const {condition, parameters} = joinClauses([
    ...listEntryClauses(collection, scannedRange, wordRanges),
    ...otherRanges.map(({needle}): SqlClause => ['instr(r.terms, ?)', needle]),
  ]);
  return {
    statement: `SELECT DISTINCT t.id FROM record_terms t ${join} WHERE ${condition} ORDER BY t.term, t.sort_key, t.id`,
    parameters,
  };
}

/** Searches products, customers or suppliers. Results are in order of the matched word, then of name. */
export async function searchRecords<Collection extends CollectionName>(
  sql: SqlReader,
  collection: Collection,
  filter: SearchFilter,
  {limit, offset}: OffsetPage,
): Promise<Records[Collection][]> {
  const {statement, parameters} = await buildSearchStatement(sql, collection, filter);
  const rows = await sql.query<{id: string}>(`${statement} LIMIT ? OFFSET ?`, [...parameters, limit, offset]);
  const recordsById = await getRecords(
    sql,
    collection,
    rows.map(row => row.id),
  );
  return rows.flatMap(row => recordsById.get(row.id) ?? []);
}

/** Returns the distinct endings of the tags that start with `prefix`, with one index seek for each. */
export async function listTagValues(sql: SqlReader, collection: CollectionName, prefix: string): Promise<string[]> {
  const rows = await sql.query<{term: string}>(
    `WITH RECURSIVE distinct_terms (term) AS (
       SELECT ?2
       UNION ALL
       SELECT (SELECT MIN(t.term) FROM record_terms t WHERE t.collection = ?1 AND t.term > d.term AND t.term < ?3)
       FROM distinct_terms d WHERE d.term IS NOT NULL
     )
     SELECT term FROM distinct_terms WHERE term > ?2`,
    [collection, prefix, prefix + MAX_CHARACTER],
  );
  return rows.map(row => row.term.slice(prefix.length));
}
