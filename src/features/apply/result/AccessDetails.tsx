import type { ReactNode } from 'react';

import type { AccessUncertainty } from '@controller/apply/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ListSection } from '@shared/ui/list/ListSection';
import { ValueRow } from '@shared/ui/list/ValueRow';

/** The addresses and passwords to try at the next login. */
export function AccessDetails({ access }: { access: AccessUncertainty }): ReactNode {
  const { t } = useTranslation();
  const { possibleHosts, isAddressUnknown, passwordState } = access;

  return (
    <ListSection title={t('apply.access.title')}>
      {possibleHosts.map((host, index) => (
        <ValueRow
          key={host}
          title={t(index === 0 ? 'apply.access.firstHost' : 'apply.access.otherHost')}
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
