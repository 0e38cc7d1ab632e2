/** Letters of African and European alphabets that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ɔ: 'o',
  ɛ: 'e',
  ɓ: 'b',
  ɗ: 'd',
  ɖ: 'd',
  ƙ: 'k',
  ŋ: 'n',
  ƴ: 'y',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  '’': "'",
};

/** Joins `fields` into lower-case text without diacritics, so that `olayinka` finds `Ọláyínká`. */
export function createSearchText(...fields: (string | null | undefined)[]): string {
  return fields
    .filter(Boolean)
    .join(' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}
