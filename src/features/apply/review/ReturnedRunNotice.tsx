import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { formatFieldLabels } from '@features/editors/fieldText';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';
import { useAnnouncement } from '@shared/ui/useAnnouncement';
import { applySnapshotAtom } from '@state/apply';

/** Says why a run sent the user back to Review. */
export function ReturnedRunNotice(): ReactNode {
  const { t } = useTranslation();
  // The snapshot outlives its run, so it alone would also mark each later visit to Review.
  const { from } = useLocalSearchParams<{ from?: string }>();
  const outcome = useAtomValue(applySnapshotAtom)?.outcome;
  const fields =
    from === 'apply' && outcome?.status === 'returnedToReview' ? outcome.conflictingFields : null;
  const cause = fields?.length ? 'conflict' : 'newIssue';
  const title = t(`review.returned.${cause}Title`);
  useAnnouncement(fields && title);

  return (
    fields && (
      <Banner
        tone="warning"
        title={title}
        message={t(`review.returned.${cause}Message`, { fields: formatFieldLabels(t, fields) })}
      />
    )
  );
}
