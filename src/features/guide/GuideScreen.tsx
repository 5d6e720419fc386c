import { Redirect } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { goBack } from '@shared/goBack';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { MAX_FONT_SCALE } from '@shared/theme/typography';
import { AppLogo } from '@shared/ui/AppLogo';
import { Button } from '@shared/ui/Button';
import { EmptyState } from '@shared/ui/EmptyState';
import { ScreenFrame } from '@shared/ui/screen/ScreenFrame';
import { Text } from '@shared/ui/Text';
import { useToast } from '@shared/ui/Toast';
import { useAnnouncement } from '@shared/ui/useAnnouncement';
import { useBackButton } from '@shared/ui/useBackButton';
import { servicesAtom } from '@state/services';
import { preferencesAtom } from '@state/snapshots';

import { CablingOptions } from './CablingOptions';
import { FindIllustration, PowerIllustration } from './guideIllustrations';
import { Pager } from './Pager';
import { StepIndicator } from './StepIndicator';

const STEPS = [
  { name: 'power', graphic: <PowerIllustration />, details: null },
  { name: 'cable', graphic: null, details: <CablingOptions /> },
  { name: 'find', graphic: <FindIllustration />, details: null },
] as const;

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { hasSeenGuide } = useAtomValue(preferencesAtom);
  const { preferences } = useAtomValue(servicesAtom);
  const [isReopened] = useState(hasSeenGuide);
  const [stepIndex, setStepIndex] = useState(0);
  const progress = t('guide.progress', { step: stepIndex + 1, stepCount: STEPS.length });
  const isLastStep = stepIndex === STEPS.length - 1;
  const finishLabel = t(isReopened ? 'common.done' : 'guide.start');
  useAnnouncement(progress);
  useBackButton(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  function advanceGuide(): void {
    if (!isLastStep) {
      setStepIndex(stepIndex + 1);
    } else if (isReopened) {
      goBack();
    } else {
      preferences
        .updatePreferences({ hasSeenGuide: true })
        .catch(() => showToast({ message: t('guide.saveFailed'), isError: true }));
    }
  }

  if (hasSeenGuide && !isReopened) {
    return <Redirect href="/" />;
  }
  return (
    <ScreenFrame
      title={isReopened ? t('guide.title') : undefined}
      onBack={isReopened ? goBack : undefined}
      status={
        <View style={styles.brand}>
          <AppLogo size={28} />
          <Text variant="headline" maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}>
            {t('common.appName')}
          </Text>
        </View>
      }
      actions={
        <Text
          variant="caption"
          color="captionText"
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE.toolbar}
        >
          {progress}
        </Text>
      }
      footer={
        <>
          <StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />
          <Button label={isLastStep ? finishLabel : t('guide.next')} onPress={advanceGuide} />
        </>
      }
      renderBody={({ contentContainerStyle }) => (
        <Pager
          pageIndex={stepIndex}
          onSwipe={setStepIndex}
          pages={STEPS.map(({ name, graphic, details }) => (
            <ScrollView key={name} contentContainerStyle={contentContainerStyle}>
              <EmptyState
                graphic={graphic}
                titleVariant="largeTitle"
                title={t(`guide.${name}.title`)}
                message={t(`guide.${name}.message`)}
              >
                {details}
              </EmptyState>
            </ScrollView>
          ))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
