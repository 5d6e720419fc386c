import type { ReactNode } from 'react';

import type { ApplyStep, FailedOutcome } from '@controller/apply/types';
import { getFieldLabel } from '@features/editors/fieldText';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Banner } from '@shared/ui/Banner';
import { ListSection } from '@shared/ui/list/ListSection';
import { Row } from '@shared/ui/list/Row';
import { Text } from '@shared/ui/Text';

import { AccessDetails } from './AccessDetails';
import { ResultScreen } from './ResultScreen';
import { RetryButtons } from './RetryButtons';
import { StepList } from '../progress/StepList';

interface FailedResultProps {
  outcome: FailedOutcome;
  steps: readonly ApplyStep[];
}

export function FailedResult({ outcome, steps }: FailedResultProps): ReactNode {
  const { t } = useTranslation();
  const { step, code, reason, differingFields, controllerState } = outcome;
  const isUnchanged = controllerState === 'unchanged';

  return (
    <ResultScreen
      tone="danger"
      title={t(`apply.steps.${step}.failedTitle`)}
      message={t(`apply.failures.${code}`)}
      footer={<RetryButtons retryLabel={t('common.retry')} />}
    >
      <Banner
        tone={isUnchanged ? 'neutral' : 'warning'}
        icon={isUnchanged ? 'shield-checkmark-outline' : 'warning-outline'}
        title={t(`apply.controllerState.${controllerState}.title`)}
        message={t(`apply.controllerState.${controllerState}.message`)}
      />
      {!isUnchanged && <AccessDetails access={outcome} />}
      {reason !== null && (
        <ListSection title={t('apply.rejectionReason')}>
          <Row>
            <Text variant="monoSmall" selectable>
              {reason}
            </Text>
          </Row>
        </ListSection>
      )}
      {differingFields.length > 0 && (
        <ListSection title={t('apply.differingFields')}>
          {differingFields.map((field) => (
            <Row key={field} title={getFieldLabel(t, field)} />
          ))}
        </ListSection>
      )}
      <StepList steps={steps} reconnect={null} />
    </ResultScreen>
  );
}
