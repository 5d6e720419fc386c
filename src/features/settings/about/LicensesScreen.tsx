import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { ListCell } from '@shared/ui/list/ListCell';
import { SectionHeader } from '@shared/ui/list/ListSection';
import { Row } from '@shared/ui/list/Row';
import { ListScreen } from '@shared/ui/screen/ListScreen';

import { LIBRARIES } from './licenseCatalog';

export function LicensesScreen(): ReactNode {
  const { t } = useTranslation();
  const count = LIBRARIES.length;

  return (
    <ListScreen
      title={t('settings.licenses.title')}
      onBack={goBack}
      data={LIBRARIES}
      renderItem={({ item: { name, license }, index }) => (
        <>
          {index === 0 && <SectionHeader title={t('settings.licenses.count', { count })} />}
          <ListCell isFirst={index === 0} isLast={index === count - 1}>
            <Row
              aria-label={name}
              aria-valuetext={license}
              title={name}
              subtitle={license}
              hasChevron
              onPress={() =>
                router.navigate({ pathname: '/settings/licenses/text', params: { name } })
              }
            />
          </ListCell>
        </>
      )}
    />
  );
}
