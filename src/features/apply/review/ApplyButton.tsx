import { router } from 'expo-router';
import { useAtomValue, useStore } from 'jotai';
import { type ReactNode, useState } from 'react';

import type { ParsedConfigDraft } from '@controller/config/parseConfigDraft';
import { getFieldLabel, getIssueMessage } from '@features/editors/fieldText';
import { useTranslation } from '@shared/i18n/useTranslation';
import { playHaptic } from '@shared/theme/haptics';
import { Button } from '@shared/ui/Button';
import { FieldMessage } from '@shared/ui/field/FieldMessage';
import { ListSection } from '@shared/ui/list/ListSection';
import { Row } from '@shared/ui/list/Row';
import { ConfirmSheet } from '@shared/ui/sheet/ConfirmSheet';
import { startApplyAtom } from '@state/apply';
import { connectionAtom, isSessionInterruptedAtom } from '@state/session';

/** "Write and activate", with the reason when it is disabled and the confirmation of warnings. */
export function ApplyButton({
  errors,
  warnings,
}: Pick<ParsedConfigDraft, 'errors' | 'warnings'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const isInterrupted = useAtomValue(isSessionInterruptedAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const isBlocked = isInterrupted || errors.length > 0;

  function startApply(): void {
    setIsConfirming(false);
    // Read from the store: a second tap can arrive before the first has caused a render.
    if (store.get(connectionAtom)) {
      void store.set(startApplyAtom, warnings);
      router.replace('/controller/apply');
    }
  }

  function confirmWarnings(): void {
    playHaptic('warning');
    setIsConfirming(true);
  }

  return (
    <>
      {isBlocked && (
        <FieldMessage
          tone="danger"
          message={
            isInterrupted
              ? t('review.blockedByConnection')
              : t('review.blockedByErrors', { count: errors.length })
          }
        />
      )}
      <Button
        label={t('review.apply')}
        isDisabled={isBlocked}
        onPress={warnings.length > 0 ? confirmWarnings : startApply}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        tone="warning"
        icon="warning"
        title={t('review.confirmWarnings.title', { count: warnings.length })}
        confirmLabel={t('review.confirmWarnings.confirm')}
        onConfirm={startApply}
        onCancel={() => setIsConfirming(false)}
      >
        <ListSection>
          {warnings.map((warning, index) => (
            <Row
              key={index}
              accessible
              title={getFieldLabel(t, warning.field)}
              subtitle={getIssueMessage(t, warning)}
            />
          ))}
        </ListSection>
      </ConfirmSheet>
    </>
  );
}
