import { atom, useAtom, useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import {
  type ConnectAddressInputs,
  isConnectHostUnfinished,
  normalizeConnectAddress,
  parseConnectAddress,
} from '@controller/network/connectAddress';
import { DEFAULT_SSH_PORT } from '@controller/network/endpoint';
import { LoginFailureBanner } from '@features/login/LoginFailureBanner';
import { useOpenLogin } from '@features/login/useOpenLogin';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { TextField, type TextFieldProps } from '@shared/ui/field/TextField';
import { useFieldChain } from '@shared/ui/field/useFieldChain';
import { Sheet } from '@shared/ui/sheet/Sheet';
import { SpinnerOverlay } from '@shared/ui/SpinnerOverlay';
import { wiredLinkAtom } from '@state/snapshots';

import { useAddressProbe } from './useAddressProbe';

type FieldName = keyof ConnectAddressInputs;

/** Both show the digits at once, and have the colon and the letters of an IPv6 address. */
const HOST_KEYBOARD_TYPE = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

/** Outlives the sheet, so that an accidental swipe loses no typed address. */
const inputsAtom = atom<ConnectAddressInputs>({ host: '', port: String(DEFAULT_SSH_PORT) });
const parsedAddressAtom = atom((get) => parseConnectAddress(get(inputsAtom), get(wiredLinkAtom)));

/** It is open while it is mounted. */
export function ConnectByAddressSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const openLogin = useOpenLogin();
  const { endpoint } = useAtomValue(parsedAddressAtom);
  const { probe, startProbe, resetProbe } = useAddressProbe((target) => {
    onClose();
    openLogin(target);
  });

  function submitAddress(): void {
    if (endpoint) {
      void startProbe(endpoint);
    }
  }

  return (
    <Sheet
      isOpen
      title={t('discovery.connect.title')}
      onDismiss={onClose}
      submitButton={
        <Button
          label={t('discovery.connect.submit')}
          isDisabled={endpoint === null}
          onPress={submitAddress}
        />
      }
    >
      <AddressFields onEdit={resetProbe} onSubmit={submitAddress} />
      {probe.status === 'failed' && (
        <LoginFailureBanner failure={probe.failure} endpoint={probe.endpoint} />
      )}
      <SpinnerOverlay
        isVisible={probe.status === 'probing'}
        label={t('discovery.connect.probing')}
        onCancel={resetProbe}
      />
    </Sheet>
  );
}

interface AddressFieldsProps {
  onEdit: () => void;
  onSubmit: () => void;
}

function AddressFields({ onEdit, onSubmit }: AddressFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [inputs, setInputs] = useAtom(inputsAtom);
  const { hostError, portError } = useAtomValue(parsedAddressAtom);
  const [focusedField, setFocusedField] = useState<FieldName | null>('host');
  const fieldChain = useFieldChain<FieldName>(['host', 'port'], onSubmit);
  const isHostUnfinished =
    inputs.host === '' || (focusedField === 'host' && isConnectHostUnfinished(inputs.host));
  const isPortUnfinished = focusedField === 'port' && inputs.port === '';

  function getFieldProps(name: FieldName): TextFieldProps {
    return {
      ...fieldChain.getFieldProps(name),
      isMono: true,
      label: t(`discovery.connect.${name}`),
      value: inputs[name],
      onChangeText: (text) => {
        setInputs((current) => ({ ...current, [name]: text }));
        onEdit();
      },
      onFocus: () => setFocusedField(name),
      onBlur: () => {
        setFocusedField(null);
        setInputs(normalizeConnectAddress);
      },
    };
  }

  return (
    <>
      <TextField
        {...getFieldProps('host')}
        autoFocus
        keyboardType={HOST_KEYBOARD_TYPE}
        placeholder={t('discovery.connect.hostPlaceholder')}
        error={
          hostError && !isHostUnfinished
            ? t(`discovery.connect.hostError.${hostError.code}`)
            : undefined
        }
      />
      <TextField
        {...getFieldProps('port')}
        keyboardType="number-pad"
        error={portError && !isPortUnfinished ? t('discovery.connect.invalidPort') : undefined}
      />
    </>
  );
}
