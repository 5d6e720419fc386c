import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';

/** Excel also evaluates the full-width forms of `=`, `+`, `-` and `@`. */
const FORMULA_START = /^[=+\-@＝＋－＠]/;

/** The words that English or Dutch Excel accepts in a number, a time, a date or a boolean. */
const CONVERTIBLE_WORD =
  /^(e|t|[ap]m?|true|false|waar|onwaar|(jan|feb|maa|mar|mrt|apr|may|mei|jun|jul|aug|sep|oct|okt|nov|dec)[a-z]*)$/i;

/** Excel's limit for a string literal in a formula. */
const MAX_LITERAL_LENGTH = 255;

function isConvertible(text: string): boolean {
  const words = text.match(/[a-z]+/gi) ?? [];
  const isErrorValue = text.startsWith('#');
  return isErrorValue || words.every((word) => CONVERTIBLE_WORD.test(word));
}

/** Returns a cell that Excel neither evaluates nor converts to a number or a date. */
export function formatTextCell(value: string): string {
  const text = value.replace(/\p{Cc}+/gu, ' ').trim();
  if (FORMULA_START.test(text)) {
    return `'${text}`;
  }
  // Quotes around a field do not stop the conversion, and an apostrophe would stay visible.
  if (text !== '' && text.length <= MAX_LITERAL_LENGTH && isConvertible(text)) {
    return `="${text.replaceAll('"', '""')}"`;
  }
  return text;
}

/** `TextEncoder` produces only UTF-8. */
function encodeUtf16LittleEndian(text: string): Uint8Array {
  const view = new DataView(new ArrayBuffer(text.length * 2));
  for (let index = 0; index < text.length; index += 1) {
    view.setUint16(index * 2, text.charCodeAt(index), true);
  }
  return new Uint8Array(view.buffer);
}

/** Excel splits UTF-16 text at tabs in every locale. See "CSV export" in docs/storage.md. */
export function encodeExcelCsv(rows: string[][]): Uint8Array {
  const text = Papa.unparse(rows, { delimiter: '\t', newline: '\r\n', quotes: true });
  return encodeUtf16LittleEndian(BYTE_ORDER_MARK + text);
}
