import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { useOpenSystemSettings } from '@shared/ui/useOpenSystemSettings';
import { servicesAtom } from '@state/services';

import type { EmptyReason } from './discoveryAtoms';
import { useOpenTetheringSettings } from './useOpenTetheringSettings';

interface EmptyDiscoveryActionsProps {
  reason: EmptyReason;
  onRescan: () => void;
  onConnectByAddress: () => void;
}

export function EmptyDiscoveryActions({
  reason,
  onRescan,
  onConnectByAddress,
}: EmptyDiscoveryActionsProps): ReactNode {
  const { t } = useTranslation();
  const { supportsTethering } = useAtomValue(servicesAtom).wiredNetwork;
  const openAppSettings = useOpenSystemSettings();
  const openTetheringSettings = useOpenTetheringSettings();
  const rescanProps = { label: t('discovery.rescan'), onPress: onRescan };
  const connectProps = { label: t('discovery.connect.title'), onPress: onConnectByAddress };

  switch (reason) {
    case 'disconnected':
    case 'waitingForAddress':
      return (
        <>
          {supportsTethering && (
            <Button
              variant="secondary"
              label={t('discovery.openTetheringSettings')}
              onPress={openTetheringSettings}
            />
          )}
          <Button
            variant={supportsTethering ? 'text' : 'secondary'}
            label={t('discovery.showGuide')}
            onPress={() => router.navigate('/guide')}
          />
        </>
      );
    case 'permissionDenied':
      return (
        <>
          <Button label={t('common.openPhoneSettings')} onPress={openAppSettings} />
          <Button variant="text" {...rescanProps} />
        </>
      );
    case 'blockedByVpn':
      return <Button {...rescanProps} />;
    case 'searching':
      return <Button variant="secondary" {...connectProps} />;
    case 'notFound':
      return (
        <>
          <Button {...connectProps} />
          <Button variant="text" {...rescanProps} />
        </>
      );
  }
}
