import { type ReactNode, startTransition, useOptimistic } from 'react';
import { View } from 'react-native';

import { Input } from './Input';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

interface SearchFieldProps {
  /** The accessible name, and the placeholder unless large text would clip it. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const [typedText, setTypedText] = useOptimistic(value);

  // A keystroke renders only the field. The results follow in a render that the next can interrupt.
  function changeText(text: string): void {
    startTransition(() => {
      setTypedText(text);
      onChangeText(text);
    });
  }

  return (
    <View style={styles.box}>
      <Icon name="search" color="captionText" size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={hasLargeText ? t('common.search') : label}
        returnKeyType="search"
        value={typedText}
        onChangeText={changeText}
        style={styles.input}
      />
      {typedText !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  input: { paddingHorizontal: SPACING.md },
}));
