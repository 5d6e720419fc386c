import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { EmptyState } from '@shared/ui/EmptyState';
import {
  NothingFoundIllustration,
  PermissionDeniedIllustration,
  PlugInIllustration,
  SearchingIllustration,
} from '@shared/ui/illustrations/connectionIllustrations';
import { ListSection } from '@shared/ui/list/ListSection';
import { Row } from '@shared/ui/list/Row';
import { RowIcon } from '@shared/ui/list/RowIcon';
import { useAnnouncement } from '@shared/ui/useAnnouncement';
import { servicesAtom } from '@state/services';
import { wiredLinkAtom } from '@state/snapshots';

import type { EmptyReason } from './discoveryAtoms';
import { useOpenTetheringSettings } from './useOpenTetheringSettings';

const ILLUSTRATIONS: Record<EmptyReason, ReactNode> = {
  disconnected: <PlugInIllustration />,
  waitingForAddress: <SearchingIllustration />,
  permissionDenied: <PermissionDeniedIllustration />,
  blockedByVpn: <PermissionDeniedIllustration />,
  searching: <SearchingIllustration />,
  notFound: <NothingFoundIllustration />,
};

export function EmptyDiscovery({ reason }: { reason: EmptyReason }): ReactNode {
  const { t } = useTranslation();
  const hasAddress = 'ip' in useAtomValue(wiredLinkAtom);
  const title = t(`discovery.empty.${reason}.title`);
  // The link banner announces a link without an address.
  useAnnouncement(hasAddress ? title : null);

  return (
    <EmptyState
      graphic={ILLUSTRATIONS[reason]}
      title={title}
      message={t(`discovery.empty.${reason}.message`)}
    >
      {reason === 'notFound' && <TroubleshootingHints />}
    </EmptyState>
  );
}

function TroubleshootingHints(): ReactNode {
  const { t } = useTranslation();
  const { supportsTethering } = useAtomValue(servicesAtom).wiredNetwork;
  const openTetheringSettings = useOpenTetheringSettings();

  return (
    <ListSection>
      <Row
        leading={<RowIcon icon="bulb-outline" />}
        title={t('discovery.hints.led.title')}
        subtitle={t('discovery.hints.led.message')}
      />
      <Row
        leading={<RowIcon icon="link-outline" />}
        title={t('discovery.hints.cable.title')}
        subtitle={t('discovery.hints.cable.message')}
      />
      {supportsTethering && (
        <Row
          leading={<RowIcon icon="swap-horizontal" />}
          title={t('discovery.hints.tethering.title')}
          subtitle={t('discovery.hints.tethering.message')}
          hasChevron
          onPress={openTetheringSettings}
        />
      )}
    </ListSection>
  );
}
