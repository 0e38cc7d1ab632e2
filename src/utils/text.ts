/** Returns up to two initials: `Okafor Textiles` gives `OT`, `Mwangi` gives `MW`. */
export function getInitials(name: string): string {
  const words = name.split(/\s+/).map((word) => [...word.replace(/[^\p{L}\p{N}]/gu, '')]);
  const [first = [], second] = words.filter((characters) => characters.length > 0);
  const initials = second ? [first[0], second[0]] : first.slice(0, 2);
  return initials.join('').toUpperCase();
}

/** `formatCount(1, 'invoice')` gives `1 invoice`; `formatCount(4, 'try', 'tries')` gives `4 tries`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** `amara@okafor.example` gives `am•••@okafor.example`. */
export function maskEmail(email: string): string {
  return email.trim().replace(/^(.{1,2}).*@/, '$1•••@');
}
