import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { toPasswordInputs } from '@controller/config/configInputs';
import type { ConfigError } from '@controller/config/issues';
import { getInputName, listInputNames } from '@features/editors/fieldGroup';
import { useRouteFocus } from '@features/editors/useRouteFocus';
import { useHasScreenLock } from '@features/storedPassword/useHasScreenLock';
import {
  type ParsedProfile,
  parseProfileInputs,
  type ProfileOnlyError,
} from '@services/profiles/parseProfileInputs';
import type { ProfileField, ProfileInputs } from '@services/profiles/profileInputs';
import { playHaptic } from '@shared/theme/haptics';
import { type FieldChain, useFieldChain } from '@shared/ui/field/useFieldChain';
import { profilesAtom } from '@state/snapshots';

const STATIC_ADDRESS_FIELDS: readonly ProfileField[] = [
  'profile.firstAddress',
  'profile.lastAddress',
  'network.prefix',
  'network.gateway',
  'network.dns',
];

/** Also satisfies the editors' `FieldGroupProps`. */
export interface ProfileGroupProps {
  values: ProfileInputs;
  errors: readonly ConfigError[];
  profileErrors: readonly ProfileOnlyError[];
  hasScreenLock: boolean;
  chain: FieldChain<string>;
  onChange: (patch: Partial<ProfileInputs>) => void;
}

interface ProfileFormState {
  form: ProfileGroupProps;
  hasChanges: boolean;
  /** Zero until `validateForm` has been called. */
  blockingErrorCount: number;
  /** With errors it shows them all, focuses the first, and returns undefined. */
  validateForm: () => ParsedProfile | undefined;
}

/** In display order. */
function listTextFields(values: ProfileInputs, hasScreenLock: boolean): ProfileField[] {
  return [
    'profile.name',
    ...(values['network.mode'] === 'static' ? STATIC_ADDRESS_FIELDS : []),
    'profile.hostnamePrefix',
    'server.host',
    'server.port',
    'time.ntpServers',
    ...(hasScreenLock ? (['security.newPassword', 'security.passwordConfirmation'] as const) : []),
  ];
}

export function useProfileForm(
  profileId: string | null,
  initialInputs: ProfileInputs,
): ProfileFormState {
  const hasScreenLock = useHasScreenLock();
  const otherNames = useAtomValue(profilesAtom)
    .filter(({ id }) => id !== profileId)
    .map(({ name }) => name);
  // In state, so that a new profile does not collide with its own name once it is saved.
  const [initialOtherNames] = useState(otherNames);
  const [inputs, setInputs] = useState(initialInputs);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const values = hasScreenLock ? inputs : { ...inputs, ...toPasswordInputs('') };
  const inputNames = listInputNames(values, listTextFields(values, hasScreenLock));
  const chain = useFieldChain(inputNames);
  useRouteFocus(chain);
  const result = parseProfileInputs(values, initialOtherNames);
  const { configErrors = [], profileErrors = [] } = result.error ?? {};
  const invalidInputNames = new Set([
    ...configErrors.map(({ field, index }) => getInputName(field, index)),
    ...profileErrors.map(({ field }) => field),
  ]);

  function isErrorVisible({ field }: { field: string }): boolean {
    return isSubmitted || values[field as ProfileField] !== '';
  }

  function validateForm(): ParsedProfile | undefined {
    Keyboard.dismiss();
    setIsSubmitted(true);
    const firstInvalidName = inputNames.find((name) => invalidInputNames.has(name));
    if (firstInvalidName) {
      playHaptic('error');
      chain.focusField(firstInvalidName);
    }
    return result.value;
  }

  return {
    form: {
      values,
      errors: configErrors.filter(isErrorVisible),
      profileErrors: profileErrors.filter(isErrorVisible),
      hasScreenLock,
      chain,
      onChange: (patch) => setInputs((current) => ({ ...current, ...patch })),
    },
    hasChanges: JSON.stringify(inputs) !== JSON.stringify(initialInputs),
    blockingErrorCount: isSubmitted ? invalidInputNames.size : 0,
    validateForm,
  };
}
