export const NO_BREAK_SPACE = '\u00a0';

/** Counts as the server does: Unicode code points after trimming, not UTF-16 code units. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function getInitial(name: string): string {
  const [firstCharacter = ''] = Array.from(name.trim());
  return firstCharacter.toUpperCase();
}

// Arabic-Indic, Persian, Devanagari, Bengali, Thai and Myanmar.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0x1040];

/** Converts full-width characters and the digits of other scripts to ASCII. */
export function normalizeDigits(text: string): string {
  return Array.from(text.normalize('NFKC'), character => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(start => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  }).join('');
}

/** Removes case and accents, so that "cordoba" matches "Córdoba". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
