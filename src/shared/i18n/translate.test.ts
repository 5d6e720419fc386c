import { DUTCH_MESSAGES } from './dutchMessages';
import { ENGLISH_MESSAGES } from './englishMessages';
import { createTranslate } from './translate';

const t = createTranslate('en');

/** Replaces each message with the set of its placeholders. */
function extractPlaceholders(messages) {
  return typeof messages === 'string'
    ? new Set(messages.match(/%\{\w+\}/g))
    : Object.fromEntries(
        Object.entries(messages).map(([key, value]) => [key, extractPlaceholders(value)]),
      );
}

it('has the same keys and placeholders in Dutch as in English', () => {
  expect(extractPlaceholders(DUTCH_MESSAGES)).toEqual(extractPlaceholders(ENGLISH_MESSAGES));
});

it.each(['$&', '$$', '%{value}', '%{locale}', '{{value}}', '_#$#_'])(
  'inserts %s as plain text',
  (value) => {
    expect(t('common.field.previousValue', { value })).toBe(`Was ${value}`);
  },
);

it.each([
  [0, '0 days'],
  [1, '1 day'],
  [2, '2 days'],
])('selects the plural form for %i', (count, expectedText) => {
  expect(t('common.duration.days', { count })).toBe(expectedText);
});
