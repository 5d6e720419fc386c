/** Zero-width characters, direction marks and soft hyphens, which pasted text often carries. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** NFKC maps non-breaking spaces and full-width digits to ASCII. Never apply this to a password. */
export function normalizeText(input: string): string {
  return input.replace(FORMAT_CHARACTERS, '').normalize('NFKC').trim();
}

export function isDecimal(text: string): boolean {
  return /^\d+$/.test(text);
}

/** Lowercase words without diacritics, so that `sao paulo` matches `São_Paulo`. */
export function toSearchText(input: string): string {
  return input
    .normalize('NFKD')
    .replace(/[\p{Cf}\u0300-\u036f]/gu, '')
    .toLowerCase()
    .replace(/[\s_/-]+/g, ' ')
    .trim();
}

/** Removes line breaks, other control and format characters, and unpaired surrogates. */
export function removeControlCharacters(text: string): string {
  return Array.from(text)
    .filter((codePoint) => !/^[\p{Cc}\p{Cf}\p{Cs}\p{Zl}\p{Zp}]$/u.test(codePoint))
    .join('');
}
