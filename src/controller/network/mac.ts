import { normalizeText } from '../text';

/** Removes the separators of the colon, hyphen and Cisco notations from a whole or partial MAC. */
export function stripMacSeparators(input: string): string {
  return normalizeText(input)
    .replace(/[\s:.-]/g, '')
    .toUpperCase();
}

/** Twelve uppercase hexadecimal digits, or null if `input` is not a MAC address. */
export function normalizeMac(input: string): string | null {
  const mac = stripMacSeparators(input);
  return /^[\dA-F]{12}$/.test(mac) ? mac : null;
}

/** Formats a normalized `mac` as `02:4C:57:10:A1:3F`. */
export function formatMac(mac: string): string {
  return mac.replace(/(..)(?=.)/g, '$1:');
}
