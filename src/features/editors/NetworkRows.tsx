import type { ReactNode } from 'react';

import type { NetworkConfig } from '@controller/config/types';
import { getSubnetMask } from '@controller/network/subnet';
import { useTranslation } from '@shared/i18n/useTranslation';
import { OptionalValueRow } from '@shared/ui/list/OptionalValueRow';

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

  return rows.map((row) => <OptionalValueRow key={row.title} {...row} />);
}
