import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { ListRenderItemInfo } from 'react-native';

import { filterControllers } from '@controller/discovery/filterControllers';
import type { DiscoveredController } from '@controller/discovery/types';
import { UnresolvedRecordsBanner } from '@features/history/UnresolvedRecordsBanner';
import { useTranslation } from '@shared/i18n/useTranslation';
import { playHaptic } from '@shared/theme/haptics';
import { ListCell } from '@shared/ui/list/ListCell';
import { SectionHeader } from '@shared/ui/list/ListSection';
import { ListScreen } from '@shared/ui/screen/ListScreen';
import { ToolbarButton } from '@shared/ui/ToolbarButton';
import { servicesAtom } from '@state/services';

import { ConnectByAddressSheet } from './ConnectByAddressSheet';
import { ControllerRow } from './ControllerRow';
import { controllersAtom, emptyReasonAtom } from './discoveryAtoms';
import { EmptyDiscovery } from './EmptyDiscovery';
import { EmptyDiscoveryActions } from './EmptyDiscoveryActions';
import { LinkBanner } from './LinkBanner';
import { NoSearchMatch } from './NoSearchMatch';
import { ScanNotices } from './ScanNotices';
import { SearchBar } from './SearchBar';
import { useScanWhileFocused } from './useScanWhileFocused';

export function DiscoveryScreen(): ReactNode {
  const { t, formatNumber } = useTranslation();
  const { discovery } = useAtomValue(servicesAtom);
  const emptyReason = useAtomValue(emptyReasonAtom);
  const controllers = useAtomValue(controllersAtom);
  const [query, setQuery] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useScanWhileFocused();

  const matches = emptyReason ? [] : filterControllers(controllers, query);
  const supportedMatches = matches.filter(({ isSupported }) => isSupported);
  const unsupportedMatches = matches.filter(({ isSupported }) => !isSupported);
  const supportedCount = supportedMatches.length;
  const matchCount = matches.length;

  function openSheet(): void {
    setIsSheetOpen(true);
  }

  function restartScan(): void {
    playHaptic('selection');
    discovery.restartScan();
  }

  function renderController({
    item: controller,
    index,
  }: ListRenderItemInfo<DiscoveredController>): ReactElement {
    const isFirst = index === 0 || index === supportedCount;
    const isLast = index === supportedCount - 1 || index === matchCount - 1;

    return (
      <>
        {isFirst && (
          <SectionHeader
            hasTopMargin={index > 0}
            title={
              controller.isSupported
                ? t('discovery.controllerCount', {
                    count: supportedCount,
                    formattedCount: formatNumber(supportedCount),
                  })
                : t('discovery.otherModels')
            }
          />
        )}
        <ListCell isFirst={isFirst} isLast={isLast}>
          <ControllerRow controller={controller} />
        </ListCell>
      </>
    );
  }

  return (
    <>
      <ListScreen
        title={t('discovery.title')}
        titleVariant="largeInToolbar"
        actions={
          <>
            <ToolbarButton icon="add" label={t('discovery.connect.title')} onPress={openSheet} />
            <ToolbarButton
              icon="settings-outline"
              label={t('settings.title')}
              onPress={() => router.navigate('/settings')}
            />
          </>
        }
        header={
          <>
            <LinkBanner />
            <UnresolvedRecordsBanner />
            <ScanNotices onConnectByAddress={openSheet} />
            {!emptyReason && (
              <SearchBar query={query} onChangeQuery={setQuery} onRescan={restartScan} />
            )}
          </>
        }
        data={[...supportedMatches, ...unsupportedMatches]}
        renderItem={renderController}
        onRefresh={restartScan}
        emptyState={
          emptyReason ? (
            <EmptyDiscovery reason={emptyReason} />
          ) : (
            <NoSearchMatch onShowAll={() => setQuery('')} />
          )
        }
        footer={
          emptyReason && (
            <EmptyDiscoveryActions
              reason={emptyReason}
              onRescan={restartScan}
              onConnectByAddress={openSheet}
            />
          )
        }
      />
      {isSheetOpen && <ConnectByAddressSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
