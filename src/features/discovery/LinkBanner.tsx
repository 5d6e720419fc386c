import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import type { DiscoverySnapshot } from '@controller/discovery/types';
import type { Translate } from '@shared/i18n/translate';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';
import { useAnnouncement } from '@shared/ui/useAnnouncement';
import { wiredLinkAtom } from '@state/snapshots';

import { blockedByAtom, subnetScanAtom } from './discoveryAtoms';

const APPEARANCE_BY_LINK_STATUS = {
  disconnected: { tone: 'warning', icon: 'unlink-outline' },
  waitingForAddress: { tone: 'accent', isBusy: true },
  wired: { tone: 'success', icon: 'git-network-outline' },
  tethering: { tone: 'success', icon: 'swap-horizontal' },
} as const;

type ScanStatus = Pick<DiscoverySnapshot, 'link' | 'subnetScan' | 'blockedBy'>;

/** Each message fits one line, so that the rows under the banner do not move during a scan. */
function describeScan(t: Translate, { link, subnetScan, blockedBy }: ScanStatus): string {
  if (!('ip' in link)) {
    return t(`discovery.scan.${link.status}`);
  }
  if (blockedBy !== null) {
    return t('discovery.scan.blocked');
  }
  return subnetScan.status === 'running'
    ? t('discovery.scan.running', subnetScan)
    : t('discovery.scan.idle');
}

export function LinkBanner(): ReactNode {
  const { t } = useTranslation();
  const link = useAtomValue(wiredLinkAtom);
  const subnetScan = useAtomValue(subnetScanAtom);
  const blockedBy = useAtomValue(blockedByAtom);
  const title =
    link.status === 'wired' ? t('discovery.link.wired', link) : t(`discovery.link.${link.status}`);
  useAnnouncement(title);

  return (
    <Banner
      {...APPEARANCE_BY_LINK_STATUS[link.status]}
      {...(blockedBy !== null && { tone: 'warning' })}
      title={title}
      message={describeScan(t, { link, subnetScan, blockedBy })}
    />
  );
}
