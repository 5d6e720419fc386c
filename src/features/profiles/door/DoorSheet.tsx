import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import type { ControllerClock } from '@features/overview/useControllerClock';
import type { ProfileField } from '@services/profiles/profileInputs';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { Sheet } from '@shared/ui/sheet/Sheet';
import { profilesAtom } from '@state/snapshots';

import { ClockCheckbox } from './ClockCheckbox';
import { DoorAddressField } from './DoorAddressField';
import type { DoorRequest } from './doorAtoms';
import { DoorFailureBanner } from './DoorFailureBanner';
import { DoorNameField } from './DoorNameField';
import { needsClockSync } from './needsClockSync';
import { ProfileChoices } from './ProfileChoices';
import { useAddressProposal } from './useAddressProposal';
import { useDoorSubmission } from './useDoorSubmission';
import { openProfileForm } from '../profileRoutes';

interface DoorSheetProps {
  request: DoorRequest;
  clock: ControllerClock;
  onSelectProfile: (profileId: string) => void;
  onClose: () => void;
}

/** Asks for what differs from door to door. It is open while it is mounted. */
export function DoorSheet({ request, clock, onSelectProfile, onClose }: DoorSheetProps): ReactNode {
  const { t } = useTranslation();
  const { profile } = request;
  const hasOtherProfiles = useAtomValue(profilesAtom).length > 1;
  const [isChoosingProfile, setIsChoosingProfile] = useState(false);
  const { proposal, waitForAddress } = useAddressProposal(request);
  const { status, submitDoor, clearFailure } = useDoorSubmission({
    profile,
    clock,
    waitForAddress,
    onMerged: () => {
      onClose();
      router.navigate('/controller/review');
    },
  });
  const isSubmitting = status === 'submitting';
  const submitWithPassword = (): void => submitDoor({ isPasswordSkipped: false });
  const fieldProps = { request, status, onSubmit: submitWithPassword };

  function editProfile(focusedField: ProfileField): void {
    onClose();
    openProfileForm(profile.id, focusedField);
  }

  if (isChoosingProfile) {
    return (
      <Sheet
        isOpen
        title={t('profiles.title')}
        onDismiss={onClose}
        footer={
          <Button
            variant="text"
            label={t('common.back')}
            onPress={() => setIsChoosingProfile(false)}
          />
        }
      >
        <ProfileChoices
          selectedProfileId={profile.id}
          onSelect={(profileId) => {
            onSelectProfile(profileId);
            clearFailure();
            setIsChoosingProfile(false);
          }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      title={t('profiles.door.title', { name: profile.name })}
      onDismiss={onClose}
      submitButton={
        status === 'invalidated' ? (
          <Button
            label={t('settings.defaultPassword.invalidated.action')}
            onPress={() => editProfile('security.newPassword')}
          />
        ) : (
          <Button
            label={t('profiles.door.submit')}
            isLoading={isSubmitting}
            onPress={submitWithPassword}
          />
        )
      }
    >
      {status !== 'editing' && status !== 'submitting' && status !== 'invalid' && (
        <DoorFailureBanner
          failure={status}
          onSkipPassword={() => submitDoor({ isPasswordSkipped: true })}
        />
      )}
      <DoorNameField {...fieldProps} />
      <DoorAddressField
        {...fieldProps}
        proposal={proposal}
        onEditRange={() => editProfile('profile.lastAddress')}
      />
      {needsClockSync(clock) && <ClockCheckbox offsetMs={clock.offsetMs} />}
      {hasOtherProfiles && (
        <Button
          variant="text"
          icon="swap-horizontal"
          label={t('profiles.door.chooseProfile')}
          isDisabled={isSubmitting}
          onPress={() => setIsChoosingProfile(true)}
        />
      )}
    </Sheet>
  );
}
