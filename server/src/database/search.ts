import { and, like, or, sql, type Column, type SQL } from 'drizzle-orm';
import { createSearchText } from '../portable/search-text.js';

const TRIGRAM_LENGTH = 3;
/** A word without the punctuation around it. */
const WORD_PATTERN = /[\p{L}\p{N}](?:\S*[\p{L}\p{N}])?/gu;

/** A trigram index cannot find a short substring, so a short word matches the start of a word. */
function matchWord(column: Column, word: string): SQL | undefined {
  const pattern = word.replace(/[\\%_]/g, '\\$&');
  return word.length < TRIGRAM_LENGTH
    ? or(like(column, `${pattern}%`), like(column, `% ${pattern}%`))
    : like(column, `%${pattern}%`);
}

/**
 * Matches rows whose `column`, filled by `createSearchText`, contains every word of `search`.
 * A search of punctuation alone matches nothing.
 */
export function matchSearch(column: Column, search: string | undefined): SQL | undefined {
  if (!search) {
    return undefined;
  }
  const words = createSearchText(search).match(WORD_PATTERN) ?? [];
  return and(...words.map((word) => matchWord(column, word))) ?? sql`false`;
}
