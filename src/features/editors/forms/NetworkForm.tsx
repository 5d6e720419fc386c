import type { ReactNode } from 'react';

import type { ControllerConfig, NetworkConfig } from '@controller/config/types';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';
import { ListSection } from '@shared/ui/list/ListSection';

import { ConfigTextField } from '../fields/ConfigTextField';
import { ModeField } from '../groups/ModeField';
import { SubnetFields } from '../groups/SubnetFields';
import { KEYBOARD_TYPES } from '../keyboardTypes';
import { NetworkRows } from '../NetworkRows';
import { useEditorForm } from '../useEditorForm';

export function NetworkForm({ activeConfig }: { activeConfig: ControllerConfig }): ReactNode {
  const { t } = useTranslation();
  const form = useEditorForm(activeConfig, [
    'network.ip',
    'network.prefix',
    'network.gateway',
    'network.dns',
    'network.hostname',
  ]);

  return (
    <>
      <ModeField {...form} />
      {form.values['network.mode'] === 'static' ? (
        <>
          <ConfigTextField
            form={form}
            field="network.ip"
            keyboardType={KEYBOARD_TYPES.ipv4WithPrefix}
          />
          <SubnetFields {...form} />
        </>
      ) : (
        <LeasedValues network={activeConfig.network} />
      )}
      <ConfigTextField
        form={form}
        field="network.hostname"
        keyboardType={KEYBOARD_TYPES.host}
        hint={t('editors.hints.hostname')}
      />
    </>
  );
}

function LeasedValues({ network }: { network: NetworkConfig }): ReactNode {
  const { t } = useTranslation();

  if (network.mode === 'static') {
    return null;
  }
  if (network.ip === null) {
    return <Banner tone="neutral" title={t('editors.lease.missing')} />;
  }
  return (
    <ListSection title={t('editors.lease.title')} footer={t('editors.lease.footer')}>
      <NetworkRows network={network} />
    </ListSection>
  );
}
