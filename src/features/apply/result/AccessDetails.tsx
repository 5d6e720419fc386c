import type { ReactNode } from 'react';

import type { AccessUncertainty } from '@controller/apply/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ListSection } from '@shared/ui/list/ListSection';
import { ValueRow } from '@shared/ui/list/ValueRow';

/** The addresses and passwords to try at the next login. */
export function AccessDetails({ access }: { access: AccessUncertainty }): ReactNode {
  const { t } = useTranslation();
  const { possibleHosts, isAddressUnknown, passwordState } = access;
  const hasOneHost = possibleHosts.length === 1 && !isAddressUnknown;
  const firstTitle = t(hasOneHost ? 'apply.verified.address' : 'apply.access.firstHost');

  return (
    <ListSection title={t('apply.access.title')}>
      {possibleHosts.map((host, index) => (
        <ValueRow
          key={host}
          title={index === 0 ? firstTitle : t('apply.access.otherHost')}
          value={host}
          isMono
          isCopyable
        />
      ))}
      {isAddressUnknown && (
        <ValueRow title={t('apply.access.otherHost')} value={t('apply.access.dhcpAddress')} />
      )}
      <ValueRow
        title={t('apply.access.password')}
        value={t(`apply.access.passwordStates.${passwordState}`)}
      />
    </ListSection>
  );
}
