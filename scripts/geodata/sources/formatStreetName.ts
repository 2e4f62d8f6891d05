const PREFIX_RULES: [pattern: RegExp, prefix: string][] = [
  [/^(?:al\.\s*|aleja\s+)+/i, 'al. '],
  [/^(?:pl\.\s*|plac\s+)+/i, 'pl. '],
  [/^(?:os\.\s*|osiedle\s+)+/i, 'os. '],
];
const STREET_PREFIX = /^(?:ul\.\s*|ulica\s+)+/i;
/** Names that already say what kind of way they are, and take no "ul.". */
const NAME_WITH_TYPE =
  /^(?:aleje|bulwary?|estakada|kładka|most|obwodnica|park|pasaż|rondo|rynek|skwer|trasa|tunel|wiadukt)(?:\s|$)|\s(?:aleja|rynek)$/i;

/** One prefix convention for all sources: "Dobra" and "ulica Dobra" give "ul. Dobra". */
export function formatStreetName(sourceName: string): string {
  const name = sourceName
    .trim()
    .replace(/\s+/g, ' ')
    .replace(STREET_PREFIX, '');
  if (name === '' || NAME_WITH_TYPE.test(name)) {
    return name;
  }
  const rule = PREFIX_RULES.find(([pattern]) => pattern.test(name));
  return rule ? name.replace(...rule) : `ul. ${name}`;
}
