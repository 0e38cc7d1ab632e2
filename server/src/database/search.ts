import { and, like, or, type Column, type SQL } from 'drizzle-orm';
import { createSearchText } from '../portable/search-text.js';

const TRIGRAM_LENGTH = 3;
/** A word without the punctuation around it. */
const WORD_PATTERN = /[\p{L}\p{N}](?:\S*[\p{L}\p{N}])?/gu;

function escapePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** A trigram index cannot find a short substring, so a short word matches the start of a word. */
function matchWord(column: Column, word: string): SQL | undefined {
  const pattern = escapePattern(word);
  return word.length < TRIGRAM_LENGTH
    ? or(like(column, `${pattern}%`), like(column, `% ${pattern}%`))
    : like(column, `%${pattern}%`);
}

/** Matches rows whose `column` contains every word of `search`. Undefined if it has no word. */
export function matchWords(column: Column, search: string): SQL | undefined {
  const words = createSearchText(search).match(WORD_PATTERN) ?? [];
  return and(...words.map((word) => matchWord(column, word)));
}

/** Searches a `column` that `createSearchText` filled. Punctuation alone is matched without an index. */
export function matchSearch(column: Column, search: string | undefined): SQL | undefined {
  if (!search) {
    return undefined;
  }
  return matchWords(column, search) ?? like(column, `%${escapePattern(createSearchText(search))}%`);
}
