import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, LinearTransition, ZoomIn } from 'react-native-reanimated';

import type { ApplyStep, ReconnectProgress } from '@controller/apply/types';
import type { Translate } from '@shared/i18n/translate';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useHasExtraLargeText } from '@shared/theme/useHasLargeText';
import { useMotion } from '@shared/theme/useMotion';
import { Icon } from '@shared/ui/Icon';
import { ListSection } from '@shared/ui/list/ListSection';
import { Row } from '@shared/ui/list/Row';
import { Spinner } from '@shared/ui/Spinner';
import { Text } from '@shared/ui/Text';
import { useAnnouncement } from '@shared/ui/useAnnouncement';

import { StepDuration } from './StepDuration';

const ICON_SIZE = 28;

const STATUS_ICONS: Record<Exclude<ApplyStep['status'], 'running'>, ComponentProps<typeof Icon>> = {
  pending: { name: 'ellipse-outline', color: 'captionText' },
  ok: { name: 'checkmark-circle', color: 'success' },
  unconfirmed: { name: 'help-circle', color: 'warning' },
  failed: { name: 'close-circle', color: 'danger' },
};

function getStepCaption(
  t: Translate,
  { name, status }: ApplyStep,
  reconnect: ReconnectProgress | null,
): string {
  if (status === 'failed' || status === 'unconfirmed') {
    return t(`apply.stepStatus.${status}`);
  }
  if (status === 'running' && reconnect) {
    const [host] = reconnect.awaitedHosts;
    return reconnect.isAddressUnknown || host === undefined
      ? t('apply.searchingByMac')
      : t('apply.waitingForHost', { host });
  }
  return t(`apply.steps.${name}.${status}`);
}

interface StepListProps {
  steps: readonly ApplyStep[];
  reconnect: ReconnectProgress | null;
}

export function StepList({ steps, reconnect }: StepListProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ListSection>
      {steps.map((step) => (
        <StepRow key={step.name} step={step} caption={getStepCaption(t, step, reconnect)} />
      ))}
    </ListSection>
  );
}

function StepRow({ step, caption }: { step: ApplyStep; caption: string }): ReactNode {
  const { t } = useTranslation();
  const { fadeMs, layoutMs } = useMotion();
  const isStacked = useHasExtraLargeText();
  const { name, status } = step;
  const title = t(`apply.steps.${name}.title`);
  const label = `${title}, ${caption}`;
  useAnnouncement(status === 'running' ? label : null);

  return (
    <Animated.View entering={FadeIn.duration(fadeMs)} layout={LinearTransition.duration(layoutMs)}>
      <Row
        accessible
        aria-label={label}
        leading={
          <Animated.View key={status} entering={ZoomIn.duration(fadeMs)} style={styles.icon}>
            {status === 'running' ? (
              <Spinner />
            ) : (
              <Icon {...STATUS_ICONS[status]} size={ICON_SIZE} />
            )}
          </Animated.View>
        }
        trailing={!isStacked && <StepDuration step={step} />}
      >
        <Text variant="headline" color={status === 'pending' ? 'captionText' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color={status === 'failed' ? 'danger' : 'captionText'}>
          {caption}
        </Text>
        {isStacked && <StepDuration step={step} />}
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  icon: { width: ICON_SIZE, alignItems: 'center' },
});
