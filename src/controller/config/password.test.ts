import {
  NEW_PASSWORD,
  NON_ASCII_PASSWORD,
  SHELL_CHARACTER_PASSWORD,
} from '@dev/simulator/credentials';

import { getPasswordChecklist, parseNewPassword } from './password';

describe('parseNewPassword', () => {
  it.each([
    ['shell characters and surrounding spaces', SHELL_CHARACTER_PASSWORD],
    ['accents', NON_ASCII_PASSWORD],
    ['decomposed accents', NON_ASCII_PASSWORD.normalize('NFD')],
    ['12 characters', NEW_PASSWORD.slice(-12)],
    ['64 code points', NEW_PASSWORD + '🚪'.repeat(64 - NEW_PASSWORD.length)],
  ])('keeps a password with %s unchanged', (_description, password) => {
    expect(parseNewPassword(password).value).toBe(password);
  });

  it.each([
    ['11 code points', 'passwordTooShort', `${NEW_PASSWORD.slice(-10)}🚪`],
    ['65 characters', 'passwordTooLong', NEW_PASSWORD.padEnd(65, 'x')],
    ['no letter', 'passwordNeedsLetter', NEW_PASSWORD.replace(/[a-z]/g, '1')],
    ['no digit', 'passwordNeedsDigit', NEW_PASSWORD.replace(/\d/g, '')],
    ['a pasted line break', 'passwordControlCharacter', `${NEW_PASSWORD}\n`],
    ['a zero-width space', 'passwordControlCharacter', `\u200b${NEW_PASSWORD}`],
    ['an unpaired surrogate', 'passwordControlCharacter', `${NEW_PASSWORD}\ud83d`],
  ])('rejects a password with %s as %s', (_description, code, password) => {
    expect(parseNewPassword(password).error).toMatchObject({ code });
  });
});

describe('getPasswordChecklist', () => {
  it.each([
    ['no rule for empty inputs', '', false],
    ['every rule for a valid, confirmed password', NEW_PASSWORD, true],
  ])('satisfies %s', (_description, password, expected) => {
    expect(getPasswordChecklist(password, password)).toEqual({
      hasValidLength: expected,
      hasLetter: expected,
      hasDigit: expected,
      isConfirmed: expected,
    });
  });
});
