import { createSearchText } from '../../server/src/portable/search-text';

/** The server's search rule, for records that are only on the device. */
export function matchesSearch(
  search: string | undefined,
  ...fields: (string | null | undefined)[]
): boolean {
  const text = createSearchText(...fields);
  return createSearchText(search)
    .split(/\s+/)
    .every((word) => text.includes(word));
}
