import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { FieldChain } from '@shared/ui/field/useFieldChain';

/** Focuses the input that the route's `focus` parameter names. */
export function useRouteFocus(chain: FieldChain<string>): void {
  const { focus: focusedInputName } = useLocalSearchParams<{ focus?: string }>();
  const focusInput = useEffectEvent(chain.focusField);

  useEffect(() => {
    if (focusedInputName) {
      focusInput(focusedInputName);
    }
  }, [focusedInputName]);
}
