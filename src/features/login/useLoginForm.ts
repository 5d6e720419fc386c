import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { normalizeText } from '@controller/text';
import type { LoginTarget } from '@state/login';
import { defaultCredentialAtom, trustedHostsAtom } from '@state/snapshots';

import type { LoginInputs } from './loginState';
import { type StoredPassword, useStoredPasswords } from './useStoredPasswords';

interface LoginValues {
  username: string;
  password: string;
  /** Null selects the typed `password`. */
  passwordSource: StoredPassword['source'] | null;
}

export interface LoginForm {
  values: LoginValues;
  storedPasswords: StoredPassword[];
  firstEmptyField: 'username' | 'password' | null;
  /** True from a submit until the next edit, which is how long a field shows its error. */
  isSubmitted: boolean;
  changeValues: (changes: Partial<LoginValues>) => void;
  submitForm: () => void;
}

function findFirstEmptyField(values: LoginValues): LoginForm['firstEmptyField'] {
  if (normalizeText(values.username) === '') {
    return 'username';
  }
  return values.passwordSource === null && values.password === '' ? 'password' : null;
}

export function useLoginForm(
  target: LoginTarget,
  submitLogin: (inputs: LoginInputs) => Promise<void>,
): LoginForm {
  const trustedHost = useAtomValue(trustedHostsAtom).find(({ mac }) => mac === target.mac);
  const defaultCredential = useAtomValue(defaultCredentialAtom);
  const storedPasswords = useStoredPasswords(target);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [enteredValues, setEnteredValues] = useState<LoginValues>({
    username: trustedHost?.lastUsername ?? defaultCredential?.username ?? '',
    password: '',
    passwordSource: null,
  });
  const selectedPassword = storedPasswords.find(
    ({ source, isInvalidated }) => source === enteredValues.passwordSource && !isInvalidated,
  );
  const values = { ...enteredValues, passwordSource: selectedPassword?.source ?? null };
  const firstEmptyField = findFirstEmptyField(values);

  return {
    values,
    storedPasswords,
    firstEmptyField,
    isSubmitted,
    changeValues: (changes) => {
      setEnteredValues((current) => ({ ...current, ...changes }));
      setIsSubmitted(false);
    },
    submitForm: () => {
      setIsSubmitted(true);
      if (firstEmptyField === null) {
        const password = selectedPassword?.readPassword ?? values.password;
        void submitLogin({ username: values.username, password });
      }
    },
  };
}
