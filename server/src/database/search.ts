import { and, like, type Column, type SQL } from 'drizzle-orm';
import { createSearchText } from '../portable/search-text.js';

/** Matches rows whose `column`, filled by `createSearchText`, contains every word of `search`. */
export function matchSearch(column: Column, search: string | undefined): SQL | undefined {
  const words = createSearchText(search).split(/\s+/).filter(Boolean);
  return and(...words.map((word) => like(column, `%${word.replace(/[\\%_]/g, '\\$&')}%`)));
}
