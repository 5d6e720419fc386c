import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getConfigValue } from '@controller/config/fields';
import type { ConfigField, ControllerConfig } from '@controller/config/types';
import { formatFieldValue, getFieldLabel } from '@features/editors/fieldText';
import { getTargetConfig } from '@services/history/checkRecord';
import type { HistoryRecord } from '@services/history/historyRecord';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { Banner } from '@shared/ui/Banner';
import { ListSection } from '@shared/ui/list/ListSection';
import { Row } from '@shared/ui/list/Row';
import { Text } from '@shared/ui/Text';
import { useToast } from '@shared/ui/Toast';
import { servicesAtom } from '@state/services';
import { unresolvedRecordsAtom } from '@state/snapshots';

interface DifferencesProps {
  record: HistoryRecord;
  activeConfig: ControllerConfig;
  fields: readonly ConfigField[];
}

export function Differences({ record, activeConfig, fields }: DifferencesProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { history } = useAtomValue(servicesAtom);
  const isUnresolved = useAtomValue(unresolvedRecordsAtom).some(({ id }) => id === record.id);

  function markAsFailed(): void {
    // With `either`, Login keeps offering a profile password that a restart may still activate.
    history.recordRunOutcome(record.id, { status: 'failed', passwordState: 'either' }).then(
      () => showToast({ message: t('history.check.mismatch.markedFailed') }),
      () => showToast({ message: t('history.check.saveFailed.title'), isError: true }),
    );
  }

  return (
    <>
      <ListSection>
        {fields.map((field) =>
          field === 'security.newPassword' ? (
            <Row
              key={field}
              accessible
              title={getFieldLabel(t, field)}
              subtitle={t('history.check.mismatch.passwordInactive')}
            />
          ) : (
            <Row key={field} accessible title={getFieldLabel(t, field)}>
              <FieldValue source="expected" field={field} config={getTargetConfig(record)} />
              <FieldValue source="active" field={field} config={activeConfig} />
            </Row>
          ),
        )}
      </ListSection>
      <Banner
        tone="warning"
        title={t('history.check.mismatch.restartTitle')}
        message={t('history.check.mismatch.restartMessage')}
        action={
          isUnresolved
            ? { label: t('history.check.mismatch.markFailed'), onPress: markAsFailed }
            : undefined
        }
      />
    </>
  );
}

interface FieldValueProps {
  source: 'expected' | 'active';
  field: ConfigField;
  config: ControllerConfig;
}

function FieldValue({ source, field, config }: FieldValueProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.line}>
      <Text variant="caption" color="captionText">
        {t(`history.check.mismatch.${source}`)}
      </Text>
      <Text
        variant={source === 'active' ? 'monoSmallBold' : 'monoSmall'}
        color={source === 'active' ? 'warning' : 'captionText'}
        style={styles.value}
      >
        {formatFieldValue(t, field, getConfigValue(config, field))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  value: { maxWidth: '100%' },
});
