const POLISH_TERMS: Record<string, string> = {
  Mo: 'pon.',
  Tu: 'wt.',
  We: 'śr.',
  Th: 'czw.',
  Fr: 'pt.',
  Sa: 'sob.',
  Su: 'niedz.',
  PH: 'święta',
  off: 'nieczynne',
};
const TERM_PATTERN = new RegExp(
  `\\b(${Object.keys(POLISH_TERMS).join('|')})\\b`,
  'g',
);

/** OpenStreetMap's "Mo-Sa 06:00-23:00" gives "pon.-sob. 06:00-23:00". */
export function formatOpeningHours(openingHours: string): string {
  return openingHours.replace(TERM_PATTERN, term => POLISH_TERMS[term]!);
}
