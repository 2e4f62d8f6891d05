/** Lower case without diacritics, so that `lodz` equals `Łódź`. */
export function foldText(text: string): string {
  // Unicode has no decomposition for the stroke of "ł".
  return text
    .toLowerCase()
    .replace(/ł/g, 'l')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Folded words of `text`. A slash stays, since it is part of house numbers. */
export function splitIntoWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+(?:\/[a-z0-9]+)*/g) ?? [];
}
