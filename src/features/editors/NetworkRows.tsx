import type { ReactNode } from 'react';

import type { NetworkConfig } from '@controller/config/types';
import { getSubnetMask } from '@controller/network/subnet';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ValueRow } from '@shared/ui/list/ValueRow';

/** The address, mask, gateway and DNS servers of `network`, as read-only rows. */
export function NetworkRows({ network }: { network: NetworkConfig }): ReactNode {
  const { t } = useTranslation();
  const { ip, prefix, gateway, dns } = network;
  const rows = [
    { title: t('editors.fields.network.ip'), value: ip },
    { title: t('editors.subnetMask'), value: prefix === null ? null : getSubnetMask(prefix) },
    { title: t('editors.fields.network.gateway'), value: gateway },
    { title: t('editors.fields.network.dns'), value: dns.join(', ') },
  ];

  return rows.map(({ title, value }) =>
    value ? (
      <ValueRow key={title} title={title} value={value} isMono isCopyable />
    ) : (
      <ValueRow key={title} title={title} value={t('common.none')} />
    ),
  );
}
