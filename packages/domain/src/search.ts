import {deburr} from 'es-toolkit';

/** Thai, Lao, Tibetan, Myanmar, Khmer, kana and Han: scripts written without spaces between words. */
const UNSPACED_SCRIPT = /[\u0e00-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const MAX_SUFFIX_LENGTH = 16;

/** Removes case and accents. */
export function foldText(text: string): string {
  return deburr(text).normalize('NFKC').toLowerCase();
}

function splitWords(text: string): string[] {
  return foldText(text).replace(/['’]/g, '').match(WORD) ?? [];
}

function getSuffix(characters: readonly string[], startIndex: number): string {
  return characters.slice(startIndex, startIndex + MAX_SUFFIX_LENGTH).join('');
}

/** Returns the index terms of `texts`: each word, or each suffix of a word in an unspaced script. */
export function getSearchTerms(texts: readonly (string | null)[]): string[] {
  const terms = splitWords(texts.join(' ')).flatMap(word =>
    UNSPACED_SCRIPT.test(word) ? [...word].map((_, index, characters) => getSuffix(characters, index)) : [word],
  );
  return [...new Set(terms)];
}

/** Returns the prefixes that `query` asks for. A record matches when each starts one of its terms. */
export function getSearchPrefixes(query: string): string[] {
  return [...new Set(splitWords(query).map(word => (UNSPACED_SCRIPT.test(word) ? getSuffix([...word], 0) : word)))];
}

/** Applies the search rule to a short list that is already in memory. */
export function matchesSearch(query: string, texts: readonly (string | null)[]): boolean {
  const terms = getSearchTerms(texts);
  return getSearchPrefixes(query).every(prefix => terms.some(term => term.startsWith(prefix)));
}
