import { useState } from 'react';
import type { TextInput } from 'react-native';

import type { InputProps } from './Input';

type ChainProps = Pick<InputProps, 'ref' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

export interface FieldChain<Name extends string> {
  getFieldProps: (name: Name) => ChainProps;
  focusField: (name: Name) => void;
}

/** Gives each of `fieldNames` a Next key that focuses the following field, and the last a Done key. */
export function useFieldChain<Name extends string>(
  fieldNames: readonly Name[],
  onSubmit?: () => void,
): FieldChain<Name> {
  const [inputs] = useState(() => new Map<Name, TextInput | null>());

  function focusField(name: Name): void {
    inputs.get(name)?.focus();
  }

  function getFieldProps(name: Name): ChainProps {
    const nextName = fieldNames[fieldNames.indexOf(name) + 1];

    return {
      ref: (input) => {
        inputs.set(name, input);
      },
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => (nextName ? focusField(nextName) : onSubmit?.()),
    };
  }

  return { getFieldProps, focusField };
}
