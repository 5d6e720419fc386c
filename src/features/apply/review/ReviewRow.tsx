import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatFieldValue, getFieldLabel, getIssueMessage } from '@features/editors/fieldText';
import { openFieldEditor } from '@features/editors/openFieldEditor';
import { useTranslation } from '@shared/i18n/useTranslation';
import { SPACING } from '@shared/theme/tokens';
import { FieldMessage } from '@shared/ui/field/FieldMessage';
import { Icon } from '@shared/ui/Icon';
import { Row } from '@shared/ui/list/Row';
import { Text } from '@shared/ui/Text';

import type { ReviewItem } from './listReviewSections';

export function ReviewRow({ item }: { item: ReviewItem }): ReactNode {
  const { t } = useTranslation();
  const { field, issues } = item;
  const label = getFieldLabel(t, field);
  const isPassword = field === 'security.newPassword';
  const oldValue = formatFieldValue(t, field, item.oldValue);
  const newValue = isPassword
    ? t('review.passwordReplaced')
    : formatFieldValue(t, field, item.newValue);
  const hasOldValue = !isPassword && oldValue !== newValue;
  const spokenValue = hasOldValue ? t('review.change', { oldValue, newValue }) : newValue;

  return (
    <Row
      aria-label={label}
      aria-valuetext={[spokenValue, ...issues.map((issue) => getIssueMessage(t, issue))].join('. ')}
      hasChevron
      onPress={() => openFieldEditor(issues[0] ?? item)}
    >
      <Text variant="caption" color="captionText">
        {label}
      </Text>
      <View style={styles.values}>
        {hasOldValue && (
          <View style={styles.oldValue}>
            <Text variant="monoSmall" color="captionText" style={styles.text}>
              {oldValue}
            </Text>
            <Icon name="arrow-forward" color="captionText" size={14} />
          </View>
        )}
        <Text
          variant="monoSmallBold"
          color={issues[0]?.severity === 'error' ? 'danger' : 'accent'}
          style={styles.text}
        >
          {newValue}
        </Text>
      </View>
      {issues.map((issue, index) => (
        <View key={index} style={styles.issue}>
          <FieldMessage
            tone={issue.severity === 'error' ? 'danger' : 'warning'}
            message={getIssueMessage(t, issue)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  oldValue: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  text: { maxWidth: '100%' },
  // Cancels the message's own padding, which aligns it with a field and not with a row.
  issue: { marginTop: 6, marginHorizontal: -SPACING.xs },
});
