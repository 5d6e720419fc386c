import { toSearchText } from '@controller/text';

/** Lowercase words without diacritics, joined by hyphens. A letter with no ASCII form stays. */
export function createSlug(text: string): string {
  const words = toSearchText(text)
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}]+/gu);
  return words?.join('-') ?? '';
}
