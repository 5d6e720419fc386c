import type { FieldError } from './issues';
import { acceptInput, rejectInput, type ParseResult } from '../parseResult';
import { removeControlCharacters } from '../text';

export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 64;

interface PasswordChecklist {
  hasValidLength: boolean;
  hasLetter: boolean;
  hasDigit: boolean;
  isConfirmed: boolean;
}

function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function getPasswordChecklist(password: string, confirmation: string): PasswordChecklist {
  const length = countCodePoints(password);
  return {
    hasValidLength: length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH,
    hasLetter: /\p{L}/u.test(password),
    hasDigit: /\d/.test(password),
    isConfirmed: password !== '' && password === confirmation,
  };
}

/** Never alters `password`. The value is null for an empty input, which keeps the current one. */
export function parseNewPassword(password: string): ParseResult<string | null, FieldError> {
  if (password === '') {
    return acceptInput(null);
  }
  // Nobody could type a pasted line break or zero-width character at the next login.
  if (removeControlCharacters(password) !== password) {
    return rejectInput({ code: 'passwordControlCharacter' });
  }
  const { hasValidLength, hasLetter, hasDigit } = getPasswordChecklist(password, password);
  if (!hasValidLength) {
    return countCodePoints(password) < MIN_PASSWORD_LENGTH
      ? rejectInput({ code: 'passwordTooShort', params: { minLength: MIN_PASSWORD_LENGTH } })
      : rejectInput({ code: 'passwordTooLong', params: { maxLength: MAX_PASSWORD_LENGTH } });
  }
  if (!hasLetter) {
    return rejectInput({ code: 'passwordNeedsLetter' });
  }
  return hasDigit ? acceptInput(password) : rejectInput({ code: 'passwordNeedsDigit' });
}
