import { useAtom, useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isInputUnfinished } from '@controller/config/isInputUnfinished';
import { parseIpv4 } from '@controller/network/ipv4Input';
import { getIssueMessage } from '@features/editors/fieldText';
import { KEYBOARD_TYPES } from '@features/editors/keyboardTypes';
import { findDoorAddressError } from '@services/profiles/parseProfileInputs';
import { type AddressProposal, findTypedAddressWarning } from '@services/profiles/proposeAddress';
import type { StaticProfileNetwork } from '@services/profiles/siteProfile';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Banner } from '@shared/ui/Banner';
import { TextField } from '@shared/ui/field/TextField';
import { ListSection } from '@shared/ui/list/ListSection';
import { ValueRow } from '@shared/ui/list/ValueRow';
import { Spinner } from '@shared/ui/Spinner';
import { useAnnouncement } from '@shared/ui/useAnnouncement';
import { discoveryAtom } from '@state/snapshots';

import { doorInputsAtom } from './doorAtoms';
import type { DoorFieldProps } from './DoorNameField';
import { getProposedAddress } from './useAddressProposal';

interface AddressInputProps extends DoorFieldProps {
  network: StaticProfileNetwork;
  /** Null while the search is running. */
  proposal: AddressProposal | null;
}

interface DoorAddressFieldProps extends Omit<AddressInputProps, 'network'> {
  onEditRange: () => void;
}

export function DoorAddressField({ onEditRange, ...props }: DoorAddressFieldProps): ReactNode {
  const { t } = useTranslation();
  const { typedAddress } = useAtomValue(doorInputsAtom);
  const { network } = props.request.profile;

  if (network.mode === 'dhcp') {
    return (
      <ListSection>
        <ValueRow title={t('editors.fields.network.ip')} value={t('profiles.door.address.dhcp')} />
      </ListSection>
    );
  }
  const { firstAddress, lastAddress } = network;
  return (
    <>
      <AddressInput {...props} network={network} />
      {props.proposal?.status === 'rangeFull' && !typedAddress && (
        <Banner
          tone="warning"
          title={t('profiles.door.rangeFull.title')}
          message={t('profiles.door.rangeFull.message', { firstAddress, lastAddress })}
          action={{ label: t('profiles.detail.edit'), onPress: onEditRange }}
        />
      )}
    </>
  );
}

function AddressInput({
  request,
  network: { firstAddress, lastAddress },
  proposal,
  status,
  onSubmit,
}: AddressInputProps): ReactNode {
  const { t } = useTranslation();
  const discoverySnapshot = useAtomValue(discoveryAtom);
  const [inputs, setInputs] = useAtom(doorInputsAtom);
  const [isTyping, setIsTyping] = useState(false);
  const { typedAddress } = inputs;
  const address = typedAddress ?? getProposedAddress(proposal);
  const isSearching = typedAddress === null && proposal === null;
  const proposalLabel =
    typedAddress === null && proposal && 'address' in proposal
      ? t(`profiles.door.address.${proposal.status}`)
      : undefined;
  useAnnouncement(proposalLabel && `${proposalLabel}: ${address}`);

  function getErrorMessage(): string | undefined {
    const error = findDoorAddressError(request.profile, address);
    if (!error || isSearching) {
      return undefined;
    }
    const isUnfinished =
      address === '' || (isTyping && isInputUnfinished(error, { 'network.ip': address }));
    return isUnfinished && status !== 'invalid' ? undefined : getIssueMessage(t, error);
  }

  function getWarningMessage(): string | undefined {
    if (typedAddress === null) {
      const isUnprobed = proposal?.status === 'proposed' && !proposal.isProbed;
      return isUnprobed ? t('profiles.door.address.notProbed') : undefined;
    }
    const warning = findTypedAddressWarning(discoverySnapshot, request, typedAddress);
    return warning
      ? t(`profiles.door.address.${warning}`, { firstAddress, lastAddress })
      : undefined;
  }

  function normalizeTypedAddress(): void {
    setIsTyping(false);
    if (typedAddress !== null) {
      // An emptied field returns to the proposal.
      setInputs({ ...inputs, typedAddress: parseIpv4(address).value ?? (address.trim() || null) });
    }
  }

  const errorMessage = getErrorMessage();
  return (
    <TextField
      isMono
      keyboardType={KEYBOARD_TYPES.ipv4}
      returnKeyType="go"
      label={t('editors.fields.network.ip')}
      placeholder={isSearching ? t('profiles.door.address.searching') : undefined}
      value={address}
      readOnly={status === 'submitting'}
      trailingText={proposalLabel}
      trailing={
        isSearching && (
          <View style={styles.spinner}>
            <Spinner />
          </View>
        )
      }
      error={errorMessage}
      warning={errorMessage ? undefined : getWarningMessage()}
      onChangeText={(text) => {
        setIsTyping(true);
        setInputs({ ...inputs, typedAddress: text });
      }}
      onBlur={normalizeTypedAddress}
      onSubmitEditing={onSubmit}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { paddingRight: SPACING.lg },
});
