import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasExcessiveDrift } from '@controller/session/clock';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Banner } from '@shared/ui/Banner';
import type { InlineButtonProps } from '@shared/ui/InlineButton';
import { Text } from '@shared/ui/Text';

import { useClockText } from './useClockText';
import type { ControllerClock } from './useControllerClock';

/** Offers to set the clock when it has drifted or its state is unknown. Otherwise it is empty. */
export function ClockBanner({ clock }: { clock: ControllerClock }): ReactNode {
  const { t } = useTranslation();
  const { status, offsetMs, setToPhoneTime } = clock;
  const isSetting = status === 'setting';
  const action = {
    label: t(isSetting ? 'overview.clock.setting' : 'overview.clock.set'),
    isLoading: isSetting,
    onPress: () => void setToPhoneTime(),
  };

  if (status === 'readFailed' || status === 'setFailed') {
    return (
      <Banner
        tone="danger"
        icon="time-outline"
        title={t(`overview.clock.${status}.title`)}
        message={t(`overview.clock.${status}.message`)}
        action={action}
      />
    );
  }
  if (offsetMs !== null && hasExcessiveDrift(offsetMs)) {
    return <DriftBanner offsetMs={offsetMs} action={action} />;
  }
  return isSetting && <Banner isBusy title={action.label} />;
}

interface DriftBannerProps {
  offsetMs: number;
  action: InlineButtonProps;
}

function DriftBanner({ offsetMs, action }: DriftBannerProps): ReactNode {
  const { t } = useTranslation();
  const { controllerTime, phoneTime, drift } = useClockText(offsetMs);

  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title={t('overview.clock.driftTitle', { drift })}
      action={action}
    >
      <View style={styles.clocks}>
        <Text variant="caption" color="supportingText" isTabular>
          {t('overview.clock.controllerTime', { time: controllerTime })}
        </Text>
        <Text variant="caption" color="supportingText" isTabular>
          {t('overview.clock.phoneTime', { time: phoneTime })}
        </Text>
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  clocks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
