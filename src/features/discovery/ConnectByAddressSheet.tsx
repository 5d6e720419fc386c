import { atom, useAtom, useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { type KeyboardTypeOptions, Platform, StyleSheet, View } from 'react-native';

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
import { SPACING } from '@shared/theme/tokens';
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

interface ConnectByAddressSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ConnectByAddressSheet({ isOpen, onClose }: ConnectByAddressSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} title={t('discovery.connect.title')} onDismiss={onClose}>
      <AddressForm onClose={onClose} />
    </Sheet>
  );
}

function AddressForm({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const openLogin = useOpenLogin();
  const link = useAtomValue(wiredLinkAtom);
  const [inputs, setInputs] = useAtom(inputsAtom);
  const [focusedField, setFocusedField] = useState<FieldName | null>('host');
  const { probe, startProbe, resetProbe } = useAddressProbe((target) => {
    onClose();
    openLogin(target);
  });
  const { endpoint, hostError, portError } = parseConnectAddress(inputs, link);
  const isHostUnfinished =
    inputs.host === '' || (focusedField === 'host' && isConnectHostUnfinished(inputs.host));
  const isPortUnfinished = focusedField === 'port' && inputs.port === '';

  function submitAddress(): void {
    if (endpoint) {
      void startProbe(endpoint);
    }
  }

  const fieldChain = useFieldChain<FieldName>(['host', 'port'], submitAddress);

  function getFieldProps(name: FieldName): TextFieldProps {
    return {
      ...fieldChain.getFieldProps(name),
      isMono: true,
      label: t(`discovery.connect.${name}`),
      value: inputs[name],
      onChangeText: (text) => {
        setInputs((current) => ({ ...current, [name]: text }));
        resetProbe();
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
      {probe.status === 'failed' && (
        <LoginFailureBanner failure={probe.failure} endpoint={probe.endpoint} />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('discovery.connect.submit')}
          isDisabled={endpoint === null}
          onPress={submitAddress}
        />
        <Button variant="text" label={t('common.close')} onPress={onClose} />
      </View>
      <SpinnerOverlay
        isVisible={probe.status === 'probing'}
        label={t('discovery.connect.probing')}
        onCancel={resetProbe}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
