import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { formatMac } from '@controller/network/mac';
import { ConnectionBanner } from '@features/overview/ConnectionBanner';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { DeviceCard } from '@shared/ui/DeviceCard';
import { EmptyState } from '@shared/ui/EmptyState';
import { ListSection } from '@shared/ui/list/ListSection';
import { Screen } from '@shared/ui/screen/Screen';
import { StatusIcon } from '@shared/ui/StatusIcon';
import { parsedDraftAtom } from '@state/configDraft';
import { controllerNameAtom, sessionAtom } from '@state/session';

import { AddressChangeNotice } from './AddressChangeNotice';
import { ApplyButton } from './ApplyButton';
import { listReviewSections } from './listReviewSections';
import { ReturnedRunNotice } from './ReturnedRunNotice';
import { ReviewRow } from './ReviewRow';
import { returnToOverview } from '../returnToOverview';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useAtomValue(sessionAtom);
  const name = useAtomValue(controllerNameAtom);
  const parsedDraft = useAtomValue(parsedDraftAtom);

  if (!session?.activeConfig || !parsedDraft?.edits.length) {
    return <EmptyReview />;
  }
  const { errors, warnings, targetConfig } = parsedDraft;

  return (
    <Screen
      title={t('review.title')}
      onBack={returnToOverview}
      footer={<ApplyButton errors={errors} warnings={warnings} />}
    >
      <ConnectionBanner />
      <ReturnedRunNotice />
      <DeviceCard name={name} details={[formatMac(session.identity.mac)]} />
      {listReviewSections(parsedDraft).map(({ section, items }) => (
        <ListSection key={section} title={t(`editors.sections.${section}`)}>
          {items.map((item) => (
            <ReviewRow key={item.field} item={item} />
          ))}
        </ListSection>
      ))}
      {errors.length === 0 && (
        <AddressChangeNotice previousConfig={session.activeConfig} targetConfig={targetConfig} />
      )}
    </Screen>
  );
}

function EmptyReview(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('review.title')}
      onBack={returnToOverview}
      footer={<Button label={t('apply.backToOverview')} onPress={returnToOverview} />}
    >
      <ConnectionBanner />
      <EmptyState
        graphic={<StatusIcon icon="checkmark-done" tone="accent" />}
        title={t('review.empty.title')}
        message={t('review.empty.message')}
      />
    </Screen>
  );
}
