import { getInitials } from './text';

test.each([
  ['Okafor Textiles', 'OT'],
  ['Mwangi', 'MW'],
  ['Ọláyínká Ṣóbọ̀wálé', 'ỌṢ'],
  ['🌸 @tunde', 'TU'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
