import { useAtom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { formatMac } from '@controller/network/mac';
import { getIssueMessage } from '@features/editors/fieldText';
import { createDoorHostname } from '@services/profiles/doorHostname';
import { findDuplicateHostnameMac } from '@services/profiles/findDuplicateHostnameMac';
import type { AddressRequest } from '@services/profiles/proposeAddress';
import { useTranslation } from '@shared/i18n/useTranslation';
import { TextField } from '@shared/ui/field/TextField';
import { discoveryAtom } from '@state/snapshots';

import { doorInputsAtom } from './doorAtoms';
import type { DoorSubmission } from './useDoorSubmission';

export interface DoorFieldProps {
  request: AddressRequest;
  status: DoorSubmission['status'];
  onSubmit: () => void;
}

export function DoorNameField({ request, status, onSubmit }: DoorFieldProps): ReactNode {
  const { t } = useTranslation();
  const { controllers } = useAtomValue(discoveryAtom);
  const [inputs, setInputs] = useAtom(doorInputsAtom);
  const { profile, mac, records } = request;
  const { value: hostname, error } = createDoorHostname(profile.hostnamePrefix, inputs.doorName);
  const duplicateMac =
    hostname && findDuplicateHostnameMac(hostname, mac, { controllers, records });

  function getErrorMessage(): string | undefined {
    const isUnfinished = error?.code === 'required' || error?.code === 'numericHostname';
    if (!error || (isUnfinished && status !== 'invalid')) {
      return undefined;
    }
    return error.code === 'required' ? t('profiles.door.nameRequired') : getIssueMessage(t, error);
  }

  return (
    <TextField
      autoFocus
      returnKeyType="go"
      label={t('profiles.door.name')}
      placeholder={t('profiles.door.namePlaceholder', {
        doorName: t('profiles.form.exampleDoorName'),
      })}
      value={inputs.doorName}
      readOnly={status === 'submitting'}
      error={getErrorMessage()}
      warning={
        duplicateMac
          ? t('profiles.door.duplicateHostname', { mac: formatMac(duplicateMac) })
          : undefined
      }
      hint={
        hostname ? t('profiles.door.hostnamePreview', { hostname }) : t('profiles.door.nameHint')
      }
      onChangeText={(doorName) => setInputs({ ...inputs, doorName })}
      onSubmitEditing={onSubmit}
    />
  );
}
