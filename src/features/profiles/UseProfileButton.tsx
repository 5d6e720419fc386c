import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactNode, useEffect, useState } from 'react';

import type { ControllerClock } from '@features/overview/useControllerClock';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { profilesAtom } from '@state/snapshots';

import {
  doorControllerAtom,
  doorInputsAtom,
  INITIAL_DOOR_INPUTS,
  lastUsedProfileAtom,
} from './door/doorAtoms';
import { DoorSheet } from './door/DoorSheet';

interface UseProfileButtonProps {
  clock: ControllerClock;
  /** With pending edits, "Review & apply" is the main button. */
  hasEdits: boolean;
}

export function UseProfileButton({ clock, hasEdits }: UseProfileButtonProps): ReactNode {
  const { t } = useTranslation();
  const profiles = useAtomValue(profilesAtom);
  const lastUsedProfile = useAtomValue(lastUsedProfileAtom);
  const controller = useAtomValue(doorControllerAtom);
  const setInputs = useSetAtom(doorInputsAtom);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [selectedProfileId, setSelectedProfileId] = useState<string | null>(null);
  const profile = profiles.find(({ id }) => id === selectedProfileId) ?? lastUsedProfile;

  // The next controller starts with an empty sheet.
  useEffect(() => () => setInputs(INITIAL_DOOR_INPUTS), [setInputs]);

  function selectProfile(profileId: string): void {
    if (profileId !== profile?.id) {
      setSelectedProfileId(profileId);
      setInputs((inputs) => ({ ...inputs, typedAddress: null }));
    }
  }

  return (
    <>
      <Button
        variant={hasEdits ? 'text' : 'primary'}
        icon="business-outline"
        label={t('profiles.door.open')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && profile && controller && (
        <DoorSheet
          request={{ ...controller, profile }}
          clock={clock}
          onSelectProfile={selectProfile}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
