import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { MAX_CONTROLLER_COUNT } from '@controller/discovery/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';

import { blockedByAtom, emptyReasonAtom, isListFullAtom, subnetScanAtom } from './discoveryAtoms';

/** The reasons why a controller can be missing from the list. */
export function ScanNotices({ onConnectByAddress }: { onConnectByAddress: () => void }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const hasList = useAtomValue(emptyReasonAtom) === null;
  const isBlockedByVpn = useAtomValue(blockedByAtom) === 'vpn';
  const isSubnetTooLarge = useAtomValue(subnetScanAtom).status === 'subnetTooLarge';
  const isListFull = useAtomValue(isListFullAtom);
  // Without a list, the screen's footer has this button.
  const action = hasList
    ? { label: t('discovery.connect.title'), onPress: onConnectByAddress }
    : undefined;

  return (
    <>
      {isBlockedByVpn && hasList && (
        <Banner
          tone="danger"
          title={t('discovery.empty.blockedByVpn.title')}
          message={t('discovery.empty.blockedByVpn.message')}
        />
      )}
      {isSubnetTooLarge && !isListFull && (
        <Banner
          tone="neutral"
          title={t('discovery.subnetTooLarge.title')}
          message={t('discovery.subnetTooLarge.message')}
          action={action}
        />
      )}
      {isListFull && (
        <Banner
          tone="warning"
          title={t('discovery.listFull.title')}
          message={t('discovery.listFull.message', { limit: formatNumber(MAX_CONTROLLER_COUNT) })}
          action={action}
        />
      )}
    </>
  );
}
