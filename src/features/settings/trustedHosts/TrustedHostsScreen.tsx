import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';

import { filterControllers } from '@controller/discovery/filterControllers';
import { formatMac } from '@controller/network/mac';
import { NoSearchMatch } from '@features/discovery/NoSearchMatch';
import type { TrustedHost } from '@services/trustedHosts';
import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { DetailLine } from '@shared/ui/DetailLine';
import { EmptyState } from '@shared/ui/EmptyState';
import { SearchField } from '@shared/ui/field/SearchField';
import { EmptyTrustedListIllustration } from '@shared/ui/illustrations/emptyListIllustrations';
import { ListCell } from '@shared/ui/list/ListCell';
import { SectionFooter } from '@shared/ui/list/ListSection';
import { RowIcon } from '@shared/ui/list/RowIcon';
import { SwipeRow } from '@shared/ui/list/SwipeRow';
import { ListScreen } from '@shared/ui/screen/ListScreen';
import { Text } from '@shared/ui/Text';
import { trustedHostsAtom } from '@state/snapshots';

import { ForgetHostSheet } from './ForgetHostSheet';

export function TrustedHostsScreen(): ReactNode {
  const { t } = useTranslation();
  const hosts = useAtomValue(trustedHostsAtom);
  const [query, setQuery] = useState('');
  const [hostToForget, setHostToForget] = useState<TrustedHost | null>(null);
  const matchingHosts = filterControllers(hosts, query);

  return (
    <>
      <ListScreen
        title={t('settings.trusted.title')}
        onBack={goBack}
        header={
          hosts.length > 0 && (
            <SearchField label={t('discovery.search')} value={query} onChangeText={setQuery} />
          )
        }
        data={matchingHosts}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === matchingHosts.length - 1}>
            <TrustedHostRow host={item} onForget={setHostToForget} />
          </ListCell>
        )}
        listFooter={
          matchingHosts.length > 0 ? <SectionFooter text={t('settings.trusted.footer')} /> : null
        }
        emptyState={
          hosts.length > 0 ? (
            <NoSearchMatch onShowAll={() => setQuery('')} />
          ) : (
            <EmptyState
              graphic={<EmptyTrustedListIllustration />}
              title={t('settings.trusted.empty.title')}
              message={t('settings.trusted.empty.message')}
            />
          )
        }
      />
      {hostToForget && (
        <ForgetHostSheet host={hostToForget} onClose={() => setHostToForget(null)} />
      )}
    </>
  );
}

interface TrustedHostRowProps {
  host: TrustedHost;
  onForget: (host: TrustedHost) => void;
}

function TrustedHostRow({ host, onForget }: TrustedHostRowProps): ReactNode {
  const { t } = useTranslation();
  const { mac, name, lastIp } = host;
  const details = [lastIp, formatMac(mac)];

  return (
    <SwipeRow
      aria-label={name}
      aria-valuetext={details.join(', ')}
      leading={<RowIcon icon="finger-print" />}
      hasChevron
      deleteLabel={t('settings.trusted.forget')}
      onDelete={() => onForget(host)}
      onPress={() =>
        router.navigate({ pathname: '/settings/trusted-controllers/[mac]', params: { mac } })
      }
    >
      <Text variant="headline">{name}</Text>
      <DetailLine details={details} />
    </SwipeRow>
  );
}
